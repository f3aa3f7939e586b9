import { backdropOf, drawSpecies } from '@kievit/artwork';
import type { SpeciesFacts } from '@kievit/domain';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Artwork } from '@/components/ui';

interface SpeciesDrawingProps {
  species: Pick<SpeciesFacts, 'id' | 'group'>;
  /** Must size the frame. */
  style: StyleProp<ViewStyle>;
}

/** Our own vector drawing of a species on its pastel background. It needs no network. */
export function SpeciesDrawing({ species: { id, group }, style }: SpeciesDrawingProps) {
  return (
    <View style={[styles.frame, style, { backgroundColor: backdropOf(id, group) }]}>
      <Artwork drawing={drawSpecies(id, group)} width="92%" height="92%" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
