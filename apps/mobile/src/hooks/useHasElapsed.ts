import { useEffect, useState } from 'react';
import { RENDER_DELAY_MS } from '@/lib/render-delay';

/** False for the first `delayMs` after the component has mounted. */
export function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
}

/** False in a component's first frame. A transition starts only after that frame has been rendered. */
export const useIsAfterFirstFrame = () => useHasElapsed(RENDER_DELAY_MS);
