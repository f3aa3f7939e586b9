import { divIcon, marker as createMarker, type Map as Leaflet } from 'leaflet';
import { memo, useEffect, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '@/platform/map';

/** Leaflet adds a marker's y coordinate to its z-index, so one level must exceed any map height. */
const Z_INDEX_STEP = 10_000;

/** Renders the marker's React content into a Leaflet marker through a portal. */
export const LeafletMarker = memo(function LeafletMarker({
  map,
  marker,
}: {
  map: Leaflet;
  marker: MapMarker;
}) {
  const { position, label, width, height, anchor, zIndex, content, onPress } = marker;
  const { lat, lng } = position;
  const [container] = useState(() => document.createElement('div'));
  const [layer] = useState(() =>
    createMarker([lat, lng], {
      icon: divIcon({ html: container, className: '', iconSize: [0, 0] }),
      interactive: onPress !== undefined,
      keyboard: false,
    }),
  );

  useLayoutEffect(() => {
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [layer, map]);

  useLayoutEffect(() => {
    layer.setLatLng([lat, lng]).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [layer, lat, lng, zIndex]);

  // Unlike the DOM's click event, Leaflet's does not fire at the end of a drag.
  useEffect(() => {
    layer.on('click', () => onPress?.());
    return () => {
      layer.off('click');
    };
  }, [layer, onPress]);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      tabIndex={onPress ? 0 : undefined}
      onKeyDown={({ key }) => {
        if (key === 'Enter' || key === ' ') onPress?.();
      }}
      style={{
        position: 'absolute',
        left: -width / 2,
        top: anchor === 'bottom' ? -height : -height / 2,
        width,
        height,
      }}
    >
      {content}
    </div>,
    container,
  );
});
