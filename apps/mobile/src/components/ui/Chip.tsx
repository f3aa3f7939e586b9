import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '@/theme';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/paths';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  /** A `checkbox` toggles, a `radio` is one of several, and a `button` opens a choice and shows an arrow. */
  role?: 'checkbox' | 'radio' | 'button';
  selected?: boolean;
  icon?: IconName;
  /** Lies over the map. */
  floating?: boolean;
}

export function Chip({ role = 'checkbox', selected = false, icon, floating, style, ...rest }: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.pill, floating && styles.floating, selected && styles.selected]}>
        {icon && <Icon name={icon} size={17} fill={selected ? 'card' : undefined} />}
        <Text type="label" numberOfLines={1} style={styles.label}>
          {rest.label}
        </Text>
        {role === 'button' && <Icon name="down" size={14} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipRow({ children, inset = space.gutter }: PropsWithChildren<{ inset?: number }>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.chips, { paddingHorizontal: inset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 40,
    paddingHorizontal: 13,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  floating: { borderColor: colors.card, boxShadow: shadows.floating },
  selected: { borderColor: colors.sky, backgroundColor: colors.sky },
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingVertical: 6 },
});
