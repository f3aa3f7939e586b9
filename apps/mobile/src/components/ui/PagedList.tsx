import type { Page } from '@kievit/domain';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useFormat } from '@/hooks/useFormat';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { space } from '@/theme';
import { Banner } from './Banner';
import { List, type ListProps } from './List';
import { Loader } from './Loader';
import { QueryFallback, shownData, StaleNotice } from './QueryStates';

/** Pass it as an infinite query's `select`, which keeps the array stable between renders. */
export const allItems = <Item,>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap(({ items }) => items);

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'ListEmptyComponent' | 'ListHeaderComponent'> {
  query: UseInfiniteQueryResult;
  header?: ReactNode;
  empty: ReactElement;
}

interface NextPageProps {
  error: Error | null;
  isPaused: boolean;
  isLoading: boolean;
  onRetry: () => unknown;
}

function NextPage({ error, isPaused, isLoading, onRetry }: NextPageProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (isPaused) return <Banner icon="offline" text={t('offline.banner')} style={styles.banner} />;
  // The footer stays mounted outside the viewport, where a running animation would only use the battery.
  if (!error || isLoading) return <Loader isAnimated={isLoading} />;
  return (
    <Banner
      icon="warning"
      text={format.error(error)}
      action={{ label: t('retry'), onPress: onRetry }}
      style={styles.banner}
    />
  );
}

/** An endless list with pull to refresh and every state. `data` is the query's items, or rows made of them. */
export function PagedList<Item>({ query, header, empty, data, ...listProps }: PagedListProps<Item>) {
  // `query` is a new object in every render, and the list measures its rows whenever a prop changes. So the props
  // of a filled list depend only on these fields.
  const { error, isPaused, isRefetching, hasNextPage, isFetchingNextPage, isFetchNextPageError, refetch } =
    query;
  const hasData = shownData(query) !== undefined;
  const isGone = query.data !== undefined && !hasData;
  const refreshProps = usePullToRefresh(query);
  const listPadding = Number(StyleSheet.flatten([listProps.contentContainerStyle]).paddingHorizontal ?? 0);
  const noticeMargin = Math.max(0, space.grid - listPadding);
  const loadNextPage = useLatestCallback(async () => {
    // A running refetch is awaited first, because the list does not report its end a second time.
    if (isRefetching) await refetch({ cancelRefetch: false });
    if (hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  });

  return (
    <List
      data={isGone ? [] : data}
      ListHeaderComponent={
        <>
          {header}
          {hasData && !isFetchNextPageError && (
            <StaleNotice
              error={error}
              onRetry={refetch}
              style={[styles.banner, { marginHorizontal: noticeMargin }]}
            />
          )}
        </>
      }
      ListEmptyComponent={hasData ? empty : <QueryFallback query={query} />}
      ListFooterComponent={
        hasNextPage ? (
          <NextPage error={error} isPaused={isPaused} isLoading={isFetchingNextPage} onRetry={loadNextPage} />
        ) : null
      }
      {...refreshProps}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1.5}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ banner: { margin: space.grid } });
