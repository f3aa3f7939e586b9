import type { Sighting } from '@kievit/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonSummary } from '@/components/people/PersonRow';
import { SightingPicture } from '@/components/photos/SightingPicture';
import {
  allItems,
  Button,
  Column,
  Icon,
  RowsCard,
  SectionFallback,
  SectionHeading,
  Text,
} from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useFriendCounts } from '@/hooks/useFriends';
import { joinDetails } from '@/lib/join-details';
import { fetchSpeciesFriendSightings } from '@/services/api/feed';
import { BY_CURSOR, keptOffline } from '@/services/query-client';
import { SightingLink } from './SightingLink';
import { useSightingTexts } from './useSightingTexts';

const COLLAPSED_ROW_COUNT = 3;

function FriendSightingRow({ sighting }: { sighting: Sighting }) {
  const format = useFormat();
  const nowMs = useCurrentMinute();
  const { countText, placeText } = useSightingTexts(sighting);
  return (
    <SightingLink sighting={sighting} style={styles.row}>
      <PersonSummary
        person={sighting.observer}
        detail={joinDetails([format.age(sighting.observedAt, nowMs), placeText, countText])}
      />
      {sighting.photoId !== null && <SightingPicture sighting={sighting} size={44} />}
      <Icon name="forward" size={18} color="quiet" />
    </SightingLink>
  );
}

function FriendSightingList({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation(['feed', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useInfiniteQuery({
    queryKey: ['species-friend-sightings', speciesId],
    queryFn: ({ pageParam }) => fetchSpeciesFriendSightings(speciesId, pageParam),
    select: allItems<Sighting>,
    ...BY_CURSOR,
    ...keptOffline(5),
  });

  if (!query.data) {
    return (
      <SectionFallback query={query} offlineContent={<Text color="quiet">{t('species.offline')}</Text>} />
    );
  }
  if (query.data.length === 0) return <Text color="quiet">{t('species.empty')}</Text>;

  const sightings = isExpanded ? query.data : query.data.slice(0, COLLAPSED_ROW_COUNT);
  const hasMore = sightings.length < query.data.length || query.hasNextPage;
  return (
    <RowsCard fill="cream">
      {sightings.map((sighting) => (
        <FriendSightingRow key={sighting.id} sighting={sighting} />
      ))}
      {hasMore && (
        <Button
          look="link"
          label={query.isFetchNextPageError ? t('common:retry') : t('species.showMore')}
          busy={query.isFetchingNextPage}
          onPress={isExpanded ? query.fetchNextPage : () => setIsExpanded(true)}
        />
      )}
    </RowsCard>
  );
}

/** A section of the species screen. Renders nothing for a user without friends. */
export function SpeciesFriendSightings({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation('feed');
  const friendCount = useFriendCounts().data?.friends ?? 0;
  if (friendCount === 0) return null;
  return (
    <Column gap={10}>
      <SectionHeading title={t('species.title')} />
      <FriendSightingList speciesId={speciesId} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
});
