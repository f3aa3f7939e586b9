import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { PickedPhoto } from '@/services/pick-photo';

/** The route carries only a key, because a deep link must not be able to name a local file. */
let initialPhoto: { key: string; photo: PickedPhoto } | undefined;

export const getInitialPhoto = (key: string | undefined) =>
  initialPhoto && initialPhoto.key === key ? initialPhoto.photo : null;

/** Opens Identify, with the photo if one has been chosen already. */
export function openIdentify(photo?: PickedPhoto): void {
  initialPhoto = photo && { key: randomUUID(), photo };
  router.push({ pathname: '/identify', params: { photoKey: initialPhoto?.key } });
}
