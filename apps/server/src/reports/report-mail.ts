import type { ReportTargetKind } from '@kievit/domain/people';
import type { Mail } from '../mail/mailer.ts';
import type { ReportEntity } from './report.entity.ts';

const TABLE_BY_TARGET_KIND: Record<ReportTargetKind, string> = {
  person: 'app_user',
  sighting: 'sighting',
  comment: 'comment',
};

/** Prefixes every line, so that staff cannot mistake user input for the SQL statements in the same mail. */
const quoteUserText = (text: string) => (text === '' ? '(none)' : text.replace(/^/gm, '> '));

/** The subject and the SQL statements contain only enum values and UUIDs, never user input. */
export function buildReportMail(report: ReportEntity): Omit<Mail, 'to'> {
  const { id, targetKind, targetId, reason } = report;
  return {
    subject: `Kievit report: ${targetKind}, ${reason}`,
    text: [
      `A ${targetKind} has been reported.`,
      '',
      `Reason: ${reason}`,
      `Reported account: ${report.reportedUserId}`,
      `Reported by: ${report.reporterId}`,
      '',
      'The reported text:',
      quoteUserText(report.targetText),
      '',
      "The reporter's explanation:",
      quoteUserText(report.details),
      '',
      `To hide this ${targetKind}:`,
      `UPDATE ${TABLE_BY_TARGET_KIND[targetKind]} SET hidden_at = now() WHERE id = '${targetId}';`,
      '',
      'To close the report:',
      `UPDATE report SET resolved_at = now() WHERE id = '${id}';`,
    ].join('\n'),
  };
}
