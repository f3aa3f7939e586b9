import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { createScratchEnvironment } from '../../../test/support/scratch-environment.ts';
import { CHECKOUT, RUN_TYPESCRIPT } from '../../../test/support/server-process.ts';
import { freePort } from '../src/startup.ts';

/** Runs the entry point of `npm run dev:server`, which must exit with code 1 and print only `expectedLine`. */
async function expectStartupError(env: NodeJS.ProcessEnv, expectedLine: string): Promise<void> {
  const run = promisify(execFile)(
    process.execPath,
    ['--no-warnings', ...RUN_TYPESCRIPT, 'dev/server/src/server-only.ts'],
    {
      cwd: CHECKOUT,
      env: { ...process.env, CONTENT_FETCH: 'off', ...env },
    },
  );
  onTestFinished(() => void run.child.kill());
  await expect(run).rejects.toMatchObject({ code: 1, stdout: '', stderr: `${expectedLine}\n` });
}

/** Listens on a free port until the test ends, and closes each connection without a response. */
async function occupyPort(): Promise<number> {
  const listener = createServer((socket) => socket.resume().end());
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  return (listener.address() as AddressInfo).port;
}

it('reports an unreachable database in one line, without its password', async () => {
  const host = `127.0.0.1:${await occupyPort()}`;
  await expectStartupError(
    { PORT: String(await freePort()), DATABASE_URL: `postgres://user:password@${host}/kievit` },
    `Cannot use PostgreSQL at ${host} (Connection terminated unexpectedly). Start it, or set DATABASE_URL.`,
  );
});

it('reports a port that is in use in one line', async () => {
  const { database } = await createScratchEnvironment();
  const port = await occupyPort();
  await expectStartupError(
    { PORT: String(port), DATABASE_URL: database.url },
    `Port ${port} is not available. Stop what uses it, or set PORT.`,
  );
});

it('creates its database if it does not exist', async () => {
  const environment = await createScratchEnvironment();
  await environment.database.drop();
  await environment.spawnServer();
  expect(await environment.queryRows('SELECT FROM species')).not.toEqual([]);
});

it('exits with code 0 on SIGINT, also with an open keep-alive connection', async () => {
  const server = await (await createScratchEnvironment()).spawnServer();
  await server.api.signUp();
  expect(await server.stop('SIGINT')).toBe(0);
});
