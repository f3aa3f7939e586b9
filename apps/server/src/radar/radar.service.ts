import { distanceKm, RADAR_WINDOW_MS, type Radar, type RadarQuery } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { placeNameOf } from '../access/precision.ts';
import { Clock } from '../core/clock.ts';
import { Jobs } from '../core/jobs.ts';
import { Database, sql } from '../database/database.ts';
import { selectRadar, type RadarRow } from './radar.query.ts';

const toWholeMetres = (km: number) => Math.round(km * 1000) / 1000;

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

  async scan(viewerId: string, query: RadarQuery): Promise<Radar> {
    const { lat, lng } = query;
    const rows = await this.database.prepared<RadarRow>(
      selectRadar(viewerId, query, this.clock.ago(RADAR_WINDOW_MS)),
    );
    return {
      items: rows.map(({ cell, total: _total, ...item }) => ({
        ...item,
        placeName: placeNameOf({ cell, placeName: item.placeName }) ?? '',
        distanceKm:
          lat === undefined || lng === undefined ? null : toWholeMetres(distanceKm({ lat, lng }, item)),
        observedAt: item.observedAt.toISOString(),
      })),
      total: rows[0]?.total ?? 0,
      fetchedAt: this.clock.now().toISOString(),
    };
  }
}
