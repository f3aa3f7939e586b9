function wrapPositionCallback(onFix: PositionCallback): PositionCallback {
  return ({ coords }) => onFix({ coords, timestamp: Date.now() } as GeolocationPosition);
}

/**
 * Stamps the browser's fixes with their delivery time. A position emulated by DevTools or Playwright keeps
 * the timestamp at which it was set, so the app would reject it as stale after 60 s.
 */
export function restampBrowserFixes(): void {
  const { geolocation } = navigator;
  const getCurrentPosition = geolocation.getCurrentPosition.bind(geolocation);
  const watchPosition = geolocation.watchPosition.bind(geolocation);
  geolocation.getCurrentPosition = (onFix, ...rest) =>
    getCurrentPosition(wrapPositionCallback(onFix), ...rest);
  geolocation.watchPosition = (onFix, ...rest) => watchPosition(wrapPositionCallback(onFix), ...rest);
}
