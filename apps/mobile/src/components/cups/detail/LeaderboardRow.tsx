import type { Cup, LeaderboardEntry } from '@kievit/domain/cups';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MemberAvatar } from '@/components/people/AvatarStack';
import { PersonRow } from '@/components/people/PersonRow';
import { RankCard } from '@/components/people/RankCard';
import { useMe } from '@/hooks/useMe';
import { cupPaths } from '../cup-paths';
import { useCupTexts } from '../useCupTexts';

export function LeaderboardRow({ cup, entry }: { cup: Cup; entry: LeaderboardEntry }) {
  const { t } = useTranslation('cups');
  const { formatMemberName, formatScore, formatUnit } = useCupTexts();
  const { userId, person, rank, score } = entry;
  const isOwn = useMe().id === userId;
  const name = formatMemberName(person);

  if (cup.status === 'upcoming') return <PersonRow person={person} name={name} />;
  return (
    <RankCard
      label={t('detail.rowLabel', { rank, name, score: formatScore(cup.type, score) })}
      rank={rank}
      avatar={<MemberAvatar person={person} size={40} />}
      name={name}
      score={score}
      maxScore={cup.leaderboard[0]?.score ?? 0}
      unit={formatUnit(cup.type, score)}
      isOwn={isOwn}
      onPress={person ? () => router.navigate(cupPaths.member(cup.id, userId)) : undefined}
    />
  );
}
