import { router } from 'expo-router';
import type { PickedPhoto } from '@/services/pick-photo';

export interface FormPrefill {
  speciesId?: string;
  photo?: PickedPhoto;
}

/** Opens the form for a new sighting. */
export function openSightingForm({ speciesId }: FormPrefill = {}): void {
  router.push({ pathname: '/sighting/new', params: { speciesId } });
}

/** Leaves Identify for the form: back to the one that opened it, or else on to a new one. */
export function continueInSightingForm(prefill: FormPrefill): void {
  openSightingForm(prefill);
}
