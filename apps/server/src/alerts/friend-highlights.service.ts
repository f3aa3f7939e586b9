import { DAY_MS, RADAR_WINDOW_MS, RARE_FROM } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { maySeeSighting } from '../access/visibility.ts';
import { Clock } from '../core/clock.ts';
import { Events } from '../core/events.ts';
import { Database, sql } from '../database/database.ts';
import { isLifer } from '../feed/first-sighting.ts';

interface Highlight {
  kind: 'friendLifer' | 'friendRarity';
  actorId: string;
  recipientIds: string[];
}

/** Notifies the friends who have `friend_preference.highlights` set for an observer. */
@Injectable()
export class FriendHighlightsService {
  constructor(
    private readonly database: Database,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  /**
   * Idempotent, and a no-op if `sightingId` is not a sighting. Call it after the sighting's radar alerts:
   * it skips friends who got one, and those who heard of this observer and species in the last 24 hours.
   */
  async raiseHighlights(sightingId: string): Promise<void> {
    const viewer = sql`preference.user_id`;
    const highlights = await this.database.prepared<Highlight>(sql`
      SELECT highlight.kind, s.user_id AS "actorId", array_agg(preference.user_id) AS "recipientIds"
      FROM sighting s
      JOIN species sp ON sp.id = s.species_id
      JOIN friend_preference preference ON preference.friend_id = s.user_id AND preference.highlights
      CROSS JOIN LATERAL (SELECT CASE
        WHEN ${isLifer(viewer, 's')} THEN 'friendLifer'
        WHEN sp.rarity >= ${RARE_FROM.nearby} THEN 'friendRarity' END AS kind OFFSET 0) highlight
      WHERE s.id = ${sightingId} AND s.observed_at > ${this.clock.ago(RADAR_WINDOW_MS)}
        AND highlight.kind IS NOT NULL AND ${maySeeSighting(viewer, 's')}
        AND NOT EXISTS (
          SELECT FROM notification n
          WHERE n.user_id = preference.user_id AND n.created_at > ${this.clock.ago(DAY_MS)}
            AND n.species_id = s.species_id AND (n.radar_item_id = s.id OR n.actor_id = s.user_id))
      GROUP BY highlight.kind, s.user_id`);
    for (const highlight of highlights) {
      await this.database.transaction((tx) => this.events.emit(tx, 'activity', { ...highlight, sightingId }));
    }
  }
}
