.kievit-map {
  position: absolute;
  inset: 0;
  z-index: 0;
}

.kievit-map.leaflet-container {
  background: #eef0e6;
}

/* Above the range circle (400) and below the pins (600). */
.kievit-map .leaflet-labels-pane {
  z-index: 450;
}

.place-label span::before {
  content: attr(data-name);
  position: absolute;
  transform: translate(-50%, -50%);
  white-space: nowrap;
  font:
    11px Inter_400Regular,
    sans-serif;
  color: #4d4d4d;
  -webkit-text-stroke: 3px rgb(255 255 255 / 75%);
  paint-order: stroke;
}

.place-label span[data-kind='city']::before {
  font:
    12px Inter_600SemiBold,
    sans-serif;
  color: #333;
}

.place-label span[data-kind='nature']::before,
.place-label span[data-kind='island']::before {
  font-family: Inter_400Regular_Italic, sans-serif;
  color: #35602f;
}

.kievit-map .leaflet-marker-icon.leaflet-interactive:active {
  opacity: 0.6;
}

.map-credit {
  position: absolute;
  left: 16px;
  margin-bottom: 4px;
  padding: 1px 6px;
  border-radius: 8px;
  background: rgb(255 255 255 / 80%);
  font:
    9px/13px Inter_400Regular,
    sans-serif;
  color: #4d4d4d;
  text-decoration: none;
}
