import { z } from 'zod';
import { speciesIdSchema } from '../contracts/species.ts';

export const MAX_CANDIDATES = 3;

const candidateSchema = z
  .object({
    speciesId: speciesIdSchema,
    confidence: z.number().min(0).max(1).describe('Sums to 1 over all species that the model covers'),
  })
  .meta({ id: 'Candidate' });
export type Candidate = z.infer<typeof candidateSchema>;

export const identificationSchema = z
  .object({
    items: z
      .array(candidateSchema)
      .max(MAX_CANDIDATES)
      .describe('Highest confidence first; empty for noBird'),
    verdict: z.enum(['confident', 'unsure', 'noBird']),
  })
  .meta({ id: 'Identification' });
export type Identification = z.infer<typeof identificationSchema>;
