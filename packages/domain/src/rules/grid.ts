import { toRadians, type LatLng } from './geo.ts';

// Cell numbers are stored in the database, so a change to any of these takes a migration.
const ROW_DEGREES = 0.009;
const ROW_OFFSET = 10_001;
const COLUMN_OFFSET = 20_001;
const COLUMNS_PER_ROW = 2 * COLUMN_OFFSET + 1;

/** No point is further than this from the centre of its cell. */
export const CELL_REACH_KM = 0.71;

/** Columns widen towards the poles, so that a cell is 1 km square abroad too. */
const columnDegrees = (row: number) =>
  ROW_DEGREES / Math.max(0.01, Math.cos(toRadians((row + 0.5) * ROW_DEGREES)));
const cellNumber = (row: number, column: number) =>
  (row + ROW_OFFSET) * COLUMNS_PER_ROW + column + COLUMN_OFFSET;
const toFiveDecimals = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

/** The number of the 1 km grid cell that holds the point. */
export function cellOf({ lat, lng }: LatLng): number {
  const row = Math.floor(lat / ROW_DEGREES);
  return cellNumber(row, Math.floor(lng / columnDegrees(row)));
}

export function cellCentre(cell: number): LatLng {
  const row = Math.floor(cell / COLUMNS_PER_ROW) - ROW_OFFSET;
  const column = (cell % COLUMNS_PER_ROW) - COLUMN_OFFSET;
  return {
    lat: toFiveDecimals((row + 0.5) * ROW_DEGREES),
    lng: toFiveDecimals((column + 0.5) * columnDegrees(row)),
  };
}

export const roundToGrid = (point: LatLng) => cellCentre(cellOf(point));

/** The privacy zone: the two nearest cells in each of the two nearest rows, so at least 500 m all round. */
export function homeZoneCells({ lat, lng }: LatLng): number[] {
  const twoNearest = (position: number) => [Math.round(position) - 1, Math.round(position)];
  return twoNearest(lat / ROW_DEGREES).flatMap((row) =>
    twoNearest(lng / columnDegrees(row)).map((column) => cellNumber(row, column)),
  );
}
