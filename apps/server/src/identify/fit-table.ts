import { computeEmbedding, normalizeLogits } from './embedding.ts';
import type { PrototypeTable } from './prototype-table.ts';
import { averageVectors, normalizeVector, type Vector } from './vector-math.ts';

/** The classifier's output for one labelled photo. */
export interface Sample {
  sciName: string;
  logits: Vector;
}

/** Replaces or adds the prototypes of the species in `samples`. The centre and all other entries stay. */
export function updateTable({ centre, entries }: PrototypeTable, samples: Sample[]): PrototypeTable {
  const entriesByName = new Map(entries.map((entry) => [entry.sciName, entry]));
  for (const sciName of new Set(samples.map((sample) => sample.sciName))) {
    const embeddings = samples
      .filter((sample) => sample.sciName === sciName)
      .map(({ logits }) => computeEmbedding(logits, centre));
    entriesByName.set(sciName, {
      sciName,
      labelIndexes: entriesByName.get(sciName)?.labelIndexes ?? [],
      prototype: normalizeVector(averageVectors(embeddings)),
      referencePhotoCount: embeddings.length,
    });
  }
  return { centre, entries: [...entriesByName.values()] };
}

/** Fits the centre and all prototypes on `samples` alone. Only the classifier's labels are taken from `table`. */
export function refitTable(table: PrototypeTable, samples: Sample[]): PrototypeTable {
  const speciesCount = new Set(samples.map(({ sciName }) => sciName)).size;
  if (speciesCount < 2)
    throw new Error(`A refit needs photos of at least 2 species, but got ${speciesCount}`);

  const centre = averageVectors(samples.map(({ logits }) => normalizeLogits(logits)));
  const entries = table.entries
    .filter(({ labelIndexes }) => labelIndexes.length > 0)
    .map((entry) => ({ ...entry, prototype: null, referencePhotoCount: 0 }));
  return updateTable({ centre, entries }, samples);
}
