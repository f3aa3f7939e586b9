import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  addDays,
  amsterdamClock,
  amsterdamDay,
  amsterdamYear,
  fromAmsterdam,
  HOUR_MS,
  startOfAmsterdamDay,
  TIME_ZONE,
  toAmsterdam,
} from '../src/index.ts';

const instant = fc.integer({ min: -6e8, max: 22e8 }).map((seconds) => seconds * 1000);
const hoursIn = (day: string) =>
  (startOfAmsterdamDay(addDays(day, 1)).getTime() - startOfAmsterdamDay(day).getTime()) / HOUR_MS;

it('counts 31 December 23:30 UTC as the next year', () => {
  expect(amsterdamYear('2026-12-31T23:30:00Z')).toBe(2027);
  expect(amsterdamYear('2026-12-31T22:59:59Z')).toBe(2026);
});

it('has a short day in March and a long one in October', () => {
  expect(['2026-03-29', '2026-06-01', '2026-10-25'].map(hoursIn)).toEqual([23, 24, 25]);
});

it('reads the repeated hour as summer time and moves the skipped hour on', () => {
  const halfPastTwo = { year: 2026, hour: 2, minute: 30 };
  expect(fromAmsterdam({ ...halfPastTwo, month: 10, day: 25 }).toISOString()).toBe(
    '2026-10-25T00:30:00.000Z',
  );
  expect(amsterdamClock(fromAmsterdam({ ...halfPastTwo, month: 3, day: 29 }))).toBe('03:30');
});

it('agrees with the time zone database, in both directions', () => {
  const reference = new Intl.DateTimeFormat('sv', {
    timeZone: TIME_ZONE,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(instant, (time) => {
      expect(`${amsterdamDay(time)} ${amsterdamClock(time)}`).toBe(reference.format(time));
      expect(toAmsterdam(fromAmsterdam(toAmsterdam(time)))).toEqual(toAmsterdam(time));
    }),
  );
});
