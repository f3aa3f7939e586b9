/** SQL conditions on a row of `notification` aliased `n` and its row of `app_user` aliased `recipient`. */
import { amsterdamClock, HOUR_MS } from '@kievit/domain';
import { sql, type Sql } from '../database/database.ts';

const MAX_PUSH_AGE_MS = 12 * HOUR_MS;

/** A delayed push is dropped when its subject dates from this instant or earlier. */
export const getPushCutoff = (now: Date) => new Date(now.getTime() - MAX_PUSH_AGE_MS);

/**
 * Compares Amsterdam wall-clock times, so daylight saving transitions need no special case.
 * `quiet_start` is inclusive and `quiet_end` exclusive; equal or null values mean no quiet hours.
 */
export function isInQuietHours(now: Date): Sql {
  const time = sql`${amsterdamClock(now)}::time`;
  return sql`(CASE
    WHEN recipient.quiet_start < recipient.quiet_end
      THEN ${time} >= recipient.quiet_start AND ${time} < recipient.quiet_end
    WHEN recipient.quiet_start > recipient.quiet_end
      THEN ${time} >= recipient.quiet_start OR ${time} < recipient.quiet_end
    ELSE false END)`;
}

/**
 * Whether the recipient has the notification's kind enabled, and the notification is recent enough to push.
 * The subquery hides the cutoff from the planner, which would otherwise replan a prepared query on every call.
 */
export const isPushEnabled = (now: Date) => sql`(
  recipient.deletion_requested_at IS NULL AND n.created_at > (SELECT ${getPushCutoff(now)}::timestamptz) AND CASE n.kind
    WHEN 'wish' THEN recipient.notify_wish
    WHEN 'rareNearby' THEN recipient.notify_rare_nearby
    ELSE recipient.notify_friends END)`;
