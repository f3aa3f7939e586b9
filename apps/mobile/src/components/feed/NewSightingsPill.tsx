import { FEED_PAGE_SIZES } from '@kievit/domain/feed';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { colors, radius, shadows, space } from '@/theme';

export function NewSightingsPill({ count, onPress }: { count: number; onPress: () => unknown }) {
  const { t } = useTranslation('feed');
  // The poll reads one page, so a full page is a lower bound.
  const label = t(count < FEED_PAGE_SIZES.small ? 'newSightings' : 'manyNewSightings', { count });
  return (
    <Touchable label={label} aria-live="polite" onPress={onPress} style={styles.pill}>
      <Icon name="arrowUp" size={18} color="card" />
      <Text type="strong" color="card" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: space.grid,
    paddingHorizontal: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: colors.azureText,
    boxShadow: shadows.floating,
  },
});
