import { between, frameAlong, frameAt, place, point, pointAt, type Figure } from '../geometry/points.ts';
import { fill, stroke, type Paint } from '../geometry/sketch.ts';
import { mix, PALETTE, SCENERY } from '../palette.ts';
import type { Resting, Stance } from '../plans/plan.ts';
import type { Plumage } from '../plumage.ts';
import { rim } from './body.ts';
import { paintPerch } from './scenery.ts';

const GRIP = '-2.6,2.2 -1.8,0.4 0,0 1.8,0 2.6,1.4|0,0 -0.5,1.2 -0.3,2.6';
const TOES = '-5.5,0.3 0,0! 2.4,0.3|0,0 -4,1.6';
const WEB = '0.6,-0.6! -6.5,0.2! -5,0.9! -4.6,1.8! 0.6,0.5!';

/** Both legs from the hip down, in leg lengths, and one foot, in the plan's units. */
const STANCES: Record<Stance, { legs: string; foot: string }> = {
  twig: { legs: '-0.3,-0.3 -0.2,0.12! -0.68,1.08|0.15,-0.3 0.3,0.1! -0.06,1', foot: GRIP },
  reed: { legs: '-0.4,-0.4 -0.4,0! -1.1,0.55|0.1,-0.3 0.2,0.15! -0.35,1.2', foot: GRIP },
  ground: { legs: '-0.25,-0.3 -0.1,0.15! -0.55,1|0.15,-0.3 0.36,0.15! 0.14,1', foot: TOES },
  stride: { legs: '-0.12,-0.15 -0.05,0.42! -0.24,1|0.08,-0.15 0.29,0.4! 0.3,1', foot: TOES },
  paddle: { legs: '-0.25,-0.3 -0.2,0.3! -0.32,1|0.25,-0.3 0.34,0.3! 0.3,1.04', foot: WEB },
  post: { legs: '-0.25,-0.7 -0.25,0.4! -0.42,1|0.35,-0.7 0.35,0.4! 0.2,1', foot: GRIP },
  rock: { legs: '-0.4,-0.6 -0.3,0.3! -0.5,1|0.5,-0.6 0.6,0.3! 0.45,1.05', foot: WEB },
  trunk: { legs: '0.8,0 -0.1,0.1! -1,-0.6', foot: '-0.6,-4 0,0! -0.6,3.6|0,0 -2.4,-2.6' },
};

export function paintLegs(
  { colours, sizes }: Plumage,
  [stance, hipX, hipY, length, thickness]: NonNullable<Resting['legs']>,
): Paint[] {
  const { legs: pose, foot } = STANCES[stance];
  const legs = place(frameAt(point(hipX, hipY), 0, length * (sizes.legs ?? 1)), pose);
  const soles = legs.map((leg) => pointAt(leg, 2));
  const feet = soles.flatMap((sole) => place(frameAt(sole, 0, 1), foot));
  const joint = (leg: Figure) => [between(pointAt(leg, 1), pointAt(leg, 0), 0.03), pointAt(leg, 1)];
  const thighs = legs.flatMap((leg) =>
    place(
      frameAlong(
        pointAt(leg, 0),
        between(pointAt(leg, 0), pointAt(leg, 1), stance === 'stride' ? 0.52 : 1),
        thickness,
      ),
      '-0.5,0 0.1,-1.6 0.6,-1 1.1,-0.5! 1.1,0.5! 0.6,0.9 0.1,1.4',
    ),
  );
  const colour = colours.legs ?? PALETTE.soot;
  const feathers = colours.thighs ?? colours.belly ?? colours.side ?? colours.body ?? PALETTE.white;

  return [
    ...paintPerch(stance, between(pointAt(soles, 0), pointAt(soles, 1), 0.5)),
    ...stroke(legs, colour, thickness),
    ...(stance === 'stride' ? stroke(legs.map(joint), colour, thickness * 1.45) : []),
    ...(foot === WEB ? fill(feet, colour) : []),
    ...stroke(feet, colour, thickness * 0.75),
    ...rim(thighs, [feathers]),
    ...fill(thighs, mix(feathers, SCENERY.shade, 0.1)),
  ];
}
