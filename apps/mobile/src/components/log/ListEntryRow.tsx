import { RARE_FROM } from '@kievit/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RarityBadge } from '@/components/species/RarityBadge';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { Column, Text } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { getEntryPath, type LocalListEntry } from '@/lib/species-lists';
import { colors, radius, space } from '@/theme';

interface ListEntryRowProps {
  entry: LocalListEntry;
  /** The 1-based position of the species in the order in which the list grew. */
  ordinal?: number;
}

/** A species of an annual or life list, with the same margin as `SightingCard`. It opens the first sighting. */
export const ListEntryRow = memo(function ListEntryRow({ entry, ordinal }: ListEntryRowProps) {
  const { t } = useTranslation('log');
  const format = useFormat();
  const species = useSpecies(entry.speciesId);
  return (
    <SpeciesRow
      species={species}
      detail={
        entry.isFirstSightingUnknown ? undefined : t('firstSeen', { date: format.date(entry.firstSeenAt) })
      }
      end={
        <Column align="flex-end" gap={3}>
          {ordinal !== undefined && (
            <Text type="label" color="azureText">
              #{ordinal}
            </Text>
          )}
          {species.rarity >= RARE_FROM.nearby && <RarityBadge species={species} />}
        </Column>
      }
      onPress={() => router.push(getEntryPath(entry))}
      style={styles.card}
    />
  );
});

const styles = StyleSheet.create({
  card: {
    margin: space.gap / 2,
    paddingLeft: 10,
    paddingRight: space.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
