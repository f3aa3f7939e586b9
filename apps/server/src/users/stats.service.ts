import { amsterdamYear } from '@kievit/domain';
import type { Stats } from '@kievit/domain/me';
import { Injectable } from '@nestjs/common';
import { Clock } from '../core/clock.ts';
import { Database, sql } from '../database/database.ts';
import { selectLifeTotals, selectMonthTotals, selectYearTotals } from '../sightings/logbook-totals.query.ts';

@Injectable()
export class StatsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getStats(userId: string, year = amsterdamYear(this.clock.now())): Promise<Stats> {
    const scope = { viewerId: userId, ownerId: userId };
    const selectSpeciesPerMonth = (chartYear: number) => sql`ARRAY(
      SELECT totals."speciesCount" FROM generate_series(1, 12) month_number
      CROSS JOIN LATERAL (${selectMonthTotals(scope, chartYear, sql`month_number`)}) totals
      ORDER BY month_number)`;
    const [stats] = await this.database.prepared<Omit<Stats, 'year'>>(sql`
      SELECT life."firstYear", life."sightingCount", life."speciesCount" AS "lifeSpeciesCount",
        annual."speciesCount" AS "yearSpeciesCount",
        ${selectSpeciesPerMonth(year)} AS "speciesPerMonth",
        ${selectSpeciesPerMonth(year - 1)} AS "previousYearSpeciesPerMonth"
      FROM (${selectLifeTotals(scope)}) life, (${selectYearTotals(scope, year)}) annual`);
    if (!stats) throw new Error('The aggregate query returned no row');
    return { year, ...stats };
  }
}
