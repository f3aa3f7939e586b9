import type { Page } from '@kievit/domain';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { errorText } from '@/lib/error-text';
import { space } from '@/theme';
import { Banner } from './Banner';
import { Loader } from './Loader';
import { QueryFallback, shownData, StaleBanner } from './QueryStates';

/** Pass it as an infinite query's `select`, which keeps the array stable between renders. */
export const allItems = <Item,>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap(({ items }) => items);

interface PagedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'ListEmptyComponent' | 'ListHeaderComponent'
> {
  query: UseInfiniteQueryResult;
  header?: ReactNode;
  empty: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

function NextPage({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (query.isPaused) return <Banner icon="offline" text={t('offline.banner')} style={styles.banner} />;
  if (!query.error || query.isFetching) return <Loader />;
  return (
    <Banner
      icon="warning"
      text={errorText(query.error)}
      action={{ label: t('retry'), onPress: query.fetchNextPage }}
      style={styles.banner}
    />
  );
}

/** An endless list with pull to refresh and every state. `data` is the query's items, or rows made of them. */
export function PagedList<Item>({ query, header, empty, data, ...list }: PagedListProps<Item>) {
  const refreshProps = usePullToRefresh(query);
  const isGone = query.data !== undefined && shownData(query) === undefined;

  async function loadMore() {
    // A refresh under way is awaited first: the list does not report its end a second time.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={isGone ? [] : data}
      ListHeaderComponent={
        <>
          {header}
          {!query.isFetchNextPageError && <StaleBanner query={query} style={styles.banner} />}
        </>
      }
      ListEmptyComponent={shownData(query) === undefined ? <QueryFallback query={query} /> : empty}
      ListFooterComponent={<NextPage query={query} />}
      {...refreshProps}
      onEndReached={() => void loadMore()}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...list}
    />
  );
}

const styles = StyleSheet.create({ banner: { margin: space.grid } });
