/** `npm run dev:server` */
import { startContentFetch } from './background-fetch.ts';
import { startForDevelopment } from './start.ts';
import { onInterrupt, runCommand } from './startup.ts';

await runCommand(async () => {
  const { app, settings } = await startForDevelopment(process.env);
  onInterrupt(() => app.close());
  startContentFetch(process.env, settings);
});
