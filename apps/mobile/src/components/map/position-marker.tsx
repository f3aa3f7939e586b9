import type { LatLng } from '@kievit/domain';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '@/platform/map';
import { colors, radius, type ColorName } from '@/theme';

/** A larger box has more transparent area that would take its neighbours' taps, so it lies lower. */
export const MARKER_Z_INDEX = { callout: 1, cluster: 2, pin: 3, position: 4 } as const;

const HALO_DIAMETER = 28;

/** Creates the dot that marks the user's position or a chosen place. */
export function createPositionMarker(position: LatLng, label: string, color: ColorName): MapMarker {
  const background = { backgroundColor: colors[color] };
  return {
    id: `position/${label}`,
    position,
    label,
    width: HALO_DIAMETER,
    height: HALO_DIAMETER,
    anchor: 'center',
    zIndex: MARKER_Z_INDEX.position,
    content: (
      <View style={styles.box}>
        <View style={[StyleSheet.absoluteFill, styles.halo, background]} />
        <View style={[styles.dot, background]} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  box: { width: HALO_DIAMETER, height: HALO_DIAMETER, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radius.pill, opacity: 0.25 },
  dot: { width: 18, height: 18, borderRadius: radius.pill, borderWidth: 3, borderColor: colors.card },
});
