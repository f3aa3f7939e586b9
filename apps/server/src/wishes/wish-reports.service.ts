import { RADAR_WINDOW_MS, type Page } from '@kievit/domain';
import type { WishReport } from '@kievit/domain/me';
import { Injectable } from '@nestjs/common';
import { placeNameOf, radarSpot, sightingSpot, type NamedSpot } from '../access/precision.ts';
import { maySeeRadarItem, maySeeSighting } from '../access/visibility.ts';
import { Clock } from '../core/clock.ts';
import { Database, sql } from '../database/database.ts';

type WishReportRow = Omit<WishReport, 'observedAt'> & NamedSpot & { observedAt: Date };

/** `w` is a `wish_bird` row. Private and imported sightings are not reports, even for their owner. */
const selectLatestSighting = (viewerId: string) => sql`
  SELECT s.id, 'community' AS origin, s.observed_at AS "observedAt", spot.*
  FROM (
    SELECT * FROM sighting s
    WHERE s.species_id = w.species_id AND s.source = 'app' AND s.visibility <> 'private'
      AND ${maySeeSighting(viewerId, 's')}
    ORDER BY s.observed_at DESC LIMIT 1) s
  JOIN species sp ON sp.id = s.species_id
  JOIN app_user observer ON observer.id = s.user_id
  CROSS JOIN ${sightingSpot(viewerId, { sighting: 's', species: 'sp', observer: 'observer' })} spot`;

/** `w` is a `wish_bird` row. */
const selectLatestExternalItem = (viewerId: string, since: Date) => sql`
  SELECT r.id, r.origin, r.observed_at AS "observedAt", spot.*
  FROM radar_item r CROSS JOIN ${radarSpot(viewerId, 'r')} spot
  WHERE r.species_id = w.species_id AND r.origin = 'external' AND r.observed_at > ${since}
    AND ${maySeeRadarItem(viewerId, 'r')}
  ORDER BY r.observed_at DESC LIMIT 1`;

@Injectable()
export class WishReportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Lists the latest visible report of each wished species, newest first. Species without one are omitted. */
  async listLatestReports(viewerId: string): Promise<Page<WishReport>> {
    const rows = await this.database.rows<WishReportRow>(sql`
      SELECT w.species_id AS "speciesId", latest.*
      FROM wish_bird w CROSS JOIN LATERAL (
        (${selectLatestSighting(viewerId)})
        UNION ALL
        (${selectLatestExternalItem(viewerId, this.clock.ago(RADAR_WINDOW_MS))})
        ORDER BY "observedAt" DESC LIMIT 1) latest
      WHERE w.user_id = ${viewerId}
      ORDER BY latest."observedAt" DESC, w.species_id`);
    return {
      items: rows.map(({ cell, ...report }) => ({
        ...report,
        placeName: placeNameOf({ cell, placeName: report.placeName }),
        observedAt: report.observedAt.toISOString(),
      })),
      nextCursor: null,
    };
  }
}
