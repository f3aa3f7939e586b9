import type { RelatedPerson } from '@kievit/domain/people';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import {
  allItems,
  Button,
  Column,
  EmptyState,
  ListRow,
  Loader,
  PagedList,
  RowsCard,
  Screen,
  SearchField,
  Section,
} from '@/components/ui';
import { searchUsers } from '@/services/api/people';
import { BY_CURSOR } from '@/services/query-client';
import { space } from '@/theme';
import { peoplePaths } from './people-paths';
import { PersonCard } from './PersonCard';
import { useSuggestions } from './useSuggestions';

const SEARCH_DEBOUNCE_MS = 200;

const openInvite = () => router.push(peoplePaths.invite);

interface PeopleListProps {
  query: UseInfiniteQueryResult<RelatedPerson[]>;
  header?: ReactElement;
  empty: ReactElement;
}

function PeopleList({ query, header, empty }: PeopleListProps) {
  return (
    <PagedList
      query={query}
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PersonCard person={item} />}
      header={header}
      empty={empty}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

function Suggestions() {
  const { t } = useTranslation('people');
  const query = useSuggestions();
  const header = (
    <Column gap={space.gutter} style={styles.suggestionsHeader}>
      <RowsCard fill="cream">
        <ListRow
          icon="qr"
          iconFill="amber"
          label={t('invite.title')}
          detail={t('invite.detail')}
          onPress={openInvite}
        />
      </RowsCard>
      {Boolean(query.data?.length) && <Section title={t('search.suggestions')} />}
    </Column>
  );
  const empty = <EmptyState icon="friends" title={t('search.startTitle')} text={t('search.startText')} />;
  return <PeopleList query={query} header={header} empty={empty} />;
}

function SearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation('people');
  const query = useInfiniteQuery({
    queryKey: ['user-search', searchText],
    queryFn: ({ pageParam, signal }) => searchUsers(searchText, pageParam, signal),
    select: allItems,
    placeholderData: keepPreviousData,
    ...BY_CURSOR,
  });
  const noMatch = (
    <EmptyState bird="owls" title={t('search.noMatchTitle')} text={t('search.noMatchText')}>
      <Button small icon="qr" label={t('invite.title')} onPress={openInvite} />
    </EmptyState>
  );
  return <PeopleList query={query} empty={query.isPlaceholderData ? <Loader /> : noMatch} />;
}

export function SearchScreen() {
  const { t } = useTranslation('people');
  const [inputText, setInputText] = useState('');
  const [searchText] = useDebounce(inputText.trim(), SEARCH_DEBOUNCE_MS);
  return (
    <Screen list title={t('search.title')} wash="sand">
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('search.field')}
          outline="amber"
          value={inputText}
          onChangeText={setInputText}
        />
      </View>
      {searchText === '' ? <Suggestions /> : <SearchResults searchText={searchText} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.gutter, paddingBottom: 12 },
  list: { paddingHorizontal: space.gutter, paddingBottom: space.margin },
  suggestionsHeader: { paddingBottom: 10 },
});
