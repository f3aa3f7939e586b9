import { sql, type Queries, type Sql } from '../database/database.ts';
import { PAGE_SIZE } from '../http/paging.ts';
import {
  readIds,
  selectNewest,
  selectOwnSightings,
  selectPageSource,
  type PageRequest,
} from './logbook-page.query.ts';

/** A sighting matches by its species or by its text. */
interface SearchTerms {
  speciesIds: string[];
  /** The result of `foldName`, which has only letters and digits. An empty string matches nothing. */
  foldedText: string;
}

export const RECENT_ROW_COUNT = 2000;
const EXTENDED_ROW_COUNT = 8000;

const isTextMatch = (foldedText: string) =>
  foldedText ? sql`strpos(search_text, ${foldedText}) > 0` : sql`false`;

/** One index scan per species, each of which stops at a full page. */
function selectSpeciesMatches(request: PageRequest, speciesIds: string[]): Sql {
  const speciesSightings = sql`${selectOwnSightings(request)} AND species_id = searched_species_id`;
  return sql`
    SELECT id, observed_at FROM unnest(${speciesIds}::text[]) searched_species_id
    CROSS JOIN LATERAL (${selectNewest(request, speciesSightings)}) newest`;
}

function selectTextMatches(request: PageRequest, foldedText: string): Sql {
  // The first two conditions match only the index sighting_by_text. It ignores the order of the trigrams, which the
  // third checks. OFFSET 0 rules out a scan in time order.
  const allMatches = sql`
    SELECT * FROM sighting
    WHERE ARRAY[user_id] @> ARRAY[${request.ownerId}::uuid]
      AND build_search_vector(get_search_shard(user_id), search_text)
        @@ build_search_query(get_search_shard(${request.ownerId}), ${foldedText})
      AND ${isTextMatch(foldedText)}
    OFFSET 0`;
  return sql`SELECT id, observed_at FROM (${selectNewest(request, allMatches)}) newest`;
}

/**
 * Returns the ids of the newest `PAGE_SIZE + 1` matches after `request.cursor`.
 *
 * A frequent term fills the page from the most recent rows. Otherwise, indexes find its matches.
 * The planner cannot make this choice, because its statistics miss a logbook that has just been imported.
 */
export async function searchPageIds(
  queries: Queries,
  request: PageRequest,
  { speciesIds, foldedText }: SearchTerms,
): Promise<string[]> {
  if (speciesIds.length === 0 && !foldedText) return [];

  const readNewestIds = (matches: Sql) =>
    readIds(queries, sql`${matches} ORDER BY observed_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`);
  const searchRecentRows = (rowCount: number) =>
    readNewestIds(sql`
      SELECT id FROM (${selectNewest(request, selectPageSource(request), rowCount)}) recent
      WHERE species_id = ANY (${speciesIds}::text[]) OR ${isTextMatch(foldedText)}`);

  let recentIds = await searchRecentRows(RECENT_ROW_COUNT);
  // From half a page on, a longer scan is likely to fill the page and reads less than all matches.
  if (recentIds.length >= PAGE_SIZE / 2 && recentIds.length <= PAGE_SIZE) {
    recentIds = await searchRecentRows(EXTENDED_ROW_COUNT);
  }
  if (recentIds.length > PAGE_SIZE) return recentIds;

  return readNewestIds(
    sql`${selectSpeciesMatches(request, speciesIds)} UNION ${selectTextMatches(request, foldedText)}`,
  );
}
