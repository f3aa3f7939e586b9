import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui';
import { colors, radius } from '@/theme';

/** Marks an avatar as editable. It is positioned in the bottom right corner of its parent. */
export function AvatarBadge({ icon }: { icon: IconName }) {
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.sky,
  },
});
