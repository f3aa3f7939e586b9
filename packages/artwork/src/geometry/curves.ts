import { between, distance, point, pointAt, type Figure, type Frame, type Point } from './points.ts';

type Cubic = { from: Point; leave: Point; arrive: Point; to: Point };

/** The control point that leaves `from` for `to`, chosen so that points on a circle give a circle. */
function handle(before: Point, from: Point, to: Point): Point {
  if (from.sharp) return from;
  const behind = distance(before, from);
  const ahead = distance(from, to);
  if (behind === 0 || ahead === 0) return from;
  const weight = Math.sqrt(ahead / behind);
  const x = ((from.x - before.x) / behind) * weight + (to.x - from.x) / ahead;
  const y = ((from.y - before.y) / behind) * weight + (to.y - from.y) / ahead;
  const size = Math.hypot(x, y);
  if (size === 0) return from;
  const alignment = (x * (to.x - from.x) + y * (to.y - from.y)) / size / ahead;
  const reach = (ahead * (to.sharp ? 0.9 : 2 / 3)) / (1 + Math.max(0, alignment));
  return point(from.x + (x / size) * reach, from.y + (y / size) * reach);
}

function segment(points: Figure, index: number): Cubic {
  const from = pointAt(points, index);
  const to = pointAt(points, index + 1);
  return {
    from,
    leave: handle(pointAt(points, index - 1), from, to),
    arrive: handle(pointAt(points, index + 2), to, from),
    to,
  };
}

/** The place on an open curve at a fractional point index; past its ends the curve runs straight on. */
export function along(points: Figure, position: number): Point {
  const index = Math.max(0, Math.min(points.length - 2, Math.floor(position)));
  const share = position - index;
  const { from, leave, arrive, to } = segment(points, index);
  if (share < 0 || share > 1) return between(from, to, share);
  const middle = between(leave, arrive, share);
  return between(
    between(between(from, leave, share), middle, share),
    between(middle, between(arrive, to, share), share),
    share,
  );
}

/** A frame stretched between two curves: x counts their points, y runs from the first to the second. */
export const frameBetween =
  (first: Figure, second: Figure): Frame =>
  (local) => ({ ...local, ...between(along(first, local.x), along(second, local.x), local.y) });

const written = ({ x, y }: Point) => `${Math.round(x)} ${Math.round(y)}`;

export function toPathData(points: Figure, closed: boolean): string {
  // A closed curve borrows neighbours from its other end, so that the seam is smooth too.
  const run = closed ? points.slice(-1).concat(points, points.slice(0, 2)) : points;
  let data = `M${written(pointAt(points, 0))}`;
  for (let index = closed ? 1 : 0; index < run.length - (closed ? 2 : 1); index++) {
    const { from, leave, arrive, to } = segment(run, index);
    data +=
      leave === from && arrive === to
        ? `L${written(to)}`
        : `C${written(leave)} ${written(arrive)} ${written(to)}`;
  }
  return closed ? `${data}Z` : data;
}
