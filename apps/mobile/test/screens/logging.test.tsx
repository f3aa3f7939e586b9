import AsyncStorage from '@react-native-async-storage/async-storage';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getCurrentPositionAsync } from 'expo-location';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openIdentify } from '@/lib/open-identify';
import { continueInSightingForm, openEditForm, openSightingForm } from '@/lib/open-sighting-form';
import { useLocation } from '@/services/location';
import { getOutbox } from '@/services/outbox/account-outbox';
import { showToast } from '@/stores/overlays';
import { pressButton } from '../support/actions';
import { fakeServer } from '../support/fake-server';
import { ANNA, openApp } from '../support/open-app';
import { fakePhotoFiles, JPEG_ASSET } from '../support/photo-fakes';

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  useCameraPermissions: () => [{ status: 'denied' }, jest.fn()],
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('@/lib/open-identify');

const IDENTIFY_RESULT = {
  speciesId: 'ardea-purpurea',
  photo: { uri: 'file:///cache/b.jpg', width: 800, height: 600 },
};

const openHeronForm = () =>
  openApp('/sighting/new?speciesId=ardea-cinerea', {
    parts: { photoFiles: fakePhotoFiles },
    routes: { 'POST /photos': { id: 'photo-id', width: 800, height: 600 } },
  });

const expectPostedSighting = (expected: object) =>
  waitFor(() =>
    expect(fakeServer.requests.find(({ route }) => route === 'POST /sightings')?.body).toMatchObject(
      expected,
    ),
  );

async function acceptGalleryMetadata(): Promise<void> {
  const exif = { DateTimeOriginal: '2024:05:03 08:12:00', GPSLatitude: 53.2012, GPSLongitude: 5.7999 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ ...JPEG_ASSET, exif }],
  });
  await pressButton('Add a photo');
  await pressButton('Choose from gallery');
  await pressButton('Use time and place');
}

beforeEach(() => useLocation.setState(useLocation.getInitialState()));

it('saves the time and place of a gallery photo after the offer is accepted', async () => {
  await openHeronForm();
  await acceptGalleryMetadata();
  await pressButton('Save');
  await expectPostedSighting({
    observedAt: '2024-05-03T06:12:00.000Z',
    placeName: 'Leeuwarden',
    photoId: 'photo-id',
  });
});

it('keeps a chosen place when the first fix arrives later', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValueOnce(new Error('No fix'));
  await openHeronForm();
  await acceptGalleryMetadata();
  act(() => useLocation.setState({ fix: { lat: 52.09, lng: 5.12, accuracyM: 5, takenAt: Date.now() } }));
  await pressButton('Save');
  await expectPostedSighting({ lat: 53.2012, lng: 5.7999 });
});

it('offers only the gallery when camera access is denied', async () => {
  await openHeronForm();
  await pressButton('Add a photo');
  expect(await screen.findByText('Choose from gallery')).toBeOnTheScreen();
  expect(screen.queryByText('Take a photo')).toBeNull();
});

it('reports a save that cannot be stored and keeps the form', async () => {
  await openHeronForm();
  await screen.findByLabelText('Adjust place: Utrecht');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Fishing in the canal');
  const setItem = jest.mocked(AsyncStorage.setItem);
  await setItem.withImplementation(
    () => Promise.reject(new Error('Storage is full')),
    async () => {
      await pressButton('Save');
      expect(await screen.findByText(/could not be stored on your phone/)).toBeOnTheScreen();
    },
  );
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fishing in the canal');
});

it('keeps Save disabled when the species is changed during a save', async () => {
  await openHeronForm();
  await screen.findByLabelText('Adjust place: Utrecht');
  jest.spyOn(getOutbox(ANNA.id), 'createSighting').mockReturnValueOnce(new Promise(() => undefined));
  await pressButton('Save');
  await pressButton('Change species: Grey Heron');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it.each([
  ['a new sighting', () => openSightingForm()],
  ['an edit', () => openEditForm('sighting-id')],
])('hides the toast when the form opens for %s', async (_purpose, openForm) => {
  await openApp('/log');
  await screen.findByRole('tab', { name: 'Sightings' });
  act(() => showToast({ text: 'Grey Heron saved' }));
  const toastText = screen.getByText('Grey Heron saved');
  act(openForm);
  expect(toastText).not.toBeOnTheScreen();
});

it('merges the result of Identify into the form that opened it', async () => {
  // Any route above the form serves as the Identify screen.
  jest.mocked(openIdentify).mockImplementation(() => router.push('/sighting/other'));
  await openHeronForm();
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Fishing in the canal');
  await pressButton('Identify from photo');
  act(() => continueInSightingForm(IDENTIFY_RESULT));
  await pressButton('Save');
  await expectPostedSighting({
    speciesId: 'ardea-purpurea',
    photoId: 'photo-id',
    note: 'Fishing in the canal',
  });
});

it('opens a new form with the result of Identify when no form is waiting', async () => {
  await openApp('/log');
  await screen.findByRole('tab', { name: 'Sightings' });
  act(() => continueInSightingForm(IDENTIFY_RESULT));
  expect(await screen.findByLabelText('Change species: Purple Heron')).toBeOnTheScreen();
  expect(screen.getByLabelText('Change photo')).toBeOnTheScreen();
});
