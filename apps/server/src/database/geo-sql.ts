import { EARTH_RADIUS_KM, type Bounds, type LatLng } from '@kievit/domain';
import { raw, sql, type Sql } from './database.ts';

type SqlBounds = Record<keyof Bounds, Sql | number>;

export const isWithinBounds = (lat: Sql, lng: Sql, { south, north, west, east }: SqlBounds) =>
  sql`${lat} BETWEEN ${south} AND ${north} AND ${lng} BETWEEN ${west} AND ${east}`;

type SqlPoint = Record<keyof LatLng, Sql | number>;

/** Equals `sin(radians(degrees) / 2) ^ 2`, for which PostgreSQL raises an underflow error at a tiny angle. */
const buildHaversine = (degrees: Sql) => sql`(1 - cosd(${degrees})) / 2`;

/** The haversine distance, for filtering in the database. */
export const distanceKmSql = (from: SqlPoint, to: SqlPoint) => sql`(
  ${raw(String(2 * EARTH_RADIUS_KM))} * asin(least(1, sqrt(
    ${buildHaversine(sql`${to.lat}::float8 - ${from.lat}::float8`)}
    + cosd(${from.lat}::float8) * cosd(${to.lat}::float8)
      * ${buildHaversine(sql`${to.lng}::float8 - ${from.lng}::float8`)}))))`;
