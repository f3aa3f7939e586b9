import {
  boundsAround,
  CELL_REACH_KM,
  DEFAULT_RADAR_FILTER,
  LIMITS,
  NETHERLANDS,
  RARE_FROM,
  type Bounds,
  type Instant,
  type RadarFilter,
  type RadarItem,
  type RadarMode,
  type RadarQuery,
} from '@kievit/domain';
import { radarSpot, repeatSpot, type NamedSpot } from '../access/precision.ts';
import { maySeeRadarItem } from '../access/visibility.ts';
import { raw, sql, type Sql } from '../database/database.ts';
import { distanceKmSql, isWithinBounds } from '../database/geo-sql.ts';
import { defineStatement, type GetPlaceholder, type PreparedQuery } from '../database/statement.ts';
import { formatInstant } from '../database/time-sql.ts';

export type RadarRow = Omit<RadarItem, 'placeName' | 'distanceKm'> & NamedSpot & { total: number };

interface RadarParameters extends Bounds, Pick<RadarQuery, 'lat' | 'lng' | 'radiusKm'> {
  viewerId: string;
  since: Instant;
}

/** Each combination of `mode` and `filter` is a statement of its own. */
interface Variant {
  mode: RadarMode;
  filter: RadarFilter;
  getPlaceholder: GetPlaceholder<RadarParameters>;
}

const ITEM_LIMIT = raw(String(LIMITS.radarItems));

/** `isInBox` only narrows the index scan. `isInArea` decides, on the position as the viewer gets it. */
function buildAreaConditions({ mode, getPlaceholder }: Variant): Record<'isInBox' | 'isInArea', Sql> {
  const bounds = {
    south: getPlaceholder('south'),
    north: getPlaceholder('north'),
    west: getPlaceholder('west'),
    east: getPlaceholder('east'),
  };
  const spot = { lat: sql`spot.lat`, lng: sql`spot.lng` };
  if (mode === 'nationwide')
    return { isInBox: sql`true`, isInArea: isWithinBounds(spot.lat, spot.lng, bounds) };
  const centre = { lat: getPlaceholder('lat'), lng: getPlaceholder('lng') };
  return {
    isInBox: isWithinBounds(sql`cell_lat`, sql`cell_lng`, bounds),
    isInArea: sql`${distanceKmSql(centre, spot)} <= ${getPlaceholder('radiusKm')}`,
  };
}

/**
 * Selects the `radar_item` rows in the box that match the filter. Rare birds and each wish bird get an index
 * scan of their own: with OR or ANY, the planner reads every item in the box.
 */
function selectCandidates({ mode, filter, getPlaceholder }: Variant, isInBox: Sql): Sql {
  // A literal, so that a prepared plan can use the partial index on rare birds.
  const isRare = raw(`rarity >= ${RARE_FROM[mode]}`);
  const allItems = sql`SELECT * FROM radar_item WHERE ${isInBox}`;
  const rareItems = sql`${allItems} AND ${isRare}`;
  const wishedItems = sql`
    SELECT item.* FROM wish_bird w CROSS JOIN LATERAL (${allItems} AND species_id = w.species_id OFFSET 0) item
    WHERE w.user_id = ${getPlaceholder('viewerId')}`;
  return {
    all: allItems,
    rare: rareItems,
    wish: wishedItems,
    'wish,rare': sql`${rareItems} UNION ALL ${wishedItems} AND NOT ${isRare}`,
  }[filter];
}

/** Selects the reports in the area that the viewer may see. */
function selectVisibleReports(variant: Variant): Sql {
  const viewerId = variant.getPlaceholder('viewerId');
  const { isInBox, isInArea } = buildAreaConditions(variant);
  // OFFSET 0 keeps the visibility subqueries from being copied into each branch of the candidates.
  return sql`
    SELECT r.id, r.cell, r.species_id, r.rarity, r.observed_at, spot.rounded
    FROM (${selectCandidates(variant, isInBox)} OFFSET 0) r CROSS JOIN ${radarSpot(viewerId, 'r')} spot
    WHERE r.observed_at > ${variant.getPlaceholder('since')} AND ${isInArea} AND ${maySeeRadarItem(viewerId, 'r')}`;
}

/** Groups the reports by cell and species, and selects the first `ITEM_LIMIT` groups with the `total` of all. */
function selectTopGroups(variant: Variant): Sql {
  const wishedIds = sql`SELECT species_id FROM wish_bird WHERE user_id = ${variant.getPlaceholder('viewerId')}`;
  // array_agg keeps the order of its sorted subquery. With an ORDER BY of its own, it would run one sort per group.
  return sql`
    SELECT (array_agg(id))[1] AS id, (array_agg(rounded))[1] AS rounded, max(observed_at) AS observed_at,
      max(rarity) AS rarity, species_id IN (${wishedIds}) AS wished,
      count(*)::int AS reports, count(*) OVER ()::int AS total
    FROM (${selectVisibleReports(variant)} ORDER BY r.cell, r.species_id, r.observed_at DESC, r.id) report
    GROUP BY cell, species_id
    ORDER BY wished DESC, rarity DESC, observed_at DESC, id LIMIT ${ITEM_LIMIT}`;
}

/**
 * Equals `selectTopGroups` for the filter `all`. Wish birds and rare birds rank first, and in a wide area they reach
 * `ITEM_LIMIT` by themselves. Its tens of thousands of other groups are then only counted.
 */
function selectTopUnfilteredGroups(variant: Variant): Sql {
  const isLimitReached = sql`(SELECT count(*) = ${ITEM_LIMIT} FROM wished_or_rare)`;
  const groupCount = sql`(
    SELECT count(*)::int FROM (SELECT DISTINCT cell, species_id FROM (${selectVisibleReports(variant)}) report) item)`;
  return sql`
    WITH wished_or_rare AS (${selectTopGroups({ ...variant, filter: 'wish,rare' })})
    SELECT id, rounded, observed_at, rarity, wished, reports, ${groupCount} AS total
    FROM wished_or_rare WHERE ${isLimitReached}
    UNION ALL
    SELECT * FROM (${selectTopGroups(variant)}) unfiltered WHERE NOT ${isLimitReached}`;
}

/** Completes the narrow rows of `topGroups`. */
function selectItems(topGroups: Sql): Sql {
  return sql`
    SELECT r.id, r.species_id AS "speciesId", r.count, spot.*, r.origin, r.photo_id AS "photoId", r.rarity,
      ${formatInstant(sql`r.observed_at`)} AS "observedAt", ranked.wished, ranked.reports, ranked.total
    FROM (${topGroups}) ranked
    JOIN radar_item r ON r.id = ranked.id CROSS JOIN ${repeatSpot('r', sql`ranked.rounded`)} spot
    ORDER BY ranked.wished DESC, ranked.rarity DESC, ranked.observed_at DESC, ranked.id`;
}

function defineModeStatements(mode: RadarMode) {
  const defineVariant = (filter: RadarFilter) =>
    defineStatement<RadarParameters>((getPlaceholder) =>
      selectItems(selectTopGroups({ mode, filter, getPlaceholder })),
    );
  return {
    all: defineVariant('all'),
    rare: defineVariant('rare'),
    wish: defineVariant('wish'),
    'wish,rare': defineVariant('wish,rare'),
  };
}

const STATEMENTS = { nearby: defineModeStatements('nearby'), nationwide: defineModeStatements('nationwide') };

/** In a smaller area, wish birds and rare birds seldom reach `ITEM_LIMIT`, so reading them first only adds time. */
const MIN_WIDE_RADIUS_KM = 50;
const WIDE_UNFILTERED_STATEMENT = defineStatement<RadarParameters>((getPlaceholder) =>
  selectItems(selectTopUnfilteredGroups({ mode: 'nearby', filter: 'all', getPlaceholder })),
);

/** Selects the newest visible report of each species and cell: wish birds first, then rarest, then newest. */
export function selectRadar(viewerId: string, query: RadarQuery, since: Date): PreparedQuery {
  const { mode, filter = DEFAULT_RADAR_FILTER[mode], lat, lng, radiusKm } = query;
  const { south, north, west, east } =
    mode === 'nearby' && lat !== undefined && lng !== undefined
      ? boundsAround({ lat, lng }, radiusKm + CELL_REACH_KM)
      : NETHERLANDS;
  const bindParameters =
    filter === 'all' && radiusKm >= MIN_WIDE_RADIUS_KM ? WIDE_UNFILTERED_STATEMENT : STATEMENTS[mode][filter];
  return bindParameters({
    viewerId,
    since: since.toISOString(),
    lat,
    lng,
    radiusKm,
    south,
    north,
    west,
    east,
  });
}
