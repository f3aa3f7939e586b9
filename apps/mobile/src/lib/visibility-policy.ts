import { distanceKm, HOUR_MS, type LatLng, type Visibility } from '@kievit/domain';
import { z } from 'zod';

const PUBLIC_RANGE_KM = 2;
const PUBLIC_DURATION_MS = 3 * HOUR_MS;

/** A stored format: later releases must still parse it. */
export const visibilityPreferenceSchema = z.object({
  /** Applies wherever `publicChoice` does not. */
  fallback: z.enum(['private', 'friends']),
  publicChoice: z.object({ lat: z.number(), lng: z.number(), chosenAt: z.number() }).nullable(),
});
export type VisibilityPreference = z.infer<typeof visibilityPreferenceSchema>;

export const INITIAL_PREFERENCE: VisibilityPreference = { fallback: 'friends', publicChoice: null };

/** The preference after an explicit choice. A default that carried over is not recorded, so it cannot renew itself. */
export function recordVisibilityChoice(
  preference: VisibilityPreference,
  visibility: Visibility,
  { lat, lng }: LatLng,
  now: number,
): VisibilityPreference {
  return visibility === 'public'
    ? { fallback: preference.fallback, publicChoice: { lat, lng, chosenAt: now } }
    : { fallback: visibility, publicChoice: null };
}

export function getDefaultVisibility(
  { fallback, publicChoice }: VisibilityPreference,
  position: LatLng | null,
  now: number,
): Visibility {
  if (!publicChoice || !position) return fallback;
  const isRecent = Math.abs(now - publicChoice.chosenAt) <= PUBLIC_DURATION_MS;
  return isRecent && distanceKm(publicChoice, position) <= PUBLIC_RANGE_KM ? 'public' : fallback;
}

/** The default to save at the final `position`. It is never wider than `displayed`, which the user has seen. */
export function confirmDefaultVisibility(
  displayed: Visibility,
  preference: VisibilityPreference,
  position: LatLng,
  now: number,
): Visibility {
  return displayed === 'public' ? getDefaultVisibility(preference, position, now) : displayed;
}
