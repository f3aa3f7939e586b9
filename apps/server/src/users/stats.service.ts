import { amsterdamYear, fromAmsterdam } from '@kievit/domain';
import type { Stats } from '@kievit/domain/me';
import { Injectable } from '@nestjs/common';
import { Clock } from '../core/clock.ts';
import { Database, sql } from '../database/database.ts';

const MONTHS_PER_YEAR = 12;

interface LifeTotals {
  sightingCount: number;
  speciesCount: number;
  firstObservedAt: Date | null;
}

interface YearTotals {
  speciesCount: number;
  speciesPerMonth: number[];
}

/** Returns 13 instants: the start of each month of `year` in Amsterdam, and of the January after it. */
const getMonthBoundaries = (year: number) =>
  Array.from({ length: MONTHS_PER_YEAR + 1 }, (_, index) =>
    fromAmsterdam({ year, month: index + 1, day: 1, hour: 0, minute: 0 }),
  );

/** Species are counted by index lookups per species, so their cost does not grow with the sighting count. */
@Injectable()
export class StatsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getStats(userId: string, year = amsterdamYear(this.clock.now())): Promise<Stats> {
    const [lifeTotals, yearTotals, previousYearTotals] = await Promise.all([
      this.getLifeTotals(userId),
      this.getYearTotals(userId, year),
      this.getYearTotals(userId, year - 1),
    ]);
    return {
      year,
      firstYear: lifeTotals.firstObservedAt && amsterdamYear(lifeTotals.firstObservedAt),
      sightingCount: lifeTotals.sightingCount,
      lifeSpeciesCount: lifeTotals.speciesCount,
      yearSpeciesCount: yearTotals.speciesCount,
      speciesPerMonth: yearTotals.speciesPerMonth,
      previousYearSpeciesPerMonth: previousYearTotals.speciesPerMonth,
    };
  }

  private async getLifeTotals(userId: string): Promise<LifeTotals> {
    const totals = await this.database.row<LifeTotals>(sql`
      SELECT (SELECT count(*)::int FROM sighting WHERE user_id = ${userId}) AS "sightingCount",
        count(*)::int AS "speciesCount", min(earliest.observed_at) AS "firstObservedAt"
      FROM species sp CROSS JOIN LATERAL (
        SELECT observed_at FROM sighting WHERE user_id = ${userId} AND species_id = sp.id
        ORDER BY observed_at LIMIT 1) earliest`);
    if (!totals) throw new Error('The aggregate query returned no row');
    return totals;
  }

  private async getYearTotals(userId: string, year: number): Promise<YearTotals> {
    const boundaries = sql`(${getMonthBoundaries(year)}::timestamptz[])`;
    // A skip scan: from month 0, each step finds the next month in which the species has a sighting.
    const rows = await this.database.rows<{ months: number[] }>(sql`
      WITH RECURSIVE species_month (species_id, month) AS (
        SELECT id, 0 FROM species
        UNION ALL
        SELECT previous.species_id, width_bucket(next.observed_at, ${boundaries})
        FROM species_month previous CROSS JOIN LATERAL (
          SELECT observed_at FROM sighting
          WHERE user_id = ${userId} AND species_id = previous.species_id
            AND observed_at >= ${boundaries}[previous.month + 1] AND observed_at < ${boundaries}[13]
          ORDER BY observed_at LIMIT 1) next)
      SELECT array_agg(month) AS months FROM species_month WHERE month > 0 GROUP BY species_id`);
    return {
      speciesCount: rows.length,
      speciesPerMonth: Array.from(
        { length: MONTHS_PER_YEAR },
        (_, index) => rows.filter(({ months }) => months.includes(index + 1)).length,
      ),
    };
  }
}
