import { sql } from '../database/database.ts';

/**
 * Selects all sightings of `userId`, for reading in the order of `observed_at` and `id`. `count > 0` excludes no row:
 * it is the predicate of the index `sighting_timeline`. A lookup by species must not use this, or it may scan that index.
 */
export const selectTimeline = (userId: string) =>
  sql`SELECT * FROM sighting WHERE user_id = ${userId} AND count > 0`;
