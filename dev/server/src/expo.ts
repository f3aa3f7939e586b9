import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { CHECKOUT } from './dev-server.ts';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's bundler for a project of this checkout. It stops with this process, and this process with it. */
export function startExpo(project: string, options: string[], env: NodeJS.ProcessEnv): void {
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', ...options], {
    cwd: join(CHECKOUT, project),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => expo.kill());
  expo.on('exit', (code) => {
    process.exitCode = code ?? 0;
    process.emit('SIGTERM');
  });
}
