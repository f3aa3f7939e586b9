import { FEED_MAP_LIMIT, type FeedMapItem } from '@kievit/domain/feed';
import { sightingSpot, type NamedSpot } from '../access/precision.ts';
import { maySeeSighting } from '../access/visibility.ts';
import { sql } from '../database/database.ts';
import { personJson } from '../users/user.view.ts';
import { FEED_SIGHTINGS, isWished, selectFollowedIds, toUtcTimestamp } from './feed-sources.ts';

export type FeedMapRow = Omit<FeedMapItem, 'observedAt'> & NamedSpot & { observedAt: Date; total: number };

/** Ranks on index columns alone (wish birds, then rarest, then newest) and reads only the top rows in full. */
export const buildFeedMapQuery = (viewerId: string, since: Date) => sql`
  WITH ranked AS (
    SELECT candidate.id, count(*) OVER ()::int AS total, row_number() OVER (
      ORDER BY ${isWished(viewerId, sql`sp.id`)} DESC, sp.rarity DESC, candidate.observed_utc DESC, candidate.id) AS rank
    FROM (${FEED_SIGHTINGS}) candidate JOIN species sp ON sp.id = candidate.species_id
    WHERE candidate.user_id = ANY (ARRAY(${selectFollowedIds(viewerId)})) AND candidate.observed_utc > ${toUtcTimestamp(since)}
    ORDER BY rank LIMIT ${FEED_MAP_LIMIT})
  SELECT s.id, ${personJson('observer')} AS observer, s.species_id AS "speciesId", s.observed_at AS "observedAt",
    spot.*, s.count, s.photo_id AS "photoId", ranked.total
  FROM ranked
  JOIN sighting s ON s.id = ranked.id
  JOIN species sp ON sp.id = s.species_id
  JOIN app_user observer ON observer.id = s.user_id
  CROSS JOIN ${sightingSpot(viewerId, { sighting: 's', species: 'sp', observer: 'observer' })} spot
  WHERE ${maySeeSighting(viewerId, 's')}
  ORDER BY ranked.rank`;
