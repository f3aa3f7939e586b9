import { compareLists, type Profile } from '@kievit/domain/people';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Column, Row, Tag, Text, TotalTile } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useLists } from '@/hooks/useLists';
import { space } from '@/theme';
import { Avatar } from '../Avatar';
import { formatMutualFriends } from '../mutual-friends-text';
import { RelationshipAction } from '../RelationshipAction';
import { FriendControls } from './FriendControls';
import { buildProfileListsQuery } from './profile-queries';

function Identity({ profile }: { profile: Profile }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const { relationship, preferences } = profile;
  return (
    <Row gap={14} style={styles.identity}>
      <Avatar person={profile} size={64} />
      <Column grow gap={2}>
        <Text type="title" color="azureText" role="heading">
          {profile.displayName}
        </Text>
        {relationship.status === 'friend' && (
          <Text type="secondary">{t('profile.friendsSince', { date: format.date(relationship.since) })}</Text>
        )}
        <Text type="secondary" color="quiet">
          {relationship.status === 'self' ? t('profile.own') : formatMutualFriends(profile, t)}
        </Text>
        <Row wrap gap={4}>
          {preferences?.highlights && (
            <Tag icon="sparkle" fill="amber" label={t('preferences.highlightsTag')} />
          )}
          {preferences?.muted && <Tag icon="bellOff" fill="mist" label={t('preferences.mutedTag')} />}
        </Row>
      </Column>
    </Row>
  );
}

/** The number of species on the profile's life list that are not on the viewer's. */
function MissingSpeciesTile({ profile }: { profile: Profile }) {
  const { t } = useTranslation('people');
  const ownLists = useLists(profile.year).lists;
  const theirLists = useQuery(buildProfileListsQuery(profile.id, profile.year)).data;
  const speciesCount = ownLists && theirLists && compareLists(ownLists.life, theirLists.life).onlyThem.length;
  return <TotalTile value={String(speciesCount ?? '–')} label={t('profile.missingTotal')} />;
}

export function ProfileHeader({ profile, isFromInvite }: { profile: Profile; isFromInvite: boolean }) {
  const { t } = useTranslation('people');
  const { relationship, preferences, totals, year } = profile;
  const isSelf = relationship.status === 'self';
  const isPublicView = !isSelf && relationship.status !== 'friend';
  return (
    <Column gap={12}>
      <Identity profile={profile} />
      {isFromInvite && relationship.status === 'none' && (
        <Banner icon="mail" text={t('invite.banner', { name: profile.displayName })} />
      )}
      {preferences && <FriendControls friend={profile} preferences={preferences} />}
      {isPublicView && (
        <Column gap={8}>
          <RelationshipAction person={profile} />
          <Text type="caption" color="quiet" centered>
            {t('profile.publicOnly')}
          </Text>
        </Column>
      )}
      <Row gap={space.gap} align="stretch">
        <TotalTile value={String(totals.annualSpeciesCount)} label={t('profile.annualTotal', { year })} />
        <TotalTile value={String(totals.lifeSpeciesCount)} label={t('profile.lifeTotal')} />
        {!isSelf && <MissingSpeciesTile profile={profile} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  identity: { paddingHorizontal: space.gutter - space.grid, paddingVertical: 4 },
});
