import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { DATA_DIRECTORY, readCsvFile, writeCsvFile, writeFileAtomically } from '../content/data-files.ts';
import { LOGIT_COUNT } from './model-shape.ts';
import type { Vector } from './vector-math.ts';

export const TABLE_DIRECTORY = join(DATA_DIRECTORY, 'recognition');

const SPECIES_MAP_FILE = 'species-map.csv';
/** Little-endian float32, `LOGIT_COUNT` values a row. Row 0 is the centre. */
const MATRIX_FILE = 'prototypes.f32';
const FLOAT_BYTES = Float32Array.BYTES_PER_ELEMENT;
const ROW_BYTES = LOGIT_COUNT * FLOAT_BYTES;

export interface TableEntry {
  sciName: string;
  /** The classifier's outputs for this species; empty if the classifier was not trained on it. */
  labelIndexes: number[];
  /** The normalized mean embedding of the reference photos; null without any. */
  prototype: Vector | null;
  referencePhotoCount: number;
}

export interface PrototypeTable {
  /** The mean of the normalized logits of all reference photos. */
  centre: Vector;
  entries: TableEntry[];
}

const speciesMapRowSchema = z.object({
  sciName: z.string().min(1),
  labelIndexes: z.string().regex(/^(\d+( \d+)*)?$/),
  prototypeRow: z.string().regex(/^\d*$/),
  referencePhotos: z.coerce.number().int(),
});

function decodeRow(matrix: Buffer, rowIndex: number): Vector {
  const row = new Float32Array(LOGIT_COUNT);
  for (let column = 0; column < LOGIT_COUNT; column++) {
    row[column] = matrix.readFloatLE(rowIndex * ROW_BYTES + column * FLOAT_BYTES);
  }
  return row;
}

function encodeRow(row: Vector): Buffer {
  const bytes = Buffer.alloc(ROW_BYTES);
  row.forEach((value, column) => bytes.writeFloatLE(value, column * FLOAT_BYTES));
  return bytes;
}

export async function readPrototypeTable(directory = TABLE_DIRECTORY): Promise<PrototypeTable> {
  const matrix = await readFile(join(directory, MATRIX_FILE));
  const rows = await readCsvFile(join(directory, SPECIES_MAP_FILE), speciesMapRowSchema);
  return {
    centre: decodeRow(matrix, 0),
    entries: rows.map(({ sciName, labelIndexes, prototypeRow, referencePhotos }) => ({
      sciName,
      labelIndexes: labelIndexes ? labelIndexes.split(' ').map(Number) : [],
      prototype: prototypeRow ? decodeRow(matrix, Number(prototypeRow)) : null,
      referencePhotoCount: referencePhotos,
    })),
  };
}

export async function writePrototypeTable(
  directory: string,
  { centre, entries }: PrototypeTable,
): Promise<void> {
  const matrixRows = [centre, ...entries.flatMap(({ prototype }) => (prototype ? [prototype] : []))];
  await writeFileAtomically(join(directory, MATRIX_FILE), Buffer.concat(matrixRows.map(encodeRow)));
  await writeCsvFile(
    join(directory, SPECIES_MAP_FILE),
    entries.map(({ sciName, labelIndexes, prototype, referencePhotoCount }) => ({
      sciName,
      labelIndexes: labelIndexes.join(' '),
      prototypeRow: prototype ? matrixRows.indexOf(prototype) : '',
      referencePhotos: referencePhotoCount,
    })),
  );
}
