import { z } from 'zod';
import { idSchema, textSchema } from '../contracts/common.ts';

export const REPORT_LIMITS = { detailsLength: 500, reportsPerDay: 50 } as const;

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'inappropriate',
  'disturbance',
  'misleading',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportFieldsSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  details: textSchema(REPORT_LIMITS.detailsLength).optional(),
});
export type ReportFields = z.infer<typeof reportFieldsSchema>;

export const newReportSchema = reportFieldsSchema
  .extend({ targetKind: z.enum(['person', 'sighting', 'comment']), targetId: idSchema })
  .meta({ id: 'NewReport' });
export type NewReport = z.infer<typeof newReportSchema>;
export type ReportTargetKind = NewReport['targetKind'];

export const createdReportSchema = z.object({ id: idSchema });
export type CreatedReport = z.infer<typeof createdReportSchema>;
