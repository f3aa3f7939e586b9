import { appPaths } from '@kievit/domain';
import type { FeedMap } from '@kievit/domain/feed';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SightingsMap } from '@/components/map/SightingsMap';
import { Banner, Button, EmptyState, QueryFallback, Screen, StaleBanner } from '@/components/ui';
import { fetchFeedMap } from '@/services/api/feed';
import { keptOffline } from '@/services/query-client';
import { radius, space } from '@/theme';

const selectMapSightings = ({ items, total }: FeedMap) => ({
  sightings: items.map((item) => ({ ...item, sourceLabel: item.observer.displayName })),
  total,
});

function FriendsMap({ sightings, total }: ReturnType<typeof selectMapSightings>) {
  const { t } = useTranslation('feed');
  const count = sightings.length;
  if (count === 0) {
    return (
      <EmptyState icon="map" title={t('map.empty.title')} text={t('map.empty.text')}>
        <Button icon="search" label={t('searchPeople')} onPress={() => router.push('/people/search')} />
      </EmptyState>
    );
  }
  return (
    <>
      {total > count && <Banner text={t('map.truncated', { count, total })} style={styles.banner} />}
      <View style={styles.map}>
        <SightingsMap
          label={t('map.openLabel')}
          sightings={sightings}
          onSelect={({ id }) => router.push(appPaths.sighting(id))}
        />
      </View>
    </>
  );
}

export function FriendsMapScreen() {
  const { t } = useTranslation('feed');
  const query = useQuery({
    queryKey: ['friends-map'],
    queryFn: fetchFeedMap,
    select: selectMapSightings,
    staleTime: 0,
    ...keptOffline(),
  });
  return (
    <Screen list title={t('map.title')}>
      <StaleBanner query={query} style={styles.banner} />
      {query.data ? <FriendsMap {...query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.grid, marginBottom: space.gap },
  map: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: space.grid,
    marginBottom: space.grid,
    borderRadius: radius.card,
  },
});
