import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { colors, durations, space } from '@/theme';
import { Text } from './Text';

const STEPS = 6;
/** For a quicker response, the animation would only flash and delay the result. */
const FOOTPRINTS_DELAY_MS = 200;

function Footprint({ step, walk }: { step: number; walk: SharedValue<number> }) {
  const fade = useAnimatedStyle(() => ({
    opacity: 1 - ((Math.floor(walk.get()) - step + STEPS) % STEPS) / STEPS,
  }));
  const sideways = step % 2 === 0 ? -6 : 6;
  return (
    <Animated.View
      style={[styles.footprint, { left: 6 + step * 12 + sideways, top: 66 - step * 12 + sideways }, fade]}
    >
      <Svg width={20} height={20}>
        <Path
          d="M4 16L16 4M7.5 12.5V3M7.5 12.5H17"
          stroke={colors.sky}
          strokeWidth={2.6}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </Animated.View>
  );
}

/** A bird's tracks walking up the screen. */
function Footprints({ isAnimated }: { isAnimated: boolean }) {
  const walk = useSharedValue(0);
  useEffect(() => {
    if (!isAnimated) return;
    walk.set(
      withRepeat(withTiming(STEPS, { duration: STEPS * durations.footstep, easing: Easing.linear }), -1),
    );
    // Setting a value cancels the animation.
    return () => walk.set(0);
  }, [walk, isAnimated]);
  return Array.from({ length: STEPS }, (_, step) => <Footprint key={step} step={step} walk={walk} />);
}

export function Loader({ text, isAnimated = true }: { text?: string; isAnimated?: boolean }) {
  const { t } = useTranslation();
  const hasFootprints = useHasElapsed(FOOTPRINTS_DELAY_MS);
  return (
    <View accessible role="progressbar" aria-label={text ?? t('loading')} style={styles.centre}>
      <View style={styles.trail}>{hasFootprints && <Footprints isAnimated={isAnimated} />}</View>
      {text !== undefined && (
        <Text color="quiet" centered>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: space.margin },
  trail: { width: 92, height: 92 },
  footprint: { position: 'absolute' },
});
