import { HOUR_MS } from '@kievit/domain';
import { getCurrentPositionAsync, watchPositionAsync } from 'expo-location';
import { act, screen } from 'expo-router/testing-library';
import { continueInSightingForm, openSightingForm } from '@/lib/open-sighting-form';
import { useLocation } from '@/services/location';
import { getOutbox } from '@/services/outbox/account-outbox';
import { advanceTimers, pressButton, waitUntilIdle } from '../support/actions';
import { ANNA, openApp } from '../support/open-app';

const LEEUWARDEN = { lat: 53.2012, lng: 5.7999 };

const queryForms = () => screen.queryAllByLabelText('Search species', { includeHiddenElements: true });
const getSavedSighting = () => getOutbox(ANNA.id).getEntries()[0]?.sighting;

function reportFixInLeeuwarden(): void {
  act(() => useLocation.setState({ fix: { ...LEEUWARDEN, accuracyM: 5, takenAt: Date.now() } }));
}

async function preloadForm() {
  const app = await openApp('/log');
  await waitUntilIdle();
  expect(queryForms()).toHaveLength(1);
  return app;
}

async function openForm(): Promise<void> {
  act(() => openSightingForm());
  await advanceTimers(100);
  await advanceTimers(100);
}

beforeEach(() => {
  useLocation.setState(useLocation.getInitialState());
  jest.mocked(watchPositionAsync).mockClear();
});

afterEach(() => getOutbox(ANNA.id).wipeQueue());

it('stays on the Log while it preloads', async () => {
  const app = await preloadForm();
  expect(app.getPathname()).toBe('/log');
});

it('does not start the GPS before the form is opened', async () => {
  await preloadForm();
  expect(watchPositionAsync).not.toHaveBeenCalled();
});

it('opens the preloaded form instead of a second one', async () => {
  await preloadForm();
  await openForm();
  expect(queryForms()).toHaveLength(1);
  expect(screen.getByLabelText('Search species')).toBeOnTheScreen();
});

it('saves the time at which the form was opened', async () => {
  await preloadForm();
  const openedAt = new Date(Date.now() + HOUR_MS);
  jest.setSystemTime(openedAt);
  await openForm();
  await pressButton('Mallard');
  await pressButton('Save');
  expect(getSavedSighting()?.observedAt).toBe(openedAt.toISOString());
});

it('saves the position at which the form was opened', async () => {
  await preloadForm();
  reportFixInLeeuwarden();
  jest.setSystemTime(Date.now() + HOUR_MS);
  await openForm();
  await pressButton('Mallard');
  await pressButton('Save');
  expect(getSavedSighting()?.placeName).toBe('Utrecht');
});

it('ignores a fix that expired while the form was preloaded', async () => {
  await preloadForm();
  reportFixInLeeuwarden();
  jest.setSystemTime(Date.now() + HOUR_MS);
  jest.mocked(getCurrentPositionAsync).mockRejectedValueOnce(new Error('No fix'));
  await openForm();
  await pressButton('Mallard');
  expect(screen.queryByText('Leeuwarden')).toBeNull();
});

it('suggests a species that was queued while the form was preloaded', async () => {
  await preloadForm();
  await act(() =>
    getOutbox(ANNA.id).createSighting({
      id: '33333333-3333-4333-8333-333333333333',
      speciesId: 'ardea-purpurea',
      observedAt: new Date().toISOString(),
      ...LEEUWARDEN,
      placeName: 'Leeuwarden',
      count: 1,
      note: '',
      visibility: 'private',
    }),
  );
  await openForm();
  expect(screen.getByRole('button', { name: /^Quick-save Purple Heron/ })).toBeOnTheScreen();
});

it('preloads a blank form again after one was closed', async () => {
  await preloadForm();
  await openForm();
  await pressButton('Mallard');
  await pressButton('Close');
  await waitUntilIdle();
  expect(queryForms()).toHaveLength(1);
});

it('prefills the result of Identify while a blank form is preloaded', async () => {
  await preloadForm();
  act(() => continueInSightingForm({ speciesId: 'ardea-purpurea' }));
  expect(await screen.findByLabelText('Change species: Purple Heron')).toBeOnTheScreen();
});
