import { useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Calls `onIdle` after `delayMs` without a running query. A new `onIdle` restarts the timer. */
export function IdleTimer({ delayMs, onIdle }: { delayMs: number; onIdle: () => void }) {
  const isFetching = useIsFetching() > 0;
  useEffect(() => {
    if (isFetching) return;
    const timer = setTimeout(onIdle, delayMs);
    return () => clearTimeout(timer);
  }, [isFetching, delayMs, onIdle]);
  return null;
}
