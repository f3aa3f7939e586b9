import { appPaths } from '@kievit/domain';
import type { Candidate } from '@kievit/domain/identify';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RarityBadge } from '@/components/species/RarityBadge';
import { SpeciesName } from '@/components/species/SpeciesName';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { Column, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { formatConfidence } from '@/lib/format-confidence';
import { colors, radius } from '@/theme';

/** A scarce or rare candidate shows its rarity badge, because such a match is more likely to be wrong. */
const MIN_BADGE_RARITY = 3;

interface CandidateCardProps {
  candidate: Candidate;
  isBest: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function CandidateCard({ candidate, isBest, isSelected, onSelect }: CandidateCardProps) {
  const { t } = useTranslation('identify');
  const species = useSpecies(candidate.speciesId);
  const name = useFormat().species(species);
  const confidence = formatConfidence(candidate.confidence);

  return (
    <Row gap={0} style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        label={t('candidate', { name, confidence })}
        accessibilityHint={isBest ? t('bestMatch') : undefined}
        onPress={onSelect}
        style={styles.option}
      >
        <View>
          <SpeciesPicture species={species} size={64} prefer="photo" />
          {isBest && (
            <View style={styles.bestBadge}>
              <Icon name="crown" size={16} color="amberText" fill="amber" />
            </View>
          )}
        </View>
        <Column grow gap={2}>
          <SpeciesName name={name} />
          <Text type="scientific" color="quiet" numberOfLines={1}>
            {species.sciName}
          </Text>
          <Row wrap style={styles.scoreRow}>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${Math.round(candidate.confidence * 100)}%` }]} />
            </View>
            <Text type="label" color="azureText">
              {confidence}
            </Text>
            {species.rarity >= MIN_BADGE_RARITY && <RarityBadge species={species} />}
          </Row>
        </Column>
      </Touchable>
      <IconButton
        look="bare"
        icon="info"
        color="skyText"
        label={t('openGuide', { name })}
        onPress={() => router.push(appPaths.species(species.id))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingRight: 4,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.azure },
  option: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10, paddingRight: 0 },
  bestBadge: {
    position: 'absolute',
    top: -5,
    left: -5,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  scoreRow: { rowGap: 2 },
  track: { width: '38%', height: 6, borderRadius: radius.pill, backgroundColor: colors.haze },
  bar: { minWidth: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.azure },
});
