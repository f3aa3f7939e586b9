import type { Like } from '@kievit/domain/feed';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PressablePersonRow } from '@/components/people/PersonRow';
import { allItems, EmptyState, Icon, PagedList } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { fetchLikes } from '@/services/api/reactions';
import { BY_CURSOR } from '@/services/query-client';
import { getLikesKey } from '@/services/query-keys';
import { space } from '@/theme';

interface LikerListProps {
  sightingId: string;
  onPersonPress: (personId: string) => void;
}

export function LikerList({ sightingId, onPersonPress }: LikerListProps) {
  const { t } = useTranslation('reactions');
  const format = useFormat();
  const nowMs = useCurrentMinute();
  const query = useInfiniteQuery({
    queryKey: getLikesKey(sightingId),
    queryFn: ({ pageParam }) => fetchLikes(sightingId, pageParam),
    select: allItems<Like>,
    staleTime: 0,
    ...BY_CURSOR,
  });

  return (
    <PagedList
      query={query}
      data={query.data}
      keyExtractor={({ person }) => person.id}
      empty={<EmptyState icon="heart" title={t('likes.empty.title')} text={t('likes.empty.text')} />}
      renderItem={({ item: { person, createdAt } }) => (
        <PressablePersonRow
          person={person}
          label={person.displayName}
          detail={format.age(createdAt, nowMs)}
          end={<Icon name="forward" size={18} color="quiet" />}
          onPress={() => onPersonPress(person.id)}
        />
      )}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, paddingHorizontal: space.gutter } });
