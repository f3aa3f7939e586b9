import { normalizeVector, subtractVectors, type Vector } from './vector-math.ts';

/** Shifts `logits` to mean 0 and scales them to length 1. */
export function normalizeLogits(logits: Vector): Vector {
  const mean = logits.reduce((sum, value) => sum + value, 0) / logits.length;
  return normalizeVector(logits.map((value) => value - mean));
}

/** A unit vector for comparing photos. Subtracting `centre` removes what all bird photos have in common. */
export function computeEmbedding(logits: Vector, centre: Vector): Vector {
  return normalizeVector(subtractVectors(normalizeLogits(logits), centre));
}
