import { createDatabaseIfAbsent, databaseUrlFrom } from './databases.ts';
import { DEMO_LOGINS } from './demo/birders.ts';
import { keepDemoRecent } from './demo/index.ts';
import { createDevServer } from './dev-server.ts';
import { Mailbox } from './stand-ins.ts';
import { freePort } from './startup.ts';

/** Starts the server as a developer wants it: its database made and seeded, and its mail in the terminal. */
export async function startForDevelopment(env: NodeJS.ProcessEnv, host = '127.0.0.1') {
  const port = await freePort(Number(env.PORT ?? 3000));
  const databaseUrl = databaseUrlFrom(env);
  await createDatabaseIfAbsent(databaseUrl);

  const mailbox = new Mailbox(({ to, subject }) => {
    console.log(`Mail to ${to}: ${subject}`);
  });
  const server = await createDevServer({ ...env, DATABASE_URL: databaseUrl }, { mailbox });
  const logins = env.DEMO_DATA === 'off' ? [] : DEMO_LOGINS;
  server.app
    .getHttpAdapter()
    .getInstance()
    .get('/dev/logins', (_request, response) => response.json({ items: logins }));
  await server.app.init();
  if (logins.length > 0) await keepDemoRecent(server);
  await server.app.listen(port, host);

  const url = `http://localhost:${port}`;
  console.log(`Server:      ${url}`);
  if (logins.length > 0) console.log(`Demo logins: ${logins.map(({ email }) => email).join(', ')}`);
  return { ...server, port, url };
}
