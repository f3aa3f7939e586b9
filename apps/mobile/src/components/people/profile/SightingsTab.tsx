import type { Profile } from '@kievit/domain/people';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MASONRY_PADDING, SightingCard } from '@/components/log/SightingCard';
import { Card, EmptyState, PagedList, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { colors, space } from '@/theme';
import { buildProfileSightingsQuery } from './profile-queries';
import { useProfileRefresh } from './useProfileRefresh';

const TOTAL_TILE = 'total';

function SightingTotal({ count }: { count: number }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  return (
    <Card accessible style={styles.total}>
      <Text type="total" color="azureText" numberOfLines={1} adjustsFontSizeToFit>
        {format.number(count)}
      </Text>
      <Text type="secondary" color="quiet">
        {t('profile.sightingTotal', { count })}
      </Text>
    </Card>
  );
}

export function NoSharedSightings({ profile }: { profile: Profile }) {
  const { t } = useTranslation('people');
  return (
    <EmptyState
      bird="herons"
      title={t('profile.noSightingsTitle')}
      text={
        profile.relationship.status === 'self'
          ? t('profile.noOwnSightingsText')
          : t('profile.noSightingsText', { name: profile.displayName })
      }
    />
  );
}

export function SightingsTab({ profile, header }: { profile: Profile; header: ReactElement }) {
  const query = useInfiniteQuery(buildProfileSightingsQuery(profile.id));
  const refreshProps = useProfileRefresh(profile.id);
  const sightings = query.data;
  const tiles = useMemo(() => (sightings?.length ? ([TOTAL_TILE, ...sightings] as const) : []), [sightings]);
  return (
    <PagedList
      masonry
      numColumns={2}
      query={query}
      data={tiles}
      keyExtractor={(tile) => (tile === TOTAL_TILE ? TOTAL_TILE : tile.id)}
      getItemType={(tile) => (tile === TOTAL_TILE ? TOTAL_TILE : 'sighting')}
      renderItem={({ item }) =>
        item === TOTAL_TILE ? (
          <SightingTotal count={profile.totals.sightingCount} />
        ) : (
          <SightingCard sighting={item} />
        )
      }
      header={header}
      empty={<NoSharedSightings profile={profile} />}
      contentContainerStyle={styles.list}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: MASONRY_PADDING, paddingBottom: space.margin },
  total: { margin: space.gap / 2, borderWidth: 1.5, borderColor: colors.azure },
});
