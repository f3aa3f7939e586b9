import type { Person, Sighting } from '@kievit/domain';

/** A synced Grey Heron in Utrecht, without a photo or a note. */
export function createSighting(observer: Person): Sighting {
  return {
    id: '33333333-3333-4333-8333-333333333333',
    userId: observer.id,
    observer,
    speciesId: 'ardea-cinerea',
    observedAt: '2026-05-01T10:00:00.000Z',
    createdAt: '2026-05-01T10:00:00.000Z',
    lat: 52.09,
    lng: 5.12,
    rounded: false,
    placeName: 'Utrecht',
    count: 1,
    note: '',
    photoId: null,
    photo: null,
    visibility: 'friends',
    source: 'app',
    syncState: 'synced',
  };
}
