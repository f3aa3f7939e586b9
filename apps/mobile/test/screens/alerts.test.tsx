import { SECOND_MS } from '@kievit/domain';
import type { InboxEntry } from '@kievit/domain/alerts';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as TaskManager from 'expo-task-manager';
import { NATIVE_PARTS } from '@/platform/native';
import { installParts } from '@/platform/parts';
import { signOut } from '@/services/session';
import { deviceKey, storeEssential } from '@/services/storage';
import { advanceTimers } from '../support/actions';
import { fakeServer } from '../support/fake-server';
import { ANNA, openApp } from '../support/open-app';

jest.mock('@/platform/native/NativeMap', () => ({}));

const REPORT_ID = '33333333-3333-4333-8333-333333333333';
const WISH_ENTRY: InboxEntry = {
  id: '22222222-2222-4222-8222-222222222222',
  userId: ANNA.id,
  kind: 'wish',
  createdAt: ANNA.createdAt,
  sentAt: ANNA.createdAt,
  isRead: false,
  url: `/external/${REPORT_ID}`,
  actors: [],
  actorCount: 0,
  speciesId: 'luscinia-svecica',
  speciesNames: { nameNl: 'Blauwborst', nameEn: 'Bluethroat' },
  radarItemId: REPORT_ID,
  sightingId: null,
  placeName: 'Texel',
  observedAt: ANNA.createdAt,
  commentText: null,
  cupId: null,
  cupName: null,
};
const routes = {
  'GET /notifications/due': () => ({ items: [WISH_ENTRY], nextCursor: null }),
  [`GET /external-reports/${REPORT_ID}`]: { ...WISH_ENTRY, lat: 53, lng: 4.8, count: 1, credit: null },
  'PUT /me/wishes/luscinia-svecica': null,
};

/** Read before any component is rendered, as in a background launch. */
const [taskName = '', runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0] ?? [];

const countRequests = (route: string) =>
  fakeServer.requests.filter((request) => request.route === route).length;

function mockPermission(granted: boolean): void {
  const permission = { granted, canAskAgain: true } as Notifications.NotificationPermissionsStatus;
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(permission);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPermission(true);
});

it('raises a due alert from the background task, using the stored session', async () => {
  const tokenStore = { ...NATIVE_PARTS.tokenStore, read: () => Promise.resolve('token') };
  installParts({ ...NATIVE_PARTS, apiUrl: 'https://kievit.example', tokenStore });
  await storeEssential(deviceKey('user'), { ...ANNA, language: 'nl' });
  fakeServer.routes = routes;

  await runTask?.({ data: undefined, error: null, executionInfo: { eventId: '1', taskName } });
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ content: { title: 'Blauwborst gezien' }, trigger: { channelId: 'birds' } }],
  ]);
});

it('raises a due alert once across repeated polls when there is no gateway', async () => {
  await openApp('/settings/notifications', { routes });
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  await advanceTimers(45 * SECOND_MS);
  expect(countRequests('GET /notifications/due')).toBeGreaterThan(1);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

it('registers the background task until sign-out', async () => {
  await openApp('/settings/notifications', { routes });
  await waitFor(() =>
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 }),
  );
  expect(BackgroundTask.unregisterTaskAsync).not.toHaveBeenCalled();
  act(signOut);
  await waitFor(() => expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName));
});

it('opens the subject of the notification that launched the app', async () => {
  const data: Record<string, unknown> = { notificationId: WISH_ENTRY.id, url: WISH_ENTRY.url };
  const response = { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);
  await openApp('/', { routes });
  expect(await screen.findByText('Not yet confirmed')).toBeOnTheScreen();
});

it('requests the permission after the first wish bird, once the user agrees', async () => {
  mockPermission(false);
  await openApp(WISH_ENTRY.url, { routes });
  fireEvent.press(await screen.findByLabelText('Wish bird: Bluethroat'));
  const confirmButton = await screen.findByLabelText('Tell me');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(confirmButton);
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1));
});
