import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { SpeciesDrawing } from '@/components/species/SpeciesDrawing';
import { Row } from '@/components/ui';
import { colors, radius, shadows } from '@/theme';

const BIRDS = {
  bluethroat: { id: 'luscinia-svecica', group: 'thrushes' },
  blueTit: { id: 'cyanistes-caeruleus', group: 'tits' },
  goldfinch: { id: 'carduelis-carduelis', group: 'finches' },
  kingfisher: { id: 'alcedo-atthis', group: 'woodpeckers' },
  owl: { id: 'tyto-alba', group: 'owls' },
  robin: { id: 'erithacus-rubecula', group: 'thrushes' },
} as const;

const MAX_RADAR_SIZE = 280;
const MIN_RADAR_SIZE = 130;
/** The height that the location screen needs for its text, buttons and insets. */
const LOCATION_CONTENT_HEIGHT = 530;
const RING_DIAMETERS = ['100%', '68%', '36%'] as const;

interface BirdDiscProps {
  bird: keyof typeof BIRDS;
  size: number;
  style?: StyleProp<ViewStyle>;
}

function BirdDisc({ bird, size, style }: BirdDiscProps) {
  return <SpeciesDrawing species={BIRDS[bird]} style={[styles.disc, { width: size, height: size }, style]} />;
}

export function FlockArtwork() {
  const size = Math.min(150, useWindowDimensions().height * 0.18);
  return (
    <Row gap={0} justify="center">
      <BirdDisc bird="blueTit" size={size * 0.72} />
      <BirdDisc bird="robin" size={size} style={styles.middleDisc} />
      <BirdDisc bird="owl" size={size * 0.72} />
    </Row>
  );
}

/** Renders nothing on a short screen, where it would push the privacy line under the buttons. */
export function RadarArtwork() {
  const size = Math.min(MAX_RADAR_SIZE, useWindowDimensions().height - LOCATION_CONTENT_HEIGHT);
  if (size < MIN_RADAR_SIZE) return null;
  return (
    <View style={[styles.radar, { width: size, height: size }]}>
      {RING_DIAMETERS.map((diameter) => (
        <View key={diameter} style={[styles.ring, { width: diameter, height: diameter }]} />
      ))}
      <View style={styles.position} />
      <BirdDisc bird="kingfisher" size={size * 0.36} style={[styles.pin, { top: '4%', right: '4%' }]} />
      <BirdDisc bird="bluethroat" size={size * 0.3} style={[styles.pin, { top: '26%', left: 0 }]} />
      <BirdDisc bird="goldfinch" size={size * 0.27} style={[styles.pin, { bottom: '5%', right: '20%' }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderWidth: 3, borderColor: colors.card, borderRadius: radius.pill, boxShadow: shadows.floating },
  middleDisc: { zIndex: 1, marginHorizontal: -14 },
  radar: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.sky, opacity: 0.22 },
  position: {
    width: 24,
    height: 24,
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.azure,
    boxShadow: shadows.floating,
  },
  pin: { position: 'absolute' },
});
