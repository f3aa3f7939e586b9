import { distance, place, point, times } from '../geometry/points.ts';
import { fill, stroke, type Sketch } from '../geometry/sketch.ts';
import { darken, isPale, lineOn, PALETTE } from '../palette.ts';
import type { Plumage } from '../plumage.ts';
import { clipped } from './body.ts';
import { eyespots } from './patterns.ts';
import type { Skeleton } from './skeleton.ts';

/** From the upper edge round to the lower one. The root is at x = 0 and the tip near x = 1. */
export const TAILS = {
  square: '0.95,-0.5! 0.99,-0.38 1,0 0.99,0.38 0.95,0.5!',
  notched: '0.95,-0.5! 1,-0.4 0.91,0! 1,0.4 0.95,0.5!',
  rounded: '0.86,-0.5! 0.96,-0.34 1,0 0.96,0.34 0.86,0.5!',
  graduated: '0.5,-0.42 0.88,-0.42 1,-0.16! 0.88,0.14! 0.84,0.14! 0.72,0.36! 0.68,0.34! 0.54,0.5! 0.3,0.44',
  pointed: '0.4,-0.36 1,0! 0.4,0.36',
  forked: '0.5,-0.32 1,-0.5! 0.72,-0.18 0.55,0! 0.72,0.18 1,0.5! 0.5,0.32',
  fishtail: '0.5,-0.46 1,-0.8! 0.72,0! 1,0.8! 0.5,0.46',
  streamers: '0.6,-0.42 1.7,-0.68! 0.8,-0.27 0.52,0 0.8,0.27 1.7,0.68! 0.6,0.42',
  pinned: '0.75,-0.46! 0.95,-0.14! 2.2,-0.1! 0.95,0.14! 0.75,0.46!',
  spooned: '0.8,-0.48! 1,-0.1! 1.4,-0.16 1.6,0 1.4,0.16 1,0.1! 0.8,0.48!',
  train: '0.5,-0.46 0.86,-0.42 1,0 0.86,0.42 0.5,0.46',
  sickles:
    '0.15,-0.9 0.7,-1.35 1.3,-0.8 1.45,0.5! 1.12,-0.4! 1.1,0.8! 0.85,0! 0.72,0.85! 0.52,0.25! 0.35,0.7!',
};

export type TailShape = keyof typeof TAILS;

const BARS = times(5, (index) =>
  [-0.6, 0, 0.6].map((y) => point(0.2 + index * 0.16 - Math.abs(y) * 0.06, y)),
);

export function sketchTail(
  { plan, colours, tailShape, backColour }: Plumage,
  { body, tail: frame }: Skeleton,
): Sketch {
  const [shape, , , width] = plan.tail;
  const [upperRoot, lowerRoot] = [body(point(5.8, 0.02)), body(point(5.8, 0.98))];
  const outline = place(frame, TAILS[tailShape ?? shape]).map((edge) => [
    { ...upperRoot, sharp: true },
    ...edge,
    { ...lowerRoot, sharp: true },
  ]);
  const colour = colours.tail ?? darken(colours.wing ?? backColour, 0.25);
  const rootWidth = distance(upperRoot, lowerRoot) / width / 2;
  const marks = [
    ...fill(place(frame, '-0.4,-0.9! 0.55,-0.9! 0.6,0 0.55,0.9! -0.4,0.9!'), colours.tailbase),
    ...fill(place(frame, `-0.1,${rootWidth - 0.2}! 1.1,0.24! 1.1,0.9! -0.1,0.9!`), colours.tailedge),
    ...stroke(place(frame, BARS), colours.tailbars, 1.1),
    ...fill(place(frame, '0.72,-0.9! 0.79,0 0.72,0.9! 2.3,0.9! 2.3,-0.9!'), colours.tailtip),
    ...(colours.eyespots
      ? [...fill(eyespots(4.2)(frame), colours.eyespots), ...fill(eyespots(2.2)(frame), PALETTE.cobalt)]
      : []),
  ];
  if (marks.length === 0 && !isPale(colour)) {
    const shaft = stroke(place(frame, '0,0 0.44,0'), lineOn(colour), 0.4, 0.6);
    return { paints: [...fill(outline, colour), ...shaft] };
  }
  return clipped(outline, [...fill(outline, colour), ...marks]);
}
