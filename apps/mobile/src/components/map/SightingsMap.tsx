import { NETHERLANDS } from '@kievit/domain';
import { getEnclosingBounds, scaleBounds } from '@/lib/map-geometry';
import type { MapPadding } from '@/platform/map';
import { ClusteredMap } from './ClusteredMap';
import type { MapSighting } from './map-sighting';
import { useMapCamera } from './useMapCamera';

interface SightingsMapProps<Item> {
  label: string;
  /** By descending priority: a cluster shows the picture of its first member. */
  sightings: readonly Item[];
  onSelect: (sighting: Item) => void;
  padding?: MapPadding;
}

const MARGIN_KM = 1.5;
/** Leaves room for the outermost pins. */
const MARGIN_FACTOR = 1.3;

/** A clustered map that fills its parent and fits its camera to `sightings`. */
export function SightingsMap<Item extends MapSighting>(props: SightingsMapProps<Item>) {
  const { sightings } = props;
  const camera = useMapCamera(
    sightings.length > 0 ? scaleBounds(getEnclosingBounds(sightings, MARGIN_KM), MARGIN_FACTOR) : NETHERLANDS,
  );
  return <ClusteredMap camera={camera} {...props} />;
}
