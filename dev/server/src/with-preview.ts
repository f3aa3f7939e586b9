/** `npm run dev` */
import { startContentFetch } from './background-fetch.ts';
import { startExpo } from './expo.ts';
import { startForDevelopment } from './start.ts';
import { freePort, onInterrupt, runCommand } from './startup.ts';

await runCommand(async () => {
  const appPort = await freePort(Number(process.env.APP_PORT ?? 8081), 'APP_PORT');
  const appUrl = `http://localhost:${appPort}`;
  const { app, url, settings } = await startForDevelopment({ PUBLIC_URL: appUrl, ...process.env });
  onInterrupt(() => app.close());
  startContentFetch(process.env, settings);
  console.log(`App:         ${appUrl} (the first page takes a moment to bundle)`);
  startExpo('dev/browser', ['--web', '--localhost', '--port', String(appPort)], {
    EXPO_PUBLIC_API_URL: url,
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  });
});
