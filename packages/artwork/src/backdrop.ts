import { PALETTE, type ColourName } from './palette.ts';
import type { Plan } from './plans/plan.ts';
import type { Plumage } from './plumage.ts';

type Backdrop = { colour: string; hides: ColourName[]; otherwise: Plan['habitat'] };

const BACKDROPS: Record<Plan['habitat'], Backdrop> = {
  wood: { colour: '#D9E9D0', hides: ['moss', 'grass', 'lime', 'silver'], otherwise: 'sky' },
  field: {
    colour: '#F2E1C2',
    hides: ['cream', 'buff', 'sand', 'fawn', 'tan', 'peach', 'apricot'],
    otherwise: 'marsh',
  },
  marsh: { colour: '#CDE5DF', hides: ['ash', 'silver'], otherwise: 'field' },
  water: { colour: '#CDDFF4', hides: ['ash', 'silver'], otherwise: 'marsh' },
  sky: { colour: '#D4E5FA', hides: ['ash', 'silver'], otherwise: 'field' },
  dusk: { colour: '#DEDAF0', hides: [], otherwise: 'dusk' },
};

/** The colour of the bird's habitat, unless its back would blend into that. */
export function backdropFor({ plan, backColour }: Plumage): string {
  const { colour, hides, otherwise } = BACKDROPS[plan.habitat];
  const swims = 'wing' in plan && !plan.legs;
  return !swims && hides.some((name) => PALETTE[name] === backColour) ? BACKDROPS[otherwise].colour : colour;
}
