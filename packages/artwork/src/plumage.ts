import { BILLS, type BillShape } from './anatomy/bill.ts';
import { SCAPULAR_MARKS, WING_MARKS } from './anatomy/folded-wing.ts';
import { ORNAMENTS } from './anatomy/ornaments.ts';
import { BODY_PATTERNS, WING_PATTERNS } from './anatomy/patterns.ts';
import { REGIONS } from './anatomy/regions.ts';
import { TAILS, type TailShape } from './anatomy/tail.ts';
import { isKeyOf, isOneOf } from './keys.ts';
import { PALETTE } from './palette.ts';
import { PLANS } from './plans/index.ts';
import type { Plan } from './plans/plan.ts';
import { SPECIES } from './species/index.ts';

const PARTS = [
  ...(['body', 'legs', 'thighs', 'eye', 'eyering', 'disc', 'discrim', 'eyebrows'] as const),
  ...(['bill', 'jaw', 'cere', 'billtip', 'billband', 'gonys'] as const),
  ...(['wing', 'scapulars', 'coverts', 'panel', 'tips', 'edges'] as const),
  ...(['tail', 'tailbase', 'tailedge', 'tailbars', 'tailtip', 'eyespots'] as const),
];

const MARKS = {
  ...REGIONS,
  ...BODY_PATTERNS,
  ...WING_MARKS,
  ...SCAPULAR_MARKS,
  ...WING_PATTERNS,
  ...ORNAMENTS,
};

/** `curve` replaces the plan's bill curve and `cock` raises the tail in degrees; the rest multiply. */
const SIZES = ['bill', 'depth', 'curve', 'legs', 'tail', 'cock', 'eye'] as const;

export type Plumage = {
  plan: Plan;
  /** In paint order. */
  colours: Partial<Record<(typeof PARTS)[number] | keyof typeof MARKS, string>>;
  sizes: Partial<Record<(typeof SIZES)[number], number>>;
  /** What the wings and tail take their colour from, unless they have their own. */
  backColour: string;
  billShape?: BillShape;
  tailShape?: TailShape;
};

function wordsOf(description: string): string[] {
  return description.split(' ').flatMap((word) => {
    const relative = word.startsWith('@') ? SPECIES.get(word.slice(1)) : undefined;
    return relative ? wordsOf(relative) : [word];
  });
}

/** Reads a description such as "tit body:yellow hood:black bill=1.2"; docs/illustrations.md has the words. */
export function parsePlumage(description: string): Plumage {
  const words = wordsOf(description);
  const bird: Omit<Plumage, 'backColour'> = { plan: PLANS.warbler, colours: {}, sizes: {} };
  for (const [index, word] of words.entries()) {
    const [name = '', value = ''] = word.split(/[:=]/);
    if (words.includes(`${name}:none`, index)) continue;
    if (isKeyOf(PLANS, word)) bird.plan = PLANS[word];
    else if (isKeyOf(PALETTE, value) && (isOneOf(PARTS, name) || isKeyOf(MARKS, name)))
      bird.colours[name] = PALETTE[value];
    else if (name === 'bill' && isKeyOf(BILLS, value)) bird.billShape = value;
    else if (name === 'tail' && isKeyOf(TAILS, value)) bird.tailShape = value;
    else if (isOneOf(SIZES, name) && Number.isFinite(parseFloat(value))) bird.sizes[name] = parseFloat(value);
    else throw new Error(`Unknown word "${word}" in the plumage "${description}"`);
  }
  const { back, mantle, upper, body } = bird.colours;
  return { ...bird, backColour: back ?? mantle ?? upper ?? body ?? PALETTE.white };
}
