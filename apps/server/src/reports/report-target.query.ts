import type { NewReport } from '@kievit/domain/people';
import { maySeeComment } from '../access/reaction-visibility.ts';
import { maySeePerson, maySeeSighting } from '../access/visibility.ts';
import { sql, type Sql } from '../database/database.ts';
import type { ReportEntity } from './report.entity.ts';

export type ReportTargetRow = Pick<ReportEntity, 'reportedUserId' | 'targetText'>;

/** Selects the target's author and text, or no row when the reporter may not see the target. */
export function buildReportTargetQuery(reporterId: string, { targetKind, targetId }: NewReport): Sql {
  switch (targetKind) {
    case 'person':
      // A user whom the reporter has blocked can still be reported.
      return sql`
        SELECT person.id AS "reportedUserId", coalesce(person.display_name, '') AS "targetText" FROM app_user person
        WHERE person.id = ${targetId} AND (${maySeePerson(reporterId, sql`person.id`)}
          OR person.id IN (SELECT blocked_id FROM block WHERE blocker_id = ${reporterId}))`;
    case 'sighting':
      return sql`
        SELECT s.user_id AS "reportedUserId", s.note AS "targetText" FROM sighting s
        WHERE s.id = ${targetId} AND ${maySeeSighting(reporterId, 's')}`;
    case 'comment':
      return sql`
        SELECT c.user_id AS "reportedUserId", c.text AS "targetText"
        FROM comment c JOIN sighting s ON s.id = c.sighting_id
        WHERE c.id = ${targetId} AND ${maySeeComment(reporterId, { reaction: 'c', sighting: 's' })}
          AND ${maySeeSighting(reporterId, 's')}`;
  }
}
