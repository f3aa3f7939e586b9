import type { LatLng } from '@kievit/domain';

/** `browser` leaves the browser's own geolocation in place. */
export type LocationSetting = 'browser' | 'denied' | (LatLng & { name: string });

const STORAGE_KEY = 'kievit-dev/location';
const FIX_INTERVAL_MS = 5000;
const FIX_ACCURACY_M = 10;

export const DEFAULT_POSITION = { name: 'Utrecht', lat: 52.0907, lng: 5.1214 };

export function readLocationSetting(): LocationSetting {
  const json = localStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as LocationSetting) : DEFAULT_POSITION;
}

export function writeLocationSetting(setting: LocationSetting): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(setting));
}

function emitFix(callback: PositionCallback): void {
  const setting = readLocationSetting();
  if (typeof setting === 'string') return;
  const coords = { latitude: setting.lat, longitude: setting.lng, accuracy: FIX_ACCURACY_M };
  callback({ coords, timestamp: Date.now() } as GeolocationPosition);
}

function createFakeGeolocation(): Geolocation {
  const watchers = new Map<number, PositionCallback>();
  let lastWatchId = 0;
  const notifyWatchers = () => watchers.forEach(emitFix);
  setInterval(notifyWatchers, FIX_INTERVAL_MS);
  // The dev panel runs in the parent window, so its writes arrive as storage events.
  window.addEventListener('storage', notifyWatchers);

  return {
    getCurrentPosition: emitFix,
    watchPosition(callback) {
      // expo-location matches these ids with its own, which also count up from 1.
      lastWatchId += 1;
      watchers.set(lastWatchId, callback);
      return lastWatchId;
    },
    clearWatch(watchId) {
      watchers.delete(watchId);
    },
  };
}

/** Replaces the browser's GPS with the dev panel's setting. The app and expo-location run unchanged. */
export function installSimulatedLocation(): void {
  const setting = readLocationSetting();
  if (setting === 'browser') return;

  Object.defineProperty(navigator, 'geolocation', { value: createFakeGeolocation() });
  const status = { state: setting === 'denied' ? 'denied' : 'granted' } as PermissionStatus;
  const queryPermission = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = (descriptor) =>
    descriptor.name === 'geolocation' ? Promise.resolve(status) : queryPermission(descriptor);
}
