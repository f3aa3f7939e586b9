export const SOFT_HYPHEN = '\u00AD';

/** A word of 13 or more characters can exceed the text column of a row on a 320-point screen. */
const LONG_WORD_PATTERN = /[^\s-]{13,}/g;

/** Elements of Dutch compound bird names. A line may break before each. */
const COMPOUND_ELEMENTS = [
  'aalscholver',
  'arend',
  'baard',
  'barmsijs',
  'borst',
  'buik',
  'buizerd',
  'diksnavel',
  'duiker',
  'dwerg',
  'eend',
  'fluiter',
  'gans',
  'gierzwaluw',
  'gors',
  'grasmus',
  'heggenmus',
  'hoen',
  'kiekendief',
  'kievit',
  'klapekster',
  'klauwier',
  'koekoek',
  'kruiper',
  'kruisbek',
  'kwikstaart',
  'leeuwerik',
  'lijster',
  'loper',
  'meeuw',
  'nachtegaal',
  'ortolaan',
  'parkiet',
  'pelikaan',
  'pieper',
  'pijlstaart',
  'plevier',
  'riet',
  'roodstuit',
  'rotgans',
  'ruiter',
  'specht',
  'spotvogel',
  'stern',
  'storm',
  'strand',
  'taling',
  'tapuit',
  'troepiaal',
  'vanger',
  'vliegen',
  'vogel',
  'vorkstaart',
  'zaagbek',
  'zanger',
  'zeekoet',
  'zwaan',
  'zwaluw',
  'zwartkop',
];

/** Matches the last three letters before an element, so that no fragment is shorter than three. */
const ELEMENT_BOUNDARY_PATTERN = new RegExp(`[A-Za-z]{3}(?=${COMPOUND_ELEMENTS.join('|')})`, 'g');

/** Inserts soft hyphens between the elements of the long compounds in `name`. */
export function hyphenateSpeciesName(name: string): string {
  return name.replace(LONG_WORD_PATTERN, (word) =>
    word.replace(ELEMENT_BOUNDARY_PATTERN, `$&${SOFT_HYPHEN}`),
  );
}
