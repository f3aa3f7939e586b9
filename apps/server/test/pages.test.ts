import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readSettings, settingsSchema } from '../src/settings.ts';
import { startTestServer } from './support/index.ts';

const FINGERPRINTS = [Array(32).fill('AB').join(':'), Array(32).fill('0C').join(':')];
const APPLE_APP_ID = 'ABCDE12345.nl.kievit.app';

const { api, mailbox, startAnother } = await startTestServer({
  APPLE_APP_ID,
  ANDROID_PACKAGE: 'nl.kievit.app',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
});

async function fetchPage(path: string, options?: RequestInit) {
  const response = await fetch(api.url + path, options);
  return {
    status: response.status,
    contentType: response.headers.get('content-type'),
    html: await response.text(),
  };
}

const submitForm = (path: string, fields: Record<string, string>, language = 'en') =>
  fetchPage(`${path}?language=${language}`, { method: 'POST', body: new URLSearchParams(fields) });

async function requestDeletionCode(email: string): Promise<string> {
  await submitForm('/delete-account', { email });
  return api.latestCode(email);
}

describe('privacy and terms', () => {
  it.each([
    { path: '/privacy?language=en', expectedText: 'Who sees what' },
    { path: '/privacy?language=nl', expectedText: 'Wie wat ziet' },
    { path: '/terms?language=en', expectedText: 'The bird comes first' },
    { path: '/terms?language=nl', expectedText: 'De vogel gaat voor' },
  ])('serves $path without a session', async ({ path, expectedText }) => {
    const page = await fetchPage(path);
    expect(page).toMatchObject({ status: 200, contentType: 'text/html; charset=utf-8' });
    expect(page.html).toContain(expectedText);
  });

  it('uses Accept-Language without a language parameter', async () => {
    const { html } = await fetchPage('/privacy', { headers: { 'accept-language': 'de, en-GB;q=0.8' } });
    expect(html).toContain('<html lang="en">');
  });

  it('falls back to Dutch for an unsupported language', async () => {
    expect((await fetchPage('/privacy?language=de')).html).toContain('<html lang="nl">');
  });

  it('links to STAFF_EMAIL', async () => {
    expect((await fetchPage('/privacy')).html).toContain('mailto:staff@kievit.example');
  });
});

describe('invite page', () => {
  it('links to the invite route of the app', async () => {
    const id = randomUUID();
    expect((await fetchPage(`/invite/${id}`)).html).toContain(`href="kievit://invite/${id}"`);
  });

  it('is identical for an existing and an unknown user', async () => {
    const existingId = (await api.signUp('Anna')).id;
    const unknownId = randomUUID();
    const { html } = await fetchPage(`/invite/${existingId}`);
    expect(html.replaceAll(existingId, unknownId)).toBe((await fetchPage(`/invite/${unknownId}`)).html);
  });

  it('returns 404 without an app link for a truncated id', async () => {
    const { status, html } = await fetchPage('/invite/1b9d6bcd');
    expect(status).toBe(404);
    expect(html).not.toContain('kievit://');
  });
});

describe('deletion page', () => {
  it('deletes the account with the mailed code', async () => {
    const account = await api.signUp();
    const code = await requestDeletionCode(account.email);
    expect(await submitForm('/delete-account/confirm', { email: account.email, code })).toMatchObject({
      status: 200,
    });
    expect(await account.refusal('GET', '/me')).toMatchObject({ status: 401 });
  });

  it('mails the code in the language of the page', async () => {
    await submitForm('/delete-account', { email: ' Dutch@Kievit.example ' }, 'nl');
    expect(mailbox.to('dutch@kievit.example')[0]?.subject).toContain('account te verwijderen');
  });

  it('responds identically for an address with and without an account', async () => {
    const { email } = await api.signUp();
    const { html } = await submitForm('/delete-account', { email });
    const unknownAddressPage = await submitForm('/delete-account', { email: 'nobody@kievit.example' });
    expect(html.replaceAll(email, 'nobody@kievit.example')).toBe(unknownAddressPage.html);
  });

  it('tells the owner of an address without an account that nothing was deleted', async () => {
    const email = 'no-account@kievit.example';
    const { html } = await submitForm('/delete-account/confirm', {
      email,
      code: await requestDeletionCode(email),
    });
    expect(html).toContain('nothing was deleted');
  });

  it('does not accept a sign-in code', async () => {
    const account = await api.signUp();
    await api.post('/auth/code/request', { email: account.email });
    const code = await api.latestCode(account.email);
    expect(await submitForm('/delete-account/confirm', { email: account.email, code })).toMatchObject({
      status: 400,
    });
    expect(await account.get('/me')).toMatchObject({ deletionRequestedAt: null });
  });

  it('issues a code that cannot sign in', async () => {
    const { email } = await api.signUp();
    const code = await requestDeletionCode(email);
    expect(await api.refusal('POST', '/auth/code/verify', { email, code })).toMatchObject({
      code: 'wrong_code',
    });
  });

  it('returns an invalid address in the form, HTML-escaped', async () => {
    const { status, html } = await submitForm('/delete-account', { email: '"><b>anna' });
    expect(status).toBe(400);
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;anna"');
  });

  it('displays the limit on codes per address in the form', async () => {
    const email = 'limit@kievit.example';
    for (let index = 0; index < 6; index++) await requestDeletionCode(email);
    const { status, html } = await submitForm('/delete-account', { email });
    expect(status).toBe(429);
    expect(html).toContain('Too many codes');
  });

  it('returns 413 for a form over 100 kB', async () => {
    expect(await submitForm('/delete-account', { email: 'a'.repeat(100_001) })).toMatchObject({
      status: 413,
    });
  });
});

describe('association files', () => {
  it('associates the iOS app for passkeys and invite links', async () => {
    expect(await api.get('/.well-known/apple-app-site-association')).toEqual({
      webcredentials: { apps: [APPLE_APP_ID] },
      applinks: { details: [{ appIDs: [APPLE_APP_ID], components: [{ '/': '/invite/*' }] }] },
    });
  });

  it('associates the Android app with every normalized fingerprint', async () => {
    expect(await api.get('/.well-known/assetlinks.json')).toEqual([
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: 'nl.kievit.app',
          sha256_cert_fingerprints: FINGERPRINTS,
        },
      },
    ]);
  });

  it('returns 404 for both files when their settings are missing', async () => {
    const server = await startAnother({ APPLE_APP_ID: '', ANDROID_CERT_FINGERPRINTS: '' });
    expect(await server.api.refusal('GET', '/.well-known/apple-app-site-association')).toMatchObject({
      status: 404,
    });
    expect(await server.api.refusal('GET', '/.well-known/assetlinks.json')).toMatchObject({ status: 404 });
  });

  it.each(['APPLE_APP_ID', 'ANDROID_CERT_FINGERPRINTS'])('rejects a malformed %s at start-up', (name) => {
    expect(() => readSettings(settingsSchema, { [name]: 'nl.kievit.app' })).toThrow(name);
  });
});
