import { appPaths } from '@kievit/domain';
import { router } from 'expo-router';
import type { PickedPhoto } from '@/services/pick-photo';
import { hideCurrentToast } from '@/stores/overlays';
import { createRoutePayload } from './route-payload';

export interface FormPrefill {
  speciesId?: string;
  photo?: PickedPhoto;
}

type PrefillListener = (prefill: FormPrefill) => void;

/** The forms that have opened Identify and wait for its result, topmost last. */
let prefillListeners: PrefillListener[] = [];

export const prefillPhotoPayload = createRoutePayload<PickedPhoto>();

function prepareFormRoute({ speciesId, photo }: FormPrefill) {
  const photoKey = photo && prefillPhotoPayload.storeValue(photo);
  return { pathname: '/sighting/new', params: { speciesId, photoKey } };
}

/** Opens the form for a new sighting. */
export function openSightingForm(prefill: FormPrefill = {}): void {
  // The toast of the previous save would cover the form's visibility chips.
  hideCurrentToast();
  router.push(prepareFormRoute(prefill));
}

export function openEditForm(sightingId: string): void {
  router.push(`${appPaths.sighting(sightingId)}/edit`);
}

/** Returns a function that removes `listener`. */
export function addPrefillListener(listener: PrefillListener): () => void {
  prefillListeners.push(listener);
  return () => {
    prefillListeners = prefillListeners.filter((candidate) => candidate !== listener);
  };
}

/** Leaves Identify for the form: back to the one that opened it, or else on to a new one. */
export function continueInSightingForm(prefill: FormPrefill): void {
  const listener = prefillListeners.at(-1);
  if (listener) {
    listener(prefill);
    router.back();
  } else {
    router.replace(prepareFormRoute(prefill));
  }
}
