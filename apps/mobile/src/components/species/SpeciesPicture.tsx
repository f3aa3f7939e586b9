import { backdropOf, drawSpecies } from '@kievit/artwork';
import type { SpeciesSummary } from '@kievit/domain';
import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Artwork } from '@/components/ui';
import { guidePictureUrl } from '@/services/api/species';
import { colors, radius } from '@/theme';

export interface SpeciesPictureProps {
  species: SpeciesSummary;
  /** The side of the square. With a `style` that sizes the frame, it only picks the resolution. */
  size: number;
  /** `photo` suits small round pins. Elsewhere a guide photo could pass for the observer's own. */
  prefer?: 'illustration' | 'photo';
  style?: StyleProp<ViewStyle>;
}

/** The guide's picture of a bird, or our own drawing where there is none or it cannot be loaded. */
export const SpeciesPicture = memo(function SpeciesPicture({
  species,
  size,
  prefer = 'illustration',
  style,
}: SpeciesPictureProps) {
  const [failedPath, setFailedPath] = useState<string>();
  const photo = prefer === 'photo' ? species.photoUrls[0] : undefined;
  // The server lists our drawing as an SVG; the app draws that one itself.
  const path = photo ?? species.illustrationUrls.find((url) => !url.endsWith('.svg'));
  const frame = [styles.frame, { width: size, height: size }, style];

  if (!path || path === failedPath) {
    return (
      <View style={[frame, { backgroundColor: backdropOf(species.id, species.group) }]}>
        <Artwork drawing={drawSpecies(species.id, species.group)} width="92%" height="92%" />
      </View>
    );
  }
  return (
    <View aria-hidden style={frame}>
      <Image
        source={guidePictureUrl(path, size)}
        recyclingKey={path}
        accessibilityLabel=""
        contentFit={photo ? 'cover' : 'contain'}
        onError={() => {
          setFailedPath(path);
        }}
        style={photo ? StyleSheet.absoluteFill : styles.plate}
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
  plate: { width: '94%', height: '94%' },
});
