import type { FeedGroup } from '@kievit/domain/feed';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OpenReactionSheet } from '@/components/reactions/useReactionSheet';
import { Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, space } from '@/theme';
import type { FeedSelection } from './feed-query';
import { FeedCardActions } from './FeedCardActions';
import { ObserverLink } from './ObserverLink';
import { OutingPreview } from './OutingPreview';
import { SightingSummary } from './SightingSummary';
import { useOutingTitle } from './useOutingTitle';

interface FeedCardProps extends FeedSelection {
  /** Sorted with the best bird first. */
  group: FeedGroup;
  nowMs: number;
  onOpenSheet: OpenReactionSheet;
}

export const FeedCard = memo(function FeedCard({ group, nowMs, onOpenSheet, ...selection }: FeedCardProps) {
  const format = useFormat();
  const outingTitle = useOutingTitle(group, selection.filter);
  const [bestItem] = group;
  const isOuting = group.length > 1;
  const isPlaceInTitle = isOuting && !bestItem.rounded && outingTitle.includes(bestItem.placeName ?? '');
  const latestTimeMs = Math.max(...group.map(({ observedAt }) => Date.parse(observedAt)));

  return (
    <View style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        <ObserverLink observer={bestItem.observer} />
        <Text type="secondary" color="quiet">
          {format.age(latestTimeMs, nowMs)}
        </Text>
      </Row>
      {isOuting && (
        <Text type="section" role="heading" color="azureText" numberOfLines={2} style={styles.title}>
          {outingTitle}
        </Text>
      )}
      <SightingSummary
        item={bestItem}
        hasPlace={!isPlaceInTitle}
        hasWidePhoto={selection.filter === 'photo'}
      />
      <FeedCardActions item={bestItem} onOpenSheet={onOpenSheet} />
      {isOuting && <OutingPreview outing={group} selection={selection} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.grid,
    marginBottom: space.gap,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  header: { paddingTop: 6, paddingHorizontal: space.card },
  title: { paddingHorizontal: space.card, paddingBottom: 4 },
});
