import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations } from '@/theme';

/** The style of something that grows into view from 80%. */
export function useEntrance() {
  const scale = useSharedValue(0.8);
  useEffect(() => {
    scale.set(withTiming(1, { duration: durations.dialog }));
  }, [scale]);
  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
