import { appPaths } from '@kievit/domain';
import type { RankedFriend } from '@kievit/domain/people';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { colors, radius, space } from '@/theme';
import { Avatar } from './Avatar';

export function RankingRow({ friend, maxSpeciesCount }: { friend: RankedFriend; maxSpeciesCount: number }) {
  const { t } = useTranslation(['people', 'common']);
  const isMe = useMe().id === friend.id;
  const { rank, speciesCount: count } = friend;
  const name = isMe ? t('common:you') : friend.displayName;
  const isLeader = rank === 1 && count > 0;

  return (
    <Touchable
      label={t('ranking.rowLabel', { rank, name, count })}
      accessibilityHint={friend.muted ? t('preferences.mutedTag') : undefined}
      onPress={() => router.push(appPaths.person(friend.id))}
      style={[styles.card, isMe && styles.ownCard]}
    >
      <View style={styles.rank}>
        {isLeader ? (
          <Icon name="crown" color="amberText" fill="amber" />
        ) : (
          <Text type="strong" color="quiet">
            {rank}
          </Text>
        )}
      </View>
      <Avatar person={friend} />
      <Column grow gap={6}>
        <Row gap={5}>
          <Text type="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {friend.muted && <Icon name="bellOff" size={15} color="quiet" />}
        </Row>
        <View style={styles.barTrack}>
          <View
            style={[
              styles.bar,
              isLeader && styles.leaderBar,
              { width: `${(100 * count) / Math.max(maxSpeciesCount, 1)}%` },
            ]}
          />
        </View>
      </Column>
      <Column align="flex-end" style={styles.count}>
        <Text type="button" color="azureText">
          {count}
        </Text>
        <Text type="caption" color="quiet">
          {t('ranking.species', { count })}
        </Text>
      </Column>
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
  count: { minWidth: 48 },
});
