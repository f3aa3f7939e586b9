import { useEffect, useState } from 'react';
import { RENDER_DELAY_MS } from '@/lib/render-delay';

/** False in a component's first frame. A screen's transition starts only after that frame has been rendered. */
export function useIsAfterFirstFrame(): boolean {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsAfterFirstFrame(true), RENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isAfterFirstFrame;
}
