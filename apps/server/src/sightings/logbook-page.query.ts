import type { SightingsQuery } from '@kievit/domain';
import { maySeeSighting } from '../access/visibility.ts';
import { empty, sql, type Queries, type Sql } from '../database/database.ts';
import { olderThan, PAGE_SIZE } from '../http/paging.ts';
import { selectTimeline } from './timeline.query.ts';

/** Whose logbook is read, and by whom. */
export interface LogbookScope {
  ownerId: string;
  viewerId: string;
  /** Set when the viewer is not a friend. It changes no result, but lets queries use sighting_public_by_user. */
  isPublicOnly?: boolean;
}

export type PageRequest = LogbookScope & Pick<SightingsQuery, 'cursor' | 'speciesId'>;

/** Condition that the viewer may see the `sighting` row aliased `s`, which must belong to `ownerId`. */
export function isVisibleInLogbook({ ownerId, viewerId, isPublicOnly }: LogbookScope): Sql {
  if (ownerId === viewerId) return sql`true`;
  return sql`${maySeeSighting(viewerId, 's')} ${isPublicOnly ? sql`AND s.visibility = 'public'` : empty}`;
}

export const selectOwnSightings = ({ ownerId }: LogbookScope) =>
  sql`SELECT * FROM sighting WHERE user_id = ${ownerId}`;

/** Chooses the index: sighting_by_user_species for one species, else sighting_timeline. */
export const selectPageSource = (request: PageRequest) =>
  request.speciesId ? selectOwnSightings(request) : selectTimeline(request.ownerId);

/** With a subquery as the limit, the planner chooses an ordered index scan even if it underestimates `source`. */
export const selectNewest = (request: PageRequest, source: Sql, rowCount = PAGE_SIZE + 1) => sql`
  SELECT s.id, s.observed_at, s.species_id, s.search_text FROM (${source}) s
  WHERE ${olderThan(request.cursor, sql`s.observed_at, s.id`)} AND ${isVisibleInLogbook(request)}
    ${request.speciesId ? sql`AND s.species_id = ${request.speciesId}` : empty}
  ORDER BY s.observed_at DESC, s.id DESC LIMIT (SELECT ${rowCount}::integer)`;

export async function readIds(queries: Queries, page: Sql): Promise<string[]> {
  const rows = await queries.rows<{ id: string }>(sql`SELECT id FROM (${page}) page`);
  return rows.map(({ id }) => id);
}

/** Returns the newest `PAGE_SIZE + 1` ids after `request.cursor`. */
export const findPageIds = (queries: Queries, request: PageRequest) =>
  readIds(queries, selectNewest(request, selectPageSource(request)));
