import type { FeedGroup } from '@kievit/domain/feed';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { OpenReactionSheet } from '@/components/reactions/useReactionSheet';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/lib/join-details';
import { colors, radius, space } from '@/theme';
import type { FeedSelection } from './feed-query';
import { FeedCardActions } from './FeedCardActions';
import { ObserverLink } from './ObserverLink';
import { OutingPreview } from './OutingPreview';
import { SightingSummary } from './SightingSummary';
import { useSightingTexts } from './useSightingTexts';

interface FeedCardProps extends FeedSelection {
  /** Sorted with the best bird first. */
  group: FeedGroup;
  nowMs: number;
  onOpenSheet: OpenReactionSheet;
}

/** Every change to the feed rebuilds all groups, so they are compared by their items. */
function arePropsEqual(
  { group: previousGroup, ...previousRest }: FeedCardProps,
  { group, ...rest }: FeedCardProps,
) {
  return shallow(previousGroup, group) && shallow(previousRest, rest);
}

export const FeedCard = memo(function FeedCard({ group, nowMs, onOpenSheet, ...selection }: FeedCardProps) {
  const format = useFormat();

  const [bestItem] = group;
  const isOuting = group.length > 1;
  const { placeText } = useSightingTexts(bestItem);
  const latestTimeMs = Math.max(...group.map(({ observedAt }) => Date.parse(observedAt)));

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <ObserverLink
          observer={bestItem.observer}
          detail={joinDetails([format.age(latestTimeMs, nowMs), placeText])}
        />
      </View>
      <SightingSummary item={bestItem} />
      <FeedCardActions item={bestItem} onOpenSheet={onOpenSheet} />
      {isOuting && <OutingPreview outing={group} selection={selection} />}
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.grid,
    marginBottom: space.gap,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  header: { paddingTop: 10, paddingBottom: 4, paddingHorizontal: space.card },
});
