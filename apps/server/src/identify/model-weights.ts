import { join } from 'node:path';
import { readModelSources, readVerifiedFile } from '../content/content-sources.ts';

export const WEIGHT_FILES = {
  classifier: 'mobilenet_v2_1.0_224_inat_bird_quant.tflite',
  birdDetector: 'mobilenet_v2_1.0_224_quant.tflite',
};

export type ModelWeights = Record<keyof typeof WEIGHT_FILES, Uint8Array>;

export class MissingWeightsError extends Error {}

/** Verifies the checksums, because the prototypes and the logits offset are valid for these exact files only. */
export async function readModelWeights(contentDirectory: string): Promise<ModelWeights> {
  const sources = await readModelSources();

  async function readWeightFile(file: string): Promise<Uint8Array> {
    const path = join(contentDirectory, 'model', file);
    const source = sources.find((candidate) => candidate.file === file);
    const bytes = source && (await readVerifiedFile(path, source.sha256));
    if (!bytes)
      throw new MissingWeightsError(`${path} is missing or fails its checksum; run npm run content:fetch`);
    return bytes;
  }

  return {
    classifier: await readWeightFile(WEIGHT_FILES.classifier),
    birdDetector: await readWeightFile(WEIGHT_FILES.birdDetector),
  };
}
