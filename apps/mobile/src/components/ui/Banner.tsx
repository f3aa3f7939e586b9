import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '@/theme';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/paths';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  text: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays for as long as its cause does. */
export function Banner({ text, icon = 'info', action, style }: BannerProps) {
  return (
    <Row gap={10} style={[styles.banner, style]}>
      <Icon name={icon} size={20} color="amberText" />
      <Text type="secondary" aria-live="polite" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable {...action} style={styles.action}>
          <Text type="label" color="azureText" centered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 44,
    paddingHorizontal: 13,
    // The fill alone is invisible on the sand wash.
    borderWidth: 1,
    borderColor: colors.amber,
    borderRadius: radius.field,
    backgroundColor: colors.sand,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: { justifyContent: 'center', maxWidth: '36%' },
});
