import type { Cup, LeaderboardEntry } from '@kievit/domain/cups';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RankCard } from '@/components/people/RankCard';
import { Card, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { space } from '@/theme';
import { cupPaths } from '../cup-paths';
import { MemberAvatar } from '../MemberAvatars';
import { useCupTexts } from '../useCupTexts';

export function LeaderboardRow({ cup, entry }: { cup: Cup; entry: LeaderboardEntry }) {
  const { t } = useTranslation('cups');
  const { formatMemberName, formatScore, formatUnit } = useCupTexts();
  const { userId, person, rank, score } = entry;
  const isOwn = useMe().id === userId;
  const name = formatMemberName(person);
  const avatar = <MemberAvatar person={person} size={40} />;

  if (cup.status === 'upcoming') {
    return (
      <Card style={styles.unrankedCard}>
        {avatar}
        <Text type="strong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </Card>
    );
  }
  return (
    <RankCard
      label={t('detail.rowLabel', { rank, name, score: formatScore(cup.type, score) })}
      rank={rank}
      avatar={avatar}
      name={name}
      score={score}
      maxScore={cup.leaderboard[0]?.score ?? 0}
      unit={formatUnit(cup.type, score)}
      isOwn={isOwn}
      onPress={person ? () => router.navigate(cupPaths.member(cup.id, userId)) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  unrankedCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: space.gap,
    paddingVertical: 10,
  },
  name: { flex: 1 },
});
