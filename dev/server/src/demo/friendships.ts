import { Database } from '@kievit/server/database/database';
import { FriendshipEntity } from '@kievit/server/friends/friendship.entity';
import { BIRDERS } from './birders.ts';
import type { DemoStep } from './step.ts';

const { sanne, joris, noor, pieter, lotte, daan, zoe, bram, femke, henk } = BIRDERS;

const FRIENDS = new Map([
  [sanne, [joris, noor, pieter, lotte, daan, zoe]],
  [joris, [noor, pieter, daan, bram, henk, femke]],
  [pieter, [lotte, henk, bram]],
  [noor, [lotte]],
]);

export const seedFriendships: DemoStep = async ({ server, now, isFirstRun }) => {
  if (!isFirstRun) return;
  const rows = [...FRIENDS].flatMap(([requester, friends]) =>
    friends.map(({ id }) => ({
      requesterId: requester.id,
      addresseeId: id,
      status: 'accepted' as const,
      updatedAt: now,
    })),
  );
  await server.app.get(Database).manager.insert(FriendshipEntity, rows);
};
