import type { SignIn, User } from '@kievit/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { getLocales } from 'expo-localization';
import { i18n } from '@/locales';
import { parts } from '@/platform/parts';
import { useSession } from '@/stores/session';
import { revokeToken } from './api/auth';
import { openOfflineCache } from './offline-cache';
import { deviceKey, readStored, storeEssential } from './storage';

const USER_KEY = deviceKey('user');
const LOCATION_EXPLAINED_KEY = deviceKey('location-explained');

async function enter({ token, user }: SignIn): Promise<void> {
  const closeCache = await openOfflineCache(user.id);
  await i18n.changeLanguage(user.language);
  useSession.setState({ token, user });

  // Watching the store covers every way out: sign-out, deletion and a 401.
  const stopWatching = useSession.subscribe((session, before) => {
    if (!session.token) {
      stopWatching();
      void Promise.allSettled([
        parts().tokenStore.clear(),
        AsyncStorage.removeItem(USER_KEY),
        closeCache(),
        Image.clearDiskCache(),
        Image.clearMemoryCache(),
      ]);
    } else if (session.user && session.user !== before.user) {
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
  if (token && user) await enter({ token, user });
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
  await enter(signIn);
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
