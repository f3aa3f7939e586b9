import type { ListEntry } from '@kievit/domain';
import { compareLists } from '@kievit/domain/people';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { WishButton } from '@/components/species/WishButton';
import { EmptyState, Text } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useLists } from '@/hooks/useLists';
import { colors, radius, space } from '@/theme';
import { ComparisonTiles, type ComparisonGroup } from './ComparisonTiles';
import { EntryList } from './EntryList';
import { ListScopePicker } from './ListScopePicker';
import type { ListsTabProps } from './ListsTab';
import { buildProfileListsQuery } from './profile-queries';

function ComparisonRow({ entry, group, name }: { entry: ListEntry; group: ComparisonGroup; name: string }) {
  const { t } = useTranslation('people');
  const date = useFormat().shortDate(entry.firstSeenAt);
  const species = useSpecies(entry.speciesId);
  return (
    <SpeciesRow
      species={species}
      detail={t(group === 'onlyYou' ? 'comparison.seenByYou' : 'comparison.seenByThem', { date, name })}
      action={group === 'onlyThem' && <WishButton species={species} />}
      style={styles.row}
    />
  );
}

export function ComparisonTab({ profile, header, scope, onScopeChange }: ListsTabProps) {
  const { t } = useTranslation('people');
  const [group, setGroup] = useState<ComparisonGroup>('onlyThem');
  const { query: ownQuery, lists: ownLists } = useLists(scope.year);
  const theirQuery = useQuery(buildProfileListsQuery(profile.id, scope.year));
  const theirLists = theirQuery.data;
  const comparison = useMemo(
    () => ownLists && theirLists && compareLists(ownLists[scope.kind], theirLists[scope.kind]),
    [ownLists, theirLists, scope.kind],
  );
  const entries = comparison?.[group];

  return (
    <EntryList
      userId={profile.id}
      query={ownLists ? theirQuery : ownQuery}
      entries={entries}
      renderItem={({ item }) => <ComparisonRow entry={item} group={group} name={profile.displayName} />}
      header={header}
      controls={
        <>
          <ListScopePicker scope={scope} onScopeChange={onScopeChange} lifeList={theirLists?.life} />
          {comparison && (
            <ComparisonTiles
              person={profile}
              comparison={comparison}
              selectedGroup={group}
              onSelect={setGroup}
            />
          )}
          {group === 'onlyThem' && Boolean(entries?.length) && (
            <Text type="secondary" color="quiet" centered>
              {t('comparison.wishHint')}
            </Text>
          )}
        </>
      }
      empty={
        <EmptyState
          bird="finches"
          title={t(`comparison.empty.${group}.title`)}
          text={t(`comparison.empty.${group}.text`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    margin: space.gap / 2,
    paddingHorizontal: 10,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
