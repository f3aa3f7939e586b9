/** The entry point of the worker thread. It imports neither NestJS nor sharp, so that it starts quickly. */
import { workerData } from 'node:worker_threads';
import type { PhotoViews } from './model-shape.ts';
import type { ModelWeights } from './model-weights.ts';
import { loadNetworks, type Networks } from './networks.ts';
import type { Vector } from './vector-math.ts';

let networks: Networks | undefined;

/** Returns the logits, or null if the photo shows no bird. */
export default async function inferLogits(views: PhotoViews): Promise<Vector | null> {
  // Loading inside the task makes a load failure reject that task.
  networks ??= await loadNetworks(workerData as ModelWeights);
  return (await networks.hasBird(views)) ? networks.computeLogits(views) : null;
}
