import { addDays, amsterdamDay, MINUTE_MS, startOfAmsterdamDay } from '../rules/amsterdam-time.ts';
import { distanceKm, EARTH_RADIUS_KM, toRadians, type LatLng } from '../rules/geo.ts';

/** The part of a sighting that duplicate matching compares. */
export interface Occurrence {
  speciesId: string;
  observedAtMs: number;
  lat: number | null;
  lng: number | null;
  isPositionEstimated?: boolean;
}

/** The half-open interval [`startMs`, `endMs`) in which a sighting of the species can be a duplicate. */
export interface MatchWindow {
  speciesId: string;
  startMs: number;
  endMs: number;
}

const DUPLICATE_RADIUS_KM = 0.1;
const VOXEL_SIZE_KM = 2 * DUPLICATE_RADIUS_KM;

const getMinuteStartMs = ({ observedAtMs }: Occurrence) => Math.floor(observedAtMs / MINUTE_MS) * MINUTE_MS;
const getMinuteKey = (occurrence: Occurrence) => `${occurrence.speciesId}|${getMinuteStartMs(occurrence)}`;
const getDayKey = ({ speciesId, observedAtMs }: Occurrence) => `${speciesId}|${amsterdamDay(observedAtMs)}`;

const hasExactPosition = <Item extends Occurrence>(occurrence: Item): occurrence is Item & LatLng =>
  occurrence.lat !== null && occurrence.lng !== null && !occurrence.isPositionEstimated;

/** Earth-centred Cartesian coordinates in voxels. Unlike degrees, they are uniform at the poles and at 180°. */
function toVoxelSpace({ lat, lng }: LatLng) {
  const radius = EARTH_RADIUS_KM / VOXEL_SIZE_KM;
  return {
    x: radius * Math.cos(toRadians(lat)) * Math.cos(toRadians(lng)),
    y: radius * Math.cos(toRadians(lat)) * Math.sin(toRadians(lng)),
    z: radius * Math.sin(toRadians(lat)),
  };
}

/** The two voxel indexes on one axis that lie within half a voxel of `coordinate`. */
const getNearestIndexes = (coordinate: number) => [Math.round(coordinate) - 1, Math.round(coordinate)];

/** A spatial hash, so that a lookup takes constant time when thousands of rows share a species and minute. */
class OccurrenceIndex {
  private readonly minuteKeys = new Set<string>();
  private readonly positionsByVoxel = new Map<string, LatLng[]>();

  addOccurrence(occurrence: Occurrence & LatLng): void {
    const minuteKey = getMinuteKey(occurrence);
    const { x, y, z } = toVoxelSpace(occurrence);
    const voxelKey = [minuteKey, Math.floor(x), Math.floor(y), Math.floor(z)].join('|');
    const positions = this.positionsByVoxel.get(voxelKey);
    if (positions) positions.push(occurrence);
    else this.positionsByVoxel.set(voxelKey, [occurrence]);
    this.minuteKeys.add(minuteKey);
  }

  hasDuplicate(occurrence: Occurrence & LatLng): boolean {
    const minuteKey = getMinuteKey(occurrence);
    if (!this.minuteKeys.has(minuteKey)) return false;
    const { x, y, z } = toVoxelSpace(occurrence);
    const isWithinRadius = (position: LatLng) => distanceKm(position, occurrence) <= DUPLICATE_RADIUS_KM;
    for (const xIndex of getNearestIndexes(x)) {
      for (const yIndex of getNearestIndexes(y)) {
        for (const zIndex of getNearestIndexes(z)) {
          const positions = this.positionsByVoxel.get([minuteKey, xIndex, yIndex, zIndex].join('|'));
          if (positions?.some(isWithinRadius)) return true;
        }
      }
    }
    return false;
  }
}

function getMatchWindow(row: Occurrence): MatchWindow {
  const { speciesId, observedAtMs } = row;
  if (hasExactPosition(row)) {
    const startMs = getMinuteStartMs(row);
    return { speciesId, startMs, endMs: startMs + MINUTE_MS };
  }
  const day = amsterdamDay(observedAtMs);
  return {
    speciesId,
    startMs: startOfAmsterdamDay(day).getTime(),
    endMs: startOfAmsterdamDay(addDays(day, 1)).getTime(),
  };
}

/** Returns the distinct windows whose stored sightings `removeDuplicates` needs for `rows`. */
export function listMatchWindows(rows: readonly Occurrence[]): MatchWindow[] {
  const rowsByWindow = new Map<string, Occurrence>();
  for (const row of rows) rowsByWindow.set(hasExactPosition(row) ? getMinuteKey(row) : getDayKey(row), row);
  return [...rowsByWindow.values()].map(getMatchWindow);
}

/**
 * Returns the rows that duplicate neither a stored sighting nor another returned row. A row with an exact
 * position matches on species, minute and 100 m; any other row on species and Amsterdam day.
 */
export function removeDuplicates<Row extends Occurrence>(
  rows: readonly Row[],
  storedSightings: readonly Occurrence[],
): Row[] {
  const uniqueRows: Row[] = [];
  const index = new OccurrenceIndex();
  for (const sighting of storedSightings.filter(hasExactPosition)) index.addOccurrence(sighting);
  // Exact rows go first, so that one wins over an inexact row of the same day in any file order.
  for (const row of rows.filter(hasExactPosition)) {
    if (index.hasDuplicate(row)) continue;
    index.addOccurrence(row);
    uniqueRows.push(row);
  }

  const inexactRows = rows.filter((row) => !hasExactPosition(row));
  if (inexactRows.length === 0) return uniqueRows;
  const dayKeys = new Set([...storedSightings, ...uniqueRows].map(getDayKey));
  for (const row of inexactRows) {
    const dayKey = getDayKey(row);
    if (!dayKeys.has(dayKey)) uniqueRows.push(row);
    dayKeys.add(dayKey);
  }
  return uniqueRows;
}
