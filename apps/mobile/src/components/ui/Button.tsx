import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, type ColorName } from '@/theme';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/paths';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INK = {
  main: 'ink',
  soft: 'azureText',
  outline: 'ink',
  danger: 'danger',
  link: 'azureText',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  look?: keyof typeof INK;
  icon?: IconName;
  /** 44 high, for rows, cards and dialogs. */
  small?: boolean;
  busy?: boolean;
}

/** `label` is the text on the button. Add `aria-label` where that alone does not say what it acts on. */
export function Button({ look = 'main', small, icon, busy = false, disabled, style, ...rest }: ButtonProps) {
  const isSmall = small ?? look === 'link';
  return (
    <Touchable
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.button, isSmall && styles.small, styles[look], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[INK[look]]} />
      ) : (
        icon && <Icon name={icon} size={isSmall ? 18 : 22} color={INK[look]} />
      )}
      <Text type={isSmall ? 'strong' : 'button'} color={INK[look]} centered style={styles.label}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 53,
    paddingHorizontal: 22,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  small: { gap: 6, minHeight: 44, paddingHorizontal: 14, borderRadius: radius.dialogButton },
  label: { flexShrink: 1 },
  main: { backgroundColor: colors.sky },
  soft: { backgroundColor: colors.haze },
  outline: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.handle },
  danger: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.danger },
  link: { paddingHorizontal: 8 },
});
