import {
  foldedWords,
  speciesName,
  type Language,
  type SpeciesFacts,
  type SpeciesGroup,
} from '@kievit/domain';
import { isPresentInMonth } from '@kievit/domain/guide';

export interface SpeciesFilters {
  group: SpeciesGroup | null;
  seenStatus: 'seen' | 'unseen' | null;
  isWished: boolean;
  isPresentThisMonth: boolean;
}

export const NO_FILTERS: SpeciesFilters = {
  group: null,
  seenStatus: null,
  isWished: false,
  isPresentThisMonth: false,
};

interface FilterContext {
  wishedIds: ReadonlySet<string>;
  seenIds: Pick<ReadonlySet<string>, 'has'>;
  /** 1–12. */
  month: number;
}

/** The species that pass every active filter, in their original order. */
export function filterSpecies<Item extends SpeciesFacts>(
  items: readonly Item[],
  { group, seenStatus, isWished, isPresentThisMonth }: SpeciesFilters,
  { wishedIds, seenIds, month }: FilterContext,
): Item[] {
  return items.filter((species) => {
    if (group && species.group !== group) return false;
    if (isWished && !wishedIds.has(species.id)) return false;
    if (seenStatus === 'seen' && !seenIds.has(species.id)) return false;
    if (seenStatus === 'unseen' && seenIds.has(species.id)) return false;
    return !isPresentThisMonth || isPresentInMonth(species, month);
  });
}

export const SORT_ORDERS = ['frequency', 'taxonomy', 'name'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export function sortSpecies<Item extends SpeciesFacts>(
  items: readonly Item[],
  order: SortOrder,
  { month, language }: { month: number; language: Language },
): Item[] {
  const getSortKey = {
    frequency: (species: Item) => -(species.monthlyPct[month - 1] ?? 0),
    taxonomy: (species: Item) => species.taxonOrder,
    // Precomputed keys replace `localeCompare`, which is a slow native call on Hermes.
    name: (species: Item) => foldedWords(speciesName(species, language)).join(' '),
  }[order];
  return items
    .map((species) => ({ species, key: getSortKey(species) }))
    .sort((a, b) => {
      if (a.key === b.key) return a.species.taxonOrder - b.species.taxonOrder;
      return a.key < b.key ? -1 : 1;
    })
    .map(({ species }) => species);
}
