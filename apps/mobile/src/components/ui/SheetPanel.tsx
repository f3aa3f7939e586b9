import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, durations, radius, shadows } from '@/theme';

interface SheetPanelProps {
  isOpen: boolean;
  onDragStart?: () => void;
  onDragged: (toOpen: boolean) => void;
  /** How much stays in view when closed. */
  peek?: number;
  /** The part under the handle that can be dragged. */
  header: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const SLIDE = { duration: durations.sheet, easing: Easing.out(Easing.cubic) };
const FLING_SECONDS = 0.2;

/** The sliding, draggable panel of every sheet. It sits at the bottom of its parent. */
export function SheetPanel({
  isOpen,
  onDragStart,
  onDragged,
  peek = 0,
  header,
  style,
  children,
}: PropsWithChildren<SheetPanelProps>) {
  const travel = useSharedValue(0);
  const closedness = useSharedValue(1);

  useEffect(() => {
    closedness.set(withTiming(isOpen ? 0 : 1, SLIDE));
  }, [isOpen, closedness]);

  const drag = Gesture.Pan()
    .activeOffsetY([-8, 8])
    .onStart(() => {
      if (onDragStart) scheduleOnRN(onDragStart);
    })
    .onChange(({ changeY }) => {
      closedness.set(clamp(closedness.get() + changeY / travel.get(), 0, 1));
    })
    .onEnd(({ velocityY }) => {
      const toOpen = closedness.get() + (velocityY * FLING_SECONDS) / travel.get() < (isOpen ? 0.3 : 0.8);
      closedness.set(withTiming(toOpen ? 0 : 1, SLIDE));
      scheduleOnRN(onDragged, toOpen);
    });
  const slide = useAnimatedStyle(() => ({
    opacity: travel.get() > 0 ? 1 : 0,
    transform: [{ translateY: closedness.get() * travel.get() }],
  }));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => {
        travel.set(nativeEvent.layout.height - peek);
      }}
      style={[styles.panel, style, slide]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.handle} />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.page,
    boxShadow: shadows.card,
  },
  handle: {
    alignSelf: 'center',
    width: 80,
    height: 5,
    marginTop: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.handle,
  },
});
