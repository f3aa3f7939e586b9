/** `npm run dev:phone`: the dev server and the bundler, reachable from a phone on the same network. */
import { networkInterfaces } from 'node:os';
import { startContentFetch } from './background-fetch.ts';
import { startExpo } from './expo.ts';
import { startForDevelopment } from './start.ts';
import { freePort, onInterrupt, runCommand, StartupError } from './startup.ts';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new StartupError('No network interface has an external IPv4 address. Set HOST.');
  return lanInterface.address;
}

await runCommand(async () => {
  const host = process.env.HOST ?? findLanAddress();
  const bundlerPort = await freePort(Number(process.env.APP_PORT ?? 8081), 'APP_PORT');
  const { app, port, settings } = await startForDevelopment(process.env, host);
  onInterrupt(() => app.close());
  startContentFetch(process.env, settings);

  const apiUrl = `http://${host}:${port}`;
  console.log(`Phone API:   ${apiUrl} (every device on this network can read its sign-in codes)`);
  startExpo('dev/phone', ['--dev-client', '--lan', '--port', String(bundlerPort)], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
});
