import { appPaths } from '@kievit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RarityBadge } from '@/components/species/RarityBadge';
import { SpeciesName } from '@/components/species/SpeciesName';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { Card, Column, IconButton, Row, Tag, Text, Touchable } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useSetWish } from '@/hooks/useWishes';
import { showToast } from '@/stores/overlays';
import { space } from '@/theme';
import type { WishListEntry } from './wish-list-entries';
import { WishReportLink } from './WishReportLink';

export function WishCard({
  entry: { speciesId, report },
  isSeen,
}: {
  entry: WishListEntry;
  isSeen: boolean;
}) {
  const { t } = useTranslation(['me', 'common']);
  const species = useSpecies(speciesId);
  const name = useFormat().species(species);
  const setWish = useSetWish();

  function handleRemovePress() {
    setWish({ speciesId, wished: false });
    showToast({
      text: t('wishes.removed', { name }),
      actions: [{ label: t('common:undo'), onPress: () => setWish({ speciesId, wished: true }) }],
    });
  }

  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <Touchable
          label={name}
          onPress={() => router.push(appPaths.species(speciesId))}
          style={styles.species}
        >
          <SpeciesPicture species={species} size={60} />
          <Column grow gap={6}>
            <SpeciesName name={name} />
            <Row wrap gap={4}>
              <RarityBadge species={species} />
              {isSeen && <Tag icon="check" label={t('wishes.seen')} fill="mint" color="success" />}
            </Row>
          </Column>
        </Touchable>
        <IconButton
          icon="close"
          look="bare"
          size={34}
          color="quiet"
          label={t('wishes.remove', { name })}
          onPress={handleRemovePress}
        />
      </Row>
      {report && <WishReportLink report={report} speciesName={name} />}
      {report === null && (
        <Text type="secondary" color="quiet" style={styles.notReported}>
          {t('wishes.notReported')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, marginBottom: space.gap, padding: 12 },
  species: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  notReported: { paddingHorizontal: 4 },
});
