import { DAY_MS, type Person } from '@kievit/domain';
import { REQUEST_COOLDOWN_DAYS, type RelatedPerson, type Relationship } from '@kievit/domain/people';
import { friendIds, maySeePerson, selectVisibleFriendIds } from '../access/visibility.ts';
import { sql, type Queries } from '../database/database.ts';
import type { FriendshipEntity } from '../friends/friendship.entity.ts';
import { notFound } from '../http/refusal.ts';
import { personJson } from '../users/user.view.ts';

const REQUEST_COOLDOWN_MS = REQUEST_COOLDOWN_DAYS * DAY_MS;
const MUTUAL_FRIEND_PREVIEW_COUNT = 3;

interface RelatedPersonRow {
  person: Person;
  /** The pair's active row, else the viewer's latest declined request. */
  friendship: (Pick<FriendshipEntity, 'id' | 'requesterId' | 'status'> & { updatedAt: string }) | null;
  mutualFriendCount: number;
  mutualFriends: Person[];
}

/** Selects `id` and `mutual_count` of everyone who shares a friend with the viewer, the viewer included. */
export const selectFriendsOfFriends = (viewerId: string) => sql`
  SELECT indirect.id, count(*)::int AS mutual_count
  FROM (${selectVisibleFriendIds(viewerId)}) direct CROSS JOIN LATERAL (${friendIds(sql`direct.id`)}) indirect
  GROUP BY indirect.id`;

function getRelationship(
  { person, friendship }: RelatedPersonRow,
  viewerId: string,
  now: Date,
): Relationship {
  if (person.id === viewerId) return { status: 'self' };
  if (!friendship) return { status: 'none' };
  const updatedAt = new Date(friendship.updatedAt);
  if (friendship.status === 'accepted') return { status: 'friend', since: updatedAt.toISOString() };
  if (friendship.status === 'pending') {
    return {
      status: friendship.requesterId === viewerId ? 'outgoing' : 'incoming',
      requestId: friendship.id,
    };
  }
  const retryAt = new Date(updatedAt.getTime() + REQUEST_COOLDOWN_MS);
  return retryAt > now ? { status: 'cooldown', retryAt: retryAt.toISOString() } : { status: 'none' };
}

/** Returns the users in `personIds` that the viewer may see, in the order of `personIds`. */
export async function readRelatedPeople(
  queries: Queries,
  viewerId: string,
  personIds: string[],
  now: Date,
): Promise<RelatedPerson[]> {
  const rows = await queries.prepared<RelatedPersonRow>(sql`
    WITH mutual AS (
      SELECT listed.id, count(*)::int AS friend_count,
        (array_agg(friend.id ORDER BY friend.search_name, friend.id))[1:${MUTUAL_FRIEND_PREVIEW_COUNT}] AS preview_ids
      FROM unnest(${personIds}::uuid[]) listed (id)
      CROSS JOIN LATERAL (${friendIds(sql`listed.id`)}) their_friend
      JOIN app_user friend ON friend.id = their_friend.id
      WHERE friend.id IN (${selectVisibleFriendIds(viewerId)}) AND listed.id <> ${viewerId}
      GROUP BY listed.id)
    SELECT ${personJson('person')} AS person,
      (SELECT json_build_object('id', id, 'requesterId', requester_id, 'status', status, 'updatedAt', updated_at)
        FROM friendship
        WHERE (requester_id = ${viewerId} AND addressee_id = person.id)
          OR (requester_id = person.id AND addressee_id = ${viewerId} AND status <> 'declined')
        ORDER BY status = 'declined', updated_at DESC LIMIT 1) AS friendship,
      coalesce(mutual.friend_count, 0) AS "mutualFriendCount",
      to_json(ARRAY(SELECT ${personJson('friend')} FROM app_user friend
        WHERE friend.id = ANY (mutual.preview_ids) ORDER BY friend.search_name, friend.id)) AS "mutualFriends"
    FROM unnest(${personIds}::uuid[]) WITH ORDINALITY listed (id, list_index)
    JOIN app_user person ON person.id = listed.id
    LEFT JOIN mutual ON mutual.id = listed.id
    WHERE ${maySeePerson(viewerId, sql`person.id`)}
    ORDER BY listed.list_index`);
  return rows.map((row) => ({
    ...row.person,
    relationship: getRelationship(row, viewerId, now),
    mutualFriendCount: row.mutualFriendCount,
    mutualFriends: row.mutualFriends,
  }));
}

/** Throws 404 when `personId` does not exist or the viewer may not see that user. */
export async function readRelatedPerson(
  queries: Queries,
  viewerId: string,
  personId: string,
  now: Date,
): Promise<RelatedPerson> {
  const [person] = await readRelatedPeople(queries, viewerId, [personId], now);
  if (!person) throw notFound('user');
  return person;
}
