import { Injectable } from '@nestjs/common';
import { Events } from '../core/events.ts';
import { sql } from '../database/database.ts';

/**
 * Acquires the per-user lock of the `feed_highlight` triggers before a write locks any sighting. The lock's holder
 * may reference any of that user's sightings, so the opposite order can deadlock.
 */
@Injectable()
export class HighlightLockListener {
  constructor(events: Events) {
    events.on('sightingsChanging', (tx, { userId }) =>
      tx.prepared(sql`SELECT lock_feed_highlights(ARRAY[${userId}::uuid])`),
    );
  }
}
