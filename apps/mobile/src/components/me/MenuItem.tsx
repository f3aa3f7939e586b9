import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { colors, radius, space } from '@/theme';

interface MenuItemProps {
  icon: IconName;
  label: string;
  /** The setting's current value, displayed before the chevron. */
  value?: string;
  /** Opens the browser instead of a screen. */
  isExternal?: boolean;
  isDestructive?: boolean;
  onPress: () => unknown;
}

export function MenuItem({ icon, label, value, isExternal, isDestructive, onPress }: MenuItemProps) {
  return (
    <Touchable
      role={isExternal ? 'link' : 'button'}
      label={label}
      accessibilityHint={value}
      onPress={onPress}
      style={styles.row}
    >
      <Row style={styles.pill}>
        <Icon
          name={icon}
          size={22}
          color={isDestructive ? 'danger' : 'amberText'}
          fill={isDestructive ? 'blush' : 'amber'}
        />
        <Text color={isDestructive ? 'danger' : 'ink'} style={styles.label}>
          {label}
        </Text>
      </Row>
      <Row>
        {value !== undefined && <Text color="quiet">{value}</Text>}
        <Icon name={isExternal ? 'external' : 'forward'} size={18} color="quiet" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingVertical: 6,
  },
  pill: {
    flexShrink: 1,
    minHeight: 40,
    paddingVertical: 4,
    paddingLeft: 12,
    paddingRight: space.card,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  label: { flexShrink: 1 },
});
