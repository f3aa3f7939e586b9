/** An edited sighting keeps the `Occurrence` of its source row, so that a later import still matches that row. */
import type { Occurrence } from '@kievit/domain/imports';
import { sql, type Transaction } from '../database/database.ts';
import type { SightingEntity } from '../sightings/sighting.entity.ts';

const serializeOccurrence = ({ speciesId, observedAtMs, lat, lng, isPositionEstimated }: Occurrence) =>
  JSON.stringify({ speciesId, observedAtMs, lat, lng, isPositionEstimated });

/** `sighting` is the state before an edit. Only the state before the first edit is stored. */
export async function insertOrigin(tx: Transaction, sighting: SightingEntity): Promise<void> {
  const { id, userId, observedAt, ...fields } = sighting;
  const occurrence = serializeOccurrence({ ...fields, observedAtMs: observedAt.getTime() });
  await tx.rows(sql`
    INSERT INTO import_origin (sighting_id, user_id, occurrence) VALUES (${id}, ${userId}, ${occurrence})
    ON CONFLICT DO NOTHING`);
}

export async function updateOrigins(
  tx: Transaction,
  sightings: { id: string; origin?: Occurrence | null }[],
): Promise<void> {
  const origins = sightings.flatMap(({ id, origin }) => (origin ? { id, origin } : []));
  await tx.rows(sql`
    UPDATE import_origin SET occurrence = r.occurrence
    FROM unnest(
      ${origins.map(({ id }) => id)}::uuid[],
      ${origins.map(({ origin }) => serializeOccurrence(origin))}::jsonb[]
    ) AS r(id, occurrence)
    WHERE sighting_id = r.id`);
}
