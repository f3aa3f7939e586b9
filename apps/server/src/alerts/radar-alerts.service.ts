import { boundsAround, CELL_REACH_KM, RADAR_RADII_KM, RARE_FROM, type LatLng } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { Clock } from '../core/clock.ts';
import { Database, join, sql, type Sql, type Transaction } from '../database/database.ts';
import { isWithinBounds } from '../database/geo-sql.ts';
import { getPushCutoff, isInQuietHours } from '../notifications/push-conditions.ts';
import { PUSH_BATCH_SIZE, PushDeliveryService } from '../notifications/push-delivery.service.ts';
import { getDeduplicationEnd, selectAlertKind } from './alert-rules.ts';

interface AlertSubject extends LatLng {
  id: string;
  speciesId: string;
  rarity: number;
}

/** A superset of the recipients that indexes can find. `selectAlertKind` then decides for each. */
function selectCandidateIds(item: AlertSubject): Sql {
  const wishQuery = sql`SELECT user_id AS id FROM wish_bird WHERE species_id = ${item.speciesId}`;
  const nearbyQueries = RADAR_RADII_KM.map((radiusKm) => {
    const bounds = boundsAround(item, radiusKm + CELL_REACH_KM);
    return sql`
      SELECT id FROM app_user WHERE notify_rare_nearby AND radar_radius_km = ${radiusKm}
        AND ${isWithinBounds(sql`home_lat`, sql`home_lng`, bounds)}`;
  });
  const queries = item.rarity >= RARE_FROM.nearby ? [wishQuery, ...nearbyQueries] : [wishQuery];
  return sql`${join(queries, ' UNION ')} ORDER BY id`;
}

/** Wish-bird and rare-nearby alerts. */
@Injectable()
export class RadarAlertsService {
  constructor(
    private readonly database: Database,
    private readonly delivery: PushDeliveryService,
    private readonly clock: Clock,
  ) {}

  /** Idempotent. Each batch commits separately, so delivery starts while later batches are still being inserted. */
  async raiseAlerts(radarItemId: string): Promise<void> {
    const [item] = await this.database.prepared<AlertSubject>(sql`
      SELECT id, species_id AS "speciesId", rarity, cell_lat AS lat, cell_lng AS lng
      FROM radar_item WHERE id = ${radarItemId}`);
    if (!item) return;
    const userIds = (await this.database.rows<{ id: string }>(selectCandidateIds(item))).map(({ id }) => id);
    for (let offset = 0; offset < userIds.length; offset += PUSH_BATCH_SIZE) {
      const batch = userIds.slice(offset, offset + PUSH_BATCH_SIZE);
      await this.database.transaction((tx) => this.insertAlerts(tx, item, batch));
    }
  }

  /**
   * Makes held alerts pending again once quiet hours have ended. A held alert suppressed the later reports
   * of its species, so if its own report is gone or too old, it moves to the newest report that qualifies.
   * Without one it is skipped, and the next report alerts again.
   */
  async releaseHeldAlerts(tx: Transaction): Promise<void> {
    const now = this.clock.now();
    await tx.rows(sql`
      WITH released AS MATERIALIZED (
        SELECT n.id, n.read_at IS NOT NULL AS is_read, report.id AS report_id, report.kind
        FROM notification n JOIN app_user recipient ON recipient.id = n.user_id
        LEFT JOIN LATERAL (
          SELECT r.id, alert.kind FROM radar_item r CROSS JOIN LATERAL (${selectAlertKind()}) alert
          WHERE n.read_at IS NULL AND r.species_id = n.species_id AND r.observed_at > ${getPushCutoff(now)}
            AND NOT EXISTS (
              SELECT FROM notification other
              WHERE other.radar_item_id = r.id AND other.user_id = n.user_id AND other.species_id = n.species_id
                AND other.id <> n.id)
          ORDER BY r.id IS DISTINCT FROM n.radar_item_id, r.observed_at DESC LIMIT 1) report ON true
        WHERE n.push_state = 'held' AND n.kind IN ('wish', 'rareNearby') AND NOT ${isInQuietHours(now)}),
      skipped AS (
        UPDATE notification n
        SET push_state = 'skipped', deduplicate_until = CASE WHEN is_read THEN n.deduplicate_until END
        FROM released WHERE released.id = n.id AND report_id IS NULL)
      UPDATE notification n SET push_state = 'pending', kind = released.kind, radar_item_id = report_id,
        created_at = CASE WHEN report_id = n.radar_item_id THEN n.created_at ELSE ${now} END,
        deduplicate_until = ${getDeduplicationEnd(now)}
      FROM released WHERE released.id = n.id AND report_id IS NOT NULL`);
  }

  private async insertAlerts(tx: Transaction, item: AlertSubject, userIds: string[]): Promise<void> {
    // The unique index prevents duplicates; this lock only prevents deadlocks between overlapping batches.
    await tx.lock(`alerts:${item.speciesId}`);
    const now = this.clock.now();
    await tx.rows(sql`
      UPDATE notification
      SET deduplicate_until = NULL, push_state = CASE WHEN push_state = 'sent' THEN 'sent' ELSE 'skipped' END
      WHERE species_id = ${item.speciesId} AND user_id = ANY (${userIds}) AND deduplicate_until <= ${now}`);
    const insertedRows = await tx.rows(sql`
      INSERT INTO notification (user_id, kind, radar_item_id, species_id, created_at, deduplicate_until)
      SELECT recipient.id, alert.kind, r.id, r.species_id, ${now}, ${getDeduplicationEnd(now)}
      FROM (SELECT * FROM radar_item WHERE id = ${item.id} AND species_id = ${item.speciesId} FOR KEY SHARE) r
      JOIN app_user recipient ON recipient.id = ANY (${userIds})
      CROSS JOIN LATERAL (${selectAlertKind()}) alert
      ON CONFLICT DO NOTHING RETURNING 1`);
    if (insertedRows.length > 0) await this.delivery.scheduleDelivery(tx);
  }
}
