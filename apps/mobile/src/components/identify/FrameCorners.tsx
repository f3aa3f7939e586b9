import { StyleSheet, View } from 'react-native';
import { colors, radius, type ColorName } from '@/theme';

const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Draws viewfinder marks in the four corners of its parent. */
export function FrameCorners({ color }: { color: ColorName }) {
  return CORNER_POSITIONS.map((position, index) => (
    <View
      key={index}
      style={[
        styles.corner,
        position,
        { borderColor: colors[color], transform: [{ rotate: `${index * 90}deg` }] },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderTopWidth: 3.5,
    borderLeftWidth: 3.5,
    borderTopLeftRadius: radius.thumbnail,
  },
});
