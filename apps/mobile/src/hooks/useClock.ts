/** React Compiler caches the result of a call made during render, so components read the time through these hooks. */
import { amsterdamDay, MINUTE_MS, toAmsterdam } from '@kievit/domain';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getCurrentYear } from '@/lib/current-date';

/** Calls `onTick` every minute and on resume, until the returned function is called. */
function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The time in epoch milliseconds, for ages that stay on screen. */
export function useCurrentMinute(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => subscribeToClock(() => setNowMs(Date.now())), []);
  return nowMs;
}

/** The hour in Amsterdam, from 0 to 23. */
export const useCurrentHour = () =>
  useSyncExternalStore(subscribeToClock, () => toAmsterdam(Date.now()).hour);

/** The day in Amsterdam, as `YYYY-MM-DD`. */
export const useCurrentDay = () => useSyncExternalStore(subscribeToClock, () => amsterdamDay(Date.now()));

/** The month in Amsterdam, from 1 to 12. */
export const useCurrentMonth = () =>
  useSyncExternalStore(subscribeToClock, () => toAmsterdam(Date.now()).month);

export const useCurrentYear = () => useSyncExternalStore(subscribeToClock, getCurrentYear);
