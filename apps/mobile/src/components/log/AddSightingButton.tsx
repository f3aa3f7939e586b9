import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon, Touchable } from '@/components/ui';
import { openSightingForm } from '@/lib/open-sighting-form';
import { useOverlays } from '@/stores/overlays';
import { colors, durations, radius, shadows } from '@/theme';

export const ADD_BUTTON_SIZE = 60;

interface AddSightingButtonProps {
  /** How far a floating button rises while the quick-save toast would cover it. */
  toastOffset?: number;
  style?: StyleProp<ViewStyle>;
}

export function AddSightingButton({ toastOffset = 0, style }: AddSightingButtonProps) {
  const { t } = useTranslation('log');
  const translateY = useOverlays(({ toast }) => (toast?.actions ? -toastOffset : 0));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(translateY, { duration: durations.toggle }) }],
  }));
  return (
    <Animated.View style={[styles.frame, style, offsetStyle]}>
      <Touchable label={t('add')} onPress={() => openSightingForm()} style={styles.button}>
        <Icon name="plus" size={32} color="card" />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.azure,
  },
});
