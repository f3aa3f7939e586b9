/** Serves and opens the exported web preview. Browser tests and the screen benchmark share it. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { LatLng } from '@kievit/domain';
import type { BrowserContextOptions } from '@playwright/test';
import sirv from 'sirv';
import type { Account } from './api-client.ts';
import { CHECKOUT } from './server-process.ts';

interface PhoneState {
  appUrl: string;
  apiUrl: string;
  /** Null starts signed out. */
  account: Account | null;
  position: LatLng | null;
}

/** Serves `dev/browser/dist` on a free loopback port, unless `APP_URL` names a preview that is already served. */
export async function servePreview(): Promise<{ url: string; close: () => void }> {
  if (process.env.APP_URL) return { url: process.env.APP_URL, close: () => undefined };
  const server = createServer(sirv(join(CHECKOUT, 'dev/browser/dist'), { single: true, etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://localhost:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}

/** The options of a browser context with the stored session and GPS position of one phone. */
export async function buildContextOptions({
  appUrl,
  apiUrl,
  account,
  position,
}: PhoneState): Promise<BrowserContextOptions> {
  const storedValues = {
    'kievit-dev/api-url': apiUrl,
    ...(account && {
      'kievit-dev/token': account.token ?? '',
      'kievit/device/user': JSON.stringify(await account.get('/me')),
      'kievit/device/location-explained': 'true',
    }),
  };
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
  return {
    baseURL: appUrl,
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
    geolocation: position ? { latitude: position.lat, longitude: position.lng, accuracy: 10 } : undefined,
  };
}
