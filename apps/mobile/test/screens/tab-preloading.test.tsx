import { screen } from 'expo-router/testing-library';
import { pressButton, waitUntilIdle } from '../support/actions';
import { openApp } from '../support/open-app';

const queryLogTab = () => screen.queryByText('Annual list', { includeHiddenElements: true });

it('mounts the Log tab behind an idle radar', async () => {
  await openApp('/');
  await waitUntilIdle();
  expect(queryLogTab()).not.toBeNull();
});

it('stays on the radar while it preloads', async () => {
  await openApp('/');
  await waitUntilIdle();
  expect(screen.getByRole('tab', { name: 'Radar' })).toBeSelected();
});

it('does not preload behind the sighting form', async () => {
  await openApp('/');
  await pressButton('Add a sighting');
  await waitUntilIdle();
  expect(queryLogTab()).toBeNull();
});

it('does not preload behind another tab', async () => {
  await openApp('/me');
  await waitUntilIdle();
  expect(queryLogTab()).toBeNull();
});
