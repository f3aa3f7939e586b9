import { once } from 'node:events';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createImportRequest, importRows } from '../../../test/support/imports.ts';
import {
  LARGE_BODY_BYTES,
  MAX_LARGE_IMPORTS,
  MAX_LARGE_IMPORTS_PER_USER,
} from '../src/imports/import-body.interceptor.ts';
import { startTestServer, type Account } from './support/index.ts';

const logLines: string[] = [];
const { api } = await startTestServer(
  { LOG_LEVEL: 'error' },
  { logDestination: { write: (line) => void logLines.push(line) } },
);

/** Sends the headers of a POST. The caller sends or aborts its body of `LARGE_BODY_BYTES`. */
function openUpload({ token }: Account, path: string, contentType: string) {
  const request = createRequest(api.url + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${String(token)}`,
      'content-type': contentType,
      'content-length': LARGE_BODY_BYTES,
    },
  });
  request.on('error', () => undefined).flushHeaders();
  onTestFinished(() => void request.destroy());
  return request;
}

/** Opens one large import per account. `sendBodies` completes them and resolves with the sorted statuses. */
function openLargeImports(accounts: Account[]) {
  const requests = accounts.map((account) => openUpload(account, '/imports', 'application/json'));
  const statuses = requests.map(async (request) => {
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    return response.resume().statusCode;
  });
  return {
    firstStatus: Promise.race(statuses),
    sendBodies: async () => {
      for (const request of requests)
        request.end(JSON.stringify(createImportRequest([{}])).padEnd(LARGE_BODY_BYTES));
      return (await Promise.all(statuses)).sort();
    },
  };
}

const createAccounts = (accountCount: number) =>
  Promise.all(Array.from({ length: accountCount }, () => api.signUp()));

describe('large imports', () => {
  it('beyond the limit per process get 429 before their body is sent', async () => {
    const { firstStatus, sendBodies } = openLargeImports(await createAccounts(MAX_LARGE_IMPORTS + 1));
    expect(await firstStatus).toBe(429);
    expect(await sendBodies()).toEqual([201, 201, 201, 201, 429]);
  });

  it('beyond the limit per account get 429 before their body is sent', async () => {
    const { firstStatus, sendBodies } = openLargeImports(
      Array<Account>(MAX_LARGE_IMPORTS_PER_USER + 1).fill(await api.signUp()),
    );
    expect(await firstStatus).toBe(429);
    expect(await sendBodies()).toEqual([201, 201, 429]);
  });

  it('do not block a small import', async () => {
    const { firstStatus, sendBodies } = openLargeImports(await createAccounts(MAX_LARGE_IMPORTS + 1));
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
  const request = openUpload(account, '/photos', 'multipart/form-data; boundary=part');
  request.write('--part\r\n');
  // Each round trip lets the server handle the socket event before it.
  await account.get('/me');
  request.destroy();
  await account.get('/me');
  expect(logLines).toEqual([]);
});
