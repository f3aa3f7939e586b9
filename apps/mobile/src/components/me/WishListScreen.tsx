import type { Wish } from '@kievit/domain';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SpeciesFan } from '@/components/species/SpeciesFan';
import { SpeciesSearchSheet } from '@/components/species/SpeciesSearchSheet';
import { WishButton } from '@/components/species/WishButton';
import {
  Banner,
  Button,
  EmptyState,
  FigureIntro,
  List,
  QueryFallback,
  Screen,
  StaleBanner,
} from '@/components/ui';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useLifeList } from '@/hooks/useLists';
import { useMe } from '@/hooks/useMe';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useSetWish, useWishedIds, wishesQuery, wishReportsQuery } from '@/hooks/useWishes';
import { space } from '@/theme';
import { buildWishListEntries } from './wish-list-entries';
import { WishCard } from './WishCard';

const FAN_SPECIES_IDS = ['merops-apiaster', 'upupa-epops', 'bombycilla-garrulus'] as const;

function WishList({ wishes }: { wishes: Wish[] }) {
  const { t } = useTranslation('me');
  const { notifyWish } = useMe();
  const lifeList = useLifeList();
  const reports = useQuery(wishReportsQuery);
  const entries = useMemo(() => buildWishListEntries(wishes, reports.data), [wishes, reports.data]);
  const refreshProps = usePullToRefresh(reports);

  const header = (
    <>
      <FigureIntro
        figure={entries.length}
        unit={t('wishes.unit', { count: entries.length })}
        text={t('wishes.tagline')}
      />
      {/* `entries` replaces the query's data so that the banner also reports a failed first load. */}
      <StaleBanner query={{ ...reports, data: entries }} style={styles.banner} />
      {!notifyWish && (
        <Banner
          icon="bellOff"
          text={t('wishes.alertsOff')}
          action={{ label: t('wishes.switchOn'), onPress: () => router.push('/settings/notifications') }}
          style={styles.banner}
        />
      )}
    </>
  );

  return (
    <List
      data={entries}
      extraData={lifeList}
      keyExtractor={({ speciesId }) => speciesId}
      renderItem={({ item }) => <WishCard entry={item} isSeen={lifeList?.has(item.speciesId) ?? false} />}
      ListHeaderComponent={header}
      {...refreshProps}
      contentContainerStyle={styles.list}
    />
  );
}

function WishListContent() {
  const { t } = useTranslation('me');
  const query = useQuery(wishesQuery);
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0)
    return (
      <EmptyState
        picture={<SpeciesFan speciesIds={FAN_SPECIES_IDS} />}
        title={t('wishes.emptyTitle')}
        text={t('wishes.emptyText')}
      />
    );
  return <WishList wishes={query.data} />;
}

/** Stays open after a choice, so that several species can be added in a row. */
function AddWishesSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('me');
  const catalogue = useCatalogue();
  const lifeList = useLifeList();
  const wishedIds = useWishedIds();
  const setWish = useSetWish();
  // An empty query ranks by presence this month, so these are the uncommon lifers most likely to be seen now.
  const suggestions = useMemo(
    () => catalogue.search('').filter(({ id, rarity }) => rarity > 1 && !lifeList?.has(id)),
    [catalogue, lifeList],
  );
  return (
    <SpeciesSearchSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('wishes.add')}
      suggestions={suggestions}
      onChoose={({ id }) => setWish({ speciesId: id, wished: !wishedIds.has(id) })}
      actionFor={(species) => <WishButton species={species} />}
    />
  );
}

export function WishListScreen() {
  const { t } = useTranslation('me');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  return (
    <Screen
      list
      wash="sand"
      title={t('menu.wishes')}
      footer={<Button icon="plus" label={t('wishes.add')} onPress={() => setIsSearchOpen(true)} />}
    >
      <WishListContent />
      <AddWishesSheet isOpen={isSearchOpen} onClose={() => setIsSearchOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  banner: { marginBottom: space.gap },
});
