/**
 * Lifer and first-of-year conditions. They compare only sightings that the viewer may see, imports included,
 * so they agree with the observer's lists as shown to that viewer and cannot disclose a private sighting.
 * In each function, `alias` names a row of `sighting` in the enclosing query.
 */
import { TIME_ZONE } from '@kievit/domain';
import { maySeeSighting, type Viewer } from '../access/visibility.ts';
import { raw, sql, type Sql } from '../database/database.ts';

/** A scalar subquery that yields 'life', 'year' or NULL. */
export function selectFirstKind(viewer: Viewer, alias: string): Sql {
  const s = raw(alias);
  const selectSameSpecies = sql`
    SELECT earlier.observed_at FROM sighting earlier
    WHERE earlier.user_id = ${s}.user_id AND earlier.species_id = ${s}.species_id
      AND ${maySeeSighting(viewer, 'earlier')}`;
  // Ties are checked separately, so that `previous` skips private imports in an index-only scan.
  const hasEarlierTie = sql`EXISTS (
    ${selectSameSpecies} AND earlier.observed_at = ${s}.observed_at
      AND (earlier.created_at, earlier.id) < (${s}.created_at, ${s}.id))`;
  return sql`(
    SELECT CASE
      WHEN max(previous.observed_at) >= date_trunc('year', ${s}.observed_at, ${TIME_ZONE}) THEN NULL
      WHEN ${hasEarlierTie} THEN NULL
      WHEN count(*) = 0 THEN 'life'
      ELSE 'year' END
    FROM (
      ${selectSameSpecies} AND earlier.observed_at < ${s}.observed_at
      ORDER BY earlier.observed_at DESC LIMIT 1) previous)`;
}

export const isLifer = (viewer: Viewer, alias: string) =>
  sql`(${selectFirstKind(viewer, alias)} IS NOT DISTINCT FROM 'life')`;
