import { backdropOf, drawSpecies } from '@kievit/artwork';
import type { SpeciesFacts } from '@kievit/domain';
import { startTransition, useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Artwork } from '@/components/ui';

interface SpeciesDrawingProps {
  species: Pick<SpeciesFacts, 'id' | 'group'>;
  /** Must size the frame. */
  style: StyleProp<ViewStyle>;
  /** Called once the bird is mounted. */
  onLoadEnd?: () => void;
}

/** Our own vector drawing of a species on its pastel background. It needs no network. */
export function SpeciesDrawing({ species, style, onLoadEnd }: SpeciesDrawingProps) {
  // A bird takes milliseconds to compute and about 30 native views, more than the rest of a list row. Like a
  // loaded image, it follows the row in a background render that a tap or a scroll can interrupt.
  const [drawnSpecies, setDrawnSpecies] = useState<typeof species>();
  useEffect(() => {
    startTransition(() => setDrawnSpecies(species));
  }, [species]);

  const isCurrent = drawnSpecies?.id === species.id;
  useEffect(() => {
    if (isCurrent) onLoadEnd?.();
  }, [isCurrent, onLoadEnd]);

  return (
    <View style={[styles.frame, style, { backgroundColor: backdropOf(species.id, species.group) }]}>
      {drawnSpecies && (
        // A recycled row hides its previous bird instead of unmounting it, so that the views are reused.
        <View collapsable={false} style={[styles.bird, !isCurrent && styles.hidden]}>
          <Artwork drawing={drawSpecies(drawnSpecies.id, drawnSpecies.group)} width="100%" height="100%" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  bird: { width: '92%', height: '92%' },
  hidden: { opacity: 0 },
});
