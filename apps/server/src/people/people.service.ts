import { amsterdamYear, type Lists, type Page, type Sighting, type SightingsQuery } from '@kievit/domain';
import type { Profile, RelatedPerson, UserSearchQuery } from '@kievit/domain/people';
import { Injectable } from '@nestjs/common';
import { Clock } from '../core/clock.ts';
import { Database, sql } from '../database/database.ts';
import { FriendsService } from '../friends/friends.service.ts';
import { toPage } from '../http/paging.ts';
import type { LogbookScope } from '../sightings/logbook-page.query.ts';
import { selectLifeTotals, selectYearTotals } from '../sightings/logbook-totals.query.ts';
import { LogbookService } from '../sightings/logbook.service.ts';
import { readRelatedPeople, readRelatedPerson } from './related-person.view.ts';
import { buildUserSearchQuery, type UserSearchRow } from './user-search.query.ts';

function buildLogbookScope(viewerId: string, { id, relationship }: RelatedPerson): LogbookScope {
  return {
    viewerId,
    ownerId: id,
    isPublicOnly: relationship.status !== 'self' && relationship.status !== 'friend',
  };
}

@Injectable()
export class PeopleService {
  constructor(
    private readonly database: Database,
    private readonly friends: FriendsService,
    private readonly logbook: LogbookService,
    private readonly clock: Clock,
  ) {}

  async searchUsers(viewerId: string, query: UserSearchQuery): Promise<Page<RelatedPerson>> {
    // Not prepared: the best index depends on the search text.
    const rows = await this.database.rows<UserSearchRow>(buildUserSearchQuery(viewerId, query));
    const { items, nextCursor } = toPage(rows, ({ rank, searchName, id }) => [rank, searchName, id]);
    const personIds = items.map(({ id }) => id);
    return {
      items: await readRelatedPeople(this.database, viewerId, personIds, this.clock.now()),
      nextCursor,
    };
  }

  async getProfile(viewerId: string, ownerId: string): Promise<Profile> {
    const now = this.clock.now();
    const year = amsterdamYear(now);
    const person = await readRelatedPerson(this.database, viewerId, ownerId, now);
    const totals = await this.getTotals(buildLogbookScope(viewerId, person), year);
    const isFriend = person.relationship.status === 'friend';
    const preferences = isFriend
      ? await this.friends.readPreferences(this.database, viewerId, ownerId)
      : null;
    return { ...person, year, totals, preferences };
  }

  async listSightings(viewerId: string, ownerId: string, query: SightingsQuery): Promise<Page<Sighting>> {
    return this.logbook.sightings(await this.getLogbookScope(viewerId, ownerId), query);
  }

  async getLists(viewerId: string, ownerId: string, year?: number): Promise<Lists> {
    return this.logbook.lists(await this.getLogbookScope(viewerId, ownerId), year);
  }

  /** Throws 404 when `ownerId` does not exist or the viewer may not see that user. */
  private async getLogbookScope(viewerId: string, ownerId: string): Promise<LogbookScope> {
    return buildLogbookScope(
      viewerId,
      await readRelatedPerson(this.database, viewerId, ownerId, this.clock.now()),
    );
  }

  private async getTotals(scope: LogbookScope, year: number): Promise<Profile['totals']> {
    const [totals] = await this.database.prepared<Profile['totals']>(sql`
      SELECT life."sightingCount", life."speciesCount" AS "lifeSpeciesCount",
        annual."speciesCount" AS "annualSpeciesCount"
      FROM (${selectLifeTotals(scope)}) life, (${selectYearTotals(scope, year)}) annual`);
    if (!totals) throw new Error('The aggregate query returned no row');
    return totals;
  }
}
