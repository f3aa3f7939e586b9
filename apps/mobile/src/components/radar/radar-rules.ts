import {
  DEFAULT_RADAR_FILTER,
  distanceKm,
  RARE_FROM,
  type LatLng,
  type RadarFilter,
  type RadarItem,
  type RadarMode,
} from '@kievit/domain';
import type { RadarRequest, RadarResult } from '@/services/api/radar';

export type RadarChip = 'wish' | 'rare' | 'all';
export type RadarOrder = 'best' | 'nearest' | 'newest';
export type RadarSelection = Pick<RadarRequest, 'mode' | 'filter'>;

export const CHIPS_BY_MODE: Record<RadarMode, readonly RadarChip[]> = {
  nearby: ['wish', 'rare', 'all'],
  nationwide: ['wish', 'rare'],
};

export function isChipSelected(filter: RadarFilter, chip: RadarChip): boolean {
  return filter.split(',').includes(chip);
}

/** Wish and Rare combine, and All excludes both. Deselecting the last chip selects All where it exists. */
export function toggleChip(filter: RadarFilter, chip: RadarChip, mode: RadarMode): RadarFilter {
  if (chip === 'all') return filter === 'all' ? DEFAULT_RADAR_FILTER[mode] : 'all';
  if (filter === 'all') return chip;
  if (filter === 'wish,rare') return chip === 'wish' ? 'rare' : 'wish';
  if (filter !== chip) return 'wish,rare';
  return mode === 'nearby' ? 'all' : filter;
}

/** Returns `previous` itself until `current` is more than `thresholdKm` away from it. */
export function stabilizePosition(
  previous: LatLng | null,
  current: LatLng | null,
  thresholdKm: number,
): LatLng | null {
  return previous && current && distanceKm(previous, current) <= thresholdKm ? previous : current;
}

function isMatchingItem(item: RadarItem, { mode, filter }: RadarSelection): boolean {
  if (filter === 'all') return true;
  const isRare = item.rarity >= RARE_FROM[mode];
  return (isChipSelected(filter, 'wish') && item.wished) || (isChipSelected(filter, 'rare') && isRare);
}

/**
 * Chooses what to show while `request` has no response: the newest cached result of the same mode, by
 * preference one with the same filter. Items that the requested filter excludes are removed.
 */
export function selectFallbackResult(
  cachedResults: readonly RadarResult[],
  request: RadarSelection,
): RadarResult | undefined {
  const candidates = cachedResults
    .filter((result) => result.request.mode === request.mode)
    .sort((a, b) => Date.parse(b.fetchedAt) - Date.parse(a.fetchedAt));
  const sameFilterResult = candidates.find((result) => result.request.filter === request.filter);
  if (sameFilterResult) return sameFilterResult;

  const [newestResult] = candidates;
  if (!newestResult) return undefined;
  const items = newestResult.items.filter((item) => isMatchingItem(item, request));
  return { ...newestResult, items, total: items.length };
}

/** `items` must be in the server's order, which is `best`. Without `origin`, `nearest` keeps that order. */
export function sortRadarItems(
  items: readonly RadarItem[],
  order: RadarOrder,
  origin: LatLng | null,
): readonly RadarItem[] {
  if (order === 'newest')
    return [...items].sort((a, b) => Date.parse(b.observedAt) - Date.parse(a.observedAt));
  if (order === 'nearest' && origin)
    return [...items].sort((a, b) => distanceKm(origin, a) - distanceKm(origin, b));
  return items;
}
