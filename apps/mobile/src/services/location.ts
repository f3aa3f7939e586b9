import { MINUTE_MS, type LatLng } from '@kievit/domain';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { create } from 'zustand';

export interface Fix extends LatLng {
  accuracyM: number;
  /** When the position was measured, in epoch milliseconds. */
  takenAt: number;
}

interface LocationState {
  /** Null until the system has been asked. */
  permission: 'granted' | 'denied' | 'undetermined' | null;
  /** The latest fix, however old. Check `isFresh` before saving it with a sighting. */
  fix: Fix | null;
}

const LAST_KNOWN_MAX_AGE_MS = 5 * MINUTE_MS;

export const useLocation = create<LocationState>(() => ({ permission: null, fix: null }));

export const isFresh = (fix: Fix, now = Date.now()) => now - fix.takenAt <= MINUTE_MS;

export async function checkLocationPermission(): Promise<boolean> {
  const { status, granted } = await Location.getForegroundPermissionsAsync();
  useLocation.setState(granted ? { permission: status } : { permission: status, fix: null });
  return granted;
}

/** Asks the system, or opens its settings once it will no longer ask. */
export async function askLocationPermission(): Promise<void> {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (!granted && !canAskAgain) return Linking.openSettings();
  useLocation.setState({ permission: (await Location.requestForegroundPermissionsAsync()).status });
}

function report({ coords, timestamp }: Location.LocationObject): void {
  if (timestamp < (useLocation.getState().fix?.takenAt ?? 0)) return;
  useLocation.setState({
    fix: {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy ?? Infinity,
      takenAt: timestamp,
    },
  });
}

/** A new GPS fix takes seconds, so the radar starts with the system's last one. This shows no prompt. */
export async function restoreLastLocation(): Promise<void> {
  if (!(await checkLocationPermission())) return;
  const position = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }).catch(
    () => null,
  );
  if (position) report(position);
}

/** Asks for a new fix and keeps `useLocation` current, until the returned function is called. */
export function watchLocation(): () => void {
  const options = { accuracy: Location.Accuracy.High };
  // A position that cannot be had is an ordinary state, which screens show as the lack of a fix.
  const watching = checkLocationPermission()
    .then((granted) => {
      if (!granted) return undefined;
      // A watch may stay silent while the phone lies still.
      Location.getCurrentPositionAsync(options).then(report, () => undefined);
      // Only the request above may show Android's location settings dialog. Declining it would reject the
      // watch, which then misses both GPS-only fixes and location being switched on later.
      return Location.watchPositionAsync(
        { ...options, distanceInterval: 0, timeInterval: 5000, mayShowUserSettingsDialog: false },
        report,
      );
    })
    .catch(() => undefined);
  return () => void watching.then((subscription) => subscription?.remove());
}
