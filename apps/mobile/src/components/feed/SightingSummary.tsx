import type { FeedItem } from '@kievit/domain/feed';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { Column, Icon, Row, Text } from '@/components/ui';
import { radius, space } from '@/theme';
import { FeedMarks } from './FeedMarks';
import { SightingLink } from './SightingLink';
import { useSightingTexts } from './useSightingTexts';

const THUMBNAIL_SIZE = 112;
const WIDE_PHOTO_HEIGHT_RATIO = 0.62;

interface SightingSummaryProps {
  item: FeedItem;
  hasPlace: boolean;
  hasWidePhoto: boolean;
}

export function SightingSummary({ item, hasPlace, hasWidePhoto }: SightingSummaryProps) {
  const { speciesName, countText, placeText } = useSightingTexts(item);
  const { width } = useWindowDimensions();

  return (
    <SightingLink sighting={item} style={styles.summary}>
      {hasWidePhoto && (
        <SightingPicture
          sighting={item}
          size={width}
          style={[styles.picture, { width: '100%', height: width * WIDE_PHOTO_HEIGHT_RATIO }]}
        />
      )}
      <Row gap={10} align="flex-start">
        <Column grow gap={6}>
          <Text type="birdLarge">
            {speciesName}
            {countText !== null && <Text color="quiet"> {countText}</Text>}
          </Text>
          <FeedMarks item={item} />
          {item.note !== '' && (
            <Text type="note" numberOfLines={2}>
              {item.note}
            </Text>
          )}
          {hasPlace && placeText !== null && (
            <Row gap={4}>
              <Icon name="pin" size={14} color="quiet" />
              <Text type="secondary" color="quiet" numberOfLines={2} style={styles.place}>
                {placeText}
              </Text>
            </Row>
          )}
        </Column>
        {!hasWidePhoto && <SightingPicture sighting={item} size={THUMBNAIL_SIZE} style={styles.picture} />}
      </Row>
    </SightingLink>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingTop: 4, paddingHorizontal: space.card },
  picture: { borderRadius: radius.dialogButton },
  place: { flexShrink: 1 },
});
