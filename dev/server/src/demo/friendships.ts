import { DAY_MS, HOUR_MS } from '@kievit/domain';
import { Database } from '@kievit/server/database/database';
import { FriendPreferenceEntity } from '@kievit/server/friends/friend-preference.entity';
import { FriendshipEntity } from '@kievit/server/friends/friendship.entity';
import { BIRDERS, type Birder } from './birders.ts';
import type { DemoStep } from './step.ts';

const { sanne, joris, noor, pieter, lotte, daan, zoe, bram, femke, henk, ines, otherBram } = BIRDERS;

// Every demo login has friends of friends who are in neither list, and who therefore appear as suggestions.
const FRIENDS_BY_REQUESTER = new Map([
  [sanne, [joris, noor, pieter, lotte, daan, zoe]],
  [joris, [noor, pieter, daan, bram, henk, femke]],
  [pieter, [lotte, henk, bram]],
  [noor, [lotte]],
  [daan, [ines]],
]);

const PENDING_ADDRESSEES_BY_REQUESTER = new Map([
  [ines, [sanne, joris]],
  [daan, [noor]],
  [sanne, [femke]],
  [noor, [zoe]],
  [joris, [otherBram]],
]);

const HIGHLIGHTED_FRIENDS_BY_USER = new Map([
  [sanne, [joris, pieter]],
  [joris, [pieter]],
  [noor, [sanne]],
]);

const listIdPairs = (othersByBirder: Map<Birder, Birder[]>) =>
  [...othersByBirder].flatMap(([birder, others]) => others.map((other) => [birder.id, other.id] as const));

export const seedFriendships: DemoStep = async ({ server, now, isFirstRun }) => {
  if (!isFirstRun) return;
  const buildRows = (
    addresseesByRequester: Map<Birder, Birder[]>,
    status: FriendshipEntity['status'],
    intervalMs: number,
  ) =>
    listIdPairs(addresseesByRequester).map(([requesterId, addresseeId], index) => ({
      requesterId,
      addresseeId,
      status,
      updatedAt: new Date(now.getTime() - (index + 1) * intervalMs),
    }));

  const { manager } = server.app.get(Database);
  await manager.insert(FriendshipEntity, [
    ...buildRows(FRIENDS_BY_REQUESTER, 'accepted', 19 * DAY_MS),
    ...buildRows(PENDING_ADDRESSEES_BY_REQUESTER, 'pending', 3 * HOUR_MS),
  ]);
  await manager.insert(
    FriendPreferenceEntity,
    listIdPairs(HIGHLIGHTED_FRIENDS_BY_USER).map(([userId, friendId]) => ({
      userId,
      friendId,
      highlights: true,
    })),
  );
};
