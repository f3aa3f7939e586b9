import { SqlMigration } from './sql-migration.ts';

/**
 * For a lookup by user, species and time, the planner estimated the same cost for `sighting_by_user` and
 * `sighting_by_user_species`, and took the newer index. The replacement has a predicate that every row satisfies,
 * so it is eligible only for the queries that state it: those built on `selectTimeline`.
 */
export class TimelineIndex1799400000000 extends SqlMigration {
  readonly sql = `
    CREATE INDEX sighting_timeline ON sighting (user_id, observed_at, id) INCLUDE (visibility, hidden_at)
      WHERE count > 0;
    DROP INDEX sighting_by_user;
  `;
}
