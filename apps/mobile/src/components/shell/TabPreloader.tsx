import { SECOND_MS } from '@kievit/domain';
import { useIsFetching } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';

const IDLE_DELAY_MS = SECOND_MS;

/** Calls `onIdle` once the tabs have been in front for `IDLE_DELAY_MS` without a running query. */
function IdleTimer({ onIdle }: { onIdle: () => void }) {
  const isFocused = useIsFocused();
  const isFetching = useIsFetching() > 0;
  useEffect(() => {
    if (!isFocused || isFetching) return;
    const timer = setTimeout(onIdle, IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, isFetching, onIdle]);
  return null;
}

/**
 * Mounts the inactive tabs one at a time, so that a first visit costs no more than a return. It waits while the
 * radar is loading or a screen such as the sighting form covers the tabs.
 */
export function TabPreloader({
  routeNames,
  navigation,
}: { routeNames: string[] } & Pick<BottomTabBarProps, 'navigation'>) {
  const [preloadedCount, setPreloadedCount] = useState(0);
  const routeName = routeNames[preloadedCount];
  if (routeName === undefined) return null;

  const preloadTab = () => {
    navigation.preload(routeName);
    setPreloadedCount(preloadedCount + 1);
  };
  return <IdleTimer onIdle={preloadTab} />;
}
