import { frameAt, place, point, type Figure, type Point } from '../geometry/points.ts';
import { fill, stroke, type Paint } from '../geometry/sketch.ts';
import { SCENERY } from '../palette.ts';
import type { Stance } from '../plans/plan.ts';

type Prop = [figures: string, colour: string, opacity?: number];

const SHADOW: Prop[] = [
  [
    '-20,1.2 -19.3,0.6 -14,-0.5 0,-1.2 14,-0.5 19.3,0.6 20,1.2 19.3,1.8 14,2.9 0,3.6 -14,2.9 -19.3,1.8',
    SCENERY.shade,
    0.12,
  ],
];

/** What a bird stands on, around the point between its feet. */
const PERCHES: Record<Stance, Prop[]> = {
  twig: [
    ['-17,3.4! -21,-1.5 -28,-2.5! -24,2.6|-13,4! -15,8.6 -21,11! -19,6', SCENERY.leaf],
    ['-24,4.6! -8,1.2 6,-0.6 19,-0.4! 19.8,1 19,2.4! 6,2.2 -8,3.6 -24,5.8!', SCENERY.wood],
  ],
  reed: [
    ['-12,-9! -22,-9 -31,-1! -21,-6|8,8! 17,8 27,12! 17,10.6', SCENERY.leaf],
    ['-29,-21! -14,-11.4 0,0 15,15! 13.4,16.4! -1.2,1.6 -15,-10 -29.4,-20.2!', SCENERY.reed],
  ],
  ground: SHADOW,
  stride: SHADOW,
  paddle: SHADOW,
  post: [
    ['-9,1.4! 0,0.4 8.5,1! 9,14! 0,15.4 -9.5,14!', SCENERY.bark],
    ['3.5,0.6! 8.5,1! 9,14! 3,15.2! 4.2,8|-5,5! -4.2,9 -5,13.5! -5.4,9', SCENERY.wood],
  ],
  rock: [['-19,9! -15,2.5 -8,0.4 6,0.4 13,3 17,9! 0,10', SCENERY.rock]],
  trunk: [
    ['-13,-24! -9,-28! -6,-24.5! -1.5,-27! 0,0 4.5,41! -4,42.5 -13,40! -12.5,0', SCENERY.bark],
    [
      '-7,-19! -6,-10 -7,-1! -7.6,-10|-4,6! -3,15 -3.6,25! -4.6,15|-8.5,16! -7.6,25 -8.4,35! -9.2,25',
      SCENERY.wood,
    ],
  ],
};

export const paintPerch = (stance: Stance, feet: Point): Paint[] =>
  PERCHES[stance].flatMap(([figures, colour, opacity]) =>
    fill(place(frameAt(feet, 0, 1), figures), colour, opacity),
  );

/** Ripples along the flat underside of a swimming bird. */
export function paintWater(outline: Figure): Paint[] {
  const level = Math.max(...outline.map(({ y }) => y));
  const wet = outline.filter(({ y }) => y > level - 1).map(({ x }) => x);
  const [bow, stern] = [Math.min(...wet), Math.max(...wet)];
  const frame = frameAt(point(bow, level), 0, stern - bow, 1);
  return [
    ...stroke(place(frame, '-0.16,0.4 1.2,0.4'), SCENERY.water, 1.7),
    ...stroke(place(frame, '0.02,5 0.5,5|0.6,5 1,5|0.3,9.6 0.74,9.6'), SCENERY.water, 1.7, 0.45),
  ];
}
