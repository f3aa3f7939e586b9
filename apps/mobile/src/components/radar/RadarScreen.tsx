import type { LatLng } from '@kievit/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ADD_BUTTON_SIZE, AddSightingButton } from '@/components/log/AddSightingButton';
import { useMapCamera } from '@/components/map/useMapCamera';
import { FormPreloader } from '@/components/sighting-form/FormPreloader';
import { useWatchPosition } from '@/hooks/useWatchPosition';
import { space } from '@/theme';
import { MapControls } from './MapControls';
import { PlaceBar } from './PlaceBar';
import { PlaceSheet } from './PlaceSheet';
import { ConnectionBanner, EmptyBanner, LocationBanner } from './RadarBanners';
import { RadarFilters } from './RadarFilters';
import { RadarMap } from './RadarMap';
import { RadarSheet } from './RadarSheet';
import { RadiusButton } from './RadiusButton';
import { getRangeBounds, useRadarBounds } from './useRadarBounds';
import { useRadarData } from './useRadarData';
import { useRadarSettings } from './useRadarSettings';

/** The gap above the sheet in which the map draws its logo or legal notice. */
const ATTRIBUTION_HEIGHT = 30;
const ADD_BUTTON_TOAST_OFFSET = 56;
/** Estimates that hold until the first layout. */
const INITIAL_HEIGHT = { toolbar: 112, sheetPeek: 68 };

export function RadarScreen() {
  useWatchPosition();
  const insets = useSafeAreaInsets();
  const settings = useRadarSettings();
  const data = useRadarData(settings);
  const [isListOpen, setIsListOpen] = useState(false);
  const [isPlaceSheetOpen, setIsPlaceSheetOpen] = useState(false);
  const [toolbar, setToolbar] = useState({
    height: insets.top + INITIAL_HEIGHT.toolbar,
    hasPermissionBanner: false,
  });
  const [peekHeight, setPeekHeight] = useState(INITIAL_HEIGHT.sheetPeek);
  // The permission banner comes and goes with a camera move, which is repeated for the new padding.
  const camera = useMapCamera(useRadarBounds(settings, data), toolbar.hasPermissionBanner);
  const controlsBottom = peekHeight + ATTRIBUTION_HEIGHT;

  function openPlaceSheet() {
    setIsPlaceSheetOpen(true);
  }

  function handleToggleNationwide() {
    if (settings.mode === 'nearby') settings.setMode('nationwide');
    else if (settings.canShowNearby) settings.setMode('nearby');
    else openPlaceSheet();
  }

  function handleLocate(position: LatLng) {
    settings.selectPlace(null);
    camera.fitBounds(getRangeBounds(position, settings.radiusKm));
  }

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <RadarMap
          settings={settings}
          items={data.result?.items}
          camera={camera}
          padding={{ top: toolbar.height, bottom: peekHeight }}
          controlsHeight={ATTRIBUTION_HEIGHT + ADD_BUTTON_SIZE}
        />
        <MapControls
          bottom={controlsBottom}
          isNationwide={settings.mode === 'nationwide'}
          onToggleNationwide={handleToggleNationwide}
          onLocate={handleLocate}
        />
        {!isListOpen && (
          <AddSightingButton
            toastOffset={ADD_BUTTON_TOAST_OFFSET}
            style={[styles.addButton, { bottom: controlsBottom }]}
          />
        )}
      </View>
      <View
        style={[styles.toolbar, { paddingTop: insets.top + 8 }]}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0)
            setToolbar({ height: layout.height, hasPermissionBanner: !settings.canShowNearby });
        }}
      >
        <PlaceBar place={settings.place} onSearch={openPlaceSheet} onClear={() => settings.selectPlace(null)}>
          {settings.mode === 'nearby' && <RadiusButton settings={settings} />}
        </PlaceBar>
        <RadarFilters settings={settings} />
        <LocationBanner settings={settings} onChoosePlace={openPlaceSheet} />
        {(!isListOpen || data.result) && <ConnectionBanner data={data} />}
        {!isListOpen && settings.canShowNearby && <EmptyBanner settings={settings} data={data} />}
      </View>
      <RadarSheet
        settings={settings}
        data={data}
        isOpen={isListOpen}
        onOpenChange={setIsListOpen}
        peekHeight={peekHeight}
        onPeekHeightChange={setPeekHeight}
      />
      <PlaceSheet
        isOpen={isPlaceSheetOpen}
        onClose={() => setIsPlaceSheetOpen(false)}
        onSelect={settings.selectPlace}
      />
      <FormPreloader />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  toolbar: { pointerEvents: 'box-none' },
  addButton: { position: 'absolute', right: space.gutter },
});
