import { useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';
import { requestNotificationPermission } from '@/hooks/useNotificationPermission';
import { wishesQuery } from '@/hooks/useWishes';
import { i18n } from '@/locales';
import { parts } from '@/platform/parts';
import { deviceKey, readStored, storeEssential } from '@/services/storage';
import { ask } from '@/stores/overlays';

const PROMPTED_KEY = deviceKey('notifications-explained');

/** The system offers its prompt only once or twice, so the app explains first. "Not now" leaves it unused. */
async function requestPermissionOnce(): Promise<void> {
  if ((await parts().notifier.getPermission()) !== 'requestable') return;
  if (await readStored<boolean>(PROMPTED_KEY)) return;
  await storeEssential(PROMPTED_KEY, true);
  const texts = i18n.t('firstWish', { ns: 'alerts', returnObjects: true });
  if (await ask({ ...texts, icon: 'bell' })) await requestNotificationPermission();
}

/** Asks for the notification permission when a wish bird is first added on this phone, on any screen. */
export function useFirstWishPrompt(): void {
  const hasAddedWish = useMutationState({
    filters: { mutationKey: wishesQuery.queryKey, status: 'success' },
    select: ({ state }) => (state.variables as { wished: boolean }).wished,
  }).includes(true);

  useEffect(() => {
    if (hasAddedWish) void requestPermissionOnce();
  }, [hasAddedWish]);
}
