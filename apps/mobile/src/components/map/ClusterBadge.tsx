import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors, radius } from '@/theme';
import { BADGE_OFFSET, getBadgeStyle } from './pin-layout';

/** The glowing count on the top-right edge of a cluster's pin. */
export function ClusterBadge({ itemCount }: { itemCount: number }) {
  const { diameter, fill } = getBadgeStyle(itemCount);
  const background = { backgroundColor: colors[fill] };
  return (
    <View
      style={[styles.badge, { width: diameter, height: diameter, bottom: BADGE_OFFSET.y - diameter / 2 }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.glow, background]} />
      <View style={[styles.core, background]}>
        <Text type="label" allowFontScaling={false}>
          {itemCount}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignSelf: 'center',
    transform: [{ translateX: BADGE_OFFSET.x }],
    alignItems: 'center',
    justifyContent: 'center',
  },
  glow: { borderRadius: radius.pill, opacity: 0.4 },
  core: {
    width: '72%',
    height: '72%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
