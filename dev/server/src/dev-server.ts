import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ServerParts } from '@kievit/server/core/core.module';
import { createServer } from '@kievit/server/create-server';
import { readSettings, settingsSchema } from '@kievit/server/settings';
import { addStandInRoutes } from './dev-routes.ts';
import { Mailbox, PushBox } from './stand-ins.ts';

export const CHECKOUT = join(import.meta.dirname, '../../..');
export const OWN_CONTENT_DIR = join(CHECKOUT, 'content');
const SHARED_CONTENT_DIR = join(CHECKOUT, '../shared/content');
export const DEFAULT_CONTENT_DIR = existsSync(SHARED_CONTENT_DIR) ? SHARED_CONTENT_DIR : OWN_CONTENT_DIR;

/** Only pages on this computer may call the dev server, since it shows sign-in codes to whoever asks. */
const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const DEV_SETTINGS = {
  SECRET: 'a secret for development and nothing else',
  PUBLIC_URL: 'http://localhost:8081',
  MEDIA_DIR: join(CHECKOUT, '.data/media'),
  CONTENT_DIR: DEFAULT_CONTENT_DIR,
  STAFF_EMAIL: 'staff@kievit.example',
  // Every test account signs in from the same address.
  SIGN_INS_PER_MINUTE: '20000',
  LOG_LEVEL: 'warn',
};

type DevParts = Omit<ServerParts, 'mailer'> & { mailbox?: Mailbox; mailer?: ServerParts['mailer'] };

/** The real server, with stand-ins for mail and push. `env` overrides the development settings. */
export async function createDevServer(
  env: NodeJS.ProcessEnv,
  { mailbox = new Mailbox(), ...parts }: DevParts = {},
) {
  const settings = readSettings(settingsSchema, { ...DEV_SETTINGS, ...env });
  const pushes = new PushBox();
  const app = await createServer(settings, { mailer: mailbox, pushSender: pushes, ...parts });
  app.enableCors({ origin: LOCAL_ORIGIN, exposedHeaders: ['ETag'], maxAge: 7200 });
  // The preview runs on another port, and shows the server's pictures.
  app
    .getHttpAdapter()
    .getInstance()
    .use((_request, response, next) => {
      response.set('Cross-Origin-Resource-Policy', 'cross-origin');
      next();
    });
  addStandInRoutes(app, mailbox, pushes);
  app.useStaticAssets(join(settings.CONTENT_DIR, 'basemap'), { prefix: '/dev/basemap' });
  return { app, settings, mailbox, pushes };
}

export type DevServer = Awaited<ReturnType<typeof createDevServer>>;
