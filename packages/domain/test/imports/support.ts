import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { BUNDLED_SPECIES } from '../../src/catalogue/species.ts';
import { ImportFileError, readImportFile, type ReadOptions } from '../../src/imports/index.ts';

/** Later than every date in the fixtures. */
export const NOW = new Date('2027-01-01T12:00:00Z');

export const readFixture = (fileName: string) =>
  readFileSync(new URL(`../fixtures/imports/${fileName}`, import.meta.url));

export const readContent = (content: string | Uint8Array, options: Partial<ReadOptions> = {}) =>
  readImportFile(typeof content === 'string' ? Buffer.from(content) : content, {
    sourceKind: 'recordingSiteA',
    catalogue: BUNDLED_SPECIES,
    now: NOW,
    ...options,
  });

export async function readRows(content: string | Uint8Array, options?: Partial<ReadOptions>) {
  return (await readContent(content, options)).rows;
}

/** Returns the problem for which `content` is rejected, or undefined if it is accepted. */
export async function findProblem(content: string | Uint8Array) {
  try {
    await readContent(content);
    return undefined;
  } catch (error) {
    if (error instanceof ImportFileError) return error.problem;
    throw error;
  }
}

const DEFAULT_CELLS = {
  id: '1',
  date: '2020-06-15',
  time: '08:00:00',
  'species name': 'Blauwe Reiger',
  'scientific name': 'Ardea cinerea',
  'species group': 'Vogels',
  number: '1',
  sex: 'U',
  location: 'Utrecht - Griftpark',
  lat: '52.1',
  lng: '5.1',
  notes: '',
  'is certain': 'True',
  obscurity: '0',
};
type CellOverrides = Partial<typeof DEFAULT_CELLS>;

/** Builds a Waarneming.nl file with one row per element of `rows`. Each row gets a unique id by default. */
export const createCsv = (rows: CellOverrides[], config?: Papa.UnparseConfig) =>
  Papa.unparse(
    rows.map((cells, index) => ({ ...DEFAULT_CELLS, id: String(index + 1), ...cells })),
    config,
  );

/** Parses one row. A valid second row keeps the file from being rejected as a whole. */
export async function readRow(cells: CellOverrides) {
  const [row] = await readRows(createCsv([cells, { date: '2001-01-01' }]));
  return row;
}
