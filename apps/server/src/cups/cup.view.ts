import { maySeePerson } from '../access/visibility.ts';
import { sql, type Sql } from '../database/database.ts';
import { olderThan, PAGE_SIZE } from '../http/paging.ts';
import { personJson } from '../users/user.view.ts';

const TOP_MEMBER_COUNT = 3;

/** Selects the `cup` rows that the viewer may read, each with the viewer's `member_status` and `member_score`. */
export const selectVisibleCups = (viewerId: string) => sql`
  SELECT cup.*, own.status AS member_status, own.score AS member_score
  FROM cup_member own JOIN cup ON cup.id = own.cup_id
  WHERE own.user_id = ${viewerId} AND own.status <> 'left'`;

/** Scalar subquery: the `Person` of `userId`, or null when the viewer may not see that user. */
const selectVisiblePerson = (viewerId: string, userId: Sql) => sql`(
  SELECT ${personJson('person')} FROM app_user person
  WHERE person.id = ${userId} AND ${maySeePerson(viewerId, sql`person.id`)})`;

const JOINED_MEMBERS = sql`cup_member m WHERE m.cup_id = c.id AND m.status = 'joined'`;

/** The columns of a `CupSummary`, for a row of `selectVisibleCups` aliased `c`. */
const buildSummaryColumns = (viewerId: string, now: Date) => sql`
  c.id, c.owner_id AS "ownerId", ${selectVisiblePerson(viewerId, sql`c.owner_id`)} AS owner,
  c.name, c.type, c.start_date::text AS "startDate", c.end_date::text AS "endDate",
  CASE WHEN c.finished_at IS NOT NULL THEN 'finished' WHEN c.starts_at <= ${now} THEN 'active' ELSE 'upcoming' END
    AS status,
  c.member_status AS "memberStatus",
  (SELECT count(*)::int FROM ${JOINED_MEMBERS}) AS "memberCount",
  CASE WHEN c.member_status = 'joined' THEN json_build_object(
    'score', c.member_score,
    'rank', (SELECT count(*) + 1 FROM ${JOINED_MEMBERS} AND m.score > c.member_score)) END AS "ownResult",
  to_json(ARRAY(
    SELECT (SELECT ${personJson('person')} FROM app_user person WHERE person.id = m.user_id)
    FROM ${JOINED_MEMBERS} AND ${maySeePerson(viewerId, sql`m.user_id`)}
    ORDER BY m.score DESC, m.joined_at, m.user_id LIMIT ${TOP_MEMBER_COUNT})) AS "topMembers"`;

/**
 * Selects one page of `CupSummary` rows plus `endsAt`. The latest end comes first, so unfinished cups precede
 * finished ones. Expired invitations and those of a blocked organiser are left out.
 */
export const selectCupPage = (viewerId: string, now: Date, cursor: string | undefined) => sql`
  SELECT ${buildSummaryColumns(viewerId, now)}, c.ends_at AS "endsAt"
  FROM (${selectVisibleCups(viewerId)}) c
  WHERE ${olderThan(cursor, sql`c.ends_at, c.id`)} AND (c.member_status = 'joined' OR (
    c.finished_at IS NULL AND (c.owner_id IS NULL OR ${maySeePerson(viewerId, sql`c.owner_id`)})))
  ORDER BY c.ends_at DESC, c.id DESC LIMIT ${PAGE_SIZE + 1}`;

/** Selects a `Cup`, or no row when the viewer is neither a member nor an invitee. */
export const selectCup = (viewerId: string, now: Date, cupId: string) => sql`
  SELECT ${buildSummaryColumns(viewerId, now)},
    to_json(ARRAY(
      SELECT json_build_object(
        'userId', m.user_id, 'person', ${selectVisiblePerson(viewerId, sql`m.user_id`)},
        'score', m.score, 'rank', rank() OVER (ORDER BY m.score DESC))
      FROM ${JOINED_MEMBERS} ORDER BY m.score DESC, m.joined_at, m.user_id)) AS leaderboard,
    to_json(ARRAY(
      SELECT ${personJson('person')} FROM cup_member m JOIN app_user person ON person.id = m.user_id
      WHERE m.cup_id = c.id AND m.status = 'invited' AND ${maySeePerson(viewerId, sql`m.user_id`)}
      ORDER BY person.search_name, person.id)) AS invitees
  FROM (${selectVisibleCups(viewerId)}) c WHERE c.id = ${cupId}`;
