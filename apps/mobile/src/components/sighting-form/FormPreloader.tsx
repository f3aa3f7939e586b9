import { useIsFocused, useNavigation } from 'expo-router';
import type { ParamListBase, StackNavigationState } from 'expo-router/react-navigation';
import { IdleTimer } from '@/components/shell/IdleTimer';
import { preloadSightingForm } from '@/lib/open-sighting-form';

/** Longer than a screen transition, and shorter than the delay of `TabPreloader`. */
const IDLE_DELAY_MS = 600;

/** Mounts the blank form behind an idle screen, so that opening it renders no list. */
export function FormPreloader() {
  const isFocused = useIsFocused();
  const stack = useNavigation<{ getState: () => StackNavigationState<ParamListBase> }>('/(signed-in)');
  if (!isFocused) return null;

  const preloadMissingForm = () => {
    // A second preload would replace the mounted form.
    if (stack.getState().preloadedRoutes.length === 0) preloadSightingForm();
  };
  return <IdleTimer delayMs={IDLE_DELAY_MS} onIdle={preloadMissingForm} />;
}
