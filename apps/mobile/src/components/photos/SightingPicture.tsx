import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpeciesPicture, type SpeciesPictureProps } from '@/components/species/SpeciesPicture';
import { useSpecies } from '@/hooks/useCatalogue';
import { photoSource } from '@/services/api/photos';
import { colors, radius } from '@/theme';

interface SightingPictureProps extends Omit<SpeciesPictureProps, 'species'> {
  /** `localPhotoUri` is a photo that still waits in the outbox. */
  sighting: { speciesId: string; photoId: string | null; localPhotoUri?: string | null };
}

const LARGEST_SMALL_PHOTO = 220;

/** The observer's photo, or else a picture of the species. */
export function SightingPicture({
  sighting: { speciesId, photoId, localPhotoUri },
  ...picture
}: SightingPictureProps) {
  const species = useSpecies(speciesId);
  const { size, style, onLoadEnd } = picture;
  const [failedUri, setFailedUri] = useState<string>();
  const source = useMemo(() => {
    if (localPhotoUri) return { uri: localPhotoUri };
    return photoId ? photoSource(photoId, size > LARGEST_SMALL_PHOTO ? 'full' : 'small') : null;
  }, [localPhotoUri, photoId, size]);

  if (!source || source.uri === failedUri) return <SpeciesPicture species={species} {...picture} />;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, style]}>
      <Image
        source={source}
        recyclingKey={source.uri}
        accessibilityLabel=""
        onLoadEnd={onLoadEnd}
        onError={() => {
          setFailedUri(source.uri);
        }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.thumbnail, backgroundColor: colors.hairline },
});
