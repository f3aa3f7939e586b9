import type { RequestDirection } from '@kievit/domain/people';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { allItems, EmptyState, PagedList, Screen, Segments } from '@/components/ui';
import { fetchFriendRequests } from '@/services/api/friends';
import { BY_CURSOR, keptOffline } from '@/services/query-client';
import { space } from '@/theme';
import { FindFriendsPrompt } from './FindFriendsPrompt';
import { PersonCard } from './PersonCard';

const DIRECTIONS: RequestDirection[] = ['incoming', 'outgoing'];

export function RequestsScreen() {
  const { t } = useTranslation('people');
  const [direction, setDirection] = useState<RequestDirection>('incoming');
  const query = useInfiniteQuery({
    queryKey: ['friend-requests', direction],
    queryFn: ({ pageParam }) => fetchFriendRequests(direction, pageParam),
    select: allItems,
    // A badge or push that opens this screen can be newer than the cached list.
    staleTime: 0,
    ...BY_CURSOR,
    ...keptOffline(DIRECTIONS.length),
  });

  // Until the last page has loaded, the list's own footer shows the paging state.
  const isFullyLoaded = query.isSuccess && !query.hasNextPage;

  return (
    <Screen list title={t('requests.title')} wash="sand">
      <View style={styles.segments}>
        <Segments
          options={DIRECTIONS.map((value) => ({ value, label: t(`requests.${value}`) }))}
          value={direction}
          onChange={setDirection}
        />
      </View>
      <PagedList
        key={direction}
        query={query}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PersonCard person={item.person} requestSentAt={item.sentAt} />}
        empty={
          <EmptyState
            icon="addPerson"
            title={t(`requests.${direction}EmptyTitle`)}
            text={t(`requests.${direction}EmptyText`)}
          />
        }
        contentContainerStyle={styles.list}
        {...(isFullyLoaded && { ListFooterComponent: <FindFriendsPrompt /> })}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: space.gutter, paddingBottom: 12 },
  footer: { paddingTop: space.grid },
  list: { flexGrow: 1, paddingHorizontal: space.gutter, paddingBottom: space.margin },
});
