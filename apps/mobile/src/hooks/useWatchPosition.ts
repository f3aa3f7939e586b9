import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { checkLocationPermission, useLocation, watchLocation } from '@/services/location';

/** Runs the GPS while the screen is in view. Read the result from `useLocation`. */
export function useWatchPosition(): void {
  const isGranted = useLocation(({ permission }) => permission === 'granted');
  useFocusEffect(
    useCallback(() => {
      void checkLocationPermission();
      // The user may come back from the system's settings with another answer.
      const appState = AppState.addEventListener('change', () => void checkLocationPermission());
      const stop = isGranted ? watchLocation() : undefined;
      return () => {
        appState.remove();
        stop?.();
      };
    }, [isGranted]),
  );
}
