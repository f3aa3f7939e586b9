import type { SignIn, User } from '@kievit/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { getLocales } from 'expo-localization';
import { i18n } from '@/locales';
import { parts } from '@/platform/parts';
import { useOverlays } from '@/stores/overlays';
import { useSession } from '@/stores/session';
import { revokeToken } from './api/auth';
import { openOfflineCache } from './offline-cache';
import { deviceKey, readStored, storeEssential } from './storage';

const USER_KEY = deviceKey('user');
const LOCATION_EXPLAINED_KEY = deviceKey('location-explained');

async function openSession({ token, user }: SignIn): Promise<void> {
  const closeCache = await openOfflineCache(user.id);
  await i18n.changeLanguage(user.language);
  useSession.setState({ token, user });

  // The subscription covers every cause of a cleared token: sign-out, account deletion and a 401.
  const unsubscribe = useSession.subscribe((session, previousSession) => {
    if (!session.token) {
      unsubscribe();
      // After a 401, an open dialog would cover the sign-in screen and could still be confirmed.
      useOverlays.getState().question?.answer(false);
      void Promise.allSettled([
        parts().tokenStore.clear(),
        AsyncStorage.removeItem(USER_KEY),
        closeCache(),
        Image.clearDiskCache(),
        Image.clearMemoryCache(),
      ]);
    } else if (session.user && session.user !== previousSession.user) {
      if (session.user.language !== i18n.language) void i18n.changeLanguage(session.user.language);
      void Promise.allSettled([storeEssential(USER_KEY, session.user)]);
    }
  });
}

async function restore(): Promise<void> {
  await i18n.changeLanguage(['nl', 'fy'].includes(getLocales()[0].languageCode ?? '') ? 'nl' : 'en');
  const [token, user, isLocationExplained] = await Promise.all([
    parts().tokenStore.read(),
    readStored<User>(USER_KEY),
    readStored<boolean>(LOCATION_EXPLAINED_KEY),
  ]);
  useSession.setState({ isLocationExplained: isLocationExplained ?? false });
  // The keychain outlives an uninstall, so a token alone is no session.
  if (token && user) await openSession({ token, user });
}

let restoring: Promise<void> | undefined;

/** Picks up the stored session, without the network. The screens and a background task may both ask. */
export async function restoreSession(): Promise<void> {
  if (useSession.getState().isRestored) return;
  restoring ??= restore().finally(() => {
    restoring = undefined;
    useSession.setState({ isRestored: true });
  });
  await restoring;
}

export async function startSession(signIn: SignIn): Promise<void> {
  await storeEssential(USER_KEY, signIn.user);
  await parts().tokenStore.write(signIn.token);
  await openSession(signIn);
}

/** Signs out here at once, also offline, and tells the server if it can be reached. */
export function signOut(): void {
  revokeToken().catch(() => undefined);
  useSession.setState({ token: null });
}

export function noteLocationExplained(): Promise<void> {
  useSession.setState({ isLocationExplained: true });
  return storeEssential(LOCATION_EXPLAINED_KEY, true);
}
