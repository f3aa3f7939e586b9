import { summarizeOuting, type FeedFilter, type FeedGroup } from '@kievit/domain/feed';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** For example "23 species at Lauwersmeer". A filtered outing is incomplete, so it counts its matches instead. */
export function useOutingTitle(outing: FeedGroup, filter: FeedFilter): string {
  const { t } = useTranslation('feed');
  const { speciesCount, placeCount, placeName } = useMemo(() => summarizeOuting(outing), [outing]);
  const total = t(`outing.total.${filter}`, { count: filter === 'all' ? speciesCount : outing.length });
  if (placeCount > 1) return t('outing.atPlaces', { total, placeCount });
  return placeName === null ? total : t('outing.atPlace', { total, placeName });
}
