import type { SpeciesSummary } from '@kievit/domain';
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { listPlateUrls } from '@/lib/species-pictures';
import { guidePictureUrl } from '@/services/api/species';
import { colors, radius } from '@/theme';
import { BlurredBackdrop } from './BlurredBackdrop';
import { SpeciesDrawing } from './SpeciesDrawing';
import { useFailedUrls } from './useFailedUrls';

export interface SpeciesPictureProps {
  species: SpeciesSummary;
  /** The side of the square. With a `style` that sizes the frame, it only picks the resolution. */
  size: number;
  /** `photo` suits small round pins. Elsewhere a guide photo could pass for the observer's own. */
  prefer?: 'illustration' | 'photo';
  style?: StyleProp<ViewStyle>;
  /** Called when a plate or photo has loaded or failed, and when a drawing is mounted. */
  onLoadEnd?: () => void;
}

/** A corner of radius r cuts 0.29 r off an inscribed square. Plates have a small margin of their own. */
const PLATE_INSET_PER_RADIUS = 0.22;

/** The padding that keeps a head in the corner of a plate inside a rounded or circular frame. */
function getPlateInset(frame: ViewStyle, size: number): number {
  return Math.min(Number(frame.borderRadius), size / 2) * PLATE_INSET_PER_RADIUS;
}

/** The guide's picture of a bird, or our own drawing where there is none or it cannot be loaded. */
export const SpeciesPicture = memo(function SpeciesPicture({
  species,
  size,
  prefer = 'illustration',
  style,
  onLoadEnd,
}: SpeciesPictureProps) {
  const { failedUrls, addFailedUrl } = useFailedUrls();
  const photo = prefer === 'photo' ? species.photoUrls[0] : undefined;
  // A plate is not legible at the size of a pin, so the drawing replaces a missing photo.
  const path = prefer === 'photo' ? photo : listPlateUrls(species)[0];
  const frame = StyleSheet.flatten<ViewStyle>([styles.frame, { width: size, height: size }, style]);

  if (!path || failedUrls.includes(path)) {
    return <SpeciesDrawing species={species} style={frame} onLoadEnd={onLoadEnd} />;
  }
  const url = guidePictureUrl(path, size);
  return (
    <View aria-hidden style={[!photo && { padding: getPlateInset(frame, size) }, frame]}>
      {photo && <BlurredBackdrop url={url} blurRadius={6} onLoadEnd={onLoadEnd} />}
      <Image
        source={url}
        recyclingKey={path}
        cachePolicy="memory-disk"
        accessibilityLabel=""
        contentFit="contain"
        onLoadEnd={onLoadEnd}
        onError={() => addFailedUrl(path)}
        style={styles.image}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.card,
  },
  image: { width: '100%', height: '100%' },
});
