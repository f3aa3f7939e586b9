import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { SettingsError } from '@kievit/server/settings';

/** A fault in the developer's set-up, which deserves one line and no stack trace. */
export class StartupError extends Error {}

/** Resolves with the port if it is free; 0 asks for any free one. */
export async function freePort(port = 0, setting = 'PORT'): Promise<number> {
  const probe = createServer();
  try {
    await once(probe.listen(port), 'listening');
  } catch {
    throw new StartupError(`Port ${port} is not available. Stop what uses it, or set ${setting}.`);
  }
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}

export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof StartupError || error instanceof SettingsError ? error.message : error);
    process.exit(1);
  }
}

export function onInterrupt(stop: () => Promise<unknown>): void {
  let stopping: Promise<unknown> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      stopping ??= stop().finally(() => process.exit());
    });
  }
}
