import type { Person } from '@kievit/domain';
import type { CupBreakdown, MissingSpecies } from '@kievit/domain/cups';
import { maySeePerson, maySeeSighting } from '../access/visibility.ts';
import { sql, type Queries } from '../database/database.ts';
import { personJson } from '../users/user.view.ts';

const MAX_OBSERVER_COUNT = 3;

/**
 * Selects the earliest counted sighting that the viewer may see, for a `cup_species` row aliased `scored` and
 * its `cup` aliased `c`. It reads the current sightings, so access changes also apply to a frozen breakdown.
 */
const selectVisibleSighting = (viewerId: string) => sql`
  SELECT s.id, s.observed_at FROM sighting s
  WHERE s.user_id = scored.user_id AND s.species_id = scored.species_id AND is_counted_in_cup(s, c)
    AND ${maySeeSighting(viewerId, 's')}
  ORDER BY s.observed_at LIMIT 1`;

export interface MemberKey {
  cupId: string;
  userId: string;
}

/** Returns undefined when `userId` has not joined, or the viewer may not see that user. */
export async function findBreakdown(
  queries: Queries,
  viewerId: string,
  { cupId, userId }: MemberKey,
): Promise<CupBreakdown | undefined> {
  const breakdown = await queries.row<CupBreakdown>(sql`
    SELECT ${personJson('person')} AS person, c.name AS "cupName", c.type AS "cupType", m.score, totals.*
    FROM cup c JOIN cup_member m ON m.cup_id = c.id JOIN app_user person ON person.id = m.user_id
    CROSS JOIN LATERAL (
      SELECT
        coalesce(json_agg(json_build_object(
            'speciesId', scored.species_id, 'points', scored.points,
            'sightingId', visible.id, 'observedAt', visible.observed_at)
          ORDER BY scored.points DESC, visible.observed_at DESC, scored.species_id)
          FILTER (WHERE visible.id IS NOT NULL), '[]') AS species,
        count(*) FILTER (WHERE visible.id IS NULL)::int AS "hiddenSpeciesCount",
        coalesce(sum(scored.points) FILTER (WHERE visible.id IS NULL), 0)::int AS "hiddenPoints"
      FROM cup_species scored LEFT JOIN LATERAL (${selectVisibleSighting(viewerId)}) visible ON true
      WHERE scored.cup_id = m.cup_id AND scored.user_id = m.user_id) totals
    WHERE c.id = ${cupId} AND m.user_id = ${userId} AND m.status = 'joined'
      AND ${maySeePerson(viewerId, sql`m.user_id`)}`);
  if (!breakdown) return undefined;
  // PostgreSQL formats a timestamp in JSON with the session's offset, whereas the API uses UTC.
  const species = breakdown.species.map((entry) => ({
    ...entry,
    observedAt: new Date(entry.observedAt).toISOString(),
  }));
  return { ...breakdown, species };
}

/** The species that other members have scored and the viewer has not: by points, then by number of observers. */
export async function findMissingSpecies(
  queries: Queries,
  viewerId: string,
  cupId: string,
): Promise<MissingSpecies[]> {
  // The LIMIT bounds the visibility checks per species.
  const rows = await queries.rows<{ speciesId: string; points: number; observers: Person[] }>(sql`
    SELECT sp.id AS "speciesId", min(observer.points)::int AS points,
      json_agg((SELECT ${personJson('person')} FROM app_user person WHERE person.id = observer.user_id)
        ORDER BY observer.user_id) AS observers
    FROM cup c CROSS JOIN species sp
    CROSS JOIN LATERAL (
      SELECT scored.user_id, scored.points
      FROM cup_species scored CROSS JOIN LATERAL (${selectVisibleSighting(viewerId)}) visible
      WHERE scored.cup_id = c.id AND scored.species_id = sp.id
      ORDER BY scored.user_id LIMIT ${MAX_OBSERVER_COUNT + 1}) observer
    WHERE c.id = ${cupId}
      AND sp.id NOT IN (SELECT species_id FROM cup_species WHERE cup_id = ${cupId} AND user_id = ${viewerId})
    GROUP BY sp.id ORDER BY points DESC, count(*) DESC, sp.rarity, sp.taxon_order`);
  return rows.map(({ observers, ...row }) => ({
    ...row,
    observers: observers.slice(0, MAX_OBSERVER_COUNT),
    hasMoreObservers: observers.length > MAX_OBSERVER_COUNT,
  }));
}
