import { isEscape, type SpeciesFacts, type SpeciesStatus } from '../contracts/species.ts';

type Occurrence = Pick<SpeciesFacts, 'monthlyPct' | 'status' | 'rarity'>;

/** A species on at least this percentage of a month's checklists is present, however high its peak is. */
const MIN_CHECKLIST_PCT = 0.15;
/** A scarce species is present in the months that reach this fraction of its own peak. */
const MIN_FRACTION_OF_PEAK = 0.25;
/** The fallback for taxa without `monthlyPct`, which are mostly subspecies. */
const MONTHS_BY_STATUS: Partial<Record<SpeciesStatus, number[]>> = {
  winter: [11, 12, 1, 2, 3],
  summer: [4, 5, 6, 7, 8],
  passage: [4, 5, 9, 10],
};

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

/** The frequency in `month` (1–12) as a fraction of the species' peak month; 0 without data. */
export function getRelativePresence({ monthlyPct }: Pick<Occurrence, 'monthlyPct'>, month: number): number {
  const pct = monthlyPct[month - 1] ?? 0;
  return pct > 0 ? pct / Math.max(...monthlyPct) : 0;
}

export function findPeakMonth(species: Pick<Occurrence, 'monthlyPct'>): number | undefined {
  return MONTHS.find((month) => getRelativePresence(species, month) === 1);
}

/** Vagrants and escapes have no season: one much-visited individual can dominate their `monthlyPct`. */
export function isIrregular(species: Occurrence): boolean {
  return species.status.includes('vagrant') || isEscape(species);
}

/** Whether the species can be expected in the Netherlands in `month` (1–12). */
export function isPresentInMonth(species: Occurrence, month: number): boolean {
  if (species.status.includes('resident')) return true;
  if (isIrregular(species)) return false;
  if (species.monthlyPct.length === 0) {
    return species.status.some((status) => MONTHS_BY_STATUS[status]?.includes(month));
  }
  return (
    (species.monthlyPct[month - 1] ?? 0) >= MIN_CHECKLIST_PCT ||
    getRelativePresence(species, month) >= MIN_FRACTION_OF_PEAK
  );
}
