import type { ListEntry } from '@kievit/domain';
import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MASONRY_PADDING } from '@/components/log/SightingCard';
import { Column, List, QueryFallback, StaleBanner, type QueryStatus } from '@/components/ui';
import { space } from '@/theme';
import { useProfileRefresh } from './useProfileRefresh';

interface EntryListProps {
  userId: string;
  query: QueryStatus;
  /** undefined until `query` has data. */
  entries: ListEntry[] | undefined;
  renderItem: ListRenderItem<ListEntry>;
  header: ReactElement;
  controls: ReactNode;
  empty: ReactElement;
}

/** A virtualised species list below the profile header, with loading, offline and error states. */
export function EntryList({ userId, query, entries, renderItem, header, controls, empty }: EntryListProps) {
  const refreshProps = useProfileRefresh(userId);
  return (
    <List
      data={entries}
      keyExtractor={({ speciesId }) => speciesId}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          {header}
          <Column gap={8} style={styles.controls}>
            {controls}
            <StaleBanner query={query} />
          </Column>
        </>
      }
      ListEmptyComponent={entries ? empty : <QueryFallback query={query} />}
      contentContainerStyle={styles.list}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: MASONRY_PADDING, paddingBottom: space.margin },
  controls: { paddingHorizontal: space.gap / 2, paddingBottom: space.gap },
});
