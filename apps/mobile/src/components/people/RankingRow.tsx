import { appPaths } from '@kievit/domain';
import type { RankedFriend } from '@kievit/domain/people';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/useMe';
import { Avatar } from './Avatar';
import { RankCard } from './RankCard';

export function RankingRow({ friend, maxSpeciesCount }: { friend: RankedFriend; maxSpeciesCount: number }) {
  const { t } = useTranslation(['people', 'common']);
  const isOwn = useMe().id === friend.id;
  const { rank, speciesCount: count } = friend;
  const name = isOwn ? t('common:you') : friend.displayName;
  return (
    <RankCard
      label={t('ranking.rowLabel', { rank, name, count })}
      accessibilityHint={friend.muted ? t('preferences.mutedTag') : undefined}
      rank={rank}
      avatar={<Avatar person={friend} />}
      name={name}
      nameIcon={friend.muted ? 'bellOff' : undefined}
      score={count}
      maxScore={maxSpeciesCount}
      unit={t('ranking.species', { count })}
      isOwn={isOwn}
      onPress={() => router.push(appPaths.person(friend.id))}
    />
  );
}
