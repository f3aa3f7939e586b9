import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { statusOf } from '@/services/api/api-error';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Loader } from './Loader';

export type QueryStatus = Pick<UseQueryResult, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
  refetch: () => unknown;
};

/** A query's data, unless the server has since said that it is gone or no longer shared. */
export const shownData = <Data,>({ data, error }: { data: Data; error: unknown }) =>
  statusOf(error) === 404 ? undefined : data;

/** What to show in place of data that is not there: loading, offline, gone or failed. */
export function QueryFallback({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (statusOf(query.error) === 404)
    return <EmptyState bird="swallows" title={t('missing.title')} text={t('missing.text')} />;
  if (query.isPaused)
    return <EmptyState icon="offline" title={t('offline.title')} text={t('offline.text')} />;
  if (!query.error || query.isFetching) return <Loader />;
  return (
    <EmptyState icon="warning" title={t('failed.title')} text={format.error(query.error)}>
      <Button label={t('retry')} icon="refresh" onPress={query.refetch} />
    </EmptyState>
  );
}

/** A compact `QueryFallback` for one section of a screen. `offlineContent` is rendered while `query` is paused. */
export function SectionFallback({
  query,
  offlineContent,
}: {
  query: QueryStatus;
  offlineContent: ReactElement;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  if (query.isPaused) return offlineContent;
  if (!query.error || query.isFetching) return <Loader />;
  return (
    <Banner
      icon="warning"
      text={format.error(query.error)}
      action={{ label: t('retry'), onPress: query.refetch }}
    />
  );
}

interface StaleNoticeProps {
  error: Error | null;
  onRetry: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Goes above data that may be out of date, because the phone is offline or a refresh failed with `error`. */
export function StaleNotice({ error, onRetry, style }: StaleNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <Banner icon="offline" text={t('offline.banner')} style={style} />;
  if (!error) return null;
  return (
    <Banner
      icon="warning"
      text={t('failed.banner')}
      action={{ label: t('retry'), onPress: onRetry }}
      style={style}
    />
  );
}

/** The `StaleNotice` of `query`, once it has data. */
export function StaleBanner({ query, style }: { query: QueryStatus; style?: StyleProp<ViewStyle> }) {
  if (shownData(query) === undefined) return null;
  return <StaleNotice error={query.error} onRetry={query.refetch} style={style} />;
}
