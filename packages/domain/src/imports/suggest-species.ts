import { distance } from 'fastest-levenshtein';
import { foldedWords } from '../rules/name-search.ts';
import type { NamedSpecies } from './species-matcher.ts';

const MAX_SUGGESTION_COUNT = 8;
/** Reached by a near-identical spelling alone, or by a weaker resemblance together with a bonus. */
const MIN_SCORE = 0.75;
const SAME_GENUS_BONUS = 0.4;
const SAME_ENDING_BONUS = 0.4;
const MIN_ENDING_LENGTH = 4;

function createNameKey(name: string) {
  const words = foldedWords(name);
  return { text: words.join(''), firstWord: words[0], lastWord: words.at(-1) ?? '' };
}
type NameKey = ReturnType<typeof createNameKey>;

/** A common name ends in its group: Purperreiger and Blauwe Reiger are both a "reiger". */
const hasSameEnding = (name: NameKey, { lastWord }: NameKey) =>
  lastWord.length >= MIN_ENDING_LENGTH && name.text.endsWith(lastWord);

function scoreName(query: NameKey, name: NameKey): number {
  const similarity = 1 - distance(query.text, name.text) / Math.max(query.text.length, name.text.length);
  return similarity + (hasSameEnding(query, name) || hasSameEnding(name, query) ? SAME_ENDING_BONUS : 0);
}

function scoreSpecies(queries: NameKey[], { sciName, nameNl, nameEn }: NamedSpecies): number {
  const scientificName = createNameKey(sciName);
  const names = [scientificName, createNameKey(nameNl), createNameKey(nameEn)];
  const bestScore = Math.max(...queries.flatMap((query) => names.map((name) => scoreName(query, name))));
  const isSameGenus = queries.some(({ firstWord }) => firstWord === scientificName.firstWord);
  return bestScore + (isSameGenus ? SAME_GENUS_BONUS : 0);
}

/** Returns the species whose names most resemble any of `unmatchedNames`, best first. */
export function suggestSpecies<Species extends NamedSpecies>(
  unmatchedNames: readonly string[],
  catalogue: readonly Species[],
): Species[] {
  const queries = unmatchedNames.map(createNameKey).filter(({ text }) => text !== '');
  return catalogue
    .map((species) => ({ species, score: scoreSpecies(queries, species) }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ species }) => species);
}
