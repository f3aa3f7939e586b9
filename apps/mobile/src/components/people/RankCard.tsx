import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { colors, radius, space } from '@/theme';

interface RankContentProps {
  rank: number;
  avatar: ReactNode;
  name: string;
  nameIcon?: IconName;
  score: number;
  /** The score that fills the bar. */
  maxScore: number;
  unit: string;
}

interface RankCardProps extends RankContentProps {
  label: string;
  accessibilityHint?: string;
  isOwn: boolean;
  /** Without it, the card is not interactive. */
  onPress?: () => void;
}

function RankContent({ rank, avatar, name, nameIcon, score, maxScore, unit }: RankContentProps) {
  const isLeader = rank === 1 && score > 0;
  return (
    <>
      <View style={styles.rank}>
        {isLeader ? (
          <Icon name="crown" color="amberText" fill="amber" />
        ) : (
          <Text type="strong" color="quiet">
            {rank}
          </Text>
        )}
      </View>
      {avatar}
      <Column grow gap={6}>
        <Row gap={5}>
          <Text type="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {nameIcon && <Icon name={nameIcon} size={15} color="quiet" />}
        </Row>
        <View style={styles.barTrack}>
          <View
            style={[
              styles.bar,
              isLeader && styles.leaderBar,
              { width: `${(100 * score) / Math.max(maxScore, 1)}%` },
            ]}
          />
        </View>
      </Column>
      <Column align="flex-end" style={styles.score}>
        <Text type="button" color="azureText">
          {score}
        </Text>
        <Text type="caption" color="quiet">
          {unit}
        </Text>
      </Column>
    </>
  );
}

/** A row of the friends ranking or of a cup's leaderboard. It includes the gap to the next row. */
export function RankCard({ label, accessibilityHint, isOwn, onPress, ...content }: RankCardProps) {
  const style = [styles.card, isOwn && styles.ownCard];
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={style}>
        <RankContent {...content} />
      </View>
    );
  }
  return (
    <Touchable label={label} accessibilityHint={accessibilityHint} onPress={onPress} style={style}>
      <RankContent {...content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 61,
    marginBottom: space.gap,
    paddingVertical: 8,
    paddingLeft: 8,
    paddingRight: space.card,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  ownCard: { borderColor: colors.sky },
  rank: { minWidth: 28, alignItems: 'center' },
  name: { flexShrink: 1 },
  barTrack: { height: 6, borderRadius: radius.pill, backgroundColor: colors.page },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.sky },
  leaderBar: { backgroundColor: colors.amber },
  score: { minWidth: 48 },
});
