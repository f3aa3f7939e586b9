import type { SourceKind } from '@kievit/domain/imports';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { Card, Column, Icon, Text, Touchable } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { SOURCES } from './sources';

export function SourceCard({ sourceKind }: { sourceKind: SourceKind }) {
  const { t } = useTranslation('imports');
  const species = useSpecies(SOURCES[sourceKind].speciesId);
  const name = t(`sources.${sourceKind}.name`);
  const hint = t(`sources.${sourceKind}.hint`);
  return (
    <Touchable
      label={name}
      accessibilityHint={hint}
      onPress={() => router.navigate(`/imports/new?source=${sourceKind}`)}
    >
      <Card style={styles.card}>
        <SpeciesPicture species={species} size={64} />
        <Column grow gap={3}>
          <Text type="section">{name}</Text>
          <Text type="secondary" color="quiet">
            {hint}
          </Text>
        </Column>
        <Icon name="forward" size={18} color="quiet" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', gap: 12 } });
