import { distance } from 'fastest-levenshtein';
import { foldedWords, foldName } from '../rules/name-search.ts';
import type { NamedSpecies } from './species-matcher.ts';

const MAX_SUGGESTION_COUNT = 8;
const MIN_SIMILARITY = 0.6;
/** Enough to list a relative with the same genus or English group name, but below a near-identical spelling. */
const SHARED_WORD_BONUS = 0.25;

const createNameKey = (name: string) => ({ text: foldName(name), words: foldedWords(name) });
type NameKey = ReturnType<typeof createNameKey>;

function computeSimilarity(query: NameKey, name: NameKey): number {
  const spellingSimilarity =
    1 - distance(query.text, name.text) / Math.max(query.text.length, name.text.length);
  const hasSharedWord = query.words[0] === name.words[0] || query.words.at(-1) === name.words.at(-1);
  return spellingSimilarity + (hasSharedWord ? SHARED_WORD_BONUS * (1 - spellingSimilarity) : 0);
}

/** Returns the species whose names most resemble any of `unmatchedNames`, best first. */
export function suggestSpecies<Species extends NamedSpecies>(
  unmatchedNames: readonly string[],
  catalogue: readonly Species[],
): Species[] {
  const queries = unmatchedNames.map(createNameKey).filter(({ text }) => text !== '');
  const scoreSpecies = ({ sciName, nameNl, nameEn }: Species) => {
    const names = [sciName, nameNl, nameEn].map(createNameKey);
    return Math.max(...queries.flatMap((query) => names.map((name) => computeSimilarity(query, name))));
  };
  return catalogue
    .map((species) => ({ species, similarity: scoreSpecies(species) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((a, b) => b.similarity - a.similarity)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ species }) => species);
}
