import { distanceKm, RADAR_WINDOW_MS, type Radar, type RadarItem, type RadarQuery } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { placeNameOf } from '../access/precision.ts';
import { Clock } from '../core/clock.ts';
import { Jobs } from '../core/jobs.ts';
import { Database, sql } from '../database/database.ts';
import { selectRadar, type RadarRow } from './radar.query.ts';

const toWholeMetres = (km: number) => Math.round(km * 1000) / 1000;

/** Lists every field, because object rest and spread showed in the CPU profile of this route. */
const toRadarItem = (row: RadarRow, { lat, lng }: RadarQuery): RadarItem => ({
  id: row.id,
  speciesId: row.speciesId,
  count: row.count,
  lat: row.lat,
  lng: row.lng,
  rounded: row.rounded,
  placeName: placeNameOf(row) ?? '',
  distanceKm: lat === undefined || lng === undefined ? null : toWholeMetres(distanceKm({ lat, lng }, row)),
  observedAt: row.observedAt,
  origin: row.origin,
  photoId: row.photoId,
  rarity: row.rarity,
  wished: row.wished,
  reports: row.reports,
});

@Injectable()
export class RadarService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.schedule('expire-radar-items', '7 * * * *', () =>
      database.rows(sql`DELETE FROM radar_item WHERE observed_at <= ${clock.ago(RADAR_WINDOW_MS)}`),
    );
  }

  async getRadar(viewerId: string, query: RadarQuery): Promise<Radar> {
    const rows = await this.database.prepared<RadarRow>(
      selectRadar(viewerId, query, this.clock.ago(RADAR_WINDOW_MS)),
    );
    return {
      items: rows.map((row) => toRadarItem(row, query)),
      total: rows[0]?.total ?? 0,
      fetchedAt: this.clock.now().toISOString(),
    };
  }
}
