import { Mutex } from 'async-mutex';
import { parts } from '@/platform/parts';
import type { ReceivedPush } from '@/platform/push-gateway';
import { accountIdOf, useSession } from '@/stores/session';
import { accountKey, readStored, storeEssential } from '../storage';

/** Well above the size of one `GET /notifications/due` response. */
const MAX_STORED_IDS = 300;

const mutex = new Mutex();

/** Shows `push` once per `notificationId`, whether it came from the gateway, a poll or the background task. */
export function presentPush(push: ReceivedPush): Promise<void> {
  return mutex.runExclusive(async () => {
    const accountId = accountIdOf(useSession.getState());
    if (!accountId) return;
    const key = accountKey(accountId, 'presented-notifications');
    const presentedIds = (await readStored<string[]>(key)) ?? [];
    if (presentedIds.includes(push.data.notificationId)) return;

    const { notifier } = parts();
    if ((await notifier.getPermission()) === 'granted') await notifier.showNotification(push);
    // Stored without permission too, so that granting it later does not show a backlog.
    await storeEssential(key, [push.data.notificationId, ...presentedIds].slice(0, MAX_STORED_IDS));
  });
}
