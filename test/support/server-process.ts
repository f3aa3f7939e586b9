import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../dev/server/src/startup.ts';
import { ApiClient } from './api-client.ts';

export const CHECKOUT = join(import.meta.dirname, '../..');
export const RUN_TYPESCRIPT = ['--conditions=development', '--import', '@swc-node/register/esm-register'];

/** What `npm run dev:server` runs, as a process of its own, without demo data or downloads. */
export async function spawnDevServer(env: NodeJS.ProcessEnv) {
  const port = env.PORT ?? String(await freePort());
  const child = spawn(process.execPath, [...RUN_TYPESCRIPT, 'dev/server/src/server-only.ts'], {
    cwd: CHECKOUT,
    env: { ...process.env, DEMO_DATA: 'off', CONTENT_FETCH: 'off', ...env, PORT: port },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (chunk: Buffer) => (output += chunk.toString()));
  const exited = once(child, 'exit');

  const api = new ApiClient(`http://localhost:${port}`);
  while (
    !(await api.send('GET', '/health').then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null) throw new Error(`The server stopped while starting:\n${output}`);
    await sleep(100);
  }
  return {
    api,
    port,
    pid: child.pid,
    output: () => output,
    /** Resolves with the exit code, which is null if the process did not handle `signal`. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
