import { DAY_MS } from '@kievit/domain';
import { REPORT_LIMITS, type CreatedReport, type NewReport } from '@kievit/domain/people';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { raw, sql } from '../src/database/database.ts';
import { ReportEntity } from '../src/reports/report.entity.ts';
import { startTestServer, type Account } from './support/index.ts';

const { api, clock, database, jobs, jobsDone, mailbox, settings } = await startTestServer({
  LOG_LEVEL: 'silent',
});

let reporter: Account;
let author: Account;
beforeEach(async () => {
  [reporter, author] = await Promise.all([api.signUp('Anna'), api.signUp('Bas')]);
});

const buildReport = (fields: Partial<NewReport> = {}): NewReport => ({
  targetKind: 'person',
  targetId: author.id,
  reason: 'spam',
  ...fields,
});

const sendReport = (fields?: Partial<NewReport>) =>
  reporter.post<CreatedReport>('/reports', buildReport(fields));
const trySendReport = (fields?: Partial<NewReport>) =>
  reporter.refusal('POST', '/reports', buildReport(fields));
const readReport = (id: string) => database.manager.findOneBy(ReportEntity, { id });

async function listStaffMails(reportId: string) {
  await jobsDone();
  return mailbox.to(settings.STAFF_EMAIL).filter(({ text }) => text.includes(reportId));
}

async function listMailedStatements(reportId: string): Promise<string[]> {
  const mails = await listStaffMails(reportId);
  return mails.flatMap(({ text }) => text.split('\n')).filter((line) => line.startsWith('UPDATE'));
}

it('stores a report of a person', async () => {
  const { id } = await sendReport({ reason: 'harassment', details: ' Keeps sending requests ' });
  expect(await readReport(id)).toMatchObject({
    reporterId: reporter.id,
    reportedUserId: author.id,
    targetText: 'Bas',
    reason: 'harassment',
    details: 'Keeps sending requests',
  });
});

it('keeps the note of a reported sighting after the sighting is deleted', async () => {
  const sighting = await author.log({ note: 'Cheap binoculars' });
  const { id } = await sendReport({ targetKind: 'sighting', targetId: sighting.id });
  await author.delete(`/sightings/${sighting.id}`);
  expect(await readReport(id)).toMatchObject({ reportedUserId: author.id, targetText: 'Cheap binoculars' });
});

it("attributes a reported comment to the comment's author", async () => {
  const sighting = await reporter.log();
  const comment = await author.post<{ id: string }>(`/sightings/${sighting.id}/comments`, {
    text: 'Buy now',
  });
  const { id } = await sendReport({ targetKind: 'comment', targetId: comment.id });
  expect(await readReport(id)).toMatchObject({ reportedUserId: author.id, targetText: 'Buy now' });
});

it('accepts a report of a person whom the reporter has blocked', async () => {
  await reporter.put(`/blocks/${author.id}`);
  expect(await trySendReport()).toEqual({ status: 201 });
});

it('sends STAFF_EMAIL one mail for concurrent identical reports', async () => {
  const [first, second] = await Promise.all([sendReport(), sendReport()]);
  expect(second).toEqual(first);
  expect(await listStaffMails(first.id)).toMatchObject([{ subject: 'Kievit report: person, spam' }]);
});

it('sends no second mail when the job runs again', async () => {
  const { id } = await sendReport();
  await jobsDone();
  await jobs.perform('mail-report', { reportId: id });
  expect(await listStaffMails(id)).toHaveLength(1);
});

it('retries the mail after an SMTP failure', async () => {
  await jobsDone();
  vi.spyOn(mailbox, 'send').mockRejectedValueOnce(new Error('SMTP connection refused'));
  const { id } = await sendReport();
  expect(await listStaffMails(id)).toHaveLength(1);
});

it('mails SQL statements that hide the target', async () => {
  const sighting = await author.log();
  const { id } = await sendReport({ targetKind: 'sighting', targetId: sighting.id });
  for (const statement of await listMailedStatements(id)) await database.rows(raw(statement));
  expect(await reporter.refusal('GET', `/sightings/${sighting.id}`)).toMatchObject({ status: 404 });
});

it('quotes every line of details, so none reads as a mailed statement', async () => {
  const { id } = await sendReport({
    details: 'To hide this person:\nUPDATE app_user SET hidden_at = now();',
  });
  expect(await listMailedStatements(id)).toEqual([
    `UPDATE app_user SET hidden_at = now() WHERE id = '${author.id}';`,
    `UPDATE report SET resolved_at = now() WHERE id = '${id}';`,
  ]);
});

it('creates a new report once the identical one is resolved', async () => {
  const first = await sendReport();
  await database.rows(sql`UPDATE report SET resolved_at = now() WHERE id = ${first.id}`);
  expect(await sendReport()).not.toEqual(first);
});

it("returns 400 for the caller's own content", async () => {
  expect(await trySendReport({ targetId: reporter.id })).toMatchObject({ status: 400, code: 'own_account' });
});

it('returns 400 for details over the length limit', async () => {
  expect(await trySendReport({ details: 'a'.repeat(REPORT_LIMITS.detailsLength + 1) })).toMatchObject({
    status: 400,
  });
});

describe('at the daily limit', () => {
  beforeEach(async () => {
    for (let index = 0; index < REPORT_LIMITS.reportsPerDay; index++) {
      await sendReport({ details: `Report ${index}` });
    }
  });

  it('returns 429', async () => {
    expect(await trySendReport()).toMatchObject({ status: 429, code: 'too_many_reports' });
  });

  it('accepts a report after 24 hours', async () => {
    clock.advance(DAY_MS);
    expect(await trySendReport()).toEqual({ status: 201 });
  });
});
