import type { Profile } from '@kievit/domain/people';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListEntryRow } from '@/components/log/ListEntryRow';
import { EmptyState } from '@/components/ui';
import { EntryList } from './EntryList';
import { ListScopePicker, type ListScopeProps } from './ListScopePicker';
import { buildProfileListsQuery } from './profile-queries';
import { NoSharedSightings } from './SightingsTab';

export interface ListsTabProps extends ListScopeProps {
  profile: Profile;
  header: ReactElement;
}

export function ListsTab({ profile, header, scope, onScopeChange }: ListsTabProps) {
  const { t } = useTranslation('people');
  const query = useQuery(buildProfileListsQuery(profile.id, scope.year));
  const entries = query.data?.[scope.kind];
  const entryCount = entries?.length ?? 0;
  return (
    <EntryList
      userId={profile.id}
      query={query}
      entries={entries}
      renderItem={({ item, index }) => <ListEntryRow entry={item} ordinal={entryCount - index} />}
      header={header}
      controls={<ListScopePicker scope={scope} onScopeChange={onScopeChange} lifeList={query.data?.life} />}
      empty={
        scope.kind === 'life' ? (
          <NoSharedSightings profile={profile} />
        ) : (
          <EmptyState
            icon="calendar"
            title={t('profile.noAnnualSpeciesTitle', { year: scope.year })}
            text={t('profile.noAnnualSpeciesText')}
          />
        )
      }
    />
  );
}
