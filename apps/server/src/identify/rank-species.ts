import { speciesIdOf } from '@kievit/domain';
import { MAX_CANDIDATES, type Identification } from '@kievit/domain/identify';
import { computeEmbedding } from './embedding.ts';
import type { PrototypeTable, TableEntry } from './prototype-table.ts';
import { computeDotProduct, computeSoftmax, type Vector } from './vector-math.ts';

/** One set for each kind of evidence that a species has. They put the three kinds of score on one scale. */
const SCORE_WEIGHTS = {
  labelAndPrototype: { logProbability: 0.93, similarity: 8.31, bias: 0 },
  labelOnly: { logProbability: 1.58, similarity: 0, bias: 6.91 },
  prototypeOnly: { logProbability: 0, similarity: 14.41, bias: -4.91 },
};
const PRIOR_BY_RARITY: Record<number, number> = { 1: 1, 2: 0.7, 3: 0.4, 4: 0.2, 5: 0.1 };
/** Keeps the logarithm finite at probability 0. */
const EPSILON = 1e-12;
const CONFIDENCE_THRESHOLD = 0.8;

function selectWeights({ labelIndexes, prototype }: TableEntry) {
  if (!prototype) return SCORE_WEIGHTS.labelOnly;
  return labelIndexes.length > 0 ? SCORE_WEIGHTS.labelAndPrototype : SCORE_WEIGHTS.prototypeOnly;
}

/** Returns the likeliest species for `logits`, among those that are in both `table` and `speciesById`. */
export function rankSpecies(
  logits: Vector,
  table: PrototypeTable,
  speciesById: ReadonlyMap<string, { rarity: number }>,
): Identification {
  const labelProbabilities = computeSoftmax([...logits]);
  const embedding = computeEmbedding(logits, table.centre);

  function computeScore(entry: TableEntry, rarity: number): number {
    const weights = selectWeights(entry);
    const probability = entry.labelIndexes.reduce((sum, index) => sum + (labelProbabilities[index] ?? 0), 0);
    const similarity = entry.prototype ? computeDotProduct(embedding, entry.prototype) : 0;
    return (
      weights.logProbability * Math.log(probability + EPSILON) +
      weights.similarity * similarity +
      weights.bias +
      Math.log(PRIOR_BY_RARITY[rarity] ?? 1)
    );
  }

  const scoredSpecies = table.entries.flatMap((entry) => {
    const speciesId = speciesIdOf(entry.sciName);
    const species = speciesById.get(speciesId);
    return species ? [{ speciesId, score: computeScore(entry, species.rarity) }] : [];
  });
  const confidences = computeSoftmax(scoredSpecies.map(({ score }) => score));
  const items = scoredSpecies
    .map(({ speciesId }, index) => ({ speciesId, confidence: confidences[index] ?? 0 }))
    .sort((left, right) => right.confidence - left.confidence)
    .slice(0, MAX_CANDIDATES);
  const isConfident = items.some(({ confidence }) => confidence >= CONFIDENCE_THRESHOLD);
  return { items, verdict: isConfident ? 'confident' : 'unsure' };
}
