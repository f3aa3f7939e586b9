import { FEED_MAP_LIMIT, type FeedMapItem } from '@kievit/domain/feed';
import { sightingSpot, type NamedSpot } from '../access/precision.ts';
import { maySeeSighting } from '../access/visibility.ts';
import { raw, sql } from '../database/database.ts';
import { formatInstant } from '../database/time-sql.ts';
import { personJson } from '../users/user.view.ts';
import { FEED_SIGHTINGS, isWished, selectFollowedIds, toUtcTimestamp } from './feed-sources.ts';

export type FeedMapRow = FeedMapItem & NamedSpot & { total: number };

/** Ranks on index columns alone (wish birds, then rarest, then newest) and reads only the top rows in full. */
export const buildFeedMapQuery = (viewerId: string, since: Date) => sql`
  WITH candidate AS (
    SELECT s.id, s.observed_utc, sp.rarity, ${isWished(viewerId, sql`sp.id`)} AS wished
    FROM (${FEED_SIGHTINGS}) s JOIN species sp ON sp.id = s.species_id
    WHERE s.user_id = ANY (ARRAY(${selectFollowedIds(viewerId)})) AND s.observed_utc > ${toUtcTimestamp(since)})
  SELECT s.id, ${personJson('observer')} AS observer, s.species_id AS "speciesId",
    ${formatInstant(sql`s.observed_at`)} AS "observedAt", spot.*, s.count, s.photo_id AS "photoId",
    (SELECT count(*)::int FROM candidate) AS total
  FROM (
    SELECT * FROM candidate
    ORDER BY wished DESC, rarity DESC, observed_utc DESC, id LIMIT ${raw(String(FEED_MAP_LIMIT))}) ranked
  JOIN sighting s ON s.id = ranked.id
  JOIN species sp ON sp.id = s.species_id
  JOIN app_user observer ON observer.id = s.user_id
  CROSS JOIN ${sightingSpot(viewerId, { sighting: 's', species: 'sp', observer: 'observer' })} spot
  WHERE ${maySeeSighting(viewerId, 's')}
  ORDER BY ranked.wished DESC, ranked.rarity DESC, ranked.observed_utc DESC, ranked.id`;
