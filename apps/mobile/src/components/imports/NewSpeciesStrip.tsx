import { appPaths } from '@kievit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SpeciesName } from '@/components/species/SpeciesName';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { Section, Touchable } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, space } from '@/theme';

function SpeciesTile({ speciesId }: { speciesId: string }) {
  const species = useSpecies(speciesId);
  const name = useFormat().species(species);
  return (
    <Touchable label={name} onPress={() => router.push(appPaths.species(speciesId))} style={styles.tile}>
      <SpeciesPicture species={species} size={104} />
      <SpeciesName name={name} centered numberOfLines={2} />
    </Touchable>
  );
}

export function NewSpeciesStrip({ speciesIds }: { speciesIds: string[] }) {
  const { t } = useTranslation('imports');
  if (speciesIds.length === 0) return null;
  return (
    <Section title={t('report.newSpecies')} count={speciesIds.length}>
      <FlatList
        horizontal
        data={speciesIds}
        keyExtractor={(speciesId) => speciesId}
        renderItem={({ item }) => <SpeciesTile speciesId={item} />}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -space.gutter },
  content: { gap: space.gap, paddingHorizontal: space.gutter },
  tile: {
    alignItems: 'center',
    gap: 6,
    minWidth: 132,
    maxWidth: 176,
    padding: 10,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
