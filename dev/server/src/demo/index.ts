import { HOUR_MS } from '@kievit/domain';
import { Clock } from '@kievit/server/core/clock';
import { Database } from '@kievit/server/database/database';
import type { DevServer } from '../dev-server.ts';
import { seedAccounts } from './accounts.ts';
import { seedCups } from './cups.ts';
import { seedFriendships } from './friendships.ts';
import { seedInbox } from './inbox.ts';
import { seedReactions } from './reactions.ts';
import { catchUpSightings } from './sightings.ts';

const STEPS = [seedFriendships, seedReactions, seedCups, seedInbox];

/** Idempotent: it adds only what has happened in the demo since the previous call. */
export function seedDemo(server: DevServer): Promise<void> {
  return server.app.get(Database).transaction(async (tx) => {
    // Serializes dev servers that share a database.
    await tx.lock('demo');
    const now = server.app.get(Clock).now();
    const accounts = await seedAccounts(server, now);
    for (const birder of accounts.active) await catchUpSightings(server, birder, now);
    for (const step of STEPS) await step({ server, now, ...accounts });
    await tx.manager.query('ANALYZE');
  });
}

export async function keepDemoRecent(server: DevServer): Promise<void> {
  await seedDemo(server);
  setInterval(() => void seedDemo(server).catch(console.error), HOUR_MS).unref();
}
