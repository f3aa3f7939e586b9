import type { UnmatchedName } from '@kievit/domain/imports';

export type TaxonNames = Pick<UnmatchedName, 'sourceName' | 'commonName'>;

/** Birders recognize the common name sooner than the scientific one. */
export const getTaxonLabel = ({ commonName, sourceName }: TaxonNames) => commonName || sourceName;
