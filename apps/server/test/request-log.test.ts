import { beforeEach, expect, it, vi } from 'vitest';
import { BIRD, startTestServer } from './support/index.ts';

let logEntries: unknown[] = [];
const { api, database } = await startTestServer(
  { LOG_LEVEL: 'info' },
  { logDestination: { write: (line) => void logEntries.push(JSON.parse(line)) } },
);
const account = await api.signUp();

beforeEach(() => {
  logEntries = [];
});

const waitForLogEntry = (expectedFields: Record<string, unknown>) =>
  expect.poll(() => logEntries, { timeout: 10_000 }).toContainEqual(expect.objectContaining(expectedFields));

it('logs the method, route pattern and status of a completed request', async () => {
  await api.get(`/species/${BIRD.lapwing}`);
  await waitForLogEntry({
    method: 'GET',
    route: '/species/:speciesId',
    status: 200,
    msg: 'request completed',
  });
});

it('logs a server error', async () => {
  vi.spyOn(database, 'prepared').mockRejectedValueOnce(new Error('Connection terminated'));
  await account.send('GET', '/me');
  await waitForLogEntry({ route: '/me', status: 500, msg: 'request errored' });
});

it('logs a request whose client disconnects before the response', async () => {
  const controller = new AbortController();
  vi.spyOn(database, 'prepared').mockImplementationOnce(() => new Promise(() => controller.abort()));
  const headers = { authorization: `Bearer ${String(account.token)}` };
  await expect(fetch(`${api.url}/me`, { headers, signal: controller.signal })).rejects.toThrow('aborted');
  await waitForLogEntry({ route: '/me', msg: 'request aborted' });
});
