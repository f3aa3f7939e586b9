import { sql, type Sql } from './database.ts';

/** Equals `toISOString`. It saves parsing and printing a Date for each of hundreds of rows. */
export const formatInstant = (instant: Sql) =>
  sql`to_char(${instant} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
