import type { ListEntry } from '@kievit/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { List, QueryFallback, Row, StaleBanner, Text } from '@/components/ui';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useLists } from '@/hooks/useLists';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { getCurrentYear } from '@/lib/current-date';
import { space, TOUCH_TARGET } from '@/theme';
import { ListEntryRow } from './ListEntryRow';
import { NoMatches, NoSightings } from './LogEmptyStates';
import { segmentStyles, type SegmentProps } from './segment-layout';
import { YearChip } from './YearChip';

interface NumberedEntry {
  entry: ListEntry;
  ordinal: number;
}

const renderRow = ({ item }: { item: NumberedEntry }) => <ListEntryRow {...item} />;

export function SpeciesListSegment({
  kind,
  header,
  searchText,
  onScroll,
}: SegmentProps & { kind: 'annual' | 'life' }) {
  const { t } = useTranslation('species');
  const catalogue = useCatalogue();
  const listRef = useRef<FlashListRef<NumberedEntry>>(null);
  useScrollToTop(listRef);
  const [year, setYear] = useState(getCurrentYear);
  const { query, lists } = useLists(kind === 'annual' ? year : undefined);
  // Read from the current year, since the selected year may not be cached offline.
  const lifeList = useLists().lists?.life;
  const refreshProps = usePullToRefresh(query);
  const entries = lists?.[kind];

  const rows = useMemo(() => {
    const allRows = (entries ?? []).map((entry, index, { length }) => ({ entry, ordinal: length - index }));
    if (searchText === '') return allRows;
    const matchingIds = new Set(catalogue.search(searchText).map(({ id }) => id));
    return allRows.filter(({ entry }) => matchingIds.has(entry.speciesId));
  }, [catalogue, entries, searchText]);

  function renderEmptyState() {
    if (!lists) return <QueryFallback query={query} />;
    if (searchText !== '') return <NoMatches />;
    return <NoSightings year={lists.life.length > 0 ? year : undefined} />;
  }

  return (
    <List
      ref={listRef}
      data={rows}
      keyExtractor={({ entry }) => entry.speciesId}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {header}
          <StaleBanner query={query} style={segmentStyles.banner} />
          {lifeList && (
            <Row justify="space-between" style={styles.summary}>
              <Text type="section">{entries && t('count', { count: entries.length })}</Text>
              {kind === 'annual' && <YearChip year={year} lifeList={lifeList} onChange={setYear} />}
            </Row>
          )}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      {...refreshProps}
      onScroll={onScroll}
      contentContainerStyle={segmentStyles.content}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: TOUCH_TARGET,
    marginBottom: 2,
    paddingLeft: space.gutter,
    paddingRight: space.gap / 2,
  },
});
