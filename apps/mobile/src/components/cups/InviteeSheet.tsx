import type { Person } from '@kievit/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { peoplePaths } from '@/components/people/people-paths';
import { PressablePersonRow } from '@/components/people/PersonRow';
import { useFriendSearch } from '@/components/people/useFriendSearch';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  List,
  QueryFallback,
  SearchField,
  Sheet,
  Text,
} from '@/components/ui';
import { useFriends } from '@/hooks/useFriends';
import { space } from '@/theme';
import { SelectionMark } from './SelectionMark';

interface SelectionProps {
  selectedIds: string[];
  maxSelectedCount: number;
  onChange: (selectedIds: string[]) => void;
}

interface InviteeSheetProps extends SelectionProps {
  isOpen: boolean;
  onClose: () => void;
  /** Friends who are already members or invitees. */
  excludedIds?: string[];
  confirmButton: ReactNode;
}

/** The fraction of the screen height. Without friends, the sheet fits its content. */
function getSheetHeight(friendCount: number): number | undefined {
  if (friendCount === 0) return undefined;
  return friendCount <= 3 ? 0.55 : 0.78;
}

function FriendChecklist({
  friends,
  selectedIds,
  maxSelectedCount,
  onChange,
}: SelectionProps & { friends: Person[] }) {
  const { t } = useTranslation('cups');
  const { searchText, setSearchText, hasSearchField, matchingFriends } = useFriendSearch(friends);
  const isFull = selectedIds.length >= maxSelectedCount;
  const isAllSelected = selectedIds.length === friends.length;
  const canSelectAll = searchText === '' && friends.length > 1 && friends.length <= maxSelectedCount;

  function renderFriend(friend: Person) {
    const isSelected = selectedIds.includes(friend.id);
    return (
      <PressablePersonRow
        person={friend}
        role="checkbox"
        aria-checked={isSelected}
        label={friend.displayName}
        disabled={isFull && !isSelected}
        onPress={() =>
          onChange(isSelected ? selectedIds.filter((id) => id !== friend.id) : [...selectedIds, friend.id])
        }
        end={<SelectionMark isSelected={isSelected} />}
      />
    );
  }

  return (
    <>
      {hasSearchField && (
        <SearchField label={t('invite.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {isFull && <Banner text={t('errors.cup_full')} />}
      <List
        data={matchingFriends}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderFriend(item)}
        ListHeaderComponent={
          canSelectAll ? (
            <Button
              look="link"
              label={t(isAllSelected ? 'invite.clearAll' : 'invite.selectAll')}
              onPress={() => onChange(isAllSelected ? [] : friends.map(({ id }) => id))}
              style={styles.selectAll}
            />
          ) : null
        }
        ListEmptyComponent={
          <Text color="quiet" centered>
            {t('invite.noMatch')}
          </Text>
        }
      />
    </>
  );
}

/** Selects the friends to invite. The caller holds the selection, so it survives closing the sheet. */
export function InviteeSheet({
  isOpen,
  onClose,
  excludedIds = [],
  confirmButton,
  ...selection
}: InviteeSheetProps) {
  const { t } = useTranslation('cups');
  const query = useFriends();
  const friends = query.data?.filter(({ id }) => !excludedIds.includes(id));

  function openFriendSearch() {
    onClose();
    router.push(peoplePaths.search);
  }

  function renderContent() {
    if (!friends) return <QueryFallback query={query} />;
    if (friends.length === 0) {
      return (
        <EmptyState icon="friends" title={t('invite.emptyTitle')} text={t('invite.emptyText')}>
          <Button icon="search" label={t('invite.findFriends')} onPress={openFriendSearch} />
        </EmptyState>
      );
    }
    return (
      <Column grow gap={8} style={styles.content}>
        <FriendChecklist friends={friends} {...selection} />
        {confirmButton}
      </Column>
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('invite.title')}
      count={selection.selectedIds.length || undefined}
      height={getSheetHeight(friends?.length ?? 0)}
    >
      {renderContent()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: 12 },
  selectAll: { alignSelf: 'flex-start' },
});
