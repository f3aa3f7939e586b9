import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Row } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { colors, radius, shadows } from '@/theme';
import { SpeciesPicture } from './SpeciesPicture';

const CENTER_PICTURE_SIZE = { regular: 128, shortScreen: 80 };
const SIDE_PICTURE_SCALE = 0.78;

function FanCard({
  speciesId,
  size,
  style,
}: {
  speciesId: string;
  size: number;
  style: StyleProp<ViewStyle>;
}) {
  const species = useSpecies(speciesId);
  return (
    <View style={[styles.card, style]}>
      <SpeciesPicture species={species} size={size} style={styles.picture} />
    </View>
  );
}

/** Three overlapping bird cards, as the picture of an empty state that introduces a feature. */
export function SpeciesFan({
  speciesIds: [leftId, centerId, rightId],
}: {
  speciesIds: readonly [string, string, string];
}) {
  const centerSize = useIsShortScreen() ? CENTER_PICTURE_SIZE.shortScreen : CENTER_PICTURE_SIZE.regular;
  const sideSize = Math.round(centerSize * SIDE_PICTURE_SCALE);
  return (
    <Row aria-hidden gap={0}>
      <FanCard speciesId={leftId} size={sideSize} style={styles.left} />
      <FanCard speciesId={centerId} size={centerSize} style={styles.center} />
      <FanCard speciesId={rightId} size={sideSize} style={styles.right} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 5, borderRadius: radius.card, backgroundColor: colors.card, boxShadow: shadows.card },
  picture: { borderRadius: radius.dialogButton },
  left: { marginTop: 16, transform: [{ rotate: '-8deg' }] },
  center: { zIndex: 1, marginHorizontal: -14 },
  // Drawings face left. Mirroring keeps this bird's head clear of the center card.
  right: { marginTop: 16, transform: [{ rotate: '8deg' }, { scaleX: -1 }] },
});
