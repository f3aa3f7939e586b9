import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows } from '@/theme';
import { Icon, type IconProps } from '../icons/Icon';
import { CountBadge } from './Badge';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'>, Pick<IconProps, 'color' | 'fill'> {
  icon: IconProps['name'];
  /** `floating` is for a button above a picture or the map. */
  look?: 'bare' | 'round' | 'floating' | 'sky' | 'soft';
  /** The diameter of the circle. */
  size?: number;
  badge?: number;
}

export function IconButton({
  icon,
  color,
  fill,
  look = 'round',
  size = 40,
  badge = 0,
  label,
  style,
  ...rest
}: IconButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={badge > 0 ? t('withNew', { label, count: badge }) : label}
      style={[styles.centre, style]}
      {...rest}
    >
      <View style={[styles.centre, styles.circle, { width: size, height: size }, styles[look]]}>
        <Icon name={icon} size={Math.round(size * 0.55)} color={color} fill={fill} />
      </View>
      <CountBadge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: radius.pill },
  badge: { position: 'absolute', top: -1, right: -2 },
  bare: {},
  round: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
  sky: { backgroundColor: colors.sky },
  soft: { backgroundColor: colors.haze },
});
