import type { LatLng } from '@kievit/domain';

export interface MapSighting extends LatLng {
  id: string;
  speciesId: string;
  observedAt: string;
  count: number | null;
  placeName: string | null;
  photoId: string | null;
  /** The end of the callout's last line: the observer's name or the source. */
  sourceLabel: string;
}
