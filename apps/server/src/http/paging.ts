import { idSchema, observedAtSchema, type Page } from '@kievit/domain';
import { z } from 'zod';
import { sql, type Sql } from '../database/database.ts';
import { invalid } from './refusal.ts';

export const PAGE_SIZE = 30;

/** A cursor names the last row of a page, so rows that arrive meanwhile cause no gaps or repeats. */
export const encodeCursor = (key: readonly unknown[]) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

export function decodeCursor<Key>(cursor: string, schema: z.ZodType<Key>): Key {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('invalid_cursor', 'This cursor is not one that the server gave out.');
  }
}

export const timeAndIdKey = z.tuple([observedAtSchema.transform((instant) => new Date(instant)), idSchema]);

/** The condition for the next page of a list that runs from new to old by `columns`: a time and an id. */
export function olderThan(cursor: string | undefined, columns: Sql): Sql {
  if (!cursor) return sql`true`;
  const [time, id] = decodeCursor(cursor, timeAndIdKey);
  return sql`(${columns}) < (${time}::timestamptz, ${id}::uuid)`;
}

/** Turns the rows of a query limited to `size + 1` into a page. */
export function toPage<Item>(
  rows: Item[],
  keyOf: (item: Item) => readonly unknown[],
  size = PAGE_SIZE,
): Page<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), nextCursor: last === undefined ? null : encodeCursor(keyOf(last)) };
}
