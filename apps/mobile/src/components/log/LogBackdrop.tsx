import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '@/theme';

const HEIGHT = 460;
const FADE_DISTANCE = 240;

const CIRCLES = [
  { id: 'log-sand', color: colors.sand, opacity: 1, cx: '82%', cy: 40, r: 330 },
  { id: 'log-sky', color: colors.sky, opacity: 0.5, cx: '2%', cy: 200, r: 190 },
  { id: 'log-mist', color: colors.mist, opacity: 0.9, cx: '96%', cy: 270, r: 140 },
];

/** Three blurred circles behind the hero, which fade out as the list scrolls. */
export const LogBackdrop = memo(function LogBackdrop({
  scrollOffset,
}: {
  scrollOffset: SharedValue<number>;
}) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, FADE_DISTANCE], [1, 0], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[styles.backdrop, fadeStyle]}>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          {CIRCLES.map(({ id, color, opacity }) => (
            <RadialGradient key={id} id={id}>
              <Stop offset={0.35} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {CIRCLES.map(({ id, cx, cy, r }) => (
          <Circle key={id} cx={cx} cy={cy} r={r} fill={`url(#${id})`} />
        ))}
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
