import { useEffect, useState } from 'react';
import { useWatchPosition } from '@/hooks/useWatchPosition';
import { selectFormFix } from '@/lib/gps-policy';
import { useLocation, type Fix } from '@/services/location';

/** Requests a fresh GPS fix for a form opened at `openedAt`. Null until there is one. */
export function useFormFix(openedAt: number): Fix | null {
  useWatchPosition();
  const [fix, setFix] = useState(() => selectFormFix(null, useLocation.getState().fix, openedAt));
  useEffect(
    () => useLocation.subscribe((state) => setFix((current) => selectFormFix(current, state.fix, openedAt))),
    [openedAt],
  );
  return fix;
}
