/** Finds the ids of one page of a logbook. Each function returns the newest `PAGE_SIZE + 1` ids. */
import type { SightingsQuery } from '@kievit/domain';
import { maySeeSighting } from '../access/visibility.ts';
import { empty, sql, type Queries, type Sql } from '../database/database.ts';
import { containsText, hasTrigram } from '../database/text-sql.ts';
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

/** A sighting matches by its species or by its text. */
interface SearchTerms {
  speciesIds: string[];
  /** The result of `foldName`, which contains no LIKE wildcards. An empty string matches nothing. */
  foldedText: string;
}

export const RECENT_ROW_COUNT = 2000;
const EXTENDED_ROW_COUNT = 16_000;
const NO_ROW_LIMIT = null;

/** Condition that the viewer may see the `sighting` row aliased `s`, which must belong to `ownerId`. */
export function isVisibleInLogbook({ ownerId, viewerId, isPublicOnly }: LogbookScope): Sql {
  if (ownerId === viewerId) return sql`true`;
  return sql`${maySeeSighting(viewerId, 's')} ${isPublicOnly ? sql`AND s.visibility = 'public'` : empty}`;
}

const selectOwnSightings = ({ ownerId }: LogbookScope) =>
  sql`SELECT * FROM sighting WHERE user_id = ${ownerId}`;

/** Chooses the index: sighting_by_user_species for one species, else sighting_timeline. */
const selectPageSource = (request: PageRequest) =>
  request.speciesId ? selectOwnSightings(request) : selectTimeline(request.ownerId);

/** With a subquery as the limit, the planner chooses an ordered index scan even if it underestimates `source`. */
const selectNewest = (request: PageRequest, source: Sql, rowCount: number | null) => sql`
  SELECT s.id, s.observed_at, s.species_id, s.search_text FROM (${source}) s
  WHERE ${olderThan(request.cursor, sql`s.observed_at, s.id`)} AND ${isVisibleInLogbook(request)}
    ${request.speciesId ? sql`AND s.species_id = ${request.speciesId}` : empty}
  ORDER BY s.observed_at DESC, s.id DESC LIMIT (SELECT ${rowCount}::integer)`;

async function readIds(queries: Queries, page: Sql): Promise<string[]> {
  const rows = await queries.rows<{ id: string }>(sql`SELECT id FROM (${page}) page`);
  return rows.map(({ id }) => id);
}

export const findPageIds = (queries: Queries, request: PageRequest) =>
  readIds(queries, selectNewest(request, selectPageSource(request), PAGE_SIZE + 1));

/**
 * A frequent term fills the page from the most recent rows. Otherwise, indexes find all of its matches.
 * The planner cannot make this choice, because its statistics miss a logbook that has just been imported.
 */
export async function searchPageIds(
  queries: Queries,
  request: PageRequest,
  { speciesIds, foldedText }: SearchTerms,
): Promise<string[]> {
  if (speciesIds.length === 0 && !foldedText) return [];
  // For an empty ANY, the planner can scan an unrelated partial index in full.
  const isSpeciesMatch = speciesIds.length > 0 ? sql`species_id = ANY (${speciesIds}::text[])` : sql`false`;
  const isTextMatch = foldedText ? containsText(sql`search_text`, foldedText) : sql`false`;

  const searchRecentRows = (rowCount: number | null) =>
    readIds(
      queries,
      sql`SELECT id FROM (${selectNewest(request, selectPageSource(request), rowCount)}) recent
        WHERE ${isSpeciesMatch} OR ${isTextMatch} ORDER BY observed_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    );
  // No index finds a shorter text, so one scan that stops at a full page reads the fewest rows.
  if (foldedText && !hasTrigram(foldedText)) return searchRecentRows(NO_ROW_LIMIT);

  let recentIds = await searchRecentRows(RECENT_ROW_COUNT);
  // From a quarter of a page on, a longer scan is likely to fill the page and reads less than all matches.
  if (recentIds.length >= PAGE_SIZE / 4 && recentIds.length <= PAGE_SIZE) {
    recentIds = await searchRecentRows(EXTENDED_ROW_COUNT);
  }
  if (recentIds.length > PAGE_SIZE) return recentIds;

  // ARRAY[user_id] matches only the index sighting_by_text. OFFSET 0 rules out a scan in time order.
  const allMatches = sql`
    ${selectOwnSightings(request)} AND ${isSpeciesMatch}
    UNION ALL
    SELECT * FROM sighting
    WHERE ARRAY[user_id] @> ARRAY[${request.ownerId}::uuid] AND ${isTextMatch} AND NOT ${isSpeciesMatch}
    OFFSET 0`;
  return readIds(queries, selectNewest(request, allMatches, PAGE_SIZE + 1));
}
