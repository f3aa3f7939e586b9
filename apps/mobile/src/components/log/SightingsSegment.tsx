import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, PagedList } from '@/components/ui';
import type { LocalSighting } from '@/lib/logbook';
import { trimLogPages } from '@/services/logbook-cache';
import { NoMatches, NoSightings } from './LogEmptyStates';
import { segmentStyles, type SegmentProps } from './segment-layout';
import { SightingCard } from './SightingCard';
import { useOwnSightings } from './useOwnSightings';

const renderCard = ({ item }: { item: LocalSighting }) => <SightingCard sighting={item} />;
const getSightingId = ({ id }: LocalSighting) => id;

export function SightingsSegment({ header, searchText, onScroll }: SegmentProps) {
  const { t } = useTranslation('log');
  const listRef = useRef<FlashListRef<LocalSighting>>(null);
  useScrollToTop(listRef);
  const { query, sightings, isLocalOnly } = useOwnSightings(searchText);
  return (
    <PagedList
      ref={listRef}
      masonry
      numColumns={2}
      query={query}
      data={sightings}
      keyExtractor={getSightingId}
      renderItem={renderCard}
      header={
        <>
          {header}
          {isLocalOnly && sightings.length > 0 && (
            <Banner icon="offline" text={t('localOnly')} style={segmentStyles.banner} />
          )}
        </>
      }
      empty={searchText ? <NoMatches /> : <NoSightings />}
      onScroll={onScroll}
      onStartReached={trimLogPages}
      contentContainerStyle={segmentStyles.content}
    />
  );
}
