import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { PushGateway, ReceivedPush } from '@/platform/push-gateway';

const TOKEN_KEY = 'kievit-dev/push-token';
const LAST_SENT_AT_KEY = 'kievit-dev/last-push-sent-at';
const POLL_INTERVAL_MS = 1000;

async function getOrCreateToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `fake-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Receives what the dev server's fake sender stored for this device's token, by polling `GET /dev/pushes`. */
export function createFakePushGateway(apiUrl: string): PushGateway {
  let token: Promise<string> | undefined;
  const register = () => (token ??= getOrCreateToken());

  async function deliverNewPushes(handler: (push: ReceivedPush) => void): Promise<void> {
    const response = await fetch(`${apiUrl}/dev/pushes?token=${await register()}`);
    const { items } = (await response.json()) as { items: (ReceivedPush & { sentAt: string })[] };
    const lastSentAt = (await AsyncStorage.getItem(LAST_SENT_AT_KEY)) ?? '';
    for (const push of items.filter(({ sentAt }) => sentAt > lastSentAt)) {
      await AsyncStorage.setItem(LAST_SENT_AT_KEY, push.sentAt);
      handler(push);
    }
  }

  return {
    register,
    onReceive(handler) {
      // A poll fails while offline; the next one catches up.
      const timer = setInterval(
        () => void deliverNewPushes(handler).catch(() => undefined),
        POLL_INTERVAL_MS,
      );
      return () => {
        clearInterval(timer);
      };
    },
  };
}
