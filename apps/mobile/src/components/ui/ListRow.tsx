import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durations, radius, type ColorName } from '@/theme';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/paths';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export function IconTile({
  icon,
  fill = 'sand',
  color,
}: {
  icon: IconName;
  fill?: ColorName;
  color?: ColorName;
}) {
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={20} color={color} />
    </View>
  );
}

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  detail?: string;
  icon?: IconName;
  iconFill?: ColorName;
  destructive?: boolean;
  /** Replaces the chevron; null leaves the end empty. Nothing tappable goes here. */
  end?: ReactNode;
}

/** A row of a menu, a settings card or a sheet. */
export function ListRow({ detail, icon, iconFill, destructive, end, style, ...rest }: ListRowProps) {
  const color = destructive ? 'danger' : 'ink';
  return (
    <Touchable accessibilityHint={detail} style={[styles.row, style]} {...rest}>
      {icon && <IconTile icon={icon} fill={destructive ? 'blush' : iconFill} color={color} />}
      <Column grow gap={2}>
        <Text color={color}>{rest.label}</Text>
        {detail !== undefined && (
          <Text type="secondary" color="quiet">
            {detail}
          </Text>
        )}
      </Column>
      {end === undefined ? <Icon name="forward" size={18} color="quiet" /> : end}
    </Touchable>
  );
}

type SwitchRowProps = Omit<ListRowProps, 'onPress' | 'end'> & {
  value: boolean;
  onChange: (value: boolean) => unknown;
};

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 25 : 0, { duration: durations.toggle }) }],
  }));
  const toggle = (
    <View style={[styles.track, { backgroundColor: value ? colors.azure : colors.outline }]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} end={toggle} {...row} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 9 },
  tile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
  },
  track: { width: 55, height: 30, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.card },
});
