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

export interface StoredOccurrence extends Occurrence {
  id: string;
  /** The values that an imported sighting had before the user edited it. */
  origin?: Occurrence | null;
}

/** The half-open interval [`startMs`, `endMs`) in which a sighting of the species can be a duplicate. */
export interface MatchWindow {
  speciesId: string;
  startMs: number;
  endMs: number;
}

export interface Match<Row, Stored> {
  row: Row;
  sighting: Stored;
}

/** A row that only repeats another row is in none of the arrays. */
export interface MatchResult<Row, Stored> {
  uniqueRows: Row[];
  duplicates: Match<Row, Stored>[];
  /** Duplicates with an exact position, whose stored sighting was imported without one. */
  refinements: Match<Row, Stored>[];
}

const DUPLICATE_RADIUS_KM = 0.1;
const VOXEL_SIZE_KM = 2 * DUPLICATE_RADIUS_KM;

const getMinuteKey = ({ speciesId, observedAtMs }: Occurrence) =>
  `${speciesId}|${Math.floor(observedAtMs / MINUTE_MS)}`;
const getDayKey = ({ speciesId, observedAtMs }: Occurrence) => `${speciesId}|${amsterdamDay(observedAtMs)}`;

export const hasExactPosition = <Item extends Occurrence>(occurrence: Item): occurrence is Item & LatLng =>
  occurrence.lat !== null && occurrence.lng !== null && !occurrence.isPositionEstimated;

const getOrigin = (sighting: StoredOccurrence) => sighting.origin ?? sighting;

export const hasEditedTime = (sighting: StoredOccurrence) =>
  sighting.observedAtMs !== getOrigin(sighting).observedAtMs;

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
class PositionIndex<Item extends LatLng> {
  private readonly itemsByVoxel = new Map<string, Item[]>();

  addItem(item: Item): void {
    const { x, y, z } = toVoxelSpace(item);
    appendToGroup(this.itemsByVoxel, `${Math.floor(x)},${Math.floor(y)},${Math.floor(z)}`, item);
  }

  findItemNear(position: LatLng): Item | undefined {
    const { x, y, z } = toVoxelSpace(position);
    const isWithinRadius = (other: LatLng) => distanceKm(other, position) <= DUPLICATE_RADIUS_KM;
    for (const xIndex of getNearestIndexes(x)) {
      for (const yIndex of getNearestIndexes(y)) {
        for (const zIndex of getNearestIndexes(z)) {
          const item = this.itemsByVoxel.get(`${xIndex},${yIndex},${zIndex}`)?.find(isWithinRadius);
          if (item) return item;
        }
      }
    }
    return undefined;
  }
}

function groupByKey<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  return groups;
}

const indexByDay = <Item extends Occurrence>(occurrences: readonly Item[]) =>
  new Map(occurrences.map((occurrence) => [getDayKey(occurrence), occurrence]));

/** `rows` and `sightings` all have the same species and minute. */
function matchByDistance<Row extends LatLng, Stored extends LatLng>(rows: Row[], sightings: Stored[] = []) {
  const duplicates: Match<Row, Stored>[] = [];
  if (rows.length === 1 && sightings.length === 0) return { uniqueRows: rows, duplicates };
  const sightingIndex = new PositionIndex<Stored>();
  for (const sighting of sightings) sightingIndex.addItem(sighting);
  const rowIndex = new PositionIndex<Row>();
  const uniqueRows: Row[] = [];
  for (const row of rows) {
    const sighting = sightingIndex.findItemNear(row);
    if (sighting) {
      duplicates.push({ row, sighting });
    } else if (!rowIndex.findItemNear(row)) {
      rowIndex.addItem(row);
      uniqueRows.push(row);
    }
  }
  return { uniqueRows, duplicates };
}

/** Sorts rows by how near they are to the time and position that the user set, and then by time. */
function createRowComparator(sighting: StoredOccurrence) {
  const getTimeGap = (row: Occurrence) =>
    hasEditedTime(sighting) ? Math.abs(row.observedAtMs - sighting.observedAtMs) : 0;
  const getDistance = (row: LatLng) => (hasExactPosition(sighting) ? distanceKm(row, sighting) : 0);
  return (a: Occurrence & LatLng, b: Occurrence & LatLng) =>
    getTimeGap(a) - getTimeGap(b) || getDistance(a) - getDistance(b) || a.observedAtMs - b.observedAtMs;
}

/** Pairs each of `sightings` with a different one of `exactRows` that has its species and day, or its origin's. */
function findRefinements<Row extends Occurrence & LatLng, Stored extends StoredOccurrence>(
  exactRows: Row[],
  sightings: Stored[],
): Match<Row, Stored>[] {
  if (sightings.length === 0) return [];
  const rowsByDay = groupByKey(exactRows, getDayKey);
  const refinements: Match<Row, Stored>[] = [];
  for (const sighting of sightings) {
    const dayRows = rowsByDay.get(getDayKey(sighting)) ?? rowsByDay.get(getDayKey(getOrigin(sighting)));
    const row = dayRows?.sort(createRowComparator(sighting)).shift();
    if (row) refinements.push({ row, sighting });
  }
  return refinements;
}

/** Returns the distinct windows whose stored sightings `matchDuplicates` needs for `rows`. */
export function listMatchWindows(rows: readonly Occurrence[]): MatchWindow[] {
  const speciesIdsByDay = new Map<string, string[]>();
  for (const { speciesId, observedAtMs } of rows)
    appendToGroup(speciesIdsByDay, amsterdamDay(observedAtMs), speciesId);
  return [...speciesIdsByDay].flatMap(([day, speciesIds]) => {
    const startMs = startOfAmsterdamDay(day).getTime();
    const endMs = startOfAmsterdamDay(addDays(day, 1)).getTime();
    return [...new Set(speciesIds)].map((speciesId) => ({ speciesId, startMs, endMs }));
  });
}

/**
 * Compares `rows` with the stored `sightings`, with their origins and with each other. Two exact positions match on
 * species, minute and 100 m; any other pair on species and Amsterdam day.
 */
export function matchDuplicates<Row extends Occurrence, Stored extends StoredOccurrence>(
  rows: readonly Row[],
  sightings: readonly Stored[],
): MatchResult<Row, Stored> {
  const sightingVersions = sightings.flatMap((sighting) =>
    sighting.origin ? [sighting, { ...sighting, ...sighting.origin }] : [sighting],
  );

  // Exact rows go first, so that one wins over an inexact row of the same day in any file order.
  const sightingsByMinute = groupByKey(sightingVersions.filter(hasExactPosition), getMinuteKey);
  const minuteResults = [...groupByKey(rows.filter(hasExactPosition), getMinuteKey)].map(
    ([minuteKey, group]) => matchByDistance(group, sightingsByMinute.get(minuteKey)),
  );
  const duplicates: Match<Row, Stored>[] = minuteResults.flatMap((result) => result.duplicates);
  const unmatchedRows = minuteResults.flatMap((result) => result.uniqueRows);

  const matchedIds = new Set(duplicates.map(({ sighting }) => sighting.id));
  const refinements = findRefinements(
    unmatchedRows,
    sightings.filter((sighting) => !hasExactPosition(getOrigin(sighting)) && !matchedIds.has(sighting.id)),
  );
  const refiningRows = new Set(refinements.map(({ row }) => row));
  const uniqueRows: Row[] = unmatchedRows.filter((row) => !refiningRows.has(row));

  const inexactRows = rows.filter((row) => !hasExactPosition(row));
  if (inexactRows.length === 0) return { uniqueRows, duplicates, refinements };
  const sightingsByDay = indexByDay(sightingVersions);
  const uniqueDayKeys = new Set(uniqueRows.map(getDayKey));
  for (const row of inexactRows) {
    const dayKey = getDayKey(row);
    const sighting = sightingsByDay.get(dayKey);
    if (sighting) duplicates.push({ row, sighting });
    else if (!uniqueDayKeys.has(dayKey)) uniqueRows.push(row);
    uniqueDayKeys.add(dayKey);
  }
  return { uniqueRows, duplicates, refinements };
}
