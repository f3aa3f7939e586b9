import { FLIER_PLANS } from './fliers.ts';
import { LANDBIRD_PLANS } from './landbirds.ts';
import { SONGBIRD_PLANS } from './songbirds.ts';
import { SWIMMER_PLANS } from './swimmers.ts';
import { WADER_PLANS } from './waders.ts';

export const PLANS = {
  ...SONGBIRD_PLANS,
  ...LANDBIRD_PLANS,
  ...SWIMMER_PLANS,
  ...WADER_PLANS,
  ...FLIER_PLANS,
};
