import { amsterdamYear, type Lists, type Page, type Sighting, type SightingsQuery } from '@kievit/domain';
import type { Profile, RelatedPerson, UserSearchQuery } from '@kievit/domain/people';
import { Injectable } from '@nestjs/common';
import { maySeePerson, maySeeSighting } from '../access/visibility.ts';
import { Clock } from '../core/clock.ts';
import { Database, sql } from '../database/database.ts';
import { FriendsService } from '../friends/friends.service.ts';
import { toPage } from '../http/paging.ts';
import { notFound } from '../http/refusal.ts';
import { LogbookService } from '../sightings/logbook.service.ts';
import { readRelatedPeople, readRelatedPerson } from './related-person.view.ts';
import { isObservedInYear } from './species-count.query.ts';
import { buildUserSearchQuery, type UserSearchRow } from './user-search.query.ts';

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
    const totals = await this.getTotals(viewerId, ownerId, year);
    const isFriend = person.relationship.status === 'friend';
    const preferences = isFriend
      ? await this.friends.readPreferences(this.database, viewerId, ownerId)
      : null;
    return { ...person, year, totals, preferences };
  }

  async listSightings(viewerId: string, ownerId: string, query: SightingsQuery): Promise<Page<Sighting>> {
    await this.assertUserVisible(viewerId, ownerId);
    return this.logbook.sightings({ ownerId, viewerId }, query);
  }

  async getLists(viewerId: string, ownerId: string, year?: number): Promise<Lists> {
    await this.assertUserVisible(viewerId, ownerId);
    return this.logbook.lists({ ownerId, viewerId }, year);
  }

  private async assertUserVisible(viewerId: string, userId: string): Promise<void> {
    const rows = await this.database.prepared(
      sql`SELECT FROM app_user person WHERE person.id = ${userId} AND ${maySeePerson(viewerId, sql`person.id`)}`,
    );
    if (rows.length === 0) throw notFound('user');
  }

  private async getTotals(viewerId: string, ownerId: string, year: number): Promise<Profile['totals']> {
    const speciesRows = await this.database.rows<{ sightingCount: number; isSeenInYear: boolean }>(sql`
      SELECT count(*)::int AS "sightingCount", bool_or(${isObservedInYear(year)}) AS "isSeenInYear"
      FROM sighting s WHERE s.user_id = ${ownerId} AND ${maySeeSighting(viewerId, 's')}
      GROUP BY s.species_id`);
    return {
      sightingCount: speciesRows.reduce((sum, { sightingCount }) => sum + sightingCount, 0),
      annualSpeciesCount: speciesRows.filter(({ isSeenInYear }) => isSeenInYear).length,
      lifeSpeciesCount: speciesRows.length,
    };
  }
}
