import { loadAndCompile, Tensor, type CompiledModel } from '@litertjs/core';
import { startLiteRt } from './litert-runtime.ts';
import { INPUT_SIZE, type PhotoViews } from './model-shape.ts';
import type { ModelWeights } from './model-weights.ts';
import { averageVectors, type Vector } from './vector-math.ts';

/** Where the classifier's file stores the index of its output tensor, as a little-endian uint32. */
const OUTPUT_INDEX_OFFSET = 3_504_456;
const LOGITS_TENSOR = { index: 170, scale: 0.08244847506284714, zeroPoint: 80 };

/** The ImageNet classes that are birds, as inclusive index ranges. */
const BIRD_CLASS_RANGES = [
  { first: 8, last: 25 },
  { first: 81, last: 101 },
  { first: 128, last: 147 },
];
const PROBABILITY_SCALE = 1 / 256;
const MIN_BIRD_PROBABILITY = 0.05;

export interface Networks {
  hasBird(views: PhotoViews): Promise<boolean>;
  /** The classifier's logits, averaged over the views. */
  computeLogits(views: PhotoViews): Promise<Vector>;
}

/** Returns a copy whose output is the logits. The published output, a uint8 softmax, is 0 for nearly all classes. */
function exposeLogits(classifierWeights: Uint8Array): Uint8Array {
  const copy = new Uint8Array(classifierWeights);
  new DataView(copy.buffer).setUint32(OUTPUT_INDEX_OFFSET, LOGITS_TENSOR.index, true);
  return copy;
}

/** Returns the quantized output. Tensors live in WebAssembly memory, which is not garbage-collected. */
async function runModel(model: CompiledModel, pixels: Uint8Array): Promise<Vector> {
  const input = new Tensor(new Uint8Array(pixels), [1, INPUT_SIZE, INPUT_SIZE, 3]);
  let output: Tensor | undefined;
  try {
    [output] = await model.run(input);
    if (!output) throw new Error('model.run returned no output tensor');
    return Float32Array.from(await output.data());
  } finally {
    input.delete();
    output?.delete();
  }
}

/** Inference blocks the calling thread. */
export async function loadNetworks(weights: ModelWeights): Promise<Networks> {
  await startLiteRt();
  const classifier = await loadAndCompile(exposeLogits(weights.classifier), { accelerator: 'wasm' });
  const birdDetector = await loadAndCompile(weights.birdDetector, { accelerator: 'wasm' });

  return {
    async hasBird({ centre }) {
      const output = await runModel(birdDetector, centre);
      const birdOutputs = BIRD_CLASS_RANGES.flatMap(({ first, last }) => [
        ...output.subarray(first, last + 1),
      ]);
      return birdOutputs.reduce((sum, value) => sum + value, 0) * PROBABILITY_SCALE >= MIN_BIRD_PROBABILITY;
    },

    async computeLogits({ full, centre, mirroredCloseUp }) {
      const outputs: Vector[] = [];
      for (const view of [full, centre, mirroredCloseUp]) outputs.push(await runModel(classifier, view));
      return averageVectors(outputs).map((value) => (value - LOGITS_TENSOR.zeroPoint) * LOGITS_TENSOR.scale);
    },
  };
}
