import type { LeaderboardEntry } from './contracts.ts';

/** A member's position relative to the nearest competitor. `gap` is a difference in score. */
export type Standing =
  | { kind: 'behind' | 'ahead'; gap: number; competitor: LeaderboardEntry }
  | { kind: 'onlyMember' | 'noScores' | 'sharedLead' };

/** `leaderboard` is ordered by rank and contains `entry`. */
export function getStanding(entry: LeaderboardEntry, leaderboard: LeaderboardEntry[]): Standing {
  const nextAhead = leaderboard.filter(({ score }) => score > entry.score).at(-1);
  if (nextAhead) return { kind: 'behind', gap: nextAhead.score - entry.score, competitor: nextAhead };

  const runnerUp = leaderboard.find(({ userId }) => userId !== entry.userId);
  if (!runnerUp) return { kind: 'onlyMember' };
  if (entry.score === 0) return { kind: 'noScores' };
  if (runnerUp.score === entry.score) return { kind: 'sharedLead' };
  return { kind: 'ahead', gap: entry.score - runnerUp.score, competitor: runnerUp };
}
