import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  boundsAround,
  CELL_REACH_KM,
  cellCentre,
  cellOf,
  compassPoint,
  distanceKm,
  homeZoneCells,
  isInNetherlands,
  isWithin,
  roundToGrid,
} from '../src/index.ts';

const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
const point = fc.record({ lat: between(-75, 75), lng: between(-179, 179) });
const nudge = (degrees: number) =>
  fc.record({ lat: between(-degrees, degrees), lng: between(-degrees, degrees) });
const utrecht = { lat: 52.0907, lng: 5.1214 };
const amsterdam = { lat: 52.3676, lng: 4.9041 };

describe('distance', () => {
  it('matches a known distance and direction', () => {
    expect(distanceKm(utrecht, amsterdam)).toBeCloseTo(34.2, 1);
    expect(compassPoint(utrecht, amsterdam)).toBe('nw');
    expect(compassPoint(amsterdam, utrecht)).toBe('se');
  });

  it('keeps the whole circle inside its box', () => {
    fc.assert(
      fc.property(point, nudge(0.5), (centre, by) => {
        const other = { lat: centre.lat + by.lat, lng: centre.lng + by.lng };
        expect(isWithin(other, boundsAround(centre, distanceKm(centre, other) + 1e-6))).toBe(true);
      }),
    );
  });

  it('includes the edges of the Netherlands', () => {
    expect(isInNetherlands({ lat: 50.7, lng: 7.3 })).toBe(true);
    expect(isInNetherlands({ lat: 50.69, lng: 5 })).toBe(false);
  });
});

describe('the 1 km grid', () => {
  it('rounds to the centre of the same cell, which fits a database integer', () => {
    fc.assert(
      fc.property(point, (spot) => {
        expect(cellOf(cellCentre(cellOf(spot)))).toBe(cellOf(spot));
        expect(distanceKm(spot, roundToGrid(spot))).toBeLessThanOrEqual(CELL_REACH_KM);
        expect(cellOf(spot)).toBeLessThan(2 ** 31);
      }),
    );
  });

  it('has cells 1 km wide at every latitude', () => {
    fc.assert(
      fc.property(point, (spot) => {
        expect(distanceKm(roundToGrid(spot), cellCentre(cellOf(spot) + 1))).toBeCloseTo(1, 1);
      }),
    );
  });

  it('covers everything within 490 m of home with four cells', () => {
    fc.assert(
      fc.property(point, nudge(0.004), (home, by) => {
        const garden = { lat: home.lat + by.lat, lng: home.lng + by.lng };
        fc.pre(distanceKm(home, garden) < 0.49);
        expect(new Set(homeZoneCells(home)).size).toBe(4);
        expect(homeZoneCells(home)).toContain(cellOf(garden));
      }),
    );
  });
});
