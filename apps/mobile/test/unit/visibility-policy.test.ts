import { HOUR_MS, KM_PER_DEGREE } from '@kievit/domain';
import { expect, it } from 'vitest';
import {
  confirmDefaultVisibility,
  getDefaultVisibility,
  INITIAL_PREFERENCE,
  recordVisibilityChoice,
} from '@/lib/visibility-policy';

const ORIGIN = { lat: 52, lng: 5 };
const moveNorth = (km: number) => ({ ...ORIGIN, lat: ORIGIN.lat + km / KM_PER_DEGREE });
const afterPublic = recordVisibilityChoice(INITIAL_PREFERENCE, 'public', ORIGIN, 0);
const afterPrivate = recordVisibilityChoice(INITIAL_PREFERENCE, 'private', ORIGIN, 0);

it('defaults to friends', () => {
  expect(getDefaultVisibility(INITIAL_PREFERENCE, ORIGIN, 0)).toBe('friends');
});

it('remembers private at any distance and time', () => {
  expect(getDefaultVisibility(afterPrivate, moveNorth(100), 1000 * HOUR_MS)).toBe('private');
});

it.each([
  [1.99, 3, 'public'],
  [2.01, 0, 'friends'],
  [0, 3.01, 'friends'],
])('%d km and %d hours from a public choice defaults to %s', (km, hours, expected) => {
  expect(getDefaultVisibility(afterPublic, moveNorth(km), hours * HOUR_MS)).toBe(expected);
});

it('does not carry public over without a position', () => {
  expect(getDefaultVisibility(afterPublic, null, 0)).toBe('friends');
});

it('returns to private when a public choice expires', () => {
  const preference = recordVisibilityChoice(afterPrivate, 'public', ORIGIN, 0);
  expect(getDefaultVisibility(preference, moveNorth(5), 0)).toBe('private');
});

it('ends the public carry-over when friends is chosen', () => {
  expect(getDefaultVisibility(recordVisibilityChoice(afterPublic, 'friends', ORIGIN, 0), ORIGIN, 0)).toBe(
    'friends',
  );
});

it('does not save public when friends was displayed', () => {
  expect(confirmDefaultVisibility('friends', afterPublic, ORIGIN, 0)).toBe('friends');
});

it('does not save a displayed public default when the final position is out of range', () => {
  expect(confirmDefaultVisibility('public', afterPublic, moveNorth(3), 0)).toBe('friends');
});
