import { screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { advanceTimers, pressButton } from '../../support/actions';
import { openApp } from '../../support/open-app';

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  useCameraPermissions: () => [{ status: 'granted' }, jest.fn()],
  launchImageLibraryAsync: () =>
    Promise.resolve({
      assets: [
        { uri: 'file:///cache/a.jpg', width: 800, height: 600, fileSize: 1000, mimeType: 'image/jpeg' },
      ],
    }),
}));

it('dismisses the source sheet only after the picker has animated out', async () => {
  await openApp('/sighting/new?speciesId=ardea-cinerea');
  await pressButton('Add a photo');
  await pressButton('Choose from gallery');
  await screen.findByRole('button', { name: 'Change photo' });

  await advanceTimers(500);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
  await advanceTimers(500);
  await advanceTimers(500);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});
