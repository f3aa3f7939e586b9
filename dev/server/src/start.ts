import { logUnhandledRejections } from '@kievit/server/core/logging';
import { createDatabaseIfAbsent, databaseUrlFrom } from './databases.ts';
import { DEMO_LOGINS } from './demo/birders.ts';
import { keepDemoRecent } from './demo/index.ts';
import { buildNotableObservations } from './demo/notable-observations.ts';
import { createDevServer } from './dev-server.ts';
import { startFakeRareFeed } from './fake-rare-feed.ts';
import { Mailbox } from './stand-ins.ts';
import { freePort } from './startup.ts';

/** Starts the demo's rare-bird feed and returns the settings that point the server at it. */
async function startDemoFeed(): Promise<NodeJS.ProcessEnv> {
  const { url } = await startFakeRareFeed((_request, response) => {
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(buildNotableObservations(new Date())));
  });
  return { RARE_FEED_URL: url, RARE_FEED_CREDIT: 'Kievit demo feed' };
}

/** Starts the dev server. Creates its database if absent, seeds the demo data, and prints mail to the terminal. */
export async function startForDevelopment(env: NodeJS.ProcessEnv, host = '127.0.0.1') {
  const port = await freePort(Number(env.PORT ?? 3000));
  const databaseUrl = databaseUrlFrom(env);
  await createDatabaseIfAbsent(databaseUrl);

  const mailbox = new Mailbox(({ to, subject }) => {
    console.log(`Mail to ${to}: ${subject}`);
  });
  const isDemo = env.DEMO_DATA !== 'off';
  const feedSettings = isDemo && !env.RARE_FEED_URL ? await startDemoFeed() : {};
  const server = await createDevServer({ ...env, ...feedSettings, DATABASE_URL: databaseUrl }, { mailbox });
  const logins = isDemo ? DEMO_LOGINS : [];
  server.app
    .getHttpAdapter()
    .getInstance()
    .get('/dev/logins', (_request, response) => response.json({ items: logins }));
  logUnhandledRejections();
  await server.app.init();
  if (logins.length > 0) await keepDemoRecent(server);
  await server.app.listen(port, host);

  const url = `http://localhost:${port}`;
  console.log(`Server:      ${url}`);
  if (logins.length > 0) console.log(`Demo logins: ${logins.map(({ email }) => email).join(', ')}`);
  return { ...server, port, url };
}
