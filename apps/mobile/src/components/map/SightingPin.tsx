import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { Icon } from '@/components/ui';
import { RedrawMarkerContext } from '@/platform/map';
import { colors, radius, shadows } from '@/theme';
import { ClusterBadge } from './ClusterBadge';
import { PIN_DIAMETER, PIN_TAIL_HEIGHT, type CalloutText } from './pin-layout';
import { PinCallout } from './PinCallout';

interface SightingPinProps {
  speciesId: string;
  photoId: string | null;
  isWished?: boolean;
  isNeverSeen?: boolean;
  /** Above 1, the pin represents a cluster. */
  itemCount?: number;
  callout?: CalloutText;
}

const RING_WIDTH = 3;

/** Marker content: a round picture whose tail ends at the bottom centre of the marker's box. */
export const SightingPin = memo(function SightingPin({
  speciesId,
  photoId,
  isWished,
  isNeverSeen,
  itemCount = 1,
  callout,
}: SightingPinProps) {
  const redrawMarker = use(RedrawMarkerContext);
  return (
    <View style={styles.box}>
      {callout && <PinCallout text={callout} />}
      <View style={styles.ring}>
        <View style={styles.tail} />
        <SightingPicture
          sighting={{ speciesId, photoId }}
          size={PIN_DIAMETER - 2 * RING_WIDTH}
          prefer="photo"
          onLoadEnd={redrawMarker}
          style={styles.picture}
        />
        {isNeverSeen && (
          <View style={[styles.mark, styles.neverSeenMark]}>
            <Icon name="sparkle" size={12} color="card" fill="card" />
          </View>
        )}
        {isWished && (
          <View style={[styles.mark, styles.wishMark]}>
            <Icon name="star" size={15} color="amberText" fill="amber" />
          </View>
        )}
      </View>
      {itemCount > 1 && <ClusterBadge itemCount={itemCount} />}
    </View>
  );
});

const styles = StyleSheet.create({
  box: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'flex-end' },
  ring: {
    marginBottom: PIN_TAIL_HEIGHT,
    padding: RING_WIDTH,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tail: {
    position: 'absolute',
    bottom: -5,
    alignSelf: 'center',
    width: 14,
    height: 14,
    borderRadius: 2,
    backgroundColor: colors.card,
    transform: [{ rotate: '45deg' }],
  },
  picture: { borderRadius: radius.pill },
  mark: {
    position: 'absolute',
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  neverSeenMark: { top: -2, left: -3, backgroundColor: colors.azureText },
  wishMark: { right: -3, bottom: -1, backgroundColor: colors.card },
});
