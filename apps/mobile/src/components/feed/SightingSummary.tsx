import type { FeedItem } from '@kievit/domain/feed';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { Column, Icon, Row, Text } from '@/components/ui';
import { radius, space } from '@/theme';
import { FeedMarks } from './FeedMarks';
import { SightingLink } from './SightingLink';
import { joinDetails, useSightingTexts } from './useSightingTexts';

const THUMBNAIL_SIZE = 112;
const WIDE_PHOTO_HEIGHT_RATIO = 0.62;

export function SightingSummary({ item, hasWidePhoto }: { item: FeedItem; hasWidePhoto: boolean }) {
  const { speciesName, countText, placeText } = useSightingTexts(item);
  const { width } = useWindowDimensions();
  const details = joinDetails([placeText, countText]);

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
          <Text type="birdLarge">{speciesName}</Text>
          <FeedMarks item={item} />
          {item.note !== '' && (
            <Text type="note" numberOfLines={2}>
              {item.note}
            </Text>
          )}
          <Row gap={4}>
            {placeText !== null && <Icon name="pin" size={14} color="quiet" />}
            <Text type="secondary" color="quiet" numberOfLines={2} style={styles.details}>
              {details}
            </Text>
          </Row>
        </Column>
        {!hasWidePhoto && <SightingPicture sighting={item} size={THUMBNAIL_SIZE} style={styles.picture} />}
      </Row>
    </SightingLink>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingTop: 4, paddingHorizontal: space.card },
  picture: { borderRadius: radius.dialogButton },
  details: { flexShrink: 1 },
});
