import { HOUR_MS } from '@kievit/domain';
import { Database } from '@kievit/server/database/database';
import type { DevServer } from '../dev-server.ts';
import { seedAccounts } from './accounts.ts';
import { seedCups } from './cups.ts';
import { seedFriendships } from './friendships.ts';
import { seedInbox } from './inbox.ts';
import { seedReactions } from './reactions.ts';
import { catchUpSightings } from './sightings.ts';

const STEPS = [seedFriendships, seedReactions, seedCups, seedInbox];

function seedDemo(server: DevServer): Promise<void> {
  return server.app.get(Database).transaction(async (turn) => {
    // Dev servers that share a database take turns.
    await turn.lock('demo');
    const now = new Date();
    const accounts = await seedAccounts(server, now);
    for (const birder of accounts.active) await catchUpSightings(server, birder, now);
    for (const step of STEPS) await step({ server, now, ...accounts });
    await turn.manager.query('ANALYZE');
  });
}

export async function keepDemoRecent(server: DevServer): Promise<void> {
  await seedDemo(server);
  setInterval(() => void seedDemo(server).catch(console.error), HOUR_MS).unref();
}
