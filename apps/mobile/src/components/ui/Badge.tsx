import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, type ColorName } from '@/theme';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/paths';
import { Text } from './Text';

interface TagProps {
  label: string;
  fill?: ColorName;
  color?: ColorName;
  icon?: IconName;
}

/** A small worded pill. Put it in a `Row`, so that it hugs its word. */
export function Tag({ label, fill = 'haze', color = 'ink', icon }: TagProps) {
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text type="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

/** The red number on a tab or a bell. The control's own label must say it too. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.count, style]}>
      <Text type="tag" color="card" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  count: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.heartText,
  },
});
