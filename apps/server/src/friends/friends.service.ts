import { amsterdamYear, type Page, type Person } from '@kievit/domain';
import type {
  FriendPreferenceChanges,
  FriendPreferences,
  FriendRanking,
  RankedFriend,
  RelatedPerson,
} from '@kievit/domain/people';
import { Injectable } from '@nestjs/common';
import { maySeePerson, selectVisibleFriendIds } from '../access/visibility.ts';
import { Clock } from '../core/clock.ts';
import { Database, sql, type Queries } from '../database/database.ts';
import { notFound } from '../http/refusal.ts';
import { readRelatedPeople, selectFriendsOfFriends } from '../people/related-person.view.ts';
import { selectYearTotals } from '../sightings/logbook-totals.query.ts';
import { FriendPreferenceEntity } from './friend-preference.entity.ts';
import { deleteFriendship, findActiveFriendship, lockUserPair } from './user-pair.ts';

const SUGGESTION_COUNT = 20;

const PERSON_COLUMNS = sql`
  person.id, coalesce(person.display_name, '') AS "displayName", person.avatar_id AS "avatarId"`;

@Injectable()
export class FriendsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns all friends by name in one page, because pickers filter the whole list on the phone. */
  async listFriends(viewerId: string): Promise<Page<Person>> {
    const items = await this.database.prepared<Person>(sql`
      SELECT ${PERSON_COLUMNS} FROM app_user person WHERE person.id IN (${selectVisibleFriendIds(viewerId)})
      ORDER BY person.search_name, person.id`);
    return { items, nextCursor: null };
  }

  /** Ranks the viewer and their friends by species this year. Ties share a rank. */
  async getRanking(viewerId: string): Promise<FriendRanking> {
    const year = amsterdamYear(this.clock.now());
    const items = await this.database.prepared<RankedFriend>(sql`
      WITH member AS MATERIALIZED (
        SELECT owner.id, totals."speciesCount" AS species_count
        FROM (${selectVisibleFriendIds(viewerId)} UNION ALL SELECT ${viewerId}::uuid) owner
        CROSS JOIN LATERAL (${selectYearTotals({ viewerId, ownerId: sql`owner.id` }, year)}) totals)
      SELECT ${PERSON_COLUMNS}, member.species_count AS "speciesCount",
        rank() OVER (ORDER BY member.species_count DESC)::int AS rank, coalesce(preference.muted, false) AS muted
      FROM member
      JOIN app_user person ON person.id = member.id
      LEFT JOIN friend_preference preference ON preference.user_id = ${viewerId} AND preference.friend_id = member.id
      ORDER BY rank, person.search_name, person.id`);
    return { year, items, nextCursor: null };
  }

  /** Returns friends of friends, most mutual friends first. A request in any status excludes the pair. */
  async listSuggestions(viewerId: string): Promise<Page<RelatedPerson>> {
    const rows = await this.database.prepared<{ id: string }>(sql`
      SELECT candidate.id FROM (${selectFriendsOfFriends(viewerId)}) candidate
      WHERE candidate.id <> ${viewerId} AND ${maySeePerson(viewerId, sql`candidate.id`)}
        AND candidate.id NOT IN (
          SELECT addressee_id FROM friendship WHERE requester_id = ${viewerId}
          UNION ALL
          SELECT requester_id FROM friendship WHERE addressee_id = ${viewerId})
      ORDER BY candidate.mutual_count DESC, candidate.id LIMIT ${SUGGESTION_COUNT}`);
    const personIds = rows.map(({ id }) => id);
    return {
      items: await readRelatedPeople(this.database, viewerId, personIds, this.clock.now()),
      nextCursor: null,
    };
  }

  /** Idempotent. A pending request is not a friendship and remains. */
  removeFriend(userId: string, friendId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await lockUserPair(tx, userId, friendId);
      const friendship = await findActiveFriendship(tx, userId, friendId);
      if (friendship?.status === 'accepted') await deleteFriendship(tx, friendship);
    });
  }

  async readPreferences(queries: Queries, userId: string, friendId: string): Promise<FriendPreferences> {
    const row = await queries.manager.findOneBy(FriendPreferenceEntity, { userId, friendId });
    return { muted: row?.muted ?? false, highlights: row?.highlights ?? false };
  }

  updatePreferences(
    userId: string,
    friendId: string,
    changes: FriendPreferenceChanges,
  ): Promise<FriendPreferences> {
    return this.database.transaction(async (tx) => {
      await lockUserPair(tx, userId, friendId);
      const friendship = await findActiveFriendship(tx, userId, friendId);
      if (friendship?.status !== 'accepted') throw notFound('friend');
      const preferences = { ...(await this.readPreferences(tx, userId, friendId)), ...changes };
      await tx.manager.upsert(FriendPreferenceEntity, { userId, friendId, ...preferences }, [
        'userId',
        'friendId',
      ]);
      return preferences;
    });
  }
}
