/** A point that a curve runs through: smoothly, or with a corner when `sharp`. */
export type Point = { x: number; y: number; sharp?: boolean };

export type Figure = Point[];

/** Carries a point from a part's own coordinates into those of the bird. */
export type Frame = (point: Point) => Point;

export const point = (x: number, y: number): Point => ({ x, y });
export const corner = (x: number, y: number): Point => ({ x, y, sharp: true });
const sharpen = ({ x, y }: Point): Point => corner(x, y);
export const distance = (a: Point, b: Point): number => Math.hypot(b.x - a.x, b.y - a.y);
export const between = (a: Point, b: Point, share: number): Point =>
  point(a.x + (b.x - a.x) * share, a.y + (b.y - a.y) * share);

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** The point at `index`, or the nearest end of the figure. */
export function pointAt(figure: Figure, index: number): Point {
  const found = figure[Math.max(0, Math.min(figure.length - 1, index))];
  if (!found) throw new Error('A figure needs at least one point');
  return found;
}

/** Reads "x,y", or "x,y!" for a corner. */
export function parsePoint(text: string): Point {
  const [x = NaN, y = NaN] = text.split(',').map(parseFloat);
  return { x, y, sharp: text.endsWith('!') };
}

export const figure = (text: string): Figure => text.trim().split(/\s+/).map(parsePoint);

/** Reads figures that are separated by "|". */
export const figures = (text: string): Figure[] => text.split('|').map(figure);

export const place = (frame: Frame, source: string | Figure[]): Figure[] =>
  (typeof source === 'string' ? figures(source) : source).map((points) => points.map(frame));

export const withSharpEnds = (points: Figure): Figure =>
  points.map((each, index) => (index === 0 || index === points.length - 1 ? sharpen(each) : each));

/** A frame whose x axis leaves `origin` at `degrees`, clockwise from pointing right. */
export function frameAt(origin: Point, degrees: number, scaleX: number, scaleY = scaleX): Frame {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return (local) => ({
    x: origin.x + local.x * scaleX * cos - local.y * scaleY * sin,
    y: origin.y + local.x * scaleX * sin + local.y * scaleY * cos,
    sharp: local.sharp,
  });
}

/** A frame in which x runs from 0 at `from` to 1 at `to`, and y spans `width` from -0.5 to 0.5. */
export function frameAlong(from: Point, to: Point, width: number, length = distance(from, to)): Frame {
  return frameAt(from, (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI, length, width);
}

export const circle = ({ x, y }: Point, radius: number): Figure => [
  point(x - radius, y),
  point(x, y - radius),
  point(x + radius, y),
  point(x, y + radius),
];

/** A repeatable scatter between -0.5 and 0.5, so that markings look natural and never change. */
export const jitter = (seed: number): number => (((seed + 1) * (seed + 7) * 0.618034) % 1) - 0.5;
