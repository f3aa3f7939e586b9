import type { FeedItem } from '@kievit/domain/feed';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { LikeButton } from '@/components/reactions/LikeButton';
import { SpeciesName } from '@/components/species/SpeciesName';
import { Column, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/lib/join-details';
import { colors, radius, space } from '@/theme';
import { FeedMarks, useFeedMarks } from './FeedMarks';
import { SightingLink } from './SightingLink';
import { useSightingTexts } from './useSightingTexts';

export function OutingRow({ item, hasPlace }: { item: FeedItem; hasPlace: boolean }) {
  const { t } = useTranslation('reactions');
  const format = useFormat();
  const { speciesName, countText, placeText } = useSightingTexts(item);
  const marks = useFeedMarks(item);
  const details = joinDetails([
    format.time(item.observedAt),
    hasPlace ? placeText : null,
    countText,
    item.likeCount > 0 ? t('likes.count', { count: item.likeCount }) : null,
    item.commentCount > 0 ? t('comments.count', { count: item.commentCount }) : null,
  ]);

  return (
    <Row gap={0} style={styles.row}>
      <SightingLink sighting={item} marks={marks} style={styles.link}>
        <SightingPicture sighting={item} size={64} />
        <Column grow gap={4}>
          <SpeciesName name={speciesName} />
          <FeedMarks marks={marks} />
          <Text type="secondary" color="quiet">
            {details}
          </Text>
        </Column>
      </SightingLink>
      <LikeButton sighting={item} counts={item} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.grid,
    marginBottom: space.gap,
    paddingRight: 4,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10, paddingRight: 0 },
});
