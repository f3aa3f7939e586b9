import { sql, type Sql } from './database.ts';

const TRIGRAM_LENGTH = 3;
/** Each trigram of a pattern is a separate index scan, and those after the first four exclude few rows. */
const MAX_PATTERN_LENGTH = 6;

/**
 * Condition that `column`, which has a trigram index, contains `foldedText`. That is a result of `foldName`, so it
 * has no LIKE wildcards.
 */
export function containsText(column: Sql, foldedText: string): Sql {
  const codePoints = Array.from(foldedText);
  const containsWholeText = sql`strpos(${column}, ${foldedText}) > 0`;
  // For a LIKE pattern without a trigram, the planner can scan the whole trigram index.
  if (codePoints.length < TRIGRAM_LENGTH) return containsWholeText;
  const matchesPattern = sql`${column} LIKE ${`%${codePoints.slice(0, MAX_PATTERN_LENGTH).join('')}%`}`;
  if (codePoints.length <= MAX_PATTERN_LENGTH) return matchesPattern;
  return sql`(${matchesPattern} AND ${containsWholeText})`;
}
