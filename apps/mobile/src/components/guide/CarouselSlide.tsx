import type { SpeciesSummary } from '@kievit/domain';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { BlurredBackdrop } from '@/components/species/BlurredBackdrop';
import { SpeciesDrawing } from '@/components/species/SpeciesDrawing';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Slide } from '@/lib/species-pictures';
import { guidePictureUrl } from '@/services/api/species';
import { space } from '@/theme';

const THUMBNAIL_POINTS = 72;
const FULL_SIZE_POINTS = 384;

/** The carousel and the full-screen viewer share this URL, so the viewer opens from the cache. */
export const getFullSizeUrl = (url: string) => guidePictureUrl(url, FULL_SIZE_POINTS);

interface CarouselSlideProps {
  species: SpeciesSummary;
  slide: Slide;
  onError: (url: string) => void;
}

/** Never crops: a plate is padded with white, and a photo with a blurred copy of itself. */
export function CarouselSlide({ species, slide, onError }: CarouselSlideProps) {
  const { language } = useFormat();
  if (slide.kind === 'drawing') return <SpeciesDrawing species={species} style={StyleSheet.absoluteFill} />;

  const thumbnailUrl = guidePictureUrl(slide.url, THUMBNAIL_POINTS);
  const caption = slide.media?.caption[language];
  return (
    <View style={[styles.fill, slide.kind === 'illustration' && styles.plate]}>
      {slide.kind === 'photo' && <BlurredBackdrop url={thumbnailUrl} blurRadius={20} />}
      {caption ? (
        <Text type="caption" color="quiet" centered style={styles.caption}>
          {caption}
        </Text>
      ) : null}
      <Image
        source={getFullSizeUrl(slide.url)}
        placeholder={{ uri: thumbnailUrl }}
        accessibilityLabel=""
        contentFit="contain"
        placeholderContentFit="contain"
        onError={() => onError(slide.url)}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  plate: { padding: space.gutter },
  caption: { paddingHorizontal: 8, paddingBottom: 4 },
});
