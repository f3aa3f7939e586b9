import { getCurrentPositionAsync } from 'expo-location';
import { fireEvent, screen } from 'expo-router/testing-library';
import { useLocation } from '@/services/location';
import { getOutbox } from '@/services/outbox/account-outbox';
import { advanceTimers } from '../support/actions';
import { ANNA, openApp } from '../support/open-app';

async function openFormAndFindButton() {
  await openApp('/sighting/new');
  fireEvent.changeText(await screen.findByLabelText('Search species'), 'Grey Heron');
  await advanceTimers(100);
  return screen.findByRole('button', { name: /^Quick-save Grey Heron/ });
}

beforeEach(() => useLocation.setState(useLocation.getInitialState()));

afterEach(() => getOutbox(ANNA.id).wipeQueue());

it('stores one sighting for a double tap', async () => {
  const button = await openFormAndFindButton();
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers(1000);
  expect(getOutbox(ANNA.id).getEntries()).toHaveLength(1);
});

it('shows a spinner while it waits for a GPS fix', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValueOnce(new Error('No fix'));
  fireEvent.press(await openFormAndFindButton());
  await advanceTimers(1000);
  expect(screen.getByLabelText('Waiting for your position')).toBeOnTheScreen();
});
