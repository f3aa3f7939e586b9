import { PLACES, type Place } from '@kievit/domain/catalogue';
import { divIcon, marker, type Map as Leaflet, type Marker } from 'leaflet';
import { hasOverlap, type Rect } from '@/lib/map-geometry';

const PANE_NAME = 'labels';
const CITY_POPULATION = 100_000;
/** Nature areas and islands rank as towns with these populations. */
const EQUIVALENT_POPULATION = { nature: 5000, island: 30_000 };
const LABEL_BOX = { characterWidth: 6.5, margin: 24, height: 34 };

function getPriority({ kind, population }: Place): number {
  return kind === 'town' ? population : EQUIVALENT_POPULATION[kind];
}

function getMinPriority(zoom: number): number {
  if (zoom < 8) return 45_000;
  if (zoom < 9.5) return 15_000;
  return zoom < 10.5 ? 4000 : 0;
}

const PLACES_BY_PRIORITY = [...PLACES].sort((a, b) => getPriority(b) - getPriority(a));

/** Returns the highest-priority places in and around the view whose labels do not overlap. */
function selectLabelledPlaces(map: Leaflet): Set<Place> {
  const bounds = map.getBounds().pad(0.25);
  const minPriority = getMinPriority(map.getZoom());
  const places = new Set<Place>();
  const occupiedRects: Rect[] = [];
  for (const place of PLACES_BY_PRIORITY) {
    if (getPriority(place) < minPriority) break;
    if (!bounds.contains([place.lat, place.lng])) continue;
    const { x, y } = map.project(place);
    const width = place.name.length * LABEL_BOX.characterWidth + LABEL_BOX.margin;
    const rect = { x: x - width / 2, y, width, height: LABEL_BOX.height };
    if (occupiedRects.some((occupied) => hasOverlap(occupied, rect))) continue;
    occupiedRects.push(rect);
    places.add(place);
  }
  return places;
}

function createLabel(place: Place): Marker {
  // map.css renders data-name, so that map labels are not part of the page's text, as on a native map.
  const element = document.createElement('span');
  element.dataset.name = place.name;
  element.dataset.kind = place.kind === 'town' && place.population >= CITY_POPULATION ? 'city' : place.kind;
  return marker(place, {
    icon: divIcon({ html: element, className: 'place-label', iconSize: [0, 0] }),
    pane: PANE_NAME,
    interactive: false,
    keyboard: false,
  });
}

/** Labels `map` from the bundled place list, and updates the labels after every camera move. */
export function addPlaceLabels(map: Leaflet): void {
  map.createPane(PANE_NAME).ariaHidden = 'true';
  const labels = new Map<Place, Marker>();
  map.on('moveend', () => {
    const places = selectLabelledPlaces(map);
    for (const [place, label] of labels) {
      if (places.has(place)) continue;
      label.remove();
      labels.delete(place);
    }
    for (const place of places) {
      if (!labels.has(place)) labels.set(place, createLabel(place).addTo(map));
    }
  });
}
