import { useIsFocused } from 'expo-router';
import { useState } from 'react';

export interface ScreenOpening {
  /** True while the screen is mounted but has never had focus. */
  isPreloaded: boolean;
  /** The time of the first focus in epoch milliseconds, or of the mount while `isPreloaded`. */
  openedAt: number;
}

/** A preloaded screen can be mounted hours before the user opens it. */
export function useScreenOpening(): ScreenOpening {
  const isFocused = useIsFocused();
  const buildOpening = () => ({ isPreloaded: !isFocused, openedAt: Date.now() });
  const [opening, setOpening] = useState(buildOpening);
  if (opening.isPreloaded && isFocused) setOpening(buildOpening);
  return opening;
}
