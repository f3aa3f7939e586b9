import type { Figure } from '../geometry/points.ts';
import { fill, type Paint, type Sketch } from '../geometry/sketch.ts';
import { isKeyOf } from '../keys.ts';
import { isPale, PALETTE, SCENERY } from '../palette.ts';
import type { Plumage } from '../plumage.ts';
import { BODY_PATTERNS } from './patterns.ts';
import { REGIONS } from './regions.ts';
import type { Skeleton } from './skeleton.ts';

const BELLY_SHADOW = 'b2,1.1! b3,0.92 b4,0.82 b5,0.68 b6.6,0.4! b6.6,1.4! b2,1.3!';

/** Cuts paints to an outline. Pale `edgeColours` bring a faint rim, which holds the shape on white. */
export function clipped(
  outline: Figure[],
  paints: Paint[],
  edgeColours = paints.map(({ colour }) => colour),
): Sketch {
  return { clip: outline, paints: [...paints, ...rim(outline, edgeColours)] };
}

export const rim = (figures: Figure[], edgeColours: string[]): Paint[] =>
  edgeColours.some(isPale) ? [{ figures, colour: SCENERY.shade, width: 1, closed: true, opacity: 0.26 }] : [];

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
