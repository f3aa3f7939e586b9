import type { Drawing, Shape } from '../drawing.ts';
import { toPathData } from './curves.ts';
import { between, distance, frameAt, point, pointAt, type Figure, type Point } from './points.ts';

/** Figures in one colour: filled, or stroked when there is a `width`. */
export type Paint = { figures: Figure[]; colour: string; width?: number; closed: boolean; opacity: number };

/** A layer that is still in the body plan's coordinates. */
export type Sketch = { clip?: Figure[]; paints: Paint[] };

/** Paints nothing without a colour, so that a mark which a bird lacks needs no check. */
export const fill = (figures: Figure[], colour: string | undefined, opacity = 1): Paint[] =>
  colour ? [{ figures, colour, closed: true, opacity }] : [];

export const stroke = (figures: Figure[], colour: string | undefined, width: number, opacity = 1): Paint[] =>
  colour ? [{ figures, colour, width, closed: false, opacity }] : [];

/** Large enough for whole-number coordinates to look smooth across a phone's screen. */
const SIZE = 2000;
const RADIUS = SIZE * 0.485;

/** Approaches the smallest enclosing circle by ever shorter steps towards the farthest point. */
function enclose(points: Point[]): { centre: Point; radius: number } {
  const farthestFrom = ({ x, y }: Point) => {
    let farthest = pointAt(points, 0);
    let longest = 0;
    for (const each of points) {
      const squared = (each.x - x) * (each.x - x) + (each.y - y) * (each.y - y);
      if (squared <= longest) continue;
      longest = squared;
      farthest = each;
    }
    return farthest;
  };
  let centre = pointAt(points, 0);
  for (let step = 2; step < 40; step++) centre = between(centre, farthestFrom(centre), 1 / step);
  return { centre, radius: distance(centre, farthestFrom(centre)) };
}

/** Turns the sketches by `degrees` and scales them to fill the circle inside a square drawing. */
export function toDrawing(sketches: Sketch[], degrees = 0): Drawing {
  const visible = sketches.flatMap(({ clip, paints }) => clip ?? paints.flatMap((paint) => paint.figures));
  const { centre, radius } = enclose(visible.flat());
  const scale = RADIUS / radius;
  const frame = frameAt(point(SIZE / 2, SIZE / 2), degrees, scale);
  const fitted = (each: Point) => frame({ x: each.x - centre.x, y: each.y - centre.y, sharp: each.sharp });
  const pathData = (figures: Figure[], closed: boolean) =>
    figures.map((points) => toPathData(points.map(fitted), closed)).join('');
  const toShape = ({ figures, colour, width, closed, opacity }: Paint): Shape => ({
    d: pathData(figures, closed),
    ...(width ? { stroke: colour, strokeWidth: Math.round(width * scale) } : { fill: colour }),
    ...(opacity < 1 && { opacity }),
  });
  const layers = sketches
    .filter(({ paints }) => paints.length > 0)
    .map(({ clip, paints }) => ({
      ...(clip && { clip: pathData(clip, true) }),
      shapes: paints.map(toShape),
    }));
  return { width: SIZE, height: SIZE, layers };
}
