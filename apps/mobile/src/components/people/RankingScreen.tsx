import type { FriendRanking, RankedFriend } from '@kievit/domain/people';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  FigureIntro,
  IconButton,
  PagedList,
  Screen,
  Text,
} from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { fetchFriendRanking } from '@/services/api/friends';
import { BY_CURSOR, keptOffline } from '@/services/query-client';
import { FRIEND_RANKING_KEY } from '@/services/query-keys';
import { space } from '@/theme';
import { FindFriendsPrompt } from './FindFriendsPrompt';
import { peoplePaths } from './people-paths';
import { RankingRow } from './RankingRow';

function formatStanding(ownEntry: RankedFriend, entries: RankedFriend[], t: TFunction<'people'>): string {
  const nextAhead = entries.filter(({ rank }) => rank < ownEntry.rank).at(-1);
  if (nextAhead) {
    return t('ranking.gap', {
      count: nextAhead.speciesCount - ownEntry.speciesCount,
      name: nextAhead.displayName,
    });
  }
  if (ownEntry.speciesCount === 0) return t('ranking.noSpecies');
  const leaderCount = entries.filter(({ rank }) => rank === 1).length;
  return t(leaderCount > 1 ? 'ranking.sharedLead' : 'ranking.leading');
}

function OwnRank({ ranking: { items, year } }: { ranking: FriendRanking }) {
  const { t } = useTranslation('people');
  const me = useMe();
  const ownEntry = items.find(({ id }) => id === me.id);
  if (!ownEntry) return null;
  return (
    <FigureIntro
      figure={`#${ownEntry.rank}`}
      unit={t('ranking.ownRank', { count: items.length, year })}
      text={formatStanding(ownEntry, items, t)}
    />
  );
}

export function RankingScreen() {
  const { t } = useTranslation(['people', 'safety']);
  const query = useInfiniteQuery({
    queryKey: FRIEND_RANKING_KEY,
    queryFn: fetchFriendRanking,
    ...BY_CURSOR,
    ...keptOffline(),
  });
  // The response is a single page, and it always includes the signed-in user.
  const ranking = query.data?.pages[0];
  const hasFriends = ranking !== undefined && ranking.items.length > 1;
  const maxSpeciesCount = ranking?.items[0]?.speciesCount ?? 0;

  return (
    <Screen
      list
      title={t('ranking.title')}
      wash="sand"
      action={
        <IconButton
          icon="addPerson"
          label={t('actions.addFriend')}
          onPress={() => router.push(peoplePaths.search)}
        />
      }
    >
      <PagedList
        query={query}
        data={hasFriends ? ranking.items : []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RankingRow friend={item} maxSpeciesCount={maxSpeciesCount} />}
        header={hasFriends && <OwnRank ranking={ranking} />}
        empty={
          <>
            <EmptyState icon="friends" title={t('ranking.emptyTitle')} text={t('ranking.emptyText')} />
            <FindFriendsPrompt />
          </>
        }
        ListFooterComponent={
          ranking && (
            <Column gap={4} style={styles.footer}>
              {hasFriends && (
                <Text type="secondary" color="quiet" centered>
                  {t('ranking.footnote')}
                </Text>
              )}
              <Button
                look="link"
                label={t('safety:blocked.title')}
                onPress={() => router.push(peoplePaths.blocked)}
              />
            </Column>
          )
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.gutter, paddingBottom: space.margin },
  footer: { paddingTop: 12 },
});
