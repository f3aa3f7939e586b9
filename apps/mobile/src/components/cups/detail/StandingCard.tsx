import { getStanding, type Cup, type LeaderboardEntry } from '@kievit/domain/cups';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Text } from '@/components/ui';
import { colors } from '@/theme';
import { OwnRankFigure } from '../OwnRankFigure';
import { useCupTexts } from '../useCupTexts';

/** The viewer's rank, score and gap to the nearest competitor. */
export function StandingCard({ cup, ownEntry }: { cup: Cup; ownEntry: LeaderboardEntry }) {
  const { t } = useTranslation('cups');
  const { formatMemberName, formatScore } = useCupTexts();
  const standing = getStanding(ownEntry, cup.leaderboard);
  const hasWon = cup.status === 'finished' && (standing.kind === 'ahead' || standing.kind === 'sharedLead');

  const rankText = t('ownRank', { rank: ownEntry.rank, total: cup.memberCount });
  const title = hasWon ? t('standing.won') : formatScore(cup.type, ownEntry.score);
  const standingText =
    'gap' in standing
      ? t(`standing.${standing.kind}`, {
          gap: formatScore(cup.type, standing.gap),
          name: formatMemberName(standing.competitor.person),
        })
      : t(`standing.${standing.kind}`);
  return (
    <Card accessible role="group" aria-label={`${rankText}, ${title}, ${standingText}`} style={styles.card}>
      <OwnRankFigure cup={cup} textType="total" />
      <Column grow>
        <Text type="title">{title}</Text>
        <Text color="quiet">{standingText}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: 20,
    borderWidth: 2,
    borderColor: colors.sky,
  },
});
