import { useEffect } from 'react';
import { AppState } from 'react-native';
import { checkLocationPermission, useLocation, watchLocation } from '@/services/location';
import { useDelayedIsFocused } from './useDelayedFocus';

/** Runs the GPS while the screen is in view. Read the result from `useLocation`. */
export function useWatchPosition(): void {
  const isFocused = useDelayedIsFocused();
  const isGranted = useLocation(({ permission }) => permission === 'granted');
  useEffect(() => {
    if (!isFocused) return;
    void checkLocationPermission();
    // The user may come back from the system's settings with another answer.
    const appState = AppState.addEventListener('change', () => void checkLocationPermission());
    const stopWatching = isGranted ? watchLocation() : undefined;
    return () => {
      appState.remove();
      stopWatching?.();
    };
  }, [isFocused, isGranted]);
}
