import { MINUTE_MS } from '@kievit/domain';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time in epoch milliseconds, updated every minute and on resume, for ages that stay on screen. */
export function useCurrentMinute(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, MINUTE_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
