import {
  amsterdamYear,
  foldName,
  LIMITS,
  startOfAmsterdamYear,
  type ListEntry,
  type Lists,
  type Page,
  type Sighting,
  type SightingsQuery,
} from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { Clock } from '../core/clock.ts';
import { Database, empty, raw, sql, type Sql } from '../database/database.ts';
import { formatInstant } from '../database/time-sql.ts';
import { toPage } from '../http/paging.ts';
import { CatalogueService } from '../species/catalogue.service.ts';
import {
  findPageIds,
  isVisibleInLogbook,
  type PageRequest,
  type LogbookScope,
} from './logbook-page.query.ts';
import { searchPageIds } from './logbook-search.query.ts';
import { selectSightings, toSighting, type SightingRow } from './sighting.view.ts';

/** One person's sightings and lists, as far as the viewer may see them. */
@Injectable()
export class LogbookService {
  constructor(
    private readonly database: Database,
    private readonly catalogue: CatalogueService,
    private readonly clock: Clock,
  ) {}

  async sightings(scope: LogbookScope, query: SightingsQuery): Promise<Page<Sighting>> {
    const request = { ...scope, ...query };
    const ids = query.q
      ? await this.searchSightingIds(request, query.q)
      : await findPageIds(this.database, request);
    // The subquery hides the length of the array, so that all pages share one cached plan.
    const isOnPage = sql`s.id = ANY (ARRAY(SELECT unnest(${ids}::uuid[])))`;
    const rows = await this.database.prepared<SightingRow>(
      sql`${selectSightings(scope.viewerId, { where: isOnPage })} ORDER BY s.observed_at DESC, s.id DESC`,
    );
    return toPage(
      rows.map((row) => toSighting(row, scope.viewerId)),
      ({ observedAt, id }) => [observedAt, id],
    );
  }

  async lists(scope: LogbookScope, year = amsterdamYear(this.clock.now())): Promise<Lists> {
    const [annual, life] = await Promise.all([
      this.listFirstSightings(
        scope,
        sql`AND s.observed_at >= ${startOfAmsterdamYear(year)} AND s.observed_at < ${startOfAmsterdamYear(year + 1)}`,
      ),
      this.listFirstSightings(scope, empty),
    ]);
    return { year, annual, life };
  }

  /** Allows a typo in a species name only if `searchText` matches nothing as typed. */
  private async searchSightingIds(request: PageRequest, searchText: string): Promise<string[]> {
    const { search } = await this.catalogue.current();
    const findSpeciesIds = (forgiveTypo: boolean) => search(searchText, { forgiveTypo }).map(({ id }) => id);
    // Only the owner may search places: for others it would reveal the true name of a rounded position.
    const foldedText = request.ownerId === request.viewerId ? foldName(searchText) : '';
    const ids = await searchPageIds(this.database, request, {
      speciesIds: findSpeciesIds(false),
      foldedText,
    });
    if (ids.length > 0) return ids;
    return searchPageIds(this.database, request, { speciesIds: findSpeciesIds(true), foldedText: '' });
  }

  /** One index probe per taxon, so the cost depends on the length of the list and not on the sighting count. */
  private async listFirstSightings(scope: LogbookScope, period: Sql): Promise<ListEntry[]> {
    const isOwner = scope.ownerId === scope.viewerId;
    const ownerColumns = isOwner
      ? sql`, ids[2] AS "secondSightingId", ${formatInstant(sql`times[2]`)} AS "secondSeenAt",
        cardinality(ids) AS "sightingCount"`
      : empty;
    const earliestSightings = sql`
      SELECT s.id, s.observed_at FROM sighting s
      WHERE s.user_id = ${scope.ownerId} AND s.species_id = sp.id ${period} AND ${isVisibleInLogbook(scope)}
      ORDER BY s.observed_at LIMIT ${raw(String(isOwner ? LIMITS.countedSightings : 1))}`;
    // array_agg keeps the order of its sorted subquery.
    const entries = await this.database.prepared<ListEntry>(sql`
      SELECT sp.id AS "speciesId", ids[1] AS "sightingId", ${formatInstant(sql`times[1]`)} AS "firstSeenAt"
        ${ownerColumns}
      FROM (SELECT id, taxon_order FROM species ORDER BY taxon_order) sp CROSS JOIN LATERAL (
        SELECT array_agg(id) AS ids, array_agg(observed_at) AS times FROM (${earliestSightings}) s) earliest
      WHERE ids IS NOT NULL
      ORDER BY sp.taxon_order`);
    // Without a final sort in SQL, rows are parsed while PostgreSQL still probes. Ties keep their taxon order.
    return entries.sort((left, right) => right.firstSeenAt.localeCompare(left.firstSeenAt));
  }
}
