import type { Figure } from '../geometry/points.ts';
import { fill, type Paint, type Sketch } from '../geometry/sketch.ts';
import { isKeyOf } from '../keys.ts';
import { isPale, PALETTE, SCENERY } from '../palette.ts';
import type { Plumage } from '../plumage.ts';
import { BODY_PATTERNS } from './patterns.ts';
import { REGIONS } from './regions.ts';
import type { Skeleton } from './skeleton.ts';

const BELLY_SHADOW = 'b2,1.1! b3,0.92 b4,0.82 b5,0.68 b6.6,0.4! b6.6,1.4! b2,1.3!';

/** Cuts paints to an outline. A part with white in it gets a faint rim, to hold its shape on white. */
export function clipped(outline: Figure[], paints: Paint[]): Sketch {
  const rim: Paint = { figures: outline, colour: SCENERY.shade, width: 1.1, closed: true, opacity: 0.17 };
  return { clip: outline, paints: paints.some(({ colour }) => isPale(colour)) ? [...paints, rim] : paints };
}

export function sketchBody({ colours }: Plumage, { outline, body, region }: Skeleton): Sketch {
  const marks = Object.entries(colours).flatMap(([mark, colour]) => {
    if (isKeyOf(REGIONS, mark)) return fill(region(REGIONS[mark]), colour);
    return isKeyOf(BODY_PATTERNS, mark) ? fill(BODY_PATTERNS[mark](body), colour) : [];
  });
  return clipped(
    [outline],
    [
      ...fill([outline], colours.body ?? PALETTE.white),
      ...marks,
      ...fill(region(BELLY_SHADOW), SCENERY.shade, 0.1),
    ],
  );
}
