import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Serves a feed on a free loopback port, so that the server polls it over HTTP as it would a real one. */
export async function startFakeRareFeed(handleRequest: RequestListener) {
  const server = createServer(handleRequest).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/recent/notable`,
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}
