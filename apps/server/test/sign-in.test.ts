import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, type User } from '@kievit/domain';
import { describe, expect, it, onTestFinished } from 'vitest';
import { localCertificate } from '../../../test/support/certificate.ts';
import { startSmtpServer } from '../../../test/support/smtp.ts';
import { sql } from '../src/database/database.ts';
import { createSmtpMailer } from '../src/mail/smtp-mailer.ts';
import { ApiClient, startTestServer } from './support/index.ts';

const { api, clock, database, mailbox, startAnother } = await startTestServer();

const newAddress = () => `${randomUUID()}@kievit.example`;
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');
const verify = (email: string, code: string) => api.refusal('POST', '/auth/code/verify', { email, code });

async function askForCode(email = newAddress()) {
  await api.post('/auth/code/request', { email });
  return { email, code: await api.latestCode(email) };
}

describe('a sign-in code', () => {
  it('works once, also when sent twice at the same instant', async () => {
    const { email, code } = await askForCode();
    const answers = await Promise.all([verify(email, code), verify(email, code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('expires after ten minutes', async () => {
    const [early, late] = [await askForCode(), await askForCode()];
    clock.advance(9 * MINUTE_MS);
    expect((await verify(early.email, early.code)).status).toBe(200);
    clock.advance(MINUTE_MS);
    expect(await verify(late.email, late.code)).toMatchObject({ status: 400, code: 'wrong_code' });
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong guesses at once answers %i', async (guesses, status) => {
    const { email, code } = await askForCode();
    await Promise.all(Array.from({ length: guesses }, () => verify(email, otherThan(code))));
    expect((await verify(email, code)).status).toBe(status);
  });

  it('is capped per address, across a restart, until the hour has passed', async () => {
    const email = newAddress();
    for (let sent = 0; sent < 6; sent++) await askForCode(email);
    const restarted = await startAnother();
    const askAgain = () =>
      restarted.api.refusal('POST', '/auth/code/request', { email: ` ${email.toUpperCase()}` });
    expect(await askAgain()).toMatchObject({ status: 429, code: 'too_many_codes' });
    clock.advance(HOUR_MS);
    expect((await askAgain()).status).toBe(204);
    await restarted.stop();
  });

  it('is stored without the code or the address, as a token is without the token', async () => {
    const { email, code } = await askForCode();
    const { token = '' } = await api.signUp();
    const rows = await database.rows<{ stored: Buffer }>(
      sql`SELECT email_hash || code_hash AS stored FROM sign_in_code UNION ALL SELECT token_hash FROM session`,
    );
    const stored = Buffer.concat(rows.map((row) => row.stored));
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    for (const secret of [email, code, token, Buffer.from(token, 'base64url')])
      expect(stored.includes(secret)).toBe(false);
  });

  it('is mailed in the language asked for', async () => {
    const email = newAddress();
    await api.post('/auth/code/request', { email, language: 'en' });
    await api.post('/auth/code/request', { email });
    expect(mailbox.to(email).map(({ subject }) => subject.slice(7))).toEqual([
      'is je inlogcode voor Kievit',
      'is your Kievit sign-in code',
    ]);
  });
});

describe('an account', () => {
  it('ignores case and outer spaces in its address', async () => {
    const { id, email } = await api.signUp();
    expect((await api.signIn(`  ${email.toUpperCase()} `)).id).toBe(id);
  });

  it('cannot be told from an unknown address by the replies', async () => {
    const repliesFor = async (email: string) => [
      await api.refusal('POST', '/auth/code/request', { email }),
      await verify(email, otherThan(await api.latestCode(email))),
    ];
    expect(await repliesFor((await api.signUp()).email)).toEqual(await repliesFor(newAddress()));
  });

  it('loses one token and its push token on sign-out', async () => {
    const phone = await api.signUp();
    const tablet = await api.signIn(phone.email);
    await phone.patch('/me', { pushToken: 'phone' });
    await phone.post('/auth/sign-out');
    expect(await phone.refusal('GET', '/me')).toMatchObject({ status: 401, code: 'signed_out' });
    expect((await tablet.get<User>('/me')).pushToken).toBeNull();
  });

  it('is needed for anything personal', async () => {
    expect((await api.refusal('GET', '/me')).status).toBe(401);
    expect((await new ApiClient(api.url, 'made-up').refusal('GET', '/radar?mode=nationwide')).status).toBe(
      401,
    );
  });
});

it('lets a club of 30 sign in on one network under the default limit, and stops a flood', async () => {
  const server = await startAnother({ SIGN_INS_PER_MINUTE: '' });
  onTestFinished(server.stop);
  const club = await Promise.all(Array.from({ length: 30 }, () => server.api.signUp()));
  expect(new Set(club.map(({ id }) => id)).size).toBe(30);
  const flood = await Promise.all(
    Array.from({ length: 171 }, () => server.api.refusal('POST', '/auth/code/request', {})),
  );
  expect(flood.filter(({ code }) => code === 'too_often')).toHaveLength(1);
});

describe('over SMTP', async () => {
  const certificate = await localCertificate();

  async function mailThrough(options: Parameters<typeof startSmtpServer>[0], ca?: string) {
    const smtp = await startSmtpServer({ ...certificate, ...options });
    const mailer = createSmtpMailer({
      host: '127.0.0.1',
      port: smtp.port,
      from: 'Kievit <hallo@kievit.example>',
      ca,
    });
    const server = await startAnother({ LOG_LEVEL: 'silent' }, { mailer });
    onTestFinished(() => server.stop().then(smtp.stop));
    const email = newAddress();
    return {
      email,
      messages: smtp.messages,
      answer: await server.api.refusal('POST', '/auth/code/request', { email }),
    };
  }

  it('delivers a code that signs in', async () => {
    const {
      email,
      messages: [message = ''],
    } = await mailThrough({}, certificate.cert);
    expect(message).toContain(`To: ${email}`);
    expect((await verify(email, /Subject: (\d{6})/.exec(message)?.[1] ?? '')).status).toBe(200);
  });

  it.each([
    ['without TLS', { disabledCommands: ['STARTTLS'] }, certificate.cert],
    ['with an unknown certificate', {}, undefined],
  ])('sends nothing to a server %s, and says so', async (_name, options, ca) => {
    const { answer, messages } = await mailThrough(options, ca);
    expect(answer).toMatchObject({ status: 503, code: 'mail_unavailable' });
    expect(messages).toEqual([]);
  });
});
