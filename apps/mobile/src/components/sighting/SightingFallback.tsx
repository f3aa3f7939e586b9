import { useTranslation } from 'react-i18next';
import { EmptyState, QueryFallback, Screen, type QueryStatus } from '@/components/ui';

/** The screen for a sighting that is loading, unavailable, or deleted on this phone. */
export function SightingFallback({ query, isDeleted }: { query: QueryStatus; isDeleted: boolean }) {
  const { t } = useTranslation(['common', 'sighting']);
  return (
    <Screen title={t('sighting:detail.title')}>
      {isDeleted ? (
        <EmptyState bird="swallows" title={t('missing.title')} text={t('missing.text')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
