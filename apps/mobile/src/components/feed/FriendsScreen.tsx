import type { Person } from '@kievit/domain';
import type { FeedFilter, FeedGroup } from '@kievit/domain/feed';
import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CupsStrip } from '@/components/cups/CupsStrip';
import { ReactionSheet } from '@/components/reactions/ReactionSheet';
import { useReactionSheet } from '@/components/reactions/useReactionSheet';
import { Column, PagedList, Sheet, Wash } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { useRefetchOnFocus } from '@/hooks/useDelayedFocus';
import { useFriendCounts } from '@/hooks/useFriends';
import { space } from '@/theme';
import { EmptyFeed } from './EmptyFeed';
import { trimFeed } from './feed-query';
import { FeedCard } from './FeedCard';
import { FeedControls } from './FeedControls';
import { FriendPicker } from './FriendPicker';
import { FriendsHeader } from './FriendsHeader';
import { FriendsMenu } from './FriendsMenu';
import { NewSightingsPill } from './NewSightingsPill';
import { useFeed } from './useFeed';

const AT_TOP_MAX_OFFSET = 120;

export function FriendsScreen() {
  const { t } = useTranslation('feed');
  const insets = useSafeAreaInsets();
  const nowMs = useCurrentMinute();
  const [filter, setFilter] = useState<FeedFilter>('all');
  const [friend, setFriend] = useState<Person | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isAtTop, setIsAtTop] = useState(true);
  const selection = { filter, friendId: friend?.id };
  const { query, groups, newItemCount } = useFeed(selection, isAtTop);
  const { openSheet, sheetProps } = useReactionSheet();
  const listRef = useRef<FlashListRef<FeedGroup>>(null);
  useScrollToTop(listRef);

  const { data: friendCounts, refetch: refetchFriendCounts } = useFriendCounts();
  const hasFriends = groups.length > 0 || filter !== 'all' || friendCounts?.friends !== 0;
  useRefetchOnFocus(refetchFriendCounts);

  function showNewSightings() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    trimFeed(selection);
    void query.refetch();
  }

  function resetSelection() {
    setFilter('all');
    setFriend(null);
  }

  function handleFriendSelect(selectedFriend: Person | null) {
    setFriend(selectedFriend);
    setIsPickerOpen(false);
  }

  // At the top the pill is part of the header, where floating would cover the menu.
  const pill = newItemCount > 0 && <NewSightingsPill count={newItemCount} onPress={showNewSightings} />;
  return (
    <Column grow style={{ paddingTop: insets.top }}>
      <Wash tint="sand" />
      <FriendsHeader />
      <Column grow>
        <PagedList
          ref={listRef}
          query={query}
          data={groups}
          keyExtractor={([bestItem]) => bestItem.id}
          getItemType={(group) => (group.length > 1 ? 'outing' : 'sighting')}
          renderItem={({ item }) => (
            <FeedCard {...selection} group={item} nowMs={nowMs} onOpenSheet={openSheet} />
          )}
          onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= AT_TOP_MAX_OFFSET)}
          empty={<EmptyFeed {...selection} hasFriends={hasFriends} onReset={resetSelection} />}
          header={
            <>
              <Column gap={space.gap}>
                <CupsStrip />
                <FriendsMenu />
                {hasFriends && (
                  <FeedControls
                    filter={filter}
                    friend={friend}
                    onFilterChange={setFilter}
                    onFriendPress={() => setIsPickerOpen(true)}
                  />
                )}
              </Column>
              {isAtTop && pill}
            </>
          }
        />
        {!isAtTop && <View style={styles.floatingPill}>{pill}</View>}
      </Column>
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('friendFilter.title')}
        height={0.64}
      >
        <FriendPicker selectedId={friend?.id} onSelect={handleFriendSelect} />
      </Sheet>
      {sheetProps && <ReactionSheet {...sheetProps} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  floatingPill: { position: 'absolute', top: space.gap, alignSelf: 'center' },
});
