import type { LatLng, Person, User } from '@kievit/domain';

/** Returns the public fields of `user`. */
export const toPerson = ({ id, displayName, avatarId }: User): Person => ({
  id,
  displayName: displayName ?? '',
  avatarId,
});

export const getHome = ({ homeLat, homeLng }: User): LatLng | null =>
  homeLat === null || homeLng === null ? null : { lat: homeLat, lng: homeLng };
