import { buildPushContent } from '@kievit/domain/alerts';
import { useSession } from '@/stores/session';
import { fetchDueEntries } from '../api/notifications';
import { presentPush } from './present-push';

/** The fallback for a phone without a push token: shows what the server would have pushed, oldest first. */
export async function presentDueEntries(): Promise<void> {
  const { token, user } = useSession.getState();
  if (!token || !user) return;
  for (const entry of (await fetchDueEntries()).reverse()) {
    await presentPush(buildPushContent(entry, user.language));
  }
}
