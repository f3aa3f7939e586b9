import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { Column, Text, Touchable } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { getEntryPath, type LocalListEntry } from '@/lib/species-lists';
import { colors, radius, space } from '@/theme';

/** Opens the sighting that added the newest species to the life list. */
export function LatestLifer({ entry }: { entry: LocalListEntry }) {
  const { t } = useTranslation('log');
  const species = useSpecies(entry.speciesId);
  const name = useFormat().species(species);
  return (
    <Touchable
      label={`${t('latestLifer')}: ${name}`}
      onPress={() => router.push(getEntryPath(entry))}
      style={styles.pill}
    >
      <SpeciesPicture species={species} size={38} style={styles.picture} />
      <Column style={styles.texts}>
        <Text type="tag" color="amberText">
          {t('latestLifer')}
        </Text>
        <Text type="label" numberOfLines={1}>
          {name}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 8,
    maxWidth: '100%',
    padding: 4,
    paddingRight: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: colors.glass,
  },
  picture: { borderRadius: radius.pill },
  texts: { flexShrink: 1 },
});
