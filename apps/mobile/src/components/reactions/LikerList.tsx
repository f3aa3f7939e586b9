import type { Like } from '@kievit/domain/feed';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/people/Avatar';
import { allItems, Column, EmptyState, Icon, PagedList, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { fetchLikes } from '@/services/api/reactions';
import { BY_CURSOR } from '@/services/query-client';
import { colors, radius, space } from '@/theme';

interface LikerListProps {
  sightingId: string;
  onPersonPress: (personId: string) => void;
}

export function LikerList({ sightingId, onPersonPress }: LikerListProps) {
  const { t } = useTranslation('reactions');
  const format = useFormat();
  const query = useInfiniteQuery({
    queryKey: ['likes', sightingId],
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
        <Touchable label={person.displayName} onPress={() => onPersonPress(person.id)} style={styles.row}>
          <Avatar person={person} />
          <Column grow>
            <Text type="strong" numberOfLines={2}>
              {person.displayName}
            </Text>
            <Text type="caption" color="quiet">
              {format.age(createdAt)}
            </Text>
          </Column>
          <Icon name="forward" size={18} color="quiet" />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: space.gutter,
    marginBottom: space.gap,
    paddingHorizontal: space.card,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
