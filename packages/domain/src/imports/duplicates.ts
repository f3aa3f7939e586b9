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

function appendToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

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
class PositionIndex {
  private readonly positionsByVoxel = new Map<string, LatLng[]>();

  addPosition(position: LatLng): void {
    const { x, y, z } = toVoxelSpace(position);
    appendToGroup(this.positionsByVoxel, `${Math.floor(x)},${Math.floor(y)},${Math.floor(z)}`, position);
  }

  hasPositionNear(position: LatLng): boolean {
    const { x, y, z } = toVoxelSpace(position);
    const isWithinRadius = (other: LatLng) => distanceKm(other, position) <= DUPLICATE_RADIUS_KM;
    for (const xIndex of getNearestIndexes(x)) {
      for (const yIndex of getNearestIndexes(y)) {
        for (const zIndex of getNearestIndexes(z)) {
          if (this.positionsByVoxel.get(`${xIndex},${yIndex},${zIndex}`)?.some(isWithinRadius)) return true;
        }
      }
    }
    return false;
  }
}

function groupByMinute<Item extends Occurrence>(occurrences: Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const occurrence of occurrences) appendToGroup(groups, getMinuteKey(occurrence), occurrence);
  return groups;
}

/** `rows` and `storedPositions` all have the same species and minute. */
function removeNearbyRows<Row extends LatLng>(rows: Row[], storedPositions: LatLng[] = []): Row[] {
  if (rows.length === 1 && storedPositions.length === 0) return rows;
  const index = new PositionIndex();
  for (const position of storedPositions) index.addPosition(position);
  const uniqueRows: Row[] = [];
  for (const row of rows) {
    if (index.hasPositionNear(row)) continue;
    index.addPosition(row);
    uniqueRows.push(row);
  }
  return uniqueRows;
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
  // Exact rows go first, so that one wins over an inexact row of the same day in any file order.
  const storedByMinute = groupByMinute(storedSightings.filter(hasExactPosition));
  const uniqueRows: Row[] = [...groupByMinute(rows.filter(hasExactPosition))].flatMap(([minuteKey, group]) =>
    removeNearbyRows(group, storedByMinute.get(minuteKey)),
  );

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
