import { idSchema } from '@kievit/domain';
import type { Profile } from '@kievit/domain/people';
import { usePrefetchInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonOptionsButton } from '@/components/safety/PersonOptionsButton';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Column, QueryFallback, Screen, Segments, shownData } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { space } from '@/theme';
import { ComparisonTab } from './ComparisonTab';
import type { ListScope } from './ListScopePicker';
import { ListsTab } from './ListsTab';
import { buildProfileQuery, buildProfileSightingsQuery } from './profile-queries';
import { ProfileHeader } from './ProfileHeader';
import { SightingsTab } from './SightingsTab';

type ProfileTab = 'sightings' | 'lists' | 'comparison';

function ProfileTabs({ profile, isFromInvite }: { profile: Profile; isFromInvite: boolean }) {
  const { t } = useTranslation('people');
  const [tab, setTab] = useState<ProfileTab>('sightings');
  const [scope, setScope] = useState<ListScope>({ kind: 'life', year: profile.year });
  const tabs: ProfileTab[] =
    profile.relationship.status === 'self' ? ['sightings', 'lists'] : ['sightings', 'lists', 'comparison'];

  const header = (
    <Column gap={12} style={styles.header}>
      <ProfileHeader profile={profile} isFromInvite={isFromInvite} />
      <Segments
        options={tabs.map((value) => ({ value, label: t(`profile.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </Column>
  );
  switch (tab) {
    case 'sightings':
      return <SightingsTab profile={profile} header={header} />;
    case 'lists':
      return <ListsTab profile={profile} header={header} scope={scope} onScopeChange={setScope} />;
    case 'comparison':
      return <ComparisonTab profile={profile} header={header} scope={scope} onScopeChange={setScope} />;
  }
}

function UserProfile({ userId, isFromInvite }: { userId: string; isFromInvite: boolean }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const query = useQuery(buildProfileQuery(userId));
  const profile = shownData(query);
  // The first tab would request its sightings only after the profile's response.
  usePrefetchInfiniteQuery(buildProfileSightingsQuery(userId));

  function closeProfile() {
    // The user may have navigated elsewhere while the block request was pending.
    if (navigation.isFocused()) goBack();
  }

  return (
    <Screen
      list
      title={t('profile.title')}
      wash="sand"
      action={
        profile &&
        profile.relationship.status !== 'self' && (
          <PersonOptionsButton person={profile} onBlocked={closeProfile} />
        )
      }
    >
      {profile ? (
        <ProfileTabs profile={profile} isFromInvite={isFromInvite} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

export function ProfileScreen() {
  const { id, source } = useLocalSearchParams();
  // `id` can come from a deep link, and it becomes part of request paths.
  const userId = idSchema.safeParse(id).data;
  if (!userId) return <NotFoundScreen />;
  return <UserProfile key={userId} userId={userId} isFromInvite={source === 'invite'} />;
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.gap / 2, paddingBottom: 8 } });
