import { appPaths, type SpeciesSummary } from '@kievit/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { RarityBadge, useRarityLabel } from '@/components/species/RarityBadge';
import { SpeciesName } from '@/components/species/SpeciesName';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { WishButton } from '@/components/species/WishButton';
import { Column, Row, Tag, Text, Touchable } from '@/components/ui';
import { colors, radius, space, TOUCH_TARGET } from '@/theme';
import { useSpeciesNames } from './useSpeciesNames';

interface GuideItemProps {
  species: SpeciesSummary;
  isSeen: boolean;
  layout: 'row' | 'card';
}

const PICTURE_SIZES = { row: 72, card: 160 };

export const GuideItem = memo(function GuideItem({ species, isSeen, layout }: GuideItemProps) {
  const { t } = useTranslation('guide');
  const { name, secondaryName } = useSpeciesNames(species);
  const rarityLabel = useRarityLabel(species);
  const layoutStyles = layout === 'row' ? rowStyles : cardStyles;

  const handlePress = () => {
    Keyboard.dismiss();
    router.push(appPaths.species(species.id));
  };

  return (
    <View style={styles.frame}>
      <Touchable
        label={name}
        accessibilityHint={isSeen ? `${rarityLabel}, ${t('seenByMe')}` : rarityLabel}
        onPress={handlePress}
        style={layoutStyles.content}
      >
        <SpeciesPicture species={species} size={PICTURE_SIZES[layout]} style={layoutStyles.picture} />
        <Column gap={1} style={layoutStyles.names}>
          <SpeciesName name={name} numberOfLines={3} />
          {layout === 'row' && (
            <Text type="secondary" color="quiet" numberOfLines={1}>
              {secondaryName}
            </Text>
          )}
          <Text type="scientific" color="quiet" numberOfLines={1}>
            {species.sciName}
          </Text>
          <Row gap={4} wrap style={styles.tags}>
            <RarityBadge species={species} />
            {isSeen && <Tag label={t('filters.seen')} icon="check" fill="mint" color="success" />}
          </Row>
        </Column>
      </Touchable>
      <WishButton
        species={species}
        look={layout === 'row' ? 'bare' : 'round'}
        size={36}
        style={styles.star}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flexGrow: 1, margin: space.gap / 2, borderRadius: radius.card, backgroundColor: colors.card },
  tags: { marginTop: 3 },
  star: { position: 'absolute', top: 4, right: 4 },
});

const rowStyles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 10,
    paddingLeft: 14,
    paddingRight: TOUCH_TARGET,
  },
  picture: {},
  names: { flex: 1 },
});

const cardStyles = StyleSheet.create({
  content: { flexGrow: 1, padding: 5 },
  picture: { width: '100%', height: 140, borderRadius: radius.card - 5 },
  names: { padding: 8 },
});
