import { StyleSheet, View } from 'react-native';
import { useSpecies } from '@/hooks/useCatalogue';
import { listPlateUrls } from '@/lib/species-pictures';
import { colors, radius, space } from '@/theme';
import { SpeciesPicture } from './SpeciesPicture';

export const HERO_PICTURE_SIZE = 380;

interface SpeciesHeroPictureProps {
  speciesId: string;
  /** The height at the top that overlaid controls cover. */
  topInset?: number;
}

/** The large picture of a sighting or report that has no photo. */
export function SpeciesHeroPicture({ speciesId, topInset = space.grid }: SpeciesHeroPictureProps) {
  const species = useSpecies(speciesId);
  const hasPlate = listPlateUrls(species).length > 0;
  return (
    <View style={styles.frame}>
      <SpeciesPicture
        species={species}
        size={HERO_PICTURE_SIZE}
        style={[styles.picture, { paddingTop: topInset }, hasPlate && styles.plate]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1.12,
    overflow: 'hidden',
    isolation: 'isolate',
    borderRadius: radius.photo,
    backgroundColor: colors.cream,
  },
  picture: { position: 'absolute', width: '100%', height: '100%', paddingBottom: space.margin },
  // Tinted, because a white plate would merge with the white card that overlaps it.
  plate: { mixBlendMode: 'multiply' },
});
