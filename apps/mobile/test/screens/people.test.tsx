import type { Profile } from '@kievit/domain/people';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { takePendingInvite } from '@/services/pending-invite';
import { pressButton } from '../support/actions';
import { ANNA, openApp } from '../support/open-app';

const BAS: Profile = {
  id: '22222222-2222-4222-8222-222222222222',
  displayName: 'Bas',
  avatarId: null,
  relationship: { status: 'none' },
  mutualFriendCount: 0,
  mutualFriends: [],
  year: 2026,
  totals: { sightingCount: 0, annualSpeciesCount: 0, lifeSpeciesCount: 0 },
  preferences: null,
};
const INVITE_PATH = `/invite/${BAS.id}`;
const routes = {
  [`GET /users/${BAS.id}`]: BAS,
  [`GET /users/${BAS.id}/sightings`]: { items: [], nextCursor: null },
};

it("opens the inviter's profile when an invite link starts the app", async () => {
  await openApp(INVITE_PATH, { routes });
  expect(await screen.findByText(/Bas invited you/)).toBeOnTheScreen();
});

it("opens the inviter's profile above the current screen when the app is running", async () => {
  const app = await openApp('/people/blocked', { routes });
  await screen.findByText('Blocked people');
  act(() => router.navigate(INVITE_PATH));
  await screen.findByText(/Bas invited you/);
  act(() => router.back());
  expect(app.getPathname()).toBe('/people/blocked');
});

it('stores an invite that arrives during sign-in and keeps the typed address', async () => {
  const app = await openApp('/', { user: null });
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), ANNA.email);
  act(() => router.navigate(INVITE_PATH));
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  expect(await takePendingInvite()).toBe(BAS.id);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(ANNA.email);
});

it('passes the invite URL to the system share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp('/people/invite');
  await pressButton('Share link');
  await waitFor(() =>
    expect(shareSpy.mock.lastCall?.[0].message).toContain(`https://kievit.example/invite/${ANNA.id}`),
  );
});

it('reverts a preference switch and shows an error when the server is unreachable', async () => {
  const friend: Profile = {
    ...BAS,
    relationship: { status: 'friend', since: '2026-01-01T12:00:00.000Z' },
    preferences: { muted: false, highlights: false },
  };
  await openApp(`/person/${BAS.id}`, { routes: { ...routes, [`GET /users/${BAS.id}`]: friend } });
  await pressButton('Feed and alerts');
  fireEvent.press(await screen.findByRole('switch', { name: 'Mute in the feed' }));
  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: 'Mute in the feed', checked: false })).toBeOnTheScreen();
});
