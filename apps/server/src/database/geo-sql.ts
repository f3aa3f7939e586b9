import type { Bounds } from '@kievit/domain';
import { sql, type Sql } from './database.ts';

export const isWithinBounds = (lat: Sql, lng: Sql, { south, north, west, east }: Bounds) =>
  sql`${lat} BETWEEN ${south} AND ${north} AND ${lng} BETWEEN ${west} AND ${east}`;
