import type { LatLng } from '@kievit/domain';
export interface MapSighting extends LatLng {
  id: string;
  speciesId: string;
  observedAt: string;
  count: number | null;
  placeName: string | null;
  photoId: string | null;
  /** The callout's last line: the observer's name or the source. */
  sourceLabel: string;
}
export function SightingsMap(_props: {
  label: string;
  sightings: MapSighting[];
  onSelect: (sighting: MapSighting) => void;
}) {
  return null;
}
