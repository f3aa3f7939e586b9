import { useCameraPermissions } from 'expo-image-picker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { api } from '@/services/api/client';
import { advanceTimers, pressButton } from '../support/actions';
import { openApp } from '../support/open-app';

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  useCameraPermissions: jest.fn(),
  launchCameraAsync: () =>
    Promise.resolve({
      assets: [
        { uri: 'file:///cache/camera.jpg', width: 800, height: 600, fileSize: 1000, mimeType: 'image/jpeg' },
      ],
    }),
}));
jest.mock('@/services/crop-photo', () => ({ cropPhoto: () => Promise.resolve('file:///cache/crop.jpg') }));

const UNAVAILABLE_MESSAGE = 'Recognition unavailable, choose the species by hand.';

async function openIdentifyScreen(cameraStatus: 'granted' | 'denied'): Promise<void> {
  const permission = { status: cameraStatus, granted: cameraStatus === 'granted' };
  (useCameraPermissions as jest.Mock).mockReturnValue([permission, () => Promise.resolve(permission)]);
  await openApp('/identify');
  await screen.findByLabelText('Choose from gallery');
}

async function takePhoto(): Promise<void> {
  await openIdentifyScreen('granted');
  await pressButton('Take a photo');
  const layout = { width: 390, height: 500 };
  fireEvent(await screen.findByLabelText('Your photo'), 'layout', { nativeEvent: { layout } });
}

it('offers only the gallery when camera access is denied', async () => {
  await openIdentifyScreen('denied');
  expect(screen.queryByLabelText('Take a photo')).not.toBeOnTheScreen();
});

it('asks before going back discards a camera photo', async () => {
  await takePhoto();
  act(() => router.back());
  expect(await screen.findByText('Discard this photo?')).toBeOnTheScreen();
});

it('shows the unavailable message when the upload is still running after 10 s', async () => {
  jest.spyOn(api, 'postPicture').mockImplementationOnce(
    (_path, _uri, config) =>
      new Promise((_resolve, reject) => {
        config?.signal?.addEventListener?.('abort', () => reject(new Error('Aborted')));
      }),
  );
  await takePhoto();
  await pressButton('Identify this bird');
  await screen.findByText('Taking a good look…');

  await advanceTimers(9000);
  expect(screen.queryByText(UNAVAILABLE_MESSAGE)).not.toBeOnTheScreen();
  await advanceTimers(1100);
  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
});
