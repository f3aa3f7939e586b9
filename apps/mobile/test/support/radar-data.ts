import type { RadarItem } from '@kievit/domain';

export const RADAR_CENTER = { lat: 52.0907, lng: 5.1214 };

/** A Merlin (rarity 3) 2 km north of `RADAR_CENTER`, unless `overrides` say otherwise. */
export function createRadarItem(overrides: Partial<RadarItem> = {}): RadarItem {
  return {
    id: '22222222-2222-4222-8222-222222222222',
    speciesId: 'falco-columbarius',
    count: 2,
    lat: 52.1087,
    lng: 5.1214,
    rounded: false,
    placeName: 'Utrecht',
    distanceKm: 2,
    observedAt: new Date().toISOString(),
    origin: 'community',
    photoId: null,
    rarity: 3,
    wished: false,
    reports: 1,
    ...overrides,
  };
}
