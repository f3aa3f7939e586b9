import type { SpeciesFacts } from '../contracts/species.ts';
import { foldedWords, foldName } from '../rules/name-search.ts';
import type { SkipReason } from './contracts.ts';

export type NamedSpecies = Pick<SpeciesFacts, 'id' | 'sciName' | 'nameNl' | 'nameEn' | 'aliases'>;

export type SpeciesMatch = { species: NamedSpecies; reason: null } | { species: null; reason: SkipReason };
export type SpeciesMatcher = (scientificName: string, commonName: string) => SpeciesMatch;

/** Older exports use the key's scientific name for the value, so only the common name tells them apart. */
const SPLIT_SPECIES_IDS = new Map([['cecropis-daurica', 'cecropis-rufula']]);

const UNIDENTIFIED = /\b(sp|spp|spec|indet|onbekend)\b/i;
const HYBRID_SEPARATOR = /\s[x×]\s/i;
const DOMESTIC = /domestic/i;

/** Removes qualifiers such as `(Domestic type)` and `[europaeus Group]`. */
const removeQualifiers = (name: string) => name.replace(/\([^)]*\)|\[[^\]]*\]/g, ' ').trim();
const getBinomial = (scientificName: string) => foldedWords(scientificName).slice(0, 2).join(' ');

/** True for `Luscinia svecica cyanecula/namnetum`, false for `Anser fabalis/serrirostris`. */
function isWithinOneSpecies(scientificName: string, separator: RegExp | string): boolean {
  const [firstTaxon = '', ...otherTaxa] = removeQualifiers(scientificName).split(separator);
  const isOtherSpecies = (taxon: string) =>
    /^\s*[A-Z]/.test(taxon) && getBinomial(taxon) !== getBinomial(firstTaxon);
  return foldedWords(firstTaxon).length > 2 && !otherTaxa.some(isOtherSpecies);
}

/** Returns why the names do not denote a single species, or null if they may. */
function classifyNonSpecies(scientificName: string, commonName: string): SkipReason | null {
  const name = removeQualifiers(scientificName || commonName);
  if (HYBRID_SEPARATOR.test(name) && !isWithinOneSpecies(scientificName, HYBRID_SEPARATOR)) return 'hybrid';
  if (UNIDENTIFIED.test(name)) return 'spuh';
  if (name.includes('/') && !isWithinOneSpecies(scientificName, '/')) return 'slash';
  return null;
}

/**
 * Unrelated birds share common names: eBird's Black Vulture is Coragyps atratus, not Aegypius monachus.
 * A taxonomic rename keeps the genus or an epithet, so one shared word confirms a match on a common name.
 */
function hasSharedWord(scientificName: string, species: NamedSpecies): boolean {
  const knownWords = [species.sciName, ...species.aliases].flatMap(foldedWords);
  return foldedWords(scientificName).some((word) => knownWords.includes(word));
}

const isPrimaryName = (name: string, { nameNl, nameEn }: NamedSpecies) =>
  [nameNl, nameEn].map(foldName).includes(foldName(name));

function indexByName(catalogue: readonly NamedSpecies[]): Map<string, NamedSpecies> {
  const index = new Map<string, NamedSpecies>();
  const addNames = (getNames: (species: NamedSpecies) => string[]) => {
    for (const species of catalogue) {
      for (const key of getNames(species).map(foldName)) {
        if (key && !index.has(key)) index.set(key, species);
      }
    }
  };
  addNames(({ sciName }) => [sciName]);
  addNames(({ aliases }) => aliases);
  addNames(({ nameNl, nameEn }) => [nameNl, nameEn]);
  return index;
}

/** Matches exact names only: the scientific name, then the common name, then the parent species. */
export function createSpeciesMatcher(catalogue: readonly NamedSpecies[]): SpeciesMatcher {
  const index = indexByName(catalogue);
  const findByName = (name: string) => index.get(foldName(name));

  function findExactMatch(scientificName: string, commonName: string): NamedSpecies | undefined {
    const species = findByName(scientificName || commonName);
    const byCommonName = findByName(commonName);
    const isOutdatedName = species && byCommonName && SPLIT_SPECIES_IDS.get(species.id) === byCommonName.id;
    return isOutdatedName ? byCommonName : species;
  }

  function findByCommonName(scientificName: string, commonName: string): NamedSpecies | undefined {
    const species = findByName(commonName);
    const isConfirmed =
      species && (isPrimaryName(commonName, species) || hasSharedWord(scientificName, species));
    return isConfirmed ? species : undefined;
  }

  function matchNames(scientificName: string, commonName: string): SpeciesMatch {
    const exactMatch = findExactMatch(scientificName, commonName);
    if (exactMatch) return { species: exactMatch, reason: null };
    const reason = classifyNonSpecies(scientificName, commonName);
    if (reason) return { species: null, reason };

    const parentName = scientificName ? getBinomial(scientificName) : removeQualifiers(commonName);
    if (DOMESTIC.test((scientificName || commonName).slice(parentName.length))) {
      const species = findByName(`${parentName} f. domestica`);
      if (species) return { species, reason: null };
      // Passer domesticus domesticus is a wild subspecies.
      if (!DOMESTIC.test(parentName)) return { species: null, reason: 'domestic' };
    }
    const species = findByCommonName(scientificName, commonName) ?? findByName(parentName);
    return species ? { species, reason: null } : { species: null, reason: 'unknownSpecies' };
  }

  // A file repeats a few hundred names up to 50,000 times.
  const cache = new Map<string, SpeciesMatch>();
  return (scientificName, commonName) => {
    const key = `${scientificName}\n${commonName}`;
    const match = cache.get(key) ?? matchNames(scientificName, commonName);
    cache.set(key, match);
    return match;
  };
}
