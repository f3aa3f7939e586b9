import { once } from 'node:events';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createImportRequest, importRows } from '../../../test/support/imports.ts';
import { SIZE_CLASSES } from '../src/imports/import-body.interceptor.ts';
import { startTestServer, type Account } from './support/index.ts';

const logLines: string[] = [];
const { api } = await startTestServer(
  { LOG_LEVEL: 'error' },
  { logDestination: { write: (line) => void logLines.push(line) } },
);

/** Sends the headers of a POST. The caller sends or aborts its body of `bodyBytes`. */
function openUpload({ token }: Account, path: string, contentType: string, bodyBytes: number) {
  const request = createRequest(api.url + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${String(token)}`,
      'content-type': contentType,
      'content-length': bodyBytes,
    },
  });
  request.on('error', () => undefined).flushHeaders();
  onTestFinished(() => void request.destroy());
  return request;
}

/** Opens one import per account. `sendBodies` completes them and resolves with the sorted statuses. */
function openImports(accounts: Account[], bodyBytes: number) {
  const requests = accounts.map((account) => openUpload(account, '/imports', 'application/json', bodyBytes));
  const statuses = requests.map(async (request) => {
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    return response.resume().statusCode;
  });
  return {
    firstStatus: Promise.race(statuses),
    sendBodies: async () => {
      for (const request of requests)
        request.end(JSON.stringify(createImportRequest([{}])).padEnd(bodyBytes));
      return (await Promise.all(statuses)).sort();
    },
  };
}

const createAccounts = (accountCount: number) =>
  Promise.all(Array.from({ length: accountCount }, () => api.signUp()));

describe.each(Object.entries(SIZE_CLASSES))('pending %s imports', (_name, limits) => {
  const { minBodyBytes, maxPendingCount, maxPendingCountPerUser } = limits;

  it('beyond the limit per process get 429 before their body is sent', async () => {
    const { firstStatus, sendBodies } = openImports(await createAccounts(maxPendingCount + 1), minBodyBytes);
    expect(await firstStatus).toBe(429);
    expect(await sendBodies()).toEqual([...Array<number>(maxPendingCount).fill(201), 429]);
  });

  it('beyond the limit per account get 429 before their body is sent', async () => {
    const accounts = Array<Account>(maxPendingCountPerUser + 1).fill(await api.signUp());
    const { firstStatus, sendBodies } = openImports(accounts, minBodyBytes);
    expect(await firstStatus).toBe(429);
    expect(await sendBodies()).toEqual([...Array<number>(maxPendingCountPerUser).fill(201), 429]);
  });
});

describe('large imports', () => {
  it('do not block a small import', async () => {
    const { minBodyBytes, maxPendingCount } = SIZE_CLASSES.large;
    const { firstStatus, sendBodies } = openImports(await createAccounts(maxPendingCount + 1), minBodyBytes);
    await firstStatus;
    expect(await importRows(await api.signUp(), [{}])).toMatchObject({ imported: 1 });
    await sendBodies();
  });

  it('of a million empty objects get 413', async () => {
    const body = { ...createImportRequest([{}]), padding: Array<object>(1_000_000).fill({}) };
    expect(await (await api.signUp()).refusal('POST', '/imports', body)).toMatchObject({ status: 413 });
  });
});

it('logs no error for a photo upload that the client aborts', async () => {
  const account = await api.signUp();
  const request = openUpload(account, '/photos', 'multipart/form-data; boundary=part', 1_000_000);
  request.write('--part\r\n');
  // Each round trip lets the server handle the socket event before it.
  await account.get('/me');
  request.destroy();
  await account.get('/me');
  expect(logLines).toEqual([]);
});
