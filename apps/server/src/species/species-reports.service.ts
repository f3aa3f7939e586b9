import { NETHERLANDS, RADAR_WINDOW_MS } from '@kievit/domain';
import { MAX_SPECIES_REPORTS, type SpeciesReport, type SpeciesReports } from '@kievit/domain/guide';
import { Injectable } from '@nestjs/common';
import { placeNameOf, radarSpot, type NamedSpot } from '../access/precision.ts';
import { maySeeRadarItem } from '../access/visibility.ts';
import { Clock } from '../core/clock.ts';
import { Database, sql } from '../database/database.ts';
import { isWithinBounds } from '../database/geo-sql.ts';

type ReportRow = Omit<SpeciesReport, 'observedAt' | 'placeName'> &
  NamedSpot & { observedAt: Date; total: number };

@Injectable()
export class SpeciesReportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** The nationwide radar items of one species at any rarity: one per 1 km cell, newest first. */
  async listReports(viewerId: string, speciesId: string): Promise<SpeciesReports> {
    const visibleReports = sql`
      SELECT r.id, r.cell, r.observed_at FROM radar_item r CROSS JOIN ${radarSpot(viewerId, 'r')} spot
      WHERE r.species_id = ${speciesId} AND r.observed_at > ${this.clock.ago(RADAR_WINDOW_MS)}
        AND ${isWithinBounds(sql`spot.lat`, sql`spot.lng`, NETHERLANDS)} AND ${maySeeRadarItem(viewerId, 'r')}
      ORDER BY r.cell, r.observed_at DESC, r.id`;
    // array_agg keeps the order of its sorted subquery.
    const rows = await this.database.prepared<ReportRow>(sql`
      WITH per_cell AS (
        SELECT (array_agg(id))[1] AS id, max(observed_at) AS newest,
          count(*)::int AS reports, sum(count(*)) OVER ()::int AS total
        FROM (${visibleReports}) report
        GROUP BY cell
        ORDER BY newest DESC, id LIMIT ${MAX_SPECIES_REPORTS})
      SELECT r.id, r.count, spot.*, r.observed_at AS "observedAt", r.origin, reports, total
      FROM per_cell JOIN radar_item r ON r.id = per_cell.id CROSS JOIN ${radarSpot(viewerId, 'r')} spot
      ORDER BY newest DESC, r.id`);
    return {
      items: rows.map(({ cell, total, ...report }) => ({
        ...report,
        placeName: placeNameOf({ cell, placeName: report.placeName }) ?? '',
        observedAt: report.observedAt.toISOString(),
      })),
      nextCursor: null,
      total: rows[0]?.total ?? 0,
    };
  }
}
