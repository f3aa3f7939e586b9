import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Modal } from 'react-native';
import { askToDiscard } from '@/hooks/useConfirmLeaving';
import { advanceTimers, pressButton } from '../../support/actions';
import { openApp } from '../../support/open-app';

const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

it('cancels a dialog and stays on the screen', async () => {
  await openApp('/me');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  pressBackButton();
  expect(screen.queryByText('Sign out?')).toBeNull();
  expect(screen.getByRole('button', { name: 'Language' })).toBeOnTheScreen();
});

it('cancels a dialog above a sheet and keeps the sheet open', async () => {
  await openApp('/me');
  await pressButton('Language');
  const onResult = jest.fn();
  act(() => void askToDiscard().then(onResult));
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await advanceTimers(1000);
  expect(onResult).toHaveBeenCalledWith(false);
  expect(screen.getByRole('radio', { name: 'Nederlands' })).toBeOnTheScreen();
});

it('returns from the code step to the e-mail address', async () => {
  await openApp('/', { user: null, routes: { 'POST /auth/code/request': null } });
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'anna@kievit.example');
  await pressButton('Send me a code');
  await screen.findByLabelText('Six-digit code');
  pressBackButton();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('anna@kievit.example');
});

it('returns from the species picker to the sighting form', async () => {
  await openApp('/sighting/new?speciesId=ardea-cinerea');
  await pressButton('Change species: Grey Heron');
  await screen.findByLabelText('Search species');
  pressBackButton();
  expect(screen.getByRole('button', { name: 'Change species: Grey Heron' })).toBeOnTheScreen();
});

it('collapses the radar list', async () => {
  await openApp('/');
  await pressButton('List');
  await screen.findByRole('button', { name: 'Map' });
  pressBackButton();
  expect(screen.getByRole('button', { name: 'List' })).toBeOnTheScreen();
});
