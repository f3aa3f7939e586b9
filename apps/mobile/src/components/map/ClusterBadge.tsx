import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors, radius } from '@/theme';
import { getBadgeStyle } from './pin-layout';

/** The glowing count in the top-right corner of a cluster's marker. */
export function ClusterBadge({ itemCount }: { itemCount: number }) {
  const { diameter, fill } = getBadgeStyle(itemCount);
  const background = { backgroundColor: colors[fill] };
  return (
    <View style={[styles.badge, { width: diameter, height: diameter }]}>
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
  badge: { position: 'absolute', top: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  glow: { borderRadius: radius.pill, opacity: 0.4 },
  core: {
    width: '72%',
    height: '72%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
