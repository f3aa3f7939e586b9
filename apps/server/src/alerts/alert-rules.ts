import { DAY_MS, NETHERLANDS, RARE_FROM } from '@kievit/domain';
import { radarSpot } from '../access/precision.ts';
import { maySeeRadarItem } from '../access/visibility.ts';
import { sql, type Sql } from '../database/database.ts';
import { distanceKmSql, isWithinBounds } from '../database/geo-sql.ts';

/** The end of the period in which a user gets no further alert for the same species. */
export const getDeduplicationEnd = (now: Date) => new Date(now.getTime() + DAY_MS);

/**
 * A query for the `kind` of alert that the `radar_item` row `r` raises for the `app_user` row `recipient`.
 * It returns one row or none. Distance uses the position as the recipient may see it, so that an alert
 * reveals nothing about a rounded point.
 */
export function selectAlertKind(): Sql {
  const viewer = sql`recipient.id`;
  const isWishBird = sql`(recipient.notify_wish
    AND EXISTS (SELECT FROM wish_bird wish WHERE wish.user_id = recipient.id AND wish.species_id = r.species_id))`;
  const distanceFromHome = distanceKmSql(
    { lat: sql`recipient.home_lat`, lng: sql`recipient.home_lng` },
    { lat: sql`spot.lat`, lng: sql`spot.lng` },
  );
  const isRareNearby = sql`(recipient.notify_rare_nearby AND r.rarity >= ${RARE_FROM.nearby}
    AND ${distanceFromHome} <= recipient.radar_radius_km)`;
  return sql`
    SELECT CASE WHEN ${isWishBird} THEN 'wish' ELSE 'rareNearby' END AS kind
    FROM ${radarSpot(viewer, 'r')} spot
    WHERE (${isWishBird} OR ${isRareNearby})
      AND ${isWithinBounds(sql`spot.lat`, sql`spot.lng`, NETHERLANDS)}
      AND recipient.id IS DISTINCT FROM r.user_id AND recipient.deletion_requested_at IS NULL
      AND ${maySeeRadarItem(viewer, 'r')}`;
}
