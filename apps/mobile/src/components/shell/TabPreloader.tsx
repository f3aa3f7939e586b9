import { SECOND_MS } from '@kievit/domain';
import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState } from 'react';
import { IdleTimer } from './IdleTimer';

const RADAR_ROUTE = 'index';
const PRELOADED_ROUTES = ['log', 'friends', 'species', 'me'];
const IDLE_DELAY_MS = SECOND_MS;

/**
 * Mounts the other tabs one at a time, so that a first visit costs no more than a return. It runs only while the
 * radar is in front: the map moves without the JavaScript thread, but typing and list scrolling would stall.
 */
export function TabPreloader({ state, navigation }: BottomTabBarProps) {
  const isRadarFocused = useIsFocused() && state.routes[state.index]?.name === RADAR_ROUTE;
  const [preloadedCount, setPreloadedCount] = useState(0);
  const routeName = PRELOADED_ROUTES[preloadedCount];
  if (!isRadarFocused || routeName === undefined) return null;

  const preloadTab = () => {
    navigation.preload(routeName);
    setPreloadedCount(preloadedCount + 1);
  };
  return <IdleTimer delayMs={IDLE_DELAY_MS} onIdle={preloadTab} />;
}
