/** The lower-case words of a name, without accents or punctuation. */
export const foldedWords = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

/** Two spellings of a name fold alike when they differ only in case, accents, hyphens or spaces. */
export const foldName = (text: string) => foldedWords(text).join('');

interface IndexedName {
  text: string;
  wordStarts: number[];
  isAlias: boolean;
}

export interface SearchNames {
  names: readonly string[];
  aliases?: readonly string[];
}

export interface SearchOptions<Item> {
  weightOf?: (item: Item) => number;
  forgiveTypo?: boolean;
}

const RANK = { whole: 0, word: 1, inside: 2, none: Infinity };
const ALIAS_PENALTY = 2;
const SCATTERED_WORDS = 5;
const SHORTEST_WITH_TYPO = 4;

function indexName(name: string, isAlias: boolean): IndexedName {
  const wordStarts: number[] = [];
  let text = '';
  for (const word of foldedWords(name)) {
    wordStarts.push(text.length);
    text += word;
  }
  return { text, wordStarts, isAlias };
}

function rankOf({ text, wordStarts, isAlias }: IndexedName, query: string): number {
  if (!text.includes(query)) return RANK.none;
  if (text === query) return RANK.whole + (isAlias ? 0.5 : 0);
  const penalty = isAlias ? ALIAS_PENALTY : 0;
  // A Dutch compound ends in what it is: Purperreiger is as much a "reiger" as Blauwe Reiger.
  if (query.length >= 3 && text.endsWith(query)) return RANK.word + penalty;
  return (wordStarts.some((start) => text.startsWith(query, start)) ? RANK.word : RANK.inside) + penalty;
}

/** Matches the query with one letter missing, added, replaced or swapped with its neighbour. */
function oneTypoPattern(query: string): RegExp {
  const spellings = Array.from({ length: query.length }, (_, at) => {
    const [before, letter, next] = [query.slice(0, at), query.charAt(at), query.charAt(at + 1)];
    return `${before}(?:.?${next}|.${letter}${next}|${next}${letter})${query.slice(at + 2)}`;
  });
  return new RegExp(spellings.join('|'));
}

/**
 * Builds a search over names. The best matches come first; equal ones go by `weightOf`, highest first,
 * and then keep the order of `items`. A typo is forgiven only when nothing matches as typed.
 */
export function createNameSearch<Item>(items: readonly Item[], namesOf: (item: Item) => SearchNames) {
  const entries = items.map((item) => {
    const { names, aliases = [] } = namesOf(item);
    return {
      item,
      names: [
        ...names.map((name) => indexName(name, false)),
        ...aliases.map((name) => indexName(name, true)),
      ],
    };
  });

  return (typed: string, { weightOf = () => 0, forgiveTypo = true }: SearchOptions<Item> = {}): Item[] => {
    const words = foldedWords(typed);
    const query = words.join('');
    const rankBy = (rankName: (name: IndexedName) => number) =>
      entries
        .map(({ item, names }) => ({ item, rank: Math.min(...names.map(rankName)) }))
        .filter(({ rank }) => rank < RANK.none)
        .sort((a, b) => a.rank - b.rank || weightOf(b.item) - weightOf(a.item))
        .map(({ item }) => item);

    if (!query) return typed.trim() ? [] : rankBy(() => RANK.whole);
    const asTyped = rankBy((name) =>
      words.every((word) => name.text.includes(word))
        ? Math.min(rankOf(name, query), SCATTERED_WORDS)
        : RANK.none,
    );
    if (asTyped.length > 0 || !forgiveTypo || query.length < SHORTEST_WITH_TYPO) return asTyped;
    const pattern = oneTypoPattern(query);
    return rankBy((name) => {
      const meant = pattern.exec(name.text)?.[0];
      return meant ? rankOf(name, meant) : RANK.none;
    });
  };
}
