import { RADAR_WINDOW_MS } from '@kievit/domain';
import type { ExternalReport } from '@kievit/domain/alerts';
import { Inject, Injectable } from '@nestjs/common';
import { placeNameOf, radarSpot, storedPosition, type NamedSpot } from '../access/precision.ts';
import { AlertJobsService } from '../alerts/alert-jobs.service.ts';
import { Clock } from '../core/clock.ts';
import { Database, sql } from '../database/database.ts';
import { notFound } from '../http/refusal.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import type { ExternalItem } from './parse-feed.ts';

type ReportRow = Omit<ExternalReport, 'observedAt' | 'placeName' | 'credit'> &
  NamedSpot & { observedAt: Date };

/** Inserts new items, applies the source's corrections to known ones, and returns the ids of the new ones. */
function buildUpsertQuery(items: ExternalItem[], now: Date) {
  const records = JSON.stringify(items.map((item) => ({ ...item, ...storedPosition(item) })));
  return sql`
    WITH item AS MATERIALIZED (
      SELECT coalesce(known.radar_item_id, gen_random_uuid()) AS id, known.radar_item_id IS NULL AS is_new, record.*
      FROM json_to_recordset(${records}::json) AS record(
        "sourceKey" text, "speciesId" text, "observedAt" timestamptz, count smallint, lat float8, lng float8,
        cell integer, "cellLat" float8, "cellLng" float8, "placeName" text,
        "isPrivateLocation" boolean, "isConfirmed" boolean)
      LEFT JOIN external_report known ON known.source_key = record."sourceKey"),
    upserted_items AS (
      INSERT INTO radar_item AS r (id, origin, fetched_at, species_id, observed_at,
        count, lat, lng, cell, cell_lat, cell_lng, place_name, private_location)
      SELECT id, 'external', ${now}, "speciesId", "observedAt",
        count, lat, lng, cell, "cellLat", "cellLng", "placeName", "isPrivateLocation"
      FROM item
      ON CONFLICT (id) DO UPDATE SET count = excluded.count, lat = excluded.lat, lng = excluded.lng,
        cell = excluded.cell, cell_lat = excluded.cell_lat, cell_lng = excluded.cell_lng,
        place_name = excluded.place_name, private_location = excluded.private_location
      WHERE (r.count, r.lat, r.lng, r.place_name, r.private_location) IS DISTINCT FROM
        (excluded.count, excluded.lat, excluded.lng, excluded.place_name, excluded.private_location)),
    upserted_reports AS (
      INSERT INTO external_report AS report (radar_item_id, source_key, is_confirmed)
      SELECT id, "sourceKey", "isConfirmed" FROM item
      ON CONFLICT (radar_item_id) DO UPDATE SET is_confirmed = excluded.is_confirmed
      WHERE report.is_confirmed <> excluded.is_confirmed)
    SELECT id FROM item WHERE is_new ORDER BY "observedAt" DESC`;
}

@Injectable()
export class ExternalReportsService {
  constructor(
    private readonly database: Database,
    private readonly alertJobs: AlertJobsService,
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Omits `source_key`: the source's checklist would disclose the exact position of a rounded item. */
  async getReport(viewerId: string, id: string): Promise<ExternalReport> {
    const [row] = await this.database.prepared<ReportRow>(sql`
      SELECT r.id, r.species_id AS "speciesId", r.count, spot.*, r.observed_at AS "observedAt",
        report.is_confirmed IS TRUE AS "isConfirmed"
      FROM radar_item r
      LEFT JOIN external_report report ON report.radar_item_id = r.id
      CROSS JOIN ${radarSpot(viewerId, 'r')} spot
      WHERE r.id = ${id} AND r.origin = 'external' AND r.observed_at > ${this.clock.ago(RADAR_WINDOW_MS)}`);
    if (!row) throw notFound('external report');
    const { cell, ...columns } = row;
    return {
      ...columns,
      placeName: placeNameOf(row) ?? '',
      observedAt: row.observedAt.toISOString(),
      credit: this.settings.RARE_FEED_CREDIT ?? null,
    };
  }

  storeItems(items: ExternalItem[]): Promise<void> {
    return this.database.transaction(async (tx) => {
      await tx.lock('rare-feed');
      const newItems = await tx.rows<{ id: string }>(buildUpsertQuery(items, this.clock.now()));
      for (const { id } of newItems) await this.alertJobs.scheduleFanOut(tx, id);
    });
  }
}
