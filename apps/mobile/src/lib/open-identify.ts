import { router } from 'expo-router';
import type { PickedPhoto } from '@/services/pick-photo';

/** Opens Identify, with the photo if one has been chosen already. */
export function openIdentify(_photo?: PickedPhoto): void {
  router.push('/identify');
}
