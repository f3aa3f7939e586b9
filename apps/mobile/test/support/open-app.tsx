import type { User } from '@kievit/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { View } from 'react-native';
import { NATIVE_PARTS } from '@/platform/native';
import { installParts, type AppParts } from '@/platform/parts';
import { startSession } from '@/services/session';
import { deviceKey } from '@/services/storage';
import { useOverlays } from '@/stores/overlays';
import { useSession } from '@/stores/session';
import { fakeServer, type FakeRoutes } from './fake-server';

jest.mock('@/platform/native/NativeMap', () => ({}));

export const ANNA: User = {
  id: '11111111-1111-4111-8111-111111111111',
  email: 'anna@kievit.example',
  displayName: 'Anna',
  avatarId: null,
  language: 'en',
  homeLat: null,
  homeLng: null,
  radarRadiusKm: 10,
  notifyWish: true,
  notifyRareNearby: false,
  notifyFriends: true,
  quietStart: null,
  quietEnd: null,
  pushToken: null,
  createdAt: '2026-01-01T12:00:00.000Z',
  deletionRequestedAt: null,
};

afterEach(async () => {
  cleanup();
  useSession.setState(useSession.getInitialState());
  useOverlays.setState(useOverlays.getInitialState());
  await AsyncStorage.clear();
});

interface AppOptions {
  /** Null opens the app signed out. */
  user?: User | null;
  routes?: FakeRoutes;
  parts?: Partial<AppParts>;
}

/** Renders the real routes at a path, with the phone's own parts except for the map. Timers are fake from here on. */
export async function openApp(path: string, { user = ANNA, routes, parts }: AppOptions = {}) {
  installParts({
    ...NATIVE_PARTS,
    apiUrl: 'https://kievit.example',
    Map: ({ label }) => <View aria-label={label} />,
    ...parts,
  });
  fakeServer.routes = { ...(user && { 'GET /me': user }), ...routes };
  fakeServer.requests = [];
  jest.useFakeTimers();
  if (user) {
    await AsyncStorage.setItem(deviceKey('location-explained'), 'true');
    await startSession({ token: 'token', user });
    useSession.setState({ isRestored: true, isLocationExplained: true });
  }
  const app = renderRouter('./src/app', { initialUrl: path });
  // Settles the promises that the first effects have started.
  await act(() => jest.advanceTimersByTimeAsync(0));
  return app;
}
