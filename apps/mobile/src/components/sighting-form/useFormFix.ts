import { useEffect, useState } from 'react';
import type { ScreenOpening } from '@/hooks/useScreenOpening';
import { useWatchPosition } from '@/hooks/useWatchPosition';
import { selectFormFix } from '@/lib/gps-policy';
import { useLocation, type Fix } from '@/services/location';

/** Requests a fresh GPS fix once the form has been opened. Null until there is one. */
export function useFormFix({ isPreloaded, openedAt }: ScreenOpening): Fix | null {
  useWatchPosition();
  const [fix, setFix] = useState<Fix | null>(null);
  useEffect(() => {
    if (isPreloaded) return;
    const updateFix = ({ fix: candidate }: { fix: Fix | null }) =>
      setFix((current) => selectFormFix(current, candidate, openedAt));
    updateFix(useLocation.getState());
    return useLocation.subscribe(updateFix);
  }, [isPreloaded, openedAt]);
  return fix;
}
