import { SECOND_MS } from '@kievit/domain';
import { screen } from 'expo-router/testing-library';
import { advanceTimers, pressButton } from '../support/actions';
import { openApp } from '../support/open-app';

const queryLogTab = () => screen.queryByText('Annual list', { includeHiddenElements: true });

/** React applies the updates of one `act` together, so the time passes in steps. */
async function waitUntilIdle(): Promise<void> {
  for (let step = 0; step < 10; step++) await advanceTimers(SECOND_MS);
}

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
