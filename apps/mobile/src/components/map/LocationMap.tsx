import { boundsAround, CELL_REACH_KM, type LatLng } from '@kievit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Row, Sheet, Text, Touchable } from '@/components/ui';
import { useIsAfterFirstFrame } from '@/hooks/useHasElapsed';
import { formatCoordinates } from '@/lib/format-coordinates';
import { openDirections } from '@/lib/open-directions';
import type { MapMarker } from '@/platform/map';
import { parts } from '@/platform/parts';
import { colors, radius, shadows, space } from '@/theme';
import { circleColors } from '@/theme/map-colors';
import { PIN_SIZE } from './pin-layout';
import { MARKER_Z_INDEX } from './position-marker';
import { SightingPin } from './SightingPin';
import { useMapCamera } from './useMapCamera';

interface LocationMapProps {
  position: LatLng;
  /** `position` is the centre of a 1 km grid cell, so an area is drawn in place of a pin. */
  rounded?: boolean;
  speciesId: string;
  placeName?: string | null;
}

const VIEW_RADIUS_KM = 1.6;

function PositionMap({
  position,
  rounded,
  speciesId,
  isInteractive,
}: LocationMapProps & { isInteractive: boolean }) {
  const { Map } = parts();
  const { t } = useTranslation('map');
  const { attachMap, targetBounds } = useMapCamera(boundsAround(position, VIEW_RADIUS_KM));
  const area = { center: position, radiusKm: CELL_REACH_KM, ...circleColors.roundedArea };
  const pin: MapMarker = {
    id: speciesId,
    position,
    label: t('spot.title'),
    ...PIN_SIZE,
    anchor: 'bottom',
    zIndex: MARKER_Z_INDEX.pin,
    content: <SightingPin speciesId={speciesId} photoId={null} />,
  };
  return (
    <Map
      ref={attachMap}
      label={t('spot.label')}
      initialBounds={targetBounds}
      isInteractive={isInteractive}
      markers={rounded ? [] : [pin]}
      circle={rounded ? area : undefined}
    />
  );
}

function DirectionsRow({ position, rounded }: LocationMapProps) {
  const { t } = useTranslation('map');
  return (
    <Row style={styles.directions}>
      <Text type="secondary" color="quiet" selectable={!rounded} style={styles.fill}>
        {rounded ? t('spot.rounded') : formatCoordinates(position, 5)}
      </Text>
      <Button
        small
        look="soft"
        icon="direction"
        label={t('spot.directions')}
        onPress={() => openDirections(position)}
      />
    </Row>
  );
}

/** A card with a static map of one position. A tap opens an interactive map in a sheet. */
export function LocationMap(props: LocationMapProps) {
  const { t } = useTranslation('map');
  const [isEnlarged, setIsEnlarged] = useState(false);
  // Creating the map view would delay the first frame of the screen.
  const isAfterFirstFrame = useIsAfterFirstFrame();
  return (
    <View style={styles.card}>
      <View style={styles.preview}>
        {isAfterFirstFrame && <PositionMap {...props} isInteractive={false} />}
        <Touchable label={t('spot.enlarge')} onPress={() => setIsEnlarged(true)} style={styles.enlarge}>
          <View style={styles.enlargeIcon}>
            <Icon name="scan" size={18} />
          </View>
        </Touchable>
      </View>
      <DirectionsRow {...props} />
      <Sheet
        isOpen={isEnlarged}
        onClose={() => setIsEnlarged(false)}
        title={props.placeName || t('spot.title')}
        height={0.9}
      >
        <View style={styles.fill}>
          <PositionMap {...props} isInteractive />
        </View>
        <DirectionsRow {...props} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  preview: { height: 190 },
  enlarge: { flex: 1, alignItems: 'flex-end', padding: 10 },
  enlargeIcon: {
    padding: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  directions: { paddingLeft: space.card, paddingRight: 10, paddingVertical: 10 },
});
