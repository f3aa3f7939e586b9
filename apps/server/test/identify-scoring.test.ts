import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { speciesIdOf } from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import { identificationSchema } from '@kievit/domain/identify';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTempDirectory } from '../../../test/support/temp-directory.ts';
import { refitTable, updateTable } from '../src/identify/fit-table.ts';
import { listLabelledPhotos } from '../src/identify/labelled-photos.ts';
import { LOGIT_COUNT } from '../src/identify/model-shape.ts';
import {
  readPrototypeTable,
  writePrototypeTable,
  type PrototypeTable,
} from '../src/identify/prototype-table.ts';
import { rankSpecies } from '../src/identify/rank-species.ts';

const shippedTable = await readPrototypeTable();
const catalogue = new Map(BUNDLED_SPECIES.map((species) => [species.id, species]));

const findEntry = (table: PrototypeTable, sciName: string) =>
  table.entries.find((entry) => entry.sciName === sciName);

/** Logits that are high at `peakIndexes` and 0 elsewhere. */
const buildLogits = (...peakIndexes: number[]) =>
  Float32Array.from({ length: LOGIT_COUNT }, (_, index) => (peakIndexes.includes(index) ? 15 : 0));

async function createDirectory(files: string[] = []): Promise<string> {
  const directory = await createTempDirectory();
  for (const file of files) {
    await mkdir(dirname(join(directory, file)), { recursive: true });
    await writeFile(join(directory, file), '');
  }
  return directory;
}

describe('the shipped table', () => {
  it('names only species of the catalogue', () => {
    const sciNames = shippedTable.entries.map(({ sciName }) => sciName);
    expect(sciNames.filter((sciName) => !catalogue.has(speciesIdOf(sciName)))).toEqual([]);
  });

  it('has a label or a prototype for every species', () => {
    expect(
      shippedTable.entries.filter((entry) => !entry.prototype && entry.labelIndexes.length === 0),
    ).toEqual([]);
  });
});

describe('rankSpecies', () => {
  const twoTitTable: PrototypeTable = {
    centre: new Float32Array(LOGIT_COUNT),
    entries: [
      { sciName: 'Parus major', labelIndexes: [0], prototype: null, referencePhotoCount: 0 },
      { sciName: 'Cyanistes caeruleus', labelIndexes: [1], prototype: null, referencePhotoCount: 0 },
    ],
  };

  it('returns a valid response in descending confidence for any logits', () => {
    const logitsArbitrary = fc.uint8Array({ minLength: LOGIT_COUNT, maxLength: LOGIT_COUNT });
    fc.assert(
      fc.property(logitsArbitrary, (bytes) => {
        const logits = Float32Array.from(bytes, (value) => value / 10);
        const { items } = identificationSchema.parse(rankSpecies(logits, shippedTable, catalogue));
        expect(items).toEqual(items.toSorted((left, right) => right.confidence - left.confidence));
      }),
      { numRuns: 20 },
    );
  });

  it('is confident when one label dominates', () => {
    expect(rankSpecies(buildLogits(1), twoTitTable, catalogue)).toMatchObject({
      verdict: 'confident',
      items: [{ speciesId: 'cyanistes-caeruleus' }, { speciesId: 'parus-major' }],
    });
  });

  it('is unsure when two labels are equal', () => {
    expect(rankSpecies(buildLogits(0, 1), twoTitTable, catalogue).verdict).toBe('unsure');
  });

  it('prefers the commoner of two equal species', () => {
    const editedCatalogue = new Map<string, { rarity: number }>(catalogue).set('parus-major', { rarity: 5 });
    const { items } = rankSpecies(buildLogits(0, 1), twoTitTable, editedCatalogue);
    expect(items[0]?.speciesId).toBe('cyanistes-caeruleus');
  });

  it('omits a species that is no longer in the catalogue', () => {
    const { items } = rankSpecies(buildLogits(1), twoTitTable, new Map([['parus-major', { rarity: 1 }]]));
    expect(items.map(({ speciesId }) => speciesId)).toEqual(['parus-major']);
  });
});

describe('fitting', () => {
  // The classifier has no label for either species.
  const samples = [
    { sciName: 'Oxyura leucocephala', logits: buildLogits(10, 11, 964) },
    { sciName: 'Oxyura leucocephala', logits: buildLogits(10, 12, 964) },
    { sciName: 'Cygnus melancoryphus', logits: buildLogits(20, 21, 964) },
  ];

  it('recognizes a species from its reference photos alone', () => {
    const table = refitTable({ ...shippedTable, entries: [] }, samples);
    expect(rankSpecies(buildLogits(20, 22, 964), table, catalogue).items[0]?.speciesId).toBe(
      'cygnus-melancoryphus',
    );
  });

  it('keeps only the labels of a species without photos in a refit', () => {
    const table = refitTable(shippedTable, samples);
    expect(findEntry(table, 'Cygnus olor')).toMatchObject({ labelIndexes: [817], prototype: null });
  });

  it('keeps the prototype of a species without photos in an update', () => {
    const table = updateTable(shippedTable, samples);
    expect(findEntry(table, 'Cygnus olor')).toEqual(findEntry(shippedTable, 'Cygnus olor'));
  });

  it('rejects a refit on one species', () => {
    expect(() => refitTable(shippedTable, samples.slice(0, 2))).toThrow('at least 2 species');
  });

  it('reads back the table that it wrote', async () => {
    const directory = await createDirectory();
    const table = refitTable(shippedTable, samples);
    await writePrototypeTable(directory, table);
    expect(await readPrototypeTable(directory)).toEqual(table);
  });
});

describe('listLabelledPhotos', () => {
  it.each(['parus-major-12.jpg', 'parus-major/IMG_1.JPG', 'Parus major/2026/a.webp'])(
    'labels %s',
    async (file) => {
      expect(await listLabelledPhotos(await createDirectory([file]))).toMatchObject([
        { sciName: 'Parus major' },
      ]);
    },
  );

  it('rejects a label that matches no species', async () => {
    await expect(listLabelledPhotos(await createDirectory(['dodo-1.jpg']))).rejects.toThrow('dodo-1.jpg');
  });

  it('rejects a directory without photos', async () => {
    await expect(listLabelledPhotos(await createDirectory(['notes.txt']))).rejects.toThrow('contains no');
  });
});
