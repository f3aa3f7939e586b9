import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { LatLng } from '@kievit/domain';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import pg from 'pg';
import { createScratchDatabase } from '../../dev/server/src/databases.ts';
import { UTRECHT, type Account, type ApiClient } from '../support/api-client.ts';
import { buildContextOptions, servePreview } from '../support/preview.ts';
import { spawnDevServer } from '../support/server-process.ts';

export { expect };
export * from '../support/api-client.ts';

interface PhoneOptions {
  /** Where the app opens. */
  path?: string;
  /** Where the phone is; null denies the location permission. */
  position?: LatLng | null;
  permissions?: string[];
}

interface WorkerFixtures {
  /** The exported preview, or the running bundler that `APP_URL` names. */
  appUrl: string;
  /** Extra settings for the server. Override it with `test.extend`; the spec then runs in its own worker. */
  serverEnv: NodeJS.ProcessEnv;
  server: { api: ApiClient; database: pg.Client };
}

interface TestFixtures {
  /** A caller who is not signed in, on a server without any account. */
  api: ApiClient;
  /** Opens the app on a phone of its own, signed in to the account if there is one. */
  openApp: (account: Account | null, options?: PhoneOptions) => Promise<Page>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  appUrl: [
    async ({}, provide) => {
      const preview = await servePreview();
      await provide(preview.url);
      preview.close();
    },
    { scope: 'worker' },
  ],

  serverEnv: [{}, { scope: 'worker' }],

  server: [
    async ({ appUrl, serverEnv }, provide) => {
      const scratch = await createScratchDatabase('browser');
      const media = await mkdtemp(join(tmpdir(), 'kievit-browser-'));
      const server = await spawnDevServer({
        DATABASE_URL: scratch.url,
        MEDIA_DIR: media,
        // An empty directory, so that results do not depend on downloaded content.
        CONTENT_DIR: join(media, 'content'),
        PUBLIC_URL: appUrl,
        ...serverEnv,
      });
      // Unlike `Pool.end()`, `Client.end()` waits for the socket to close, so the drop below cannot terminate it.
      const database = new pg.Client(scratch.url);
      await database.connect();
      await provide({ api: server.api, database });
      await Promise.all([database.end(), server.stop('SIGKILL')]);
      await Promise.all([scratch.drop(), rm(media, { recursive: true })]);
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  api: async ({ server }, provide) => {
    await server.database.query('DELETE FROM app_user; DELETE FROM cup; DELETE FROM radar_item');
    await provide(server.api);
  },

  openApp: async ({ browser, api, appUrl }, provide) => {
    const phones: BrowserContext[] = [];
    const crashes: string[] = [];
    await provide(async (account, { path = '/', position = UTRECHT, permissions = [] } = {}) => {
      const phone = await browser.newContext(
        await buildContextOptions({ appUrl, apiUrl: api.url, account, position }),
      );
      phones.push(phone);
      // What is not granted is denied.
      await phone.grantPermissions(position ? ['geolocation', ...permissions] : permissions);
      // A running bundler would reload the page whenever a file is saved.
      if (process.env.APP_URL) await phone.routeWebSocket(/./, () => undefined);
      phone.on('weberror', (crash) => crashes.push(crash.error().message));
      const page = await phone.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});
