import { HOUR_MS, type NewSighting } from '@kievit/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { takeDraftBackup } from '@/services/draft-backup';
import { useLocation } from '@/services/location';
import { accountKey } from '@/services/storage';
import { useSession } from '@/stores/session';
import { advanceTimers, pressButton, waitUntilIdle } from '../../support/actions';
import { fakeServer } from '../../support/fake-server';
import { ANNA, openApp } from '../../support/open-app';
import { fakePhotoFiles, JPEG_ASSET } from '../../support/photo-fakes';
import { createSighting } from '../../support/sighting-data';

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  useCameraPermissions: () => [{ status: 'granted' }, () => Promise.resolve({ granted: true })],
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const NOTE = 'Fishing in the canal';
const HERON = createSighting({ id: ANNA.id, displayName: 'Anna', avatarId: null });
const APP_OPTIONS = {
  parts: { photoFiles: fakePhotoFiles },
  routes: {
    'POST /photos': { id: 'photo-id', width: 800, height: 600 },
    [`GET /sightings/${HERON.id}`]: HERON,
  },
};

const findRequestBody = (route: string) =>
  fakeServer.requests.find((request) => request.route === route)?.body;

async function openFormWithNote(path = '/sighting/new?speciesId=ardea-cinerea'): Promise<void> {
  await openApp(path, APP_OPTIONS);
  await screen.findByLabelText('Adjust place: Utrecht');
  fireEvent.changeText(screen.getByLabelText('Note'), NOTE);
}

async function openCamera(): Promise<void> {
  await pressButton('Take a photo');
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
}

function restartApp() {
  screen.unmount();
  return renderRouter('./src/app', { initialUrl: '/log' });
}

async function interruptForm(path?: string) {
  await openFormWithNote(path);
  await pressButton('Add a photo');
  await openCamera();
  return restartApp();
}

beforeEach(() => {
  useLocation.setState(useLocation.getInitialState());
  // When Android destroys the activity, the promise of launchCameraAsync never settles.
  jest
    .mocked(launchCameraAsync)
    .mockReset()
    .mockReturnValue(new Promise(() => undefined));
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [JPEG_ASSET] });
});

it('saves a new sighting with the recovered draft and the pending photo', async () => {
  await interruptForm();
  await pressButton('Save');
  await waitFor(() =>
    expect(findRequestBody('POST /sightings')).toMatchObject({
      speciesId: 'ardea-cinerea',
      note: NOTE,
      photoId: 'photo-id',
    }),
  );
});

it('keeps the original position when the app restarts elsewhere', async () => {
  await interruptForm();
  act(() =>
    useLocation.setState({ fix: { lat: 53.2, lng: 5.8, accuracyM: 5, takenAt: Date.now() + 30_000 } }),
  );
  expect(await screen.findByLabelText('Adjust place: Utrecht')).toBeOnTheScreen();
});

it('keeps the original time when the app restarts later', async () => {
  await openFormWithNote();
  await pressButton('Add a photo');
  await openCamera();
  const interruptedAt = Date.now();
  jest.setSystemTime(interruptedAt + HOUR_MS);
  restartApp();
  await pressButton('Save');
  await waitFor(() => expect(findRequestBody('POST /sightings')).toBeDefined());
  const { observedAt } = findRequestBody('POST /sightings') as NewSighting;
  expect(Date.parse(observedAt)).toBeLessThanOrEqual(interruptedAt);
});

it('sends only the changed fields of a recovered edit', async () => {
  await interruptForm(`/sighting/${HERON.id}/edit`);
  await pressButton('Save');
  await waitFor(() =>
    expect(findRequestBody(`PATCH /sightings/${HERON.id}`)).toEqual({ note: NOTE, photoId: 'photo-id' }),
  );
});

it('recovers the draft when the picker has no pending result', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);
  await interruptForm();
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(NOTE);
});

it('asks before discarding a recovered draft', async () => {
  await interruptForm();
  await screen.findByLabelText('Note');
  act(() => router.back());
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('recovers the form below Identify', async () => {
  await openFormWithNote();
  await pressButton('Identify from photo');
  await openCamera();
  restartApp();
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(NOTE);
});

it('opens a new form with a photo that was taken in Identify', async () => {
  await openApp('/identify', APP_OPTIONS);
  await openCamera();
  restartApp();
  expect(await screen.findByLabelText('Change photo')).toBeOnTheScreen();
});

it('does not back up a preloaded form with a photo that was taken in Identify', async () => {
  await openApp('/log', APP_OPTIONS);
  await waitUntilIdle();
  act(() => router.push('/identify'));
  await openCamera();
  expect(await takeDraftBackup(ANNA.id)).toEqual({ sightingId: null, values: {} });
});

it('opens no form after a picker that returned normally', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
  const app = await interruptForm();
  await advanceTimers(1000);
  expect(app.getPathname()).toBe('/log');
});

it("does not open another account's draft", async () => {
  await openFormWithNote();
  await pressButton('Add a photo');
  await openCamera();
  screen.unmount();
  useSession.setState({ token: null });
  const app = await openApp('/log', { user: { ...ANNA, id: '22222222-2222-4222-8222-222222222222' } });
  await advanceTimers(1000);
  expect(app.getPathname()).toBe('/log');
  expect(await AsyncStorage.getItem(accountKey(ANNA.id, 'draft-backup'))).toContain(NOTE);
});
