import { MINUTE_MS } from '@kievit/domain';
import { describe, expect, it } from 'vitest';
import {
  buildChanges,
  buildNewDraft,
  combineDayAndTime,
  sightingDraftSchema,
  type SightingDraft,
} from '@/lib/sighting-draft';

const draft = buildNewDraft('ardea-cinerea');
const isValid = (values: Partial<SightingDraft>) =>
  sightingDraftSchema.safeParse({ ...draft, ...values }).success;
const getChanges = (values: Partial<SightingDraft>) =>
  buildChanges(draft, sightingDraftSchema.parse({ ...draft, ...values }));

describe('sightingDraftSchema', () => {
  it.each(['1', '9999', ' 12 '])('accepts count "%s"', (count) => {
    expect(isValid({ count })).toBe(true);
  });

  it.each(['', '0', '10000', '1.5', '-1', '1e3'])('rejects count "%s"', (count) => {
    expect(isValid({ count })).toBe(false);
  });

  it.each([
    [4, true],
    [6, false],
  ])('with observedAt %d minutes ahead is valid: %s', (minutes, expected) => {
    expect(isValid({ observedAt: new Date(Date.now() + minutes * MINUTE_MS).toISOString() })).toBe(expected);
  });

  it('rejects a note of 1,001 characters', () => {
    expect(isValid({ note: 'a'.repeat(1001) })).toBe(false);
  });
});

describe('buildChanges', () => {
  it('holds only the edited fields', () => {
    expect(getChanges({ count: '3' })).toEqual({ count: 3 });
  });

  it('holds lat, lng and placeName together', () => {
    const location = { lat: 48.85, lng: 2.35, placeName: null };
    expect(getChanges({ location })).toEqual(location);
  });
});

describe('combineDayAndTime', () => {
  it.each([
    ['2026-03-29', '01:30', '2026-03-29T00:30:00.000Z'],
    ['2026-03-29', '03:30', '2026-03-29T01:30:00.000Z'],
    ['2026-10-25', '01:30', '2026-10-24T23:30:00.000Z'],
    ['2026-10-25', '03:30', '2026-10-25T02:30:00.000Z'],
  ])('reads %s %s as Amsterdam time', (day, time, expected) => {
    expect(combineDayAndTime(day, time)).toBe(expected);
  });
});
