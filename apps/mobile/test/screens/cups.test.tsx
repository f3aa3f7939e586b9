import type { Cup } from '@kievit/domain/cups';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { pressButton } from '../support/actions';
import { fakeServer } from '../support/fake-server';
import { ANNA, openApp } from '../support/open-app';

const OWNER = { id: ANNA.id, displayName: 'Anna', avatarId: null };
const CUP: Cup = {
  id: '33333333-3333-4333-8333-333333333333',
  ownerId: OWNER.id,
  owner: OWNER,
  name: 'Big Day',
  type: 'mostSpecies',
  startDate: '2090-05-13',
  endDate: '2090-05-13',
  status: 'upcoming',
  memberStatus: 'joined',
  memberCount: 1,
  ownResult: { score: 0, rank: 1 },
  topMembers: [OWNER],
  leaderboard: [{ userId: OWNER.id, person: OWNER, score: 0, rank: 1 }],
  invitees: [],
};
const routes = {
  'GET /cups': { items: [], nextCursor: null },
  'POST /cups': { id: CUP.id },
  [`GET /cups/${CUP.id}`]: CUP,
};

/** iOS renders the picker inline, whereas Android opens it as a dialog. */
function pickDate(label: RegExp, date: Date): void {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText(label), 'valueChange', event, date);
  } else {
    jest
      .mocked(DateTimePickerAndroid.open)
      .mockImplementationOnce(({ onValueChange }) => onValueChange?.(event, date));
    fireEvent.press(screen.getByLabelText(label));
  }
}

it('moves endDate when the native picker returns a later startDate', async () => {
  await openApp('/cups/new', { routes });
  fireEvent.changeText(await screen.findByLabelText('Name'), CUP.name);
  pickDate(/^First day/, new Date('2090-05-13T12:00:00Z'));
  await pressButton('Create cup');
  await screen.findByText('Your cup is ready');
  const request = fakeServer.requests.find(({ route }) => route === 'POST /cups');
  expect(request?.body).toMatchObject({ startDate: '2090-05-13', endDate: '2090-05-13' });
});

it('asks for confirmation when the system back action would discard a typed name', async () => {
  await openApp('/cups', { routes });
  await pressButton('New cup');
  fireEvent.changeText(await screen.findByLabelText('Name'), CUP.name);
  act(() => router.back());
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it("keeps the typed name when a rename submitted with the keyboard's return key fails", async () => {
  await openApp(`/cups/${CUP.id}`, { routes });
  await pressButton('Cup options');
  await pressButton('Rename cup');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Winter Cup');
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await screen.findByText(/No connection/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Winter Cup');
});
