import type { FeedItem } from '@kievit/domain/feed';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { Column, Icon, Row, Text } from '@/components/ui';
import { radius, space } from '@/theme';
import { FeedMarks, useFeedMarks } from './FeedMarks';
import { SightingLink } from './SightingLink';
import { useIsCompact } from './useIsCompact';
import { useSightingTexts } from './useSightingTexts';

const THUMBNAIL_SIZE = { regular: 112, compact: 84 };
/** Dutch names are long compounds; in the large type a longer word would break mid-word. */
const LARGE_TYPE_MAX_WORD_LENGTH = 16;
const WIDE_PHOTO_HEIGHT_RATIO = 0.62;

interface SightingSummaryProps {
  item: FeedItem;
  hasPlace: boolean;
  hasWidePhoto: boolean;
}

export function SightingSummary({ item, hasPlace, hasWidePhoto }: SightingSummaryProps) {
  const { speciesName, countText, placeText } = useSightingTexts(item);
  const marks = useFeedMarks(item);
  const { width } = useWindowDimensions();
  const isCompact = useIsCompact();
  const hasLongWord = speciesName.split(/[ -]/).some((word) => word.length > LARGE_TYPE_MAX_WORD_LENGTH);

  return (
    <SightingLink sighting={item} marks={marks} style={styles.summary}>
      {hasWidePhoto && (
        <SightingPicture
          sighting={item}
          size={width}
          style={[styles.picture, { width: '100%', height: width * WIDE_PHOTO_HEIGHT_RATIO }]}
        />
      )}
      <Row gap={10} align="flex-start">
        <Column grow gap={6}>
          <Text type={isCompact || hasLongWord ? 'bird' : 'birdLarge'}>
            {speciesName}
            {countText !== null && <Text color="quiet"> {countText}</Text>}
          </Text>
          <FeedMarks marks={marks} />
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
        {!hasWidePhoto && (
          <SightingPicture
            sighting={item}
            size={isCompact ? THUMBNAIL_SIZE.compact : THUMBNAIL_SIZE.regular}
            style={styles.picture}
          />
        )}
      </Row>
    </SightingLink>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingTop: 4, paddingHorizontal: space.card },
  picture: { borderRadius: radius.dialogButton },
  place: { flexShrink: 1 },
});
