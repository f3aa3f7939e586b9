/**
 * Counts of the sightings of `ownerId` that the viewer may see, read from `logbook_total`.
 * Each query selects one row, with "sightingCount", "speciesCount" and "firstYear".
 */
import { maySeeSighting } from '../access/visibility.ts';
import { sql, type Sql } from '../database/database.ts';

interface TotalsScope {
  viewerId: string;
  ownerId: string | Sql;
}

const selectTotals = ({ viewerId, ownerId }: TotalsScope, periodCondition: Sql) => sql`
  SELECT coalesce(sum(total.sighting_count), 0)::int AS "sightingCount",
    coalesce(bit_count(bit_or(total.species_bits)), 0)::int AS "speciesCount",
    date_part('year', min(total.start_date)) AS "firstYear"
  FROM logbook_total total
  WHERE total.user_id = ${ownerId} AND ${periodCondition} AND ${maySeeSighting(viewerId, 'total')}`;

export const selectLifeTotals = (scope: TotalsScope) => selectTotals(scope, sql`total.period = 'year'`);

export const selectYearTotals = (scope: TotalsScope, year: number) =>
  selectTotals(scope, sql`total.period = 'year' AND total.start_date = make_date(${year}, 1, 1)`);

/** `month` runs from 1 to 12. */
export const selectMonthTotals = (scope: TotalsScope, year: number, month: Sql) =>
  selectTotals(scope, sql`total.period = 'month' AND total.start_date = make_date(${year}, ${month}, 1)`);
