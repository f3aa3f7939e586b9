import type { Person } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PressablePersonRow } from '@/components/people/PersonRow';
import { useFriendSearch } from '@/components/people/useFriendSearch';
import { Icon, IconTile, List, QueryFallback, SearchField, Text } from '@/components/ui';
import { useFriends } from '@/hooks/useFriends';
import { space } from '@/theme';

interface FriendPickerProps {
  selectedId: string | undefined;
  /** `null` selects all friends. */
  onSelect: (friend: Person | null) => void;
}

function FriendOption({ friend, selectedId, onSelect }: FriendPickerProps & { friend: Person | null }) {
  const { t } = useTranslation('feed');
  const label = friend?.displayName ?? t('friendFilter.all');
  const isSelected = friend?.id === selectedId;
  return (
    <PressablePersonRow
      role="radio"
      aria-checked={isSelected}
      person={friend}
      label={label}
      picture={friend ? undefined : <IconTile icon="friends" />}
      end={isSelected && <Icon name="check" color="azureText" />}
      onPress={() => onSelect(friend)}
    />
  );
}

export function FriendPicker(props: FriendPickerProps) {
  const { t } = useTranslation('feed');
  const query = useFriends();
  const { searchText, setSearchText, hasSearchField, matchingFriends } = useFriendSearch(query.data ?? []);
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <>
      {hasSearchField && (
        <View style={styles.search}>
          <SearchField label={t('friendFilter.search')} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <List
        data={matchingFriends}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<FriendOption friend={null} {...props} />}
        ListEmptyComponent={
          <Text color="quiet" centered>
            {t('friendFilter.noMatch')}
          </Text>
        }
        renderItem={({ item }) => <FriendOption friend={item} {...props} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.gutter, marginBottom: space.grid },
  list: { paddingHorizontal: space.gutter },
});
