/**
 * The one place that decides how precisely a viewer gets a position. Queries join one of the
 * `…Spot` subqueries and read only its columns, so a rounded sighting's true point and place name never
 * leave the database. The database function `is_sensitive` holds the rule on rarity 5 and the nest.
 */
import { cellCentre, cellOf, type LatLng } from '@kievit/domain';
import { nearestPlace } from '@kievit/domain/catalogue';
import { LRUCache } from 'lru-cache';
import { raw, sql, type Sql } from '../database/database.ts';
import { isFriend, type Viewer } from './visibility.ts';

/** The columns of a `…Spot` subquery that name a place. */
export interface NamedSpot {
  cell: number | null;
  placeName: string | null;
}

/** `decision` is a query for one row with the column `rounded`. */
const selectSpot = (row: Sql, decision: Sql) => sql`LATERAL (
  SELECT rounded, ${row}.cell,
    CASE WHEN rounded THEN ${row}.cell_lat ELSE ${row}.lat END AS lat,
    CASE WHEN rounded THEN ${row}.cell_lng ELSE ${row}.lng END AS lng,
    CASE WHEN NOT rounded THEN ${row}.place_name END AS "placeName"
  FROM (${decision}) decision)`;

/** OFFSET 0 evaluates `isRounded` once per row, instead of once per column. */
const decideSpot = (row: Sql, isRounded: Sql) =>
  selectSpot(row, sql`SELECT coalesce(${isRounded}, false) AS rounded OFFSET 0`);

const isStranger = (viewer: Viewer, ownerId: Sql) =>
  sql`(${ownerId} <> ${viewer} AND NOT ${isFriend(viewer, ownerId)})`;

/** For a row of `sighting`, joined with its species and its observer. The owner gets it exactly. */
export function sightingSpot(
  viewer: Viewer,
  aliases: { sighting: string; species: string; observer: string },
): Sql {
  const [s, species, observer] = [raw(aliases.sighting), raw(aliases.species), raw(aliases.observer)];
  return decideSpot(
    s,
    sql`${s}.user_id <> ${viewer} AND ${s}.cell IS NOT NULL AND (
      is_sensitive(${species}.rarity, ${species}.nest_sensitive, ${s}.observed_at)
      OR (${s}.cell = ANY (${observer}.home_cells) AND ${isStranger(viewer, sql`${s}.user_id`)}))`,
  );
}

/** For a row of `radar_item`. A sensitive bird is rounded on its observer's own radar too. */
export function radarSpot(viewer: Viewer, alias: string): Sql {
  const r = raw(alias);
  return decideSpot(r, sql`${r}.sensitive OR (${r}.near_home AND ${isStranger(viewer, sql`${r}.user_id`)})`);
}

/** For a row that a query reads twice. `isRounded` is the column `rounded` of its first `…Spot` subquery. */
export const repeatSpot = (alias: string, isRounded: Sql) =>
  selectSpot(raw(alias), sql`SELECT ${isRounded} AS rounded`);

const cellNames = new LRUCache<number, string>({
  max: 100_000,
  memoMethod: (cell) => nearestPlace(cellCentre(cell))?.name ?? '',
});

/** The observer's own name for the place where the viewer may have it, else the name of its cell. */
export const placeNameOf = ({ placeName, cell }: NamedSpot): string | null =>
  placeName ?? (cell === null ? null : cellNames.memo(cell) || null);

/** A position as it is stored: beside its rounded form, so that queries can choose between them. */
export function storedPosition({ lat, lng }: LatLng) {
  const cell = cellOf({ lat, lng });
  const centre = cellCentre(cell);
  return { lat, lng, cell, cellLat: centre.lat, cellLng: centre.lng };
}
