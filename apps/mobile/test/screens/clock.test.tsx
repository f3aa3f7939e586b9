import { MINUTE_MS } from '@kievit/domain';
import { screen } from 'expo-router/testing-library';
import { toPerson } from '@/lib/user';
import { advanceTimers } from '../support/actions';
import { fakeServer } from '../support/fake-server';
import { ANNA, openApp } from '../support/open-app';
import { createSighting } from '../support/sighting-data';

/** Sets the system time, and lets the app's clock tick once. */
async function setClock(instant: string): Promise<void> {
  jest.setSystemTime(new Date(instant));
  await advanceTimers(MINUTE_MS);
}

async function openLog(): Promise<void> {
  const items = [createSighting(toPerson(ANNA))];
  await openApp('/log', { routes: { 'GET /me/sightings': { items, nextCursor: null } } });
  await setClock('2026-05-01T20:00:00Z');
}

it('changes "Today" to "Yesterday" in a Log that stays open overnight', async () => {
  await openLog();
  await screen.findByText('Today');
  await setClock('2026-05-02T06:00:00Z');
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

it('changes the greeting with the time of day', async () => {
  await openLog();
  await screen.findByText(/Good evening/);
  await setClock('2026-05-02T06:00:00Z');
  expect(screen.getByText(/Good morning/)).toBeOnTheScreen();
});

it.each(['GET /me/lists', 'GET /me/stats'])('requests %s for the new year after New Year', async (route) => {
  await openApp('/me');
  await setClock('2099-12-31T23:00:00Z');
  await advanceTimers(0);
  expect(fakeServer.requests).toContainEqual({ route, params: { year: 2100 } });
});
