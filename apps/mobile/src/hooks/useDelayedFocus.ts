/** Focus hooks that follow a navigation by a frame, so that requests and sensors start after the screen appears. */
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { RENDER_DELAY_MS } from '@/lib/render-delay';

export function useDelayedIsFocused(): boolean {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(() => navigation.isFocused());
  const scheduleUpdate = useDebouncedCallback(setIsFocused, RENDER_DELAY_MS);
  useFocusEffect(
    useCallback(() => {
      scheduleUpdate(true);
      return () => scheduleUpdate(false);
    }, [scheduleUpdate]),
  );
  return isFocused;
}

/** Calls `refetch` whenever the screen gains focus, which a tab does without mounting again. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => unknown): void {
  const isFocused = useDelayedIsFocused();
  const startRefetch = useEffectEvent(() => refetch({ cancelRefetch: false }));
  useEffect(() => {
    if (isFocused) startRefetch();
  }, [isFocused]);
}
