import { router } from 'expo-router';
import type { PickedPhoto } from '@/services/pick-photo';
import { createRoutePayload } from './route-payload';

export const identifyPhotoPayload = createRoutePayload<PickedPhoto>();

/** Opens Identify, with the photo if one has been chosen already. */
export function openIdentify(photo?: PickedPhoto): void {
  router.push({
    pathname: '/identify',
    params: { photoKey: photo && identifyPhotoPayload.storeValue(photo) },
  });
}
