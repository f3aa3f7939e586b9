import { appPaths } from '@kievit/domain';
import type { ExternalReport } from '@kievit/domain/alerts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LocationMap } from '@/components/map/LocationMap';
import { FactRow } from '@/components/sighting/SightingFacts';
import { TitleCard } from '@/components/sighting/TitleCard';
import { RarityBadge } from '@/components/species/RarityBadge';
import { SpeciesHeroPicture } from '@/components/species/SpeciesHeroPicture';
import { WishButton } from '@/components/species/WishButton';
import { Card, Column, IconButton, Row, Tag, Text } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useLifeList } from '@/hooks/useLists';
import { space } from '@/theme';

export function ExternalReportDetail({ report }: { report: ExternalReport }) {
  const { t } = useTranslation(['alerts', 'sighting', 'species']);
  const format = useFormat();
  const { speciesId, lat, lng, rounded, placeName, observedAt, count, isConfirmed, credit } = report;
  const species = useSpecies(speciesId);
  const name = format.species(species);
  const isNeverSeen = useLifeList()?.has(speciesId) === false;

  const actions = (
    <>
      <WishButton species={species} look="soft" />
      <IconButton
        icon="bird"
        look="soft"
        color="azureText"
        label={t('sighting:detail.aboutSpecies', { name })}
        onPress={() => router.push(appPaths.species(speciesId))}
      />
    </>
  );

  return (
    <View>
      <View style={styles.hero}>
        <SpeciesHeroPicture speciesId={speciesId} />
      </View>
      <Column gap={space.grid} style={styles.cards}>
        <TitleCard title={name} actions={actions}>
          <Column gap={10} style={styles.summary}>
            <Text type="scientific" color="quiet">
              {species.sciName}
            </Text>
            <Row wrap gap={6}>
              <RarityBadge species={species} />
              {isConfirmed ? (
                <Tag icon="check" fill="mint" label={t('external.confirmed')} />
              ) : (
                <Tag icon="clock" fill="page" label={t('external.unconfirmed')} />
              )}
              {isNeverSeen && <Tag icon="sparkle" label={t('species:neverSeen')} />}
            </Row>
          </Column>
        </TitleCard>
        <Card style={styles.facts}>
          <FactRow icon="pin" text={placeName || t('sighting:place.unknown')} />
          <FactRow icon="clock" text={`${format.day(observedAt)}, ${format.time(observedAt)}`} />
          {count !== null && <FactRow icon="tally" text={t('sighting:count.birds', { count })} />}
          <FactRow
            icon="globe"
            text={credit === null ? t('external.title') : t('external.credit', { credit })}
            detail={t('external.source')}
          />
        </Card>
        <LocationMap position={{ lat, lng }} rounded={rounded} speciesId={speciesId} placeName={placeName} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginHorizontal: space.grid - space.gutter },
  cards: { paddingHorizontal: space.margin - space.gutter },
  summary: { marginTop: -4, paddingHorizontal: space.card, paddingBottom: space.card },
  facts: { gap: 14 },
});
