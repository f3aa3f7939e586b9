import { foldName, idSchema } from '@kievit/domain';
import type { UserSearchQuery } from '@kievit/domain/people';
import { z } from 'zod';
import { friendIds, isFriend, maySeePerson } from '../access/visibility.ts';
import { join, sql, type Sql } from '../database/database.ts';
import { containsText } from '../database/text-sql.ts';
import { decodeCursor, PAGE_SIZE } from '../http/paging.ts';
import { selectFriendsOfFriends } from './related-person.view.ts';

export interface UserSearchRow {
  rank: number;
  searchName: string;
  id: string;
}

// Lower ranks sort first. A friend of a friend has the negated number of mutual friends as rank.
const FRIEND_RANK = -1_000_000;
const ONE_MUTUAL_FRIEND_RANK = -1;
const PREFIX_MATCH_RANK = 1;
const SUBSTRING_MATCH_RANK = 2;

/** The expression of the index app_user_by_name. */
const SORTED_NAME = sql`person.search_name COLLATE "C"`;

/** Characters that `foldName` drops but that are not ordinary name punctuation, such as %, _ and emoji. */
const SYMBOL_PATTERN = /[^\p{L}\p{N}\p{M}\s'’.,-]/gu;

const cursorSchema = z.tuple([z.int32(), z.string().regex(/^[\p{L}\p{N}]*$/u), idSchema]);

/** Every word of `searchText` must occur in the folded name, and every symbol literally in the display name. */
function buildNameCondition(searchText: string): Sql {
  const words = searchText.split(/\s+/).map(foldName).filter(Boolean);
  const symbols = searchText.match(SYMBOL_PATTERN) ?? [];
  const conditions = [
    ...words.map((word) => containsText(sql`person.search_name`, word)),
    ...symbols.map((symbol) => sql`strpos(person.display_name, ${symbol}) > 0`),
  ];
  return conditions.length > 0 ? join(conditions, ' AND ') : sql`false`;
}

function buildCursorCondition(cursor: string | undefined, rank: Sql): Sql {
  if (!cursor) return sql`true`;
  const [lastRank, lastName, lastId] = decodeCursor(cursor, cursorSchema);
  return sql`(${rank}, ${SORTED_NAME}, person.id) > (${lastRank}::int, ${lastName}, ${lastId}::uuid)`;
}

/**
 * Selects PAGE_SIZE + 1 matches: friends, then friends of friends, then prefix matches, then the rest.
 * Each group has its own LIMIT, so a common name never requires sorting all of its matches.
 * A group is not read at all when the groups before it fill the page.
 */
export function buildUserSearchQuery(viewerId: string, { q, cursor }: UserSearchQuery): Sql {
  const selectGroup = ({ rank, from, where }: Record<'rank' | 'from' | 'where', Sql>) => sql`(
    SELECT ${rank} AS rank, ${SORTED_NAME} AS "searchName", person.id
    FROM ${from}
    WHERE ${where} AND ${buildNameCondition(q)} AND ${buildCursorCondition(cursor, rank)}
      AND person.id <> ${viewerId} AND ${maySeePerson(viewerId, sql`person.id`)}
    ORDER BY rank, "searchName", person.id LIMIT ${PAGE_SIZE + 1})`;
  const selectContactGroup = (condition: Sql) =>
    selectGroup({
      rank: sql`contact.rank`,
      from: sql`contact, app_user person`,
      where: sql`person.id = contact.id AND ${condition}`,
    });
  const isStranger = sql`person.id NOT IN (SELECT id FROM contact)`;
  const isPrefixMatch = sql`${SORTED_NAME} LIKE ${`${foldName(q)}%`}`;
  const contactCount = sql`(SELECT count(*) FROM contact_match)`;
  const prefixCount = sql`(SELECT count(*) FROM prefix_match)`;
  // Most contacts have one mutual friend. Their names are read only if the closer contacts do not fill the page.
  const closeContactMatches = selectContactGroup(sql`contact.rank < ${ONE_MUTUAL_FRIEND_RANK}`);
  const allContactMatches = selectContactGroup(
    sql`(SELECT count(*) FROM close_contact_match) <= ${PAGE_SIZE}`,
  );
  const prefixMatches = selectGroup({
    rank: sql`${PREFIX_MATCH_RANK}::int`,
    from: sql`app_user person`,
    where: sql`${contactCount} <= ${PAGE_SIZE} AND ${isStranger} AND ${isPrefixMatch}`,
  });
  const substringMatches = selectGroup({
    rank: sql`${SUBSTRING_MATCH_RANK}::int`,
    from: sql`app_user person`,
    where: sql`${contactCount} + ${prefixCount} <= ${PAGE_SIZE} AND ${isStranger} AND NOT ${isPrefixMatch}`,
  });

  return sql`
    WITH contact AS (
      SELECT id, ${FRIEND_RANK}::int AS rank FROM (${friendIds(viewerId)}) friend
      UNION ALL
      SELECT id, -mutual_count FROM (${selectFriendsOfFriends(viewerId)}) friend_of_friend
      WHERE NOT ${isFriend(viewerId, sql`friend_of_friend.id`)}),
    close_contact_match AS ${closeContactMatches},
    contact_match AS (SELECT * FROM close_contact_match UNION ${allContactMatches}),
    prefix_match AS ${prefixMatches}
    SELECT * FROM contact_match UNION ALL SELECT * FROM prefix_match UNION ALL ${substringMatches}
    ORDER BY rank, "searchName", id LIMIT ${PAGE_SIZE + 1}`;
}
