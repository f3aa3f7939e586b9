export type Vector = Float32Array;

export function computeDotProduct(left: Vector, right: Vector): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += (left[index] ?? 0) * (right[index] ?? 0);
  return sum;
}

export function subtractVectors(left: Vector, right: Vector): Vector {
  return left.map((value, index) => value - (right[index] ?? 0));
}

export function averageVectors(vectors: Vector[]): Vector {
  return Float32Array.from(
    { length: vectors[0]?.length ?? 0 },
    (_, index) => vectors.reduce((sum, vector) => sum + (vector[index] ?? 0), 0) / vectors.length,
  );
}

/** Scales `vector` to length 1. */
export function normalizeVector(vector: Vector): Vector {
  const norm = Math.sqrt(computeDotProduct(vector, vector));
  if (norm === 0) throw new RangeError('Cannot normalize a vector with norm 0');
  return vector.map((value) => value / norm);
}

export function computeSoftmax(scores: readonly number[]): number[] {
  // Subtracting the maximum prevents overflow and does not change the result.
  const maximum = Math.max(...scores);
  const exponentials = scores.map((score) => Math.exp(score - maximum));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}
