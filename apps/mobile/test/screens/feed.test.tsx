import type { FeedItem, Reactions } from '@kievit/domain/feed';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Modal, RefreshControl } from 'react-native';
import { fakeServer } from '../support/fake-server';
import { openApp } from '../support/open-app';
import { createSighting } from '../support/sighting-data';

const BAS = { id: '22222222-2222-4222-8222-222222222222', displayName: 'Bas', avatarId: null };
const HERON: FeedItem = {
  ...createSighting(BAS),
  first: null,
  liked: false,
  likeCount: 0,
  commentCount: 0,
};
const EDITED_PAGE = { items: [{ ...HERON, note: 'Edited note' }], nextCursor: null };
const LIKED: Reactions = { liked: true, likeCount: 7, commentCount: 0, recentLikers: [] };

async function openFeed(): Promise<void> {
  await openApp('/friends', {
    routes: {
      'GET /feed': { items: [HERON], nextCursor: null },
      [`GET /sightings/${HERON.id}/comments`]: { items: [], nextCursor: null },
      [`PUT /sightings/${HERON.id}/like`]: LIKED,
    },
  });
  await screen.findByLabelText('Grey Heron, seen by Bas');
}

const pullToRefresh = () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

it('refetches on pull to refresh', async () => {
  await openFeed();
  fakeServer.routes['GET /feed'] = EDITED_PAGE;
  pullToRefresh();
  expect(await screen.findByText('Edited note')).toBeOnTheScreen();
});

it('refetches when the app returns to the foreground', async () => {
  await openFeed();
  fakeServer.routes['GET /feed'] = EDITED_PAGE;
  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  expect(await screen.findByText('Edited note')).toBeOnTheScreen();
});

it('keeps a like that was confirmed while a refetch was in flight', async () => {
  await openFeed();
  let resolveFeed: (page: typeof EDITED_PAGE) => void = () => undefined;
  const feedResponse = new Promise((resolve) => (resolveFeed = resolve));
  fakeServer.routes['GET /feed'] = () => feedResponse;
  pullToRefresh();
  fireEvent.press(screen.getByLabelText('Like Grey Heron'));
  await screen.findByText('7 likes');

  resolveFeed(EDITED_PAGE);
  await screen.findByText('Edited note');
  expect(screen.getByLabelText('Like Grey Heron')).toBeChecked();
});

it('keeps typed text when the Android back button closes the comments', async () => {
  await openFeed();
  fireEvent.press(screen.getByLabelText('Comments on Grey Heron: 0'));
  fireEvent.changeText(await screen.findByLabelText('Write a comment'), 'Where exac');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await waitFor(() => expect(screen.queryByLabelText('Write a comment')).toBeNull());

  fireEvent.press(screen.getByLabelText('Comments on Grey Heron: 0'));
  expect(await screen.findByLabelText('Write a comment')).toHaveDisplayValue('Where exac');
});
