import { frameBetween } from '../geometry/curves.ts';
import {
  corner,
  figure,
  place,
  point,
  times,
  withSharpEnds,
  type Figure,
  type Frame,
} from '../geometry/points.ts';
import { fill, stroke, type Sketch } from '../geometry/sketch.ts';
import { darken, lineOn } from '../palette.ts';
import type { Flying } from '../plans/plan.ts';
import type { Plumage } from '../plumage.ts';
import { clipped } from './body.ts';

// The frame runs from the root (x = 0) past the wrist (2) to the tip (4); y = 0 is the leading edge.
const COVERTS = '-0.2,0.55! 1,0.52 2,0.52 2.6,0.35 2.9,-0.3! 2,-0.3 1,-0.3 -0.2,-0.3!';
const TIPS = '2.6,-0.3! 2.75,0.4 2.5,1.3! 3.2,1.6 4.3,2.5! 4.6,0.5! 4.3,-1.5! 3.2,-0.6';
const FLASH = '2.6,0.15 2.95,0.2 2.85,0.6 2.4,0.85 2.2,0.6';
const DIAGONAL = '0,0.5! 1,0.36 2,0.12! 1.9,0.42! 1,0.6 0,0.75!';
const QUILLS = times(10, (index) => [
  point(0.5 + index * 0.22, 0.3),
  point(0.45 + index * 0.26 + index ** 2 * 0.009, 1),
]);

const FINGERS = times(5, (index) => [
  corner(4, (index + 0.3) / 5),
  point(3.8, (index + 0.68) / 5),
  corner(3.3, (index + 1) / 5),
]).flat();

export function sketchSpreadWings({ colours, backColour }: Plumage, plan: Flying): Sketch {
  const [leading, trailing] = [figure(plan.leadingEdge), figure(plan.trailingEdge)];
  const frame = frameBetween(leading, trailing);
  const mirror: Frame = (each) => ({ ...each, y: -each.y });
  const paired = (upper: Figure[]) => [...upper, ...place(mirror, upper).map((points) => points.reverse())];
  const onBoth = (source: string | Figure[]) => paired(place(frame, source));
  const edge = plan.fingered
    ? [...leading.slice(0, -1), ...FINGERS.map(frame), ...trailing.slice(0, -1).reverse()]
    : [...withSharpEnds(leading), ...withSharpEnds(trailing).reverse()];
  const outline = paired([withSharpEnds(edge)]);
  const base = colours.wing ?? backColour;
  const panel = colours.panel ?? darken(base, 0.22);

  return clipped(outline, [
    ...fill(outline, panel),
    ...fill(onBoth(TIPS), colours.tips),
    ...fill(onBoth(FLASH), colours.flash),
    ...stroke(onBoth(QUILLS), lineOn(panel), 0.4, 0.6),
    ...fill(onBoth(COVERTS), colours.coverts ?? base),
    ...fill(onBoth(DIAGONAL), colours.bar),
  ]);
}
