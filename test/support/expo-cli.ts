import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { CHECKOUT } from './server-process.ts';

/** Runs the Expo CLI in the production app's directory and returns its standard output. */
export async function runExpoCli(
  args: string[],
  envOverrides: Partial<NodeJS.ProcessEnv> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...args], {
    cwd: join(CHECKOUT, 'apps/mobile'),
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://kievit.example',
      ...envOverrides,
    },
  });
  return stdout;
}
