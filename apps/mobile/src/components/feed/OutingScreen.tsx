import { idSchema } from '@kievit/domain';
import { feedFilterSchema } from '@kievit/domain/feed';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { EmptyState, QueryFallback, Screen, StaleBanner } from '@/components/ui';
import { space } from '@/theme';
import { buildFeedQuery } from './feed-query';
import { OutingList } from './OutingList';
import { useFeedGroups } from './useFeedGroups';

const paramsSchema = z.object({
  /** The id of any sighting in the outing. */
  id: z.string(),
  filter: feedFilterSchema.catch('all'),
  friendId: idSchema.optional().catch(undefined),
});

/** Reads the outing from the cached feed, so that it opens without a request and offline. */
export function OutingScreen() {
  const { t } = useTranslation(['feed', 'common']);
  const { id, ...selection } = paramsSchema.parse(useLocalSearchParams());
  const query = useInfiniteQuery(buildFeedQuery(selection));
  const outing = useFeedGroups(query.data?.pages).find((group) => group.some((item) => item.id === id));

  return (
    <Screen list wash="sand" title={t('outing.title')}>
      <StaleBanner query={query} style={styles.banner} />
      {outing && <OutingList outing={outing} filter={selection.filter} />}
      {!query.data && <QueryFallback query={query} />}
      {query.data && !outing && (
        <EmptyState bird="swallows" title={t('common:missing.title')} text={t('common:missing.text')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.grid, marginBottom: space.grid } });
