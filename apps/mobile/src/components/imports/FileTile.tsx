import { StyleSheet, View } from 'react-native';
import { Column, Icon, Text, Touchable } from '@/components/ui';
import { colors, radius, space } from '@/theme';

interface FileTileProps {
  label: string;
  /** Defaults to `label`. */
  title?: string;
  detail: string;
  onPress: () => unknown;
}

/** The dashed tile that opens the document picker. */
export function FileTile({ label, title = label, detail, onPress }: FileTileProps) {
  return (
    <Touchable label={label} accessibilityHint={`${title}. ${detail}`} onPress={onPress} style={styles.tile}>
      <View style={styles.iconCircle}>
        <Icon name="file" color="skyText" fill="card" />
      </View>
      <Column grow gap={2}>
        <Text type="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text type="secondary" color="quiet">
          {detail}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 78,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.skyText,
    backgroundColor: colors.haze,
  },
  iconCircle: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sky,
  },
});
