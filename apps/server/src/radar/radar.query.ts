import {
  boundsAround,
  CELL_REACH_KM,
  DEFAULT_RADAR_FILTER,
  LIMITS,
  NETHERLANDS,
  RARE_FROM,
  type RadarItem,
  type RadarQuery,
} from '@kievit/domain';
import { radarSpot, type NamedSpot } from '../access/precision.ts';
import { maySeeRadarItem } from '../access/visibility.ts';
import { raw, sql, type Sql } from '../database/database.ts';
import { distanceKmSql, isWithinBounds } from '../database/geo-sql.ts';
import { formatInstant } from '../database/time-sql.ts';

export type RadarRow = Omit<RadarItem, 'placeName' | 'distanceKm'> & NamedSpot & { total: number };

/** `isInBox` only narrows the index scan. `isInArea` decides, on the position as the viewer gets it. */
function buildAreaConditions({ mode, lat, lng, radiusKm }: RadarQuery): Record<'isInBox' | 'isInArea', Sql> {
  if (mode === 'nationwide' || lat === undefined || lng === undefined) {
    return { isInBox: sql`true`, isInArea: isWithinBounds(sql`spot.lat`, sql`spot.lng`, NETHERLANDS) };
  }
  return {
    isInBox: isWithinBounds(
      sql`cell_lat`,
      sql`cell_lng`,
      boundsAround({ lat, lng }, radiusKm + CELL_REACH_KM),
    ),
    isInArea: sql`${distanceKmSql({ lat, lng }, { lat: sql`spot.lat`, lng: sql`spot.lng` })} <= ${radiusKm}`,
  };
}

/**
 * Selects the `radar_item` rows in the box that match the filter. Rare birds and each wish bird get an index
 * scan of their own: with OR or ANY, the planner reads every item in the box.
 */
function selectCandidates(viewerId: string, { mode, filter }: RadarQuery, isInBox: Sql): Sql {
  // A literal, so that a prepared plan can use the partial index on rare birds.
  const isRare = raw(`rarity >= ${RARE_FROM[mode]}`);
  const allItems = sql`SELECT * FROM radar_item WHERE ${isInBox}`;
  const rareItems = sql`${allItems} AND ${isRare}`;
  const wishedItems = sql`
    SELECT item.* FROM wish_bird w CROSS JOIN LATERAL (${allItems} AND species_id = w.species_id OFFSET 0) item
    WHERE w.user_id = ${viewerId}`;
  return {
    all: allItems,
    rare: rareItems,
    wish: wishedItems,
    'wish,rare': sql`${rareItems} UNION ALL ${wishedItems} AND NOT ${isRare}`,
  }[filter ?? DEFAULT_RADAR_FILTER[mode]];
}

/** Selects the newest visible report of each species and cell: wish birds first, then rarest, then newest. */
export function selectRadar(viewerId: string, query: RadarQuery, since: Date): Sql {
  const { isInBox, isInArea } = buildAreaConditions(query);
  // OFFSET 0 keeps the visibility subqueries from being copied into each branch of the candidates.
  return sql`
    SELECT item.*, count(*) OVER ()::int AS total,
      "speciesId" IN (SELECT species_id FROM wish_bird WHERE user_id = ${viewerId}) AS wished
    FROM (
      SELECT DISTINCT ON (r.cell, r.species_id)
        r.id, r.species_id AS "speciesId", r.count, spot.*, r.origin,
        ${formatInstant(sql`r.observed_at`)} COLLATE "C" AS "observedAt",
        r.photo_id AS "photoId", r.rarity, count(*) OVER same_item::int AS reports
      FROM (${selectCandidates(viewerId, query, isInBox)} OFFSET 0) r CROSS JOIN ${radarSpot(viewerId, 'r')} spot
      WHERE r.observed_at > ${since} AND ${isInArea} AND ${maySeeRadarItem(viewerId, 'r')}
      WINDOW same_item AS (PARTITION BY r.cell, r.species_id ORDER BY r.observed_at DESC, r.id
        ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING)
      ORDER BY r.cell, r.species_id, r.observed_at DESC, r.id) item
    ORDER BY wished DESC, rarity DESC, "observedAt" DESC, id LIMIT ${raw(String(LIMITS.radarItems))}`;
}
