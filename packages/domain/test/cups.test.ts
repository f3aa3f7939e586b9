import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  getPresetPeriod,
  getStanding,
  getTimeLeft,
  hasCupEnded,
  newCupSchema,
  PERIOD_PRESETS,
} from '../src/cups/index.ts';

describe('getPresetPeriod', () => {
  it.each([
    ['weekend', '2027-01-04T00:00:00+01:00', '2027-01-09', '2027-01-10'],
    ['weekend', '2027-01-09T12:00:00+01:00', '2027-01-09', '2027-01-10'],
    ['weekend', '2027-01-10T23:59:00+01:00', '2027-01-09', '2027-01-10'],
    ['month', '2028-02-10T12:00:00Z', '2028-02-01', '2028-02-29'],
    ['month', '2027-12-31T12:00:00Z', '2027-12-01', '2027-12-31'],
    ['year', '2026-12-31T23:30:00Z', '2027-01-01', '2027-12-31'],
  ] as const)('returns the %s at %s as %s to %s', (preset, now, startDate, endDate) => {
    expect(getPresetPeriod(preset, now)).toEqual({ startDate, endDate });
  });

  it('returns a period that the server accepts at any time', () => {
    const instants = fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2090-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(fc.constantFrom(...PERIOD_PRESETS), instants, (preset, now) => {
        const { endDate } = newCupSchema.parse({
          name: 'Cup',
          type: 'rarest',
          ...getPresetPeriod(preset, now),
        });
        expect(hasCupEnded(endDate, now)).toBe(false);
      }),
    );
  });
});

describe('getTimeLeft for a last day of 25 hours', () => {
  it.each([
    ['2026-10-24T23:59:00+02:00', { unit: 'days', count: 2 }],
    ['2026-10-25T00:00:00+02:00', { unit: 'hours', count: 25 }],
    ['2026-10-25T23:00:00+01:00', { unit: 'hours', count: 1 }],
    ['2026-10-25T23:59:59+01:00', { unit: 'minutes', count: 1 }],
    ['2026-10-26T00:00:00+01:00', null],
  ])('returns at %s: %j', (now, expectedTimeLeft) => {
    expect(getTimeLeft('2026-10-25', now)).toEqual(expectedTimeLeft);
  });
});

describe('getStanding', () => {
  it.each([
    [3, [9, 5, 3], { kind: 'behind', gap: 2, competitor: { score: 5 } }],
    [9, [5, 3], { kind: 'ahead', gap: 4, competitor: { score: 5 } }],
    [9, [9, 3], { kind: 'sharedLead' }],
    [0, [0], { kind: 'noScores' }],
    [4, [], { kind: 'onlyMember' }],
  ])('compares score %i with the other scores %j', (ownScore, otherScores, expectedStanding) => {
    const buildEntry = (userId: string, score: number) => {
      const rank = 1 + [ownScore, ...otherScores].filter((otherScore) => otherScore > score).length;
      return { userId, person: null, score, rank };
    };
    const ownEntry = buildEntry('own', ownScore);
    const entries = [ownEntry, ...otherScores.map((score, index) => buildEntry(`other-${index}`, score))];
    expect(
      getStanding(
        ownEntry,
        entries.sort((a, b) => a.rank - b.rank),
      ),
    ).toMatchObject(expectedStanding);
  });
});
