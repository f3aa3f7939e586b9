import { appPaths } from '@kievit/domain';
import { router, type Href } from 'expo-router';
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

/** Only this route is preloaded, because `router.replace` reuses a preloaded screen without the new parameters. */
const BLANK_FORM_PATH = '/sighting/blank';

function prepareFormRoute({ speciesId, photo }: FormPrefill) {
  const photoKey = photo && prefillPhotoPayload.storeValue(photo);
  return { pathname: '/sighting/new', params: { speciesId, photoKey } };
}

export const preloadSightingForm = () => router.prefetch(BLANK_FORM_PATH);

function openFormRoute(route: Href): void {
  // The toast of the previous save would cover the form's visibility chips.
  hideCurrentToast();
  router.push(route);
}

/** Opens the form for a new sighting. */
export function openSightingForm(prefill?: FormPrefill): void {
  openFormRoute(prefill ? prepareFormRoute(prefill) : BLANK_FORM_PATH);
}

export function openEditForm(sightingId: string): void {
  openFormRoute(`${appPaths.sighting(sightingId)}/edit`);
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
