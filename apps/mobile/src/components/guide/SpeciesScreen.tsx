import { speciesIdSchema, type Species, type SpeciesSummary } from '@kievit/domain';
import { BUNDLED_DESCRIPTIONS } from '@kievit/domain/catalogue/texts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SpeciesFriendSightings } from '@/components/feed/SpeciesFriendSightings';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { WishButton } from '@/components/species/WishButton';
import { Banner, Column, IconButton, QueryFallback, Screen, Text } from '@/components/ui';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useIsAfterFirstFrame } from '@/hooks/useHasElapsed';
import { useIsOnline } from '@/hooks/useIsOnline';
import { openSightingForm } from '@/lib/open-sighting-form';
import { fetchSpecies } from '@/services/api/species';
import { keptOffline } from '@/services/query-client';
import { space } from '@/theme';
import { OwnSightings } from './OwnSightings';
import { PresenceChart } from './PresenceChart';
import { RecentReports } from './RecentReports';
import { SpeciesCarousel } from './SpeciesCarousel';
import { SpeciesSounds } from './SpeciesSounds';
import { SpeciesTexts } from './SpeciesTexts';
import { SpeciesTitle } from './SpeciesTitle';

const OFFLINE_SPECIES_COUNT = 30;
const ACTION_SIZE = 46;

function DetailsBanner({ query }: { query: UseQueryResult<Species> }) {
  const { t } = useTranslation(['guide', 'common']);
  const isOnline = useIsOnline();
  if (!isOnline) return <Banner icon="offline" text={t('offline')} />;
  if (!query.error || query.data) return null;
  return (
    <Banner
      icon="warning"
      text={t('loadFailed')}
      action={{ label: t('common:retry'), onPress: query.refetch }}
    />
  );
}

/** These start below the viewport, so they are rendered while the screen slides in. */
function LowerSections({ species }: { species: SpeciesSummary }) {
  const { t } = useTranslation('guide');
  const isAfterFirstFrame = useIsAfterFirstFrame();
  if (!isAfterFirstFrame) return null;
  return (
    <>
      <PresenceChart species={species} />
      <RecentReports speciesId={species.id} />
      <SpeciesFriendSightings speciesId={species.id} />
      <OwnSightings speciesId={species.id} />
      <Text type="caption" color="quiet">
        {t('credits.texts')}
      </Text>
    </>
  );
}

/** Renders at once from the catalogue and the bundled texts. `query` adds media and editors' text changes. */
function SpeciesDetail({ species, query }: { species: SpeciesSummary; query: UseQueryResult<Species> }) {
  const { t } = useTranslation('guide');
  const name = useFormat().species(species);
  const [titleOffset, setTitleOffset] = useState(Infinity);
  const [isTitleOffScreen, setIsTitleOffScreen] = useState(false);
  const description = query.data?.description ?? BUNDLED_DESCRIPTIONS[species.id];
  const sounds = query.data?.media.filter(({ kind }) => kind === 'sound') ?? [];

  const actions = (
    <>
      <WishButton species={species} look="floating" size={ACTION_SIZE} />
      <IconButton
        icon="plus"
        look="sky"
        size={ACTION_SIZE}
        label={t('logSpecies', { name })}
        onPress={() => openSightingForm({ speciesId: species.id })}
      />
    </>
  );
  return (
    <Screen ground="card" list title={isTitleOffScreen ? name : t('title')}>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsTitleOffScreen(nativeEvent.contentOffset.y > titleOffset)}
      >
        <SpeciesCarousel species={species} media={query.data?.media} actions={actions} />
        <Column
          gap={32}
          style={styles.body}
          onLayout={({ nativeEvent }) => setTitleOffset(nativeEvent.layout.y)}
        >
          <SpeciesTitle species={species} />
          <DetailsBanner query={query} />
          {sounds.length > 0 && <SpeciesSounds sounds={sounds} />}
          {description && <SpeciesTexts species={species} description={description} />}
          <LowerSections species={species} />
        </Column>
      </ScrollView>
    </Screen>
  );
}

function SpeciesLoader({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const query = useQuery({
    queryKey: ['species', speciesId],
    queryFn: () => fetchSpecies(speciesId),
    ...keptOffline(OFFLINE_SPECIES_COUNT),
  });
  const species = query.data ?? catalogue.all.find(({ id }) => id === speciesId);
  if (species) return <SpeciesDetail species={species} query={query} />;
  return (
    <Screen ground="card" title={t('title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function SpeciesScreen() {
  const speciesId = speciesIdSchema.safeParse(useLocalSearchParams().id).data;
  return speciesId ? <SpeciesLoader key={speciesId} speciesId={speciesId} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  body: { marginTop: 12, paddingHorizontal: space.margin, paddingBottom: space.margin },
});
