import {
  amsterdamYear,
  foldName,
  startOfAmsterdamYear,
  type ListEntry,
  type Lists,
  type Page,
  type Sighting,
  type SightingsQuery,
} from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { maySeeSighting } from '../access/visibility.ts';
import { Clock } from '../core/clock.ts';
import { Database, empty, sql, type Sql } from '../database/database.ts';
import { olderThan, PAGE_SIZE, toPage } from '../http/paging.ts';
import { CatalogueService } from '../species/catalogue.service.ts';
import { selectSightings, toSighting, type SightingRow } from './sighting.view.ts';

/** Whose logbook is read, and by whom. */
export interface Reading {
  ownerId: string;
  viewerId: string;
  /** Set when the viewer is not a friend. It changes no result, but lets queries use sighting_public_by_user. */
  isPublicOnly?: boolean;
}

/** Condition that the viewer may see the `sighting` row aliased `s`, which must belong to `ownerId`. */
export function isVisibleInLogbook({ ownerId, viewerId, isPublicOnly }: Reading): Sql {
  if (ownerId === viewerId) return sql`true`;
  return sql`${maySeeSighting(viewerId, 's')} ${isPublicOnly ? sql`AND s.visibility = 'public'` : empty}`;
}

/** One person's sightings and lists, as far as the viewer may see them. */
@Injectable()
export class LogbookService {
  constructor(
    private readonly database: Database,
    private readonly catalogue: CatalogueService,
    private readonly clock: Clock,
  ) {}

  async sightings(reading: Reading, query: SightingsQuery): Promise<Page<Sighting>> {
    const { q } = query;
    if (!q) return this.readPage(reading, query, sql`true`);

    const { search } = await this.catalogue.current();
    const isSpecies = (forgiveTypo: boolean) =>
      sql`s.species_id = ANY (${search(q, { forgiveTypo }).map(({ id }) => id)}::text[])`;
    // Only the owner may search places: for others it would reveal the true name of a rounded spot.
    const isInText =
      reading.ownerId === reading.viewerId && foldName(q)
        ? sql`strpos(s.search_text, ${foldName(q)}) > 0`
        : sql`false`;
    const asTyped = await this.readPage(reading, query, sql`${isSpecies(false)} OR ${isInText}`);
    return asTyped.items.length > 0 ? asTyped : this.readPage(reading, query, isSpecies(true));
  }

  async lists(reading: Reading, year = amsterdamYear(this.clock.now())): Promise<Lists> {
    const [annual, life] = await Promise.all([
      this.listFirstSightings(
        reading,
        sql`AND s.observed_at >= ${startOfAmsterdamYear(year)} AND s.observed_at < ${startOfAmsterdamYear(year + 1)}`,
      ),
      this.listFirstSightings(reading, empty),
    ]);
    return { year, annual, life };
  }

  private async readPage(reading: Reading, { cursor, speciesId }: SightingsQuery, matches: Sql) {
    const { ownerId, viewerId } = reading;
    const newestFirst = sql`ORDER BY s.observed_at DESC, s.id DESC`;
    // Choosing the page before the joins keeps their cost to one page.
    const pageIds = sql`
      SELECT s.id FROM sighting s
      WHERE s.user_id = ${ownerId} AND (${matches}) ${speciesId ? sql`AND s.species_id = ${speciesId}` : empty}
        AND ${olderThan(cursor, sql`s.observed_at, s.id`)} AND ${isVisibleInLogbook(reading)}
      ${newestFirst} LIMIT ${PAGE_SIZE + 1}`;
    const rows = await this.database.rows<SightingRow>(
      sql`${selectSightings(viewerId, { where: sql`s.id = ANY (ARRAY(${pageIds}))` })} ${newestFirst}`,
    );
    return toPage(
      rows.map((row) => toSighting(row, viewerId)),
      ({ observedAt, id }) => [observedAt, id],
    );
  }

  /** One index probe per taxon, so that a list costs the same for 250 sightings as for 250,000. */
  private async listFirstSightings(reading: Reading, period: Sql): Promise<ListEntry[]> {
    const rows = await this.database.prepared<{
      speciesId: string;
      firstSeenAt: Date;
      sightingId: string;
    }>(sql`
      SELECT sp.id AS "speciesId", first.observed_at AS "firstSeenAt", first.id AS "sightingId"
      FROM species sp CROSS JOIN LATERAL (
        SELECT s.id, s.observed_at FROM sighting s
        WHERE s.user_id = ${reading.ownerId} AND s.species_id = sp.id ${period} AND ${isVisibleInLogbook(reading)}
        ORDER BY s.observed_at LIMIT 1) first
      ORDER BY first.observed_at DESC, sp.taxon_order`);
    return rows.map((row) => ({ ...row, firstSeenAt: row.firstSeenAt.toISOString() }));
  }
}
