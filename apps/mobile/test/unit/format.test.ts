import { describe, expect, it } from 'vitest';
import { createFormat } from '@/lib/format';

const english = createFormat('en', '2026-05-10');
const dutch = createFormat('nl', '2026-05-10');

describe('dates', () => {
  it('shows 31 December 23:30 UTC as 1 January 00:30', () => {
    const instant = '2026-12-31T23:30:00Z';
    expect(`${english.date(instant)} ${english.time(instant)}`).toBe('1 Jan 2027 00:30');
  });

  it.each([
    ['2026-05-09T22:00:00Z', 'Today'],
    ['2026-05-09T21:59:00Z', 'Yesterday'],
    ['2026-05-03T12:00:00Z', '3 May'],
    ['2025-05-03T12:00:00Z', '3 May 2025'],
  ])('names the day of %s "%s" on 10 May 2026', (instant, expected) => {
    expect(english.day(instant)).toBe(expected);
  });

  it.each([
    ['2026-03-28T23:10:00Z', '2026-03-30', 'Yesterday'],
    ['2026-10-24T22:10:00Z', '2026-10-25', 'Today'],
  ])('counts calendar days across the clock change after %s', (instant, today, expected) => {
    expect(createFormat('en', today).day(instant)).toBe(expected);
  });

  it('names a month in Dutch', () => {
    expect(dutch.month(3)).toBe('maart');
  });
});

it.each([
  ['2026-05-10T12:03:00Z', 'just now'],
  ['2026-05-10T11:01:00Z', '59 min ago'],
  ['2026-05-09T22:30:00Z', '13 h ago'],
  ['2026-05-09T20:00:00Z', 'yesterday'],
  ['2026-05-03T12:00:00Z', '7 days ago'],
  ['2026-05-02T12:00:00Z', '2 May'],
])('formats the age of %s as "%s" at noon UTC on 10 May 2026', (instant, expected) => {
  expect(english.age(instant, Date.parse('2026-05-10T12:00:00Z'))).toBe(expected);
});

it.each([
  [0.124, '120 m'],
  [0.996, '1 km'],
  [2.46, '2,5 km'],
  [12.6, '13 km'],
])('formats %d km in Dutch as "%s"', (km, expected) => {
  expect(dutch.distance(km)).toBe(expected);
});

it('groups thousands by language', () => {
  expect([english.number(50_000), dutch.number(50_000)]).toEqual(['50,000', '50.000']);
});

it('picks the species name by language', () => {
  const species = { nameNl: 'Kievit', nameEn: 'Northern Lapwing' };
  expect([english.species(species), dutch.species(species)]).toEqual(['Northern Lapwing', 'Kievit']);
});
