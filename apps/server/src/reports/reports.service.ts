import { DAY_MS, idSchema } from '@kievit/domain';
import { REPORT_LIMITS, type CreatedReport, type NewReport } from '@kievit/domain/people';
import { Inject, Injectable } from '@nestjs/common';
import { IsNull, MoreThan } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../core/clock.ts';
import { Jobs, type Job } from '../core/jobs.ts';
import { Database, type Transaction } from '../database/database.ts';
import { invalid, notFound, tooOften } from '../http/refusal.ts';
import { Mailer } from '../mail/mailer.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { buildReportMail } from './report-mail.ts';
import { buildReportTargetQuery, type ReportTargetRow } from './report-target.query.ts';
import { ReportEntity } from './report.entity.ts';

@Injectable()
export class ReportsService {
  private readonly mailJob: Job<{ reportId: string }>;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    this.mailJob = jobs.define('mail-report', z.object({ reportId: idSchema }), ({ reportId }) =>
      this.mailReport(reportId),
    );
  }

  /** Returns the existing report when an identical one is unresolved, so a retry sends no second mail. */
  createReport(reporterId: string, newReport: NewReport): Promise<CreatedReport> {
    return this.database.transaction(async (tx) => {
      await tx.lock(`reports:${reporterId}`);
      const target = await tx.row<ReportTargetRow>(buildReportTargetQuery(reporterId, newReport));
      if (!target) throw notFound(newReport.targetKind);
      if (target.reportedUserId === reporterId) {
        throw invalid('own_account', `targetId ${newReport.targetId} belongs to the caller.`);
      }

      const fields = { ...newReport, reporterId, details: newReport.details ?? '' };
      const duplicate = await tx.manager.findOneBy(ReportEntity, { ...fields, resolvedAt: IsNull() });
      if (duplicate) return { id: duplicate.id };

      await this.assertBelowDailyLimit(tx, reporterId);
      const { id } = await tx.manager.save(ReportEntity, {
        ...fields,
        ...target,
        createdAt: this.clock.now(),
      });
      await this.mailJob.add(tx, { reportId: id });
      return { id };
    });
  }

  private async assertBelowDailyLimit(tx: Transaction, reporterId: string): Promise<void> {
    const reportCount = await tx.manager.countBy(ReportEntity, {
      reporterId,
      createdAt: MoreThan(this.clock.ago(DAY_MS)),
    });
    if (reportCount >= REPORT_LIMITS.reportsPerDay) {
      throw tooOften('too_many_reports', `The limit is ${REPORT_LIMITS.reportsPerDay} reports per 24 hours.`);
    }
  }

  private async mailReport(reportId: string): Promise<void> {
    const report = await this.database.manager.findOneBy(ReportEntity, { id: reportId, mailedAt: IsNull() });
    // No row: an earlier attempt sent the mail, or the report was deleted with an account.
    if (!report) return;
    await this.mailer.send({ to: this.settings.STAFF_EMAIL, ...buildReportMail(report) });
    await this.database.manager.update(ReportEntity, reportId, { mailedAt: this.clock.now() });
  }
}
