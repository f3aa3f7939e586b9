import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SpeciesName } from '@/components/species/SpeciesName';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { Column, fieldOutline, Labelled, Text, Touchable } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';

export function SpeciesField({ speciesId, onPress }: { speciesId: string; onPress: () => void }) {
  const { t } = useTranslation('sighting');
  const species = useSpecies(speciesId);
  const name = useFormat().species(species);
  return (
    <Labelled label={t('species.label')}>
      <Touchable
        label={t('species.changeFrom', { name })}
        onPress={onPress}
        style={[fieldOutline({ active: true }), styles.field]}
      >
        <SpeciesPicture species={species} size={48} />
        <Column grow>
          <SpeciesName name={name} />
          <Text type="scientific" color="quiet" numberOfLines={1}>
            {species.sciName}
          </Text>
        </Column>
        <Text type="label" color="azureText">
          {t('species.change')}
        </Text>
      </Touchable>
    </Labelled>
  );
}

const styles = StyleSheet.create({ field: { gap: 10, padding: 6, paddingRight: space.card } });
