import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { selectFormFix, waitForPreciseFix } from '@/lib/gps-policy';
import { useLocation, type Fix } from '@/services/location';

vi.mock('expo-location', () => ({}));
vi.mock('react-native', () => ({}));

const NOW = Date.UTC(2026, 4, 3);
const buildFix = (overrides?: Partial<Fix>): Fix => ({
  lat: 52,
  lng: 5,
  accuracyM: 30,
  takenAt: NOW,
  ...overrides,
});

beforeEach(() => {
  vi.useFakeTimers({ now: NOW });
  useLocation.setState({ permission: 'granted', fix: null });
});
afterEach(() => vi.useRealTimers());

describe('selectFormFix', () => {
  it('ignores a fix older than 60 seconds', () => {
    expect(selectFormFix(null, buildFix({ takenAt: NOW - 60_001 }), NOW)).toBeNull();
  });

  it.each([
    ['no fix', null],
    ['a fix from before the form opened', buildFix({ lat: 52.01, accuracyM: 5, takenAt: NOW - 1 })],
    ['an imprecise fix', buildFix({ lat: 52.01, accuracyM: 900 })],
    ['a less accurate fix of the same position', buildFix({ accuracyM: 80 })],
  ])('replaces %s', (_description, current) => {
    const candidate = buildFix();
    expect(selectFormFix(current, candidate, NOW)).toBe(candidate);
  });

  it('keeps a precise fix when the user moves on', () => {
    const current = buildFix();
    expect(selectFormFix(current, buildFix({ lat: 52.01, accuracyM: 5 }), NOW)).toBe(current);
  });
});

describe('waitForPreciseFix', () => {
  it('resolves at once with a fresh fix within 100 m', async () => {
    const fix = buildFix({ accuracyM: 100 });
    useLocation.setState({ fix });
    expect(await waitForPreciseFix()).toBe(fix);
  });

  it('resolves with a fix that arrives within 5 seconds', async () => {
    const result = waitForPreciseFix();
    vi.advanceTimersByTime(4999);
    useLocation.setState({ fix: buildFix() });
    expect(await result).toEqual(buildFix());
  });

  it.each([{ accuracyM: 101 }, { takenAt: NOW - 60_001 }])(
    'times out on a fix with %j',
    async (overrides) => {
      useLocation.setState({ fix: buildFix(overrides) });
      const result = waitForPreciseFix();
      vi.advanceTimersByTime(5000);
      expect(await result).toBeNull();
    },
  );

  it('does not wait without location permission', async () => {
    useLocation.setState({ permission: 'denied' });
    expect(await waitForPreciseFix()).toBeNull();
  });
});
