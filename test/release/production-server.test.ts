import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv, promisify } from 'node:util';
import type { SignIn } from '@kievit/domain';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { productionSettingsSchema } from '../../apps/server/src/production/production-settings.ts';
import { createScratchDatabase } from '../../dev/server/src/databases.ts';
import { freePort } from '../../dev/server/src/startup.ts';
import { newSighting } from '../support/api-client.ts';
import { localCertificate } from '../support/certificate.ts';
import { CHECKOUT } from '../support/server-process.ts';
import { startSmtpServer } from '../support/smtp.ts';
import {
  openRequest,
  sendRequest,
  spawnProductionServer,
  type ProductionServer,
} from './production-process.ts';

const BUILD_TIMEOUT_MS = 600_000;

const certificate = await localCertificate();
const smtpServer = await startSmtpServer(certificate);
const database = await createScratchDatabase('production');
const tempDirectory = await mkdtemp(join(tmpdir(), 'kievit-production-'));
const certificatePath = join(tempDirectory, 'cert.pem');
const keyPath = join(tempDirectory, 'key.pem');

const VALID_ENV = {
  DATABASE_URL: database.url,
  SECRET: randomUUID(),
  PUBLIC_URL: 'https://kievit.example',
  MEDIA_DIR: join(tempDirectory, 'media'),
  CONTENT_DIR: join(tempDirectory, 'content'),
  STAFF_EMAIL: 'staff@kievit.example',
  HOST: '127.0.0.1',
  TLS_CERT_FILE: certificatePath,
  TLS_KEY_FILE: keyPath,
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: String(smtpServer.port),
  SMTP_CA_FILE: certificatePath,
  MAIL_FROM: 'Kievit <no-reply@kievit.example>',
};
const WITHOUT_CERTIFICATE = { TLS_CERT_FILE: '', TLS_KEY_FILE: '' };

const runningServers: ProductionServer[] = [];

async function startServer(protocol: 'http' | 'https', envOverrides: NodeJS.ProcessEnv = {}) {
  const port = await freePort();
  const server = spawnProductionServer({ ...VALID_ENV, PORT: String(port), ...envOverrides });
  runningServers.push(server);
  await server.waitUntilListening();
  return { ...server, url: `${protocol}://127.0.0.1:${port}` };
}

const buildOptions = (method: string, token = '') => ({
  method,
  ca: certificate.cert,
  headers: { authorization: `Bearer ${token}` },
});

async function signIn(serverUrl: string) {
  const email = `${randomUUID()}@kievit.example`;
  await sendRequest(`${serverUrl}/auth/code/request`, buildOptions('POST'), { email });
  const message = smtpServer.messages.find((rawMessage) => rawMessage.includes(email)) ?? '';
  const code = /^Subject:.*?(\d{6})/m.exec(message)?.[1] ?? '';
  const response = await sendRequest(`${serverUrl}/auth/code/verify`, buildOptions('POST'), { email, code });
  return { email, code, token: (JSON.parse(response.body) as SignIn).token };
}

beforeAll(async () => {
  await writeFile(certificatePath, certificate.cert);
  await writeFile(keyPath, certificate.key);
  await promisify(execFile)('npm', ['run', 'build'], { cwd: CHECKOUT });
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  await Promise.all(runningServers.map((server) => server.terminate()));
  await Promise.all([smtpServer.stop(), database.drop(), rm(tempDirectory, { recursive: true })]);
});

describe('settings', () => {
  it.each([
    ['SECRET: Missing', { SECRET: '' }],
    ['SMTP_HOST: Missing', { SMTP_HOST: '' }],
    ['TLS_CERT_FILE: Missing', WITHOUT_CERTIFICATE],
    ['TLS_KEY_FILE: ENOENT', { TLS_KEY_FILE: join(tempDirectory, 'absent.pem') }],
    ['PUBLIC_URL: Must be an https:// URL', { PUBLIC_URL: 'http://kievit.example' }],
    ['"true" is not an IP address', { TRUSTED_PROXIES: 'true' }],
  ])('exits with the error %s', async (expectedError, envOverrides) => {
    const server = spawnProductionServer({ ...VALID_ENV, ...envOverrides });
    expect(await server.exitCode).toBe(1);
    expect(server.getOutput()).toContain(expectedError);
  });

  it('lists every setting in .env.example', async () => {
    const exampleEnv = parseEnv(await readFile(join(CHECKOUT, '.env.example'), 'utf8'));
    expect(Object.keys(exampleEnv).sort()).toEqual(Object.keys(productionSettingsSchema.shape).sort());
  });
});

describe('with a certificate', () => {
  let server: Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => {
    server = await startServer('https');
  });

  it('signs in through SMTP and stores a sighting, over TLS', async () => {
    const { token } = await signIn(server.url);
    const sighting = newSighting({ count: 2 });
    await sendRequest(`${server.url}/sightings`, buildOptions('POST', token), sighting);
    const response = await sendRequest(`${server.url}/me/sightings`, buildOptions('GET', token));
    expect(JSON.parse(response.body)).toMatchObject({ items: [{ id: sighting.id, count: 2 }] });
  });

  it('closes a plain HTTP connection', async () => {
    await expect(sendRequest(`${server.url.replace('https', 'http')}/health`)).rejects.toMatchObject({
      code: 'ECONNRESET',
    });
  });

  it('sets security headers', async () => {
    const { headers } = await sendRequest(`${server.url}/health`, buildOptions('GET'));
    expect(headers?.['strict-transport-security']).toContain('max-age=');
    expect(headers?.['content-security-policy']).toContain("default-src 'self'");
    expect(headers?.['x-content-type-options']).toBe('nosniff');
  });

  it.each(['/dev/mail', '/dev/pushes', '/dev/logins'])('has no route %s', async (path) => {
    expect(await sendRequest(server.url + path, buildOptions('GET'))).toMatchObject({ status: 404 });
  });

  it('has no demo account', async () => {
    const { token } = await signIn(server.url);
    const response = await sendRequest(`${server.url}/users?q=Sanne`, buildOptions('GET', token));
    expect(JSON.parse(response.body)).toMatchObject({ items: [] });
  });

  it('serves the OpenAPI document', async () => {
    const response = await sendRequest(`${server.url}/openapi.json`, buildOptions('GET'));
    expect(JSON.parse(response.body)).toHaveProperty(['paths', '/sightings', 'post', 'requestBody']);
  });

  it('logs no token, code, e-mail address, IP address or coordinate', async () => {
    const logOffset = server.getOutput().length;
    const { email, code, token } = await signIn(server.url);
    await sendRequest(`${server.url}/radar?lat=52.12345&lng=5.54321`, buildOptions('GET', token));
    await vi.waitUntil(() => server.getOutput().includes('"route":"/radar"'), 20_000);

    const log = server.getOutput().slice(logOffset);
    for (const secret of [email, token, '127.0.0.1', '52.12345', '5.54321'])
      expect(log).not.toContain(secret);
    expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});

describe('behind a proxy', () => {
  const FORWARDED_HTTPS = { headers: { 'x-forwarded-proto': 'https' } };
  let serverUrl: string;
  beforeAll(async () => {
    serverUrl = (await startServer('http', { ...WITHOUT_CERTIFICATE, TRUSTED_PROXIES: '127.0.0.1' })).url;
  });

  it('accepts a request that a trusted proxy received over TLS', async () => {
    expect(await sendRequest(`${serverUrl}/health`, FORWARDED_HTTPS)).toMatchObject({ status: 200 });
  });

  it.each(['/health', '/openapi.json'])('rejects plain HTTP for %s', async (path) => {
    expect(await sendRequest(serverUrl + path)).toMatchObject({ status: 403 });
  });

  it('ignores X-Forwarded-Proto from an untrusted address', async () => {
    const server = await startServer('http', { ...WITHOUT_CERTIFICATE, TRUSTED_PROXIES: '127.0.0.2' });
    expect(await sendRequest(`${server.url}/health`, FORWARDED_HTTPS)).toMatchObject({ status: 403 });
  });
});

it('completes an in-flight request after SIGTERM, then exits with code 0', async () => {
  const server = await startServer('https');
  const { token } = await signIn(server.url);
  const { request, response } = openRequest(`${server.url}/sightings`, buildOptions('POST', token));
  request.setHeader('content-type', 'application/json').setHeader('expect', '100-continue').flushHeaders();
  await once(request, 'continue');

  const exitCode = server.terminate();
  await vi.waitFor(
    () => expect(sendRequest(`${server.url}/health`, buildOptions('GET'))).rejects.toThrow(),
    20_000,
  );
  request.end(JSON.stringify(newSighting()));

  expect(await response).toMatchObject({ status: 201 });
  expect(await exitCode).toBe(0);
});
