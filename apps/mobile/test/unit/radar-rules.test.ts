import { KM_PER_DEGREE, radarQuerySchema, type RadarFilter, type RadarItem } from '@kievit/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  CHIPS_BY_MODE,
  selectFallbackResult,
  sortRadarItems,
  stabilizePosition,
  toggleChip,
} from '@/components/radar/radar-rules';
import type { RadarResult } from '@/services/api/radar';
import { createRadarItem, RADAR_CENTER } from '../support/radar-data';

const moveNorth = (km: number) => ({ ...RADAR_CENTER, lat: RADAR_CENTER.lat + km / KM_PER_DEGREE });

function createNearbyResult(filter: RadarFilter, fetchedAt: string, items: RadarItem[] = []): RadarResult {
  return {
    request: { mode: 'nearby', filter, radiusKm: 10, ...RADAR_CENTER },
    items,
    total: items.length,
    fetchedAt,
  };
}

describe('toggleChip', () => {
  it.each([
    ['wish,rare', 'wish', 'rare'],
    ['wish,rare', 'rare', 'wish'],
    ['wish,rare', 'all', 'all'],
    ['rare', 'wish', 'wish,rare'],
    ['rare', 'rare', 'all'],
    ['all', 'wish', 'wish'],
    ['all', 'all', 'wish,rare'],
  ] as const)('nearby: filter %s with chip %s becomes %s', (filter, chip, expectedFilter) => {
    expect(toggleChip(filter, chip, 'nearby')).toBe(expectedFilter);
  });

  it('produces only filters that the nationwide contract accepts', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...CHIPS_BY_MODE.nationwide)), (chips) => {
        const filter = chips.reduce<RadarFilter>(
          (current, chip) => toggleChip(current, chip, 'nationwide'),
          'rare',
        );
        expect(radarQuerySchema.safeParse({ mode: 'nationwide', filter }).success).toBe(true);
      }),
    );
  });
});

describe('stabilizePosition', () => {
  it('keeps the previous position within the threshold', () => {
    expect(stabilizePosition(RADAR_CENTER, moveNorth(0.29), 0.3)).toBe(RADAR_CENTER);
  });

  it('follows a move beyond the threshold', () => {
    expect(stabilizePosition(RADAR_CENTER, moveNorth(0.31), 0.3)).toEqual(moveNorth(0.31));
  });

  it('returns null once the fix is cleared', () => {
    expect(stabilizePosition(RADAR_CENTER, null, 0.3)).toBeNull();
  });
});

describe('selectFallbackResult', () => {
  const olderRare = createNearbyResult('rare', '2026-05-01T08:00:00Z');
  const newerRare = createNearbyResult('rare', '2026-05-01T09:00:00Z');
  const newestWish = createNearbyResult('wish', '2026-05-01T10:00:00Z');

  it('selects the newest result with the requested filter', () => {
    expect(selectFallbackResult([olderRare, newestWish, newerRare], { mode: 'nearby', filter: 'rare' })).toBe(
      newerRare,
    );
  });

  it('ignores results of the other mode', () => {
    expect(selectFallbackResult([newerRare], { mode: 'nationwide', filter: 'rare' })).toBeUndefined();
  });

  it.each([
    ['wish', ['wished']],
    ['rare', ['scarce']],
    ['wish,rare', ['wished', 'scarce']],
  ] as const)('applies filter %s to a cached result of filter all', (filter, expectedIds) => {
    const cachedResult = createNearbyResult('all', '2026-05-01T08:00:00Z', [
      createRadarItem({ id: 'wished', rarity: 1, wished: true }),
      createRadarItem({ id: 'scarce', rarity: 3 }),
      createRadarItem({ id: 'common', rarity: 2 }),
    ]);
    const result = selectFallbackResult([cachedResult], { mode: 'nearby', filter });
    expect(result?.items.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('sortRadarItems', () => {
  const items = [
    createRadarItem({ id: 'a', ...moveNorth(5), observedAt: '2026-05-02T08:00:00Z' }),
    createRadarItem({ id: 'b', ...moveNorth(1), observedAt: '2026-05-01T08:00:00Z' }),
    createRadarItem({ id: 'c', ...moveNorth(3), observedAt: '2026-05-03T08:00:00Z' }),
  ];

  it.each([
    ['best', ['a', 'b', 'c']],
    ['nearest', ['b', 'c', 'a']],
    ['newest', ['c', 'a', 'b']],
  ] as const)('orders by %s', (order, expectedIds) => {
    expect(sortRadarItems(items, order, RADAR_CENTER).map(({ id }) => id)).toEqual(expectedIds);
  });
});
