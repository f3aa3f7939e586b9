import {
  boundsAround,
  CELL_REACH_KM,
  DEFAULT_RADAR_FILTER,
  LIMITS,
  NETHERLANDS,
  RARE_FROM,
  type Bounds,
  type RadarItem,
  type RadarQuery,
} from '@kievit/domain';
import { distanceKmSql, radarSpot, type NamedSpot } from '../access/precision.ts';
import { maySeeRadarItem } from '../access/visibility.ts';
import { raw, sql, type Sql } from '../database/database.ts';

export type RadarRow = Omit<RadarItem, 'observedAt' | 'placeName' | 'distanceKm'> &
  NamedSpot & { observedAt: Date; total: number };

const isInside = (lat: Sql, lng: Sql, { south, north, west, east }: Bounds) =>
  sql`${lat} BETWEEN ${south} AND ${north} AND ${lng} BETWEEN ${west} AND ${east}`;

function isInArea({ mode, lat, lng, radiusKm }: RadarQuery): Sql {
  if (mode === 'nationwide' || lat === undefined || lng === undefined) {
    return isInside(sql`spot.lat`, sql`spot.lng`, NETHERLANDS);
  }
  // The box is only there for the index. The circle decides, on the position as the viewer gets it.
  return sql`${isInside(sql`r.cell_lat`, sql`r.cell_lng`, boundsAround({ lat, lng }, radiusKm + CELL_REACH_KM))}
    AND ${distanceKmSql({ lat, lng }, { lat: sql`spot.lat`, lng: sql`spot.lng` })} <= ${radiusKm}`;
}

/** One query filters, folds per species and cell, counts, ranks, and only then reads the winners in full. */
export function selectRadar(viewerId: string, query: RadarQuery, since: Date): Sql {
  const isWished = sql`species_id = ANY (ARRAY(SELECT w.species_id FROM wish_bird w WHERE w.user_id = ${viewerId}))`;
  // A literal, so that a prepared plan can use the partial index on rare birds.
  const isRare = raw(`r.rarity >= ${RARE_FROM[query.mode]}`);
  const isWanted = {
    wish: isWished,
    rare: isRare,
    'wish,rare': sql`(${isWished} OR ${isRare})`,
    all: sql`true`,
  }[query.filter ?? DEFAULT_RADAR_FILTER[query.mode]];
  const bestFirst = raw('ORDER BY wished DESC, rarity DESC, newest DESC, id');
  return sql`
    WITH folded AS (
      SELECT (array_agg(r.id ORDER BY r.observed_at DESC, r.id))[1] AS id, ${isWished} AS wished,
        max(r.rarity) AS rarity, max(r.observed_at) AS newest,
        count(*)::int AS reports, count(*) OVER ()::int AS total
      FROM radar_item r CROSS JOIN ${radarSpot(viewerId, 'r')} spot
      WHERE r.observed_at > ${since} AND ${isWanted} AND ${isInArea(query)} AND ${maySeeRadarItem(viewerId, 'r')}
      GROUP BY r.cell, r.species_id
      ${bestFirst} LIMIT ${raw(String(LIMITS.radarItems))})
    SELECT folded.id, r.species_id AS "speciesId", r.count, spot.*, r.observed_at AS "observedAt", r.origin,
      r.photo_id AS "photoId", folded.rarity, wished, reports, total
    FROM folded JOIN radar_item r ON r.id = folded.id CROSS JOIN ${radarSpot(viewerId, 'r')} spot
    ${bestFirst}`;
}
