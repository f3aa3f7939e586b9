import { between, distance, point, pointAt, times, type Figure, type Frame, type Point } from './points.ts';

type Cubic = [Point, Point, Point, Point];

/** The control point that leaves `from` for `to`, chosen so that points on a circle give a circle. */
function handle(before: Point, from: Point, to: Point): Point {
  const [behind, ahead] = [distance(before, from), distance(from, to)];
  if (from.sharp || behind === 0 || ahead === 0) return from;
  const weight = Math.sqrt(ahead / behind);
  const x = ((from.x - before.x) / behind) * weight + (to.x - from.x) / ahead;
  const y = ((from.y - before.y) / behind) * weight + (to.y - from.y) / ahead;
  const size = Math.hypot(x, y);
  if (size === 0) return from;
  const alignment = (x * (to.x - from.x) + y * (to.y - from.y)) / size / ahead;
  const reach = (ahead * (to.sharp ? 0.9 : 2 / 3)) / (1 + Math.max(0, alignment));
  return point(from.x + (x / size) * reach, from.y + (y / size) * reach);
}

function segment(points: Figure, index: number, closed: boolean): Cubic {
  const near = (step: number) =>
    pointAt(points, closed ? (index + step + points.length) % points.length : index + step);
  return [near(0), handle(near(-1), near(0), near(1)), handle(near(2), near(1), near(0)), near(1)];
}

/** The place on an open curve at a fractional point index; past its ends the curve runs straight on. */
export function along(points: Figure, position: number): Point {
  const index = Math.max(0, Math.min(points.length - 2, Math.floor(position)));
  const share = position - index;
  const [a, b, c, d] = segment(points, index, false);
  if (share < 0 || share > 1) return between(a, d, share);
  const middle = between(b, c, share);
  return between(
    between(between(a, b, share), middle, share),
    between(middle, between(c, d, share), share),
    share,
  );
}

/** A frame stretched between two curves: x counts their points, y runs from the first to the second. */
export const frameBetween =
  (first: Figure, second: Figure): Frame =>
  (local) => ({ ...local, ...between(along(first, local.x), along(second, local.x), local.y) });

const written = ({ x, y }: Point) => `${Math.round(x)} ${Math.round(y)}`;

export function toPathData(points: Figure, closed: boolean): string {
  const commands = times(closed ? points.length : points.length - 1, (index) => {
    const [from, leave, arrive, to] = segment(points, index, closed);
    return leave === from && arrive === to
      ? `L${written(to)}`
      : `C${[leave, arrive, to].map(written).join(' ')}`;
  });
  return `M${written(pointAt(points, 0))}${commands.join('')}${closed ? 'Z' : ''}`;
}
