import type { SpeciesFacts } from '../contracts/species.ts';
import species from './data/species.json' with { type: 'json' };

/** The taxa as shipped, in taxonomic order. The server's copy, which content editors change, prevails. */
export const BUNDLED_SPECIES = species as readonly SpeciesFacts[];
