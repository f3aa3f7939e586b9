import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, type Toast } from '@/stores/overlays';
import { colors, radius, shadows, space } from '@/theme';
import { IconTile } from './ListRow';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useEntrance } from './useEntrance';

const TILES = {
  done: { icon: 'check', fill: 'sky' },
  celebration: { icon: 'sparkle', fill: 'amber' },
  error: { icon: 'warning', fill: 'coral' },
} as const;

/** Clears the tab bar and a screen's main button. */
const LIFT = 76;

export function ToastView({ toast }: { toast: Toast }) {
  const { text, detail, tone = 'done', actions = [] } = toast;
  const { bottom } = useSafeAreaInsets();
  const entrance = useEntrance();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([toast.text, toast.detail].join(' '));
  }, [toast]);

  return (
    <KeyboardStickyView style={[styles.place, { bottom: bottom + LIFT }]}>
      <Animated.View role="status" style={[styles.toast, entrance]}>
        <Row gap={12} style={styles.message}>
          <IconTile {...TILES[tone]} />
          <Column style={styles.words}>
            <Text type="strong" color="card">
              {text}
            </Text>
            {detail !== undefined && (
              <Text type="secondary" color={tone === 'celebration' ? 'amber' : 'mist'}>
                {detail}
              </Text>
            )}
          </Column>
        </Row>
        <Row gap={0}>
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              label={label}
              onPress={() => {
                hideToast(toast);
                onPress();
              }}
              style={styles.action}
            >
              <Text type="strong" color="sky">
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.grid, right: space.grid, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 7 },
  words: { flexShrink: 1 },
  action: { justifyContent: 'center', paddingHorizontal: 10 },
});
