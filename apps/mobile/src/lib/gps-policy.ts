import { distanceKm, SECOND_MS } from '@kievit/domain';
import { isFresh, useLocation, type Fix } from '@/services/location';

const PRECISE_ACCURACY_M = 100;
const FIX_TIMEOUT_MS = 5 * SECOND_MS;

export const isPrecise = (fix: Fix) => fix.accuracyM <= PRECISE_ACCURACY_M;

/**
 * The fix that a form opened at `openedAt` uses after `candidate` arrives. Once it has a precise fix of its own,
 * only a refinement replaces it, so the pin does not follow a user who walks on while typing.
 */
export function selectFormFix(current: Fix | null, candidate: Fix | null, openedAt: number): Fix | null {
  if (!candidate || !isFresh(candidate)) return current;
  if (!current || current.takenAt < openedAt || !isPrecise(current)) return candidate;
  const isRefinement =
    candidate.accuracyM < current.accuracyM && distanceKm(current, candidate) * 1000 <= PRECISE_ACCURACY_M;
  return isRefinement ? candidate : current;
}

/** Resolves with a fresh, precise fix, or with null after `FIX_TIMEOUT_MS` or without location permission. */
export function waitForPreciseFix(): Promise<Fix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolveFix(null), FIX_TIMEOUT_MS);
    const unsubscribe = useLocation.subscribe(checkLocation);
    checkLocation();

    function checkLocation() {
      const { fix, permission } = useLocation.getState();
      if (fix && isFresh(fix) && isPrecise(fix)) resolveFix(fix);
      else if (permission === 'denied' || permission === 'undetermined') resolveFix(null);
    }

    function resolveFix(fix: Fix | null) {
      clearTimeout(timer);
      unsubscribe();
      resolve(fix);
    }
  });
}
