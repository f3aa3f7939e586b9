/** `npm run dev:server` */
import { startForDevelopment } from './start.ts';
import { onInterrupt, runCommand } from './startup.ts';

await runCommand(async () => {
  const { app } = await startForDevelopment(process.env);
  onInterrupt(() => app.close());
});
