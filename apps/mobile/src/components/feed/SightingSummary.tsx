import { RARE_FROM } from '@kievit/domain';
import type { FeedItem } from '@kievit/domain/feed';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { SpeciesName } from '@/components/species/SpeciesName';
import { Column, Row, Text } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useWishedIds } from '@/hooks/useWishes';
import { radius, space } from '@/theme';
import { FeedMarks, useFeedMarks } from './FeedMarks';
import { SightingLink } from './SightingLink';
import { useSightingTexts } from './useSightingTexts';

const THUMBNAIL_SIZE = { regular: 112, compact: 84 };
/** Dutch names are long compounds; in the large type a longer word would wrap beside the thumbnail. */
const LARGE_TYPE_MAX_WORD_LENGTH = 16;
const PHOTO_ASPECT_RATIO = { min: 0.8, max: 1.8 };
const ILLUSTRATION_ASPECT_RATIO = 1.9;

/** Follows the photo's own ratio, because a fixed frame would crop the head off an upright bird. */
function getWideAspectRatio({ photo }: FeedItem): number {
  if (!photo) return ILLUSTRATION_ASPECT_RATIO;
  return clamp(photo.width / photo.height, PHOTO_ASPECT_RATIO.min, PHOTO_ASPECT_RATIO.max);
}

/** A photo, a wish bird, a rare species or a scarce lifer gets a full-width picture. */
function isFeatured({ photoId, first }: FeedItem, rarity: number, isWished: boolean): boolean {
  const minRarity = first === 'life' ? RARE_FROM.nearby : RARE_FROM.nationwide;
  return photoId !== null || isWished || rarity >= minRarity;
}

export function SightingSummary({ item }: { item: FeedItem }) {
  const { speciesName, countText } = useSightingTexts(item);
  const species = useSpecies(item.speciesId);
  const marks = useFeedMarks(item);
  const { width } = useWindowDimensions();
  const isCompact = useIsCompact();
  const hasLongWord = speciesName.split(/[ -]/).some((word) => word.length > LARGE_TYPE_MAX_WORD_LENGTH);
  const isWished = useWishedIds().has(species.id);
  const hasWidePicture = isFeatured(item, species.rarity, isWished);
  const hasLargeName = hasWidePicture || !(isCompact || hasLongWord);

  return (
    <SightingLink sighting={item} marks={marks} style={styles.summary}>
      {hasWidePicture && (
        <View style={{ aspectRatio: getWideAspectRatio(item) }}>
          <SightingPicture sighting={item} size={width} style={[styles.picture, styles.widePicture]} />
        </View>
      )}
      <Row gap={10}>
        <Column grow gap={6}>
          <Column>
            <SpeciesName name={speciesName} type={hasLargeName ? 'birdLarge' : 'bird'}>
              {countText !== null && <Text color="quiet"> {countText}</Text>}
            </SpeciesName>
            <Text type="scientific" color="quiet" numberOfLines={1}>
              {species.sciName}
            </Text>
          </Column>
          <FeedMarks marks={marks} />
          {item.note !== '' && (
            <Text type="note" numberOfLines={2}>
              {item.note}
            </Text>
          )}
        </Column>
        {!hasWidePicture && (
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
  summary: { gap: 10, paddingTop: 6, paddingHorizontal: space.card },
  picture: { borderRadius: radius.dialogButton },
  widePicture: { position: 'absolute', width: '100%', height: '100%' },
});
