import { DAY_MS, HOUR_MS, RARE_FROM } from '@kievit/domain';
import { friendIds } from '@kievit/server/access/visibility';
import { Database, sql } from '@kievit/server/database/database';
import { CommentEntity } from '@kievit/server/reactions/comment.entity';
import { LikeEntity } from '@kievit/server/reactions/like.entity';
import { COMMENT_THREADS } from './comment-threads.ts';
import { demoId, seededChance } from './random.ts';
import type { DemoStep } from './step.ts';

const REACTION_WINDOW_MS = 14 * DAY_MS;
const MAX_REACTION_DELAY_MS = 8 * HOUR_MS;
const LIKE_PROBABILITY = { rarity: 0.6, photo: 0.6, common: 0.04 };
const THREAD_PROBABILITY = { rarity: 0.6, photo: 0.7, common: 0.03 };

interface DemoSighting {
  id: string;
  userId: string;
  observedAt: Date;
  category: keyof typeof COMMENT_THREADS;
  /** The observer's latest sighting in this category. */
  isLatest: boolean;
  friendIds: string[];
}

/** The instant at `fraction` (0 to 1) of the period in which friends react. It is never after `now`. */
function getReactionTime({ observedAt }: DemoSighting, now: Date, fraction: number): Date {
  const periodMs = Math.min(MAX_REACTION_DELAY_MS, now.getTime() - observedAt.getTime());
  return new Date(observedAt.getTime() + fraction * periodMs);
}

function buildLikes(sighting: DemoSighting, now: Date): LikeEntity[] {
  const random = seededChance('likes', sighting.id);
  return sighting.friendIds
    .filter(() => random.happens(LIKE_PROBABILITY[sighting.category]))
    .map((userId) => ({
      sightingId: sighting.id,
      userId,
      createdAt: getReactionTime(sighting, now, random.next()),
    }));
}

function buildComments(sighting: DemoSighting, now: Date): CommentEntity[] {
  const { id, category, isLatest } = sighting;
  const random = seededChance('comments', id);
  // Guarantees every demo account a recent conversation, on any date.
  const hasThread = (isLatest && category !== 'common') || random.happens(THREAD_PROBABILITY[category]);
  if (!hasThread || sighting.friendIds.length === 0) return [];

  const friendId = random.pick(sighting.friendIds);
  return random.pick(COMMENT_THREADS[category]).map((text, index, thread) => ({
    id: demoId('comment', id, index),
    sightingId: id,
    userId: index % 2 === 0 ? friendId : sighting.userId,
    text,
    createdAt: getReactionTime(sighting, now, (index + random.next()) / thread.length),
    hiddenAt: null,
  }));
}

/** Reacts only to sightings that this run inserted (`updated_at = now`), so a removed reaction stays removed. */
export const seedReactions: DemoStep = async ({ server, now, active }) => {
  const database = server.app.get(Database);
  const demoUserIds = active.map(({ id }) => id);
  const sightings = await database.rows<DemoSighting>(sql`
    SELECT s.id, s.user_id AS "userId", s.observed_at AS "observedAt", category,
      row_number() OVER (PARTITION BY s.user_id, category ORDER BY s.observed_at DESC) = 1 AS "isLatest",
      ARRAY(
        SELECT id::text FROM (${friendIds(sql`s.user_id`)}) friend
        WHERE friend.id = ANY (${demoUserIds}) ORDER BY id) AS "friendIds"
    FROM sighting s
    JOIN species sp ON sp.id = s.species_id
    CROSS JOIN LATERAL (SELECT CASE
      WHEN sp.rarity >= ${RARE_FROM.nearby} THEN 'rarity'
      WHEN s.photo_id IS NOT NULL THEN 'photo'
      ELSE 'common' END AS category) classified
    WHERE s.user_id = ANY (${demoUserIds}) AND s.updated_at = ${now} AND s.visibility <> 'private'
      AND s.observed_at > ${new Date(now.getTime() - REACTION_WINDOW_MS)}`);

  const likes = sightings.flatMap((sighting) => buildLikes(sighting, now));
  const comments = sightings.flatMap((sighting) => buildComments(sighting, now));
  await database.manager.insert(LikeEntity, likes);
  await database.manager.insert(CommentEntity, comments);
};
