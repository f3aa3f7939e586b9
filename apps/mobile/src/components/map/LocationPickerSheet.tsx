import {
  boundsAround,
  distanceKm,
  isInNetherlands,
  NETHERLANDS,
  type Bounds,
  type LatLng,
} from '@kievit/domain';
import { searchPlaces } from '@kievit/domain/catalogue';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, Icon, SearchField, Sheet, Text } from '@/components/ui';
import { useDelayedValue } from '@/hooks/useDelayedValue';
import { useWatchPosition } from '@/hooks/useWatchPosition';
import { getBoundsCenter } from '@/lib/map-geometry';
import { nameLocation, type NamedLocation } from '@/lib/sighting-draft';
import type { MapHandle } from '@/platform/map';
import { parts } from '@/platform/parts';
import { useLocation } from '@/services/location';
import { space } from '@/theme';
import { LocateButton } from './LocateButton';
import { PlaceList } from './PlaceList';

interface LocationPickerProps {
  /** Read when the sheet opens. With null, the picker starts at the latest fix or shows the whole country. */
  initialPosition: LatLng | null;
  onPick: (location: NamedLocation) => void;
}

const VIEW_RADIUS_KM = 1.2;
/** On a wider view the pin is too imprecise to be confirmed. */
const MAX_VIEW_WIDTH_KM = 60;
/** Maps snap their centre to pixels. A shift below this fraction of the view's width is not a move. */
const MIN_MOVE_FRACTION = 0.005;
const PIN_ICON_SIZE = 48;
/** The distance from the pin icon's centre to its tip. */
const PIN_TIP_OFFSET = 19;

function PickerFooter({
  location,
  onPick,
}: { location: NamedLocation | null } & Pick<LocationPickerProps, 'onPick'>) {
  const { t } = useTranslation('map');
  const fallbackName = location && isInNetherlands(location) ? t('picker.unnamed') : t('picker.abroad');
  return (
    <Column gap={12} style={styles.footer}>
      <Column gap={2} aria-live="polite" style={styles.summary}>
        <Text type="section" numberOfLines={1}>
          {location ? (location.placeName ?? fallbackName) : t('picker.unchosen')}
        </Text>
        <Text type="secondary" color="quiet">
          {location ? t('picker.hint') : t('picker.zoomIn')}
        </Text>
      </Column>
      <Button
        label={t('picker.confirm')}
        disabled={!location}
        onPress={() => {
          if (location) onPick(location);
        }}
      />
    </Column>
  );
}

function LocationPicker({ initialPosition, onPick }: LocationPickerProps) {
  const { Map } = parts();
  const { t } = useTranslation('map');
  const mapRef = useRef<MapHandle>(null);
  // Read once, so that a late fix never moves the pin.
  const [startPosition] = useState(() => initialPosition ?? useLocation.getState().fix);
  const [location, setLocation] = useState(() => startPosition && nameLocation(startPosition));
  const [isZoomedOut, setIsZoomedOut] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useDelayedValue(searchText.trim());
  const places = useMemo(() => (query ? searchPlaces(query) : null), [query]);
  useWatchPosition();

  function movePin(target: NamedLocation) {
    setLocation(target);
    setIsZoomedOut(false);
    setSearchText('');
    mapRef.current?.fitBounds(boundsAround(target, VIEW_RADIUS_KM));
  }

  function handleBoundsChange(bounds: Bounds) {
    const center = getBoundsCenter(bounds);
    const widthKm = 2 * distanceKm(center, { lat: center.lat, lng: bounds.east });
    const isTooWide = widthKm > MAX_VIEW_WIDTH_KM;
    const hasMoved = !location || distanceKm(location, center) > widthKm * MIN_MOVE_FRACTION;
    setIsZoomedOut(isTooWide);
    if (hasMoved && !isTooWide) setLocation(nameLocation(center));
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('places.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <View style={styles.body}>
        <View style={styles.body}>
          <Map
            ref={mapRef}
            label={t('picker.label')}
            initialBounds={startPosition ? boundsAround(startPosition, VIEW_RADIUS_KM) : NETHERLANDS}
            onBoundsChange={handleBoundsChange}
          />
          <View style={[StyleSheet.absoluteFill, styles.pin]}>
            <Icon name="pin" size={PIN_ICON_SIZE} color="card" fill="azureText" />
          </View>
          <LocateButton onLocate={(position) => movePin(nameLocation(position))} style={styles.locate} />
        </View>
        <PickerFooter location={isZoomedOut ? null : location} onPick={onPick} />
        {places && (
          <View style={StyleSheet.absoluteFill}>
            <PlaceList
              places={places}
              onSelect={({ lat, lng, name }) => movePin({ lat, lng, placeName: name })}
            />
          </View>
        )}
      </View>
    </>
  );
}

/** A map under a fixed pin, with a search of the bundled place list. It closes after `onPick`. */
export function LocationPickerSheet({
  isOpen,
  onClose,
  title,
  initialPosition,
  onPick,
}: LocationPickerProps & { isOpen: boolean; onClose: () => void; title: string }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} height={0.92}>
      <LocationPicker
        initialPosition={initialPosition}
        onPick={(location) => {
          onPick(location);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: 12 },
  body: { flex: 1, overflow: 'hidden' },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    transform: [{ translateY: -PIN_TIP_OFFSET }],
  },
  locate: { position: 'absolute', top: 12, right: 12 },
  footer: { paddingHorizontal: space.gutter, paddingVertical: 12 },
  summary: { paddingHorizontal: 8 },
});
