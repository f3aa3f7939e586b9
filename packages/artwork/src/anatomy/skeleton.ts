import { frameBetween } from '../geometry/curves.ts';
import {
  between,
  corner,
  figure,
  frameAt,
  parsePoint,
  point,
  pointAt,
  times,
  type Figure,
  type Frame,
  type Point,
} from '../geometry/points.ts';
import type { Plumage } from '../plumage.ts';

/** How far the face reaches forward, and the line from forehead to hind crown, in head radii. */
const SKULLS = {
  round: { reach: 1.04, crown: '-0.62,-0.74 0.1,-0.98 0.72,-0.7' },
  sloped: { reach: 1.16, crown: '-0.52,-0.7 0.18,-0.89 0.76,-0.62' },
  wedge: { reach: 1.4, crown: '-0.5,-0.72 0.22,-0.86 0.8,-0.54' },
  flat: { reach: 1.12, crown: '-0.55,-0.72 0.2,-0.86 0.8,-0.56' },
  frontal: { reach: 0, crown: '-1.06,-0.2 -0.74,-0.78 0,-0.96 0.74,-0.78 1.06,-0.2' },
};

export type Skull = keyof typeof SKULLS;

export type Skeleton = {
  /** The head is a circle of radius 1 around 0,0. */
  head: Frame;
  /** x is 0 behind the head, 2 at the shoulder and 6 at the tail; y is 0 on the back and 1 in front. */
  body: Frame;
  /** x runs from 0 at the root to 1 at the tip. */
  tail: Frame;
  /** The middle of the bill's base, in the head's frame. */
  billBase: Point;
  outline: Figure;
  /** Reads figures whose points are in the head's frame or, after a "b", in the body's. */
  region: (text: string) => Figure[];
};

const NECK_LENGTH = 2;
const TRUNK_RIBS = 5;

export function buildSkeleton({ plan, sizes }: Plumage): Skeleton {
  const [skull, x, y, radius, tilt] = plan.head;
  const head = frameAt(point(x, y), tilt, radius);
  const back = figure(plan.back);
  // A raised tail hinges on the rump, and swings the underside out behind it.
  const rump = pointAt(back, back.length - 1);
  const hinge = frameAt(rump, -(sizes.cock ?? 0) * 0.75, 1);
  const swung = (edge: Figure) =>
    edge.map((each, index) =>
      index < edge.length - 1 ? each : hinge(point(each.x - rump.x, each.y - rump.y)),
    );
  const front = swung(figure(plan.front.replace(/\(.*\)/, '')));
  const underside = swung(figure(plan.front.replace(/[()]/g, '')));
  const tailAngle = plan.tail[1] - (sizes.cock ?? 0);
  const tailLength = plan.tail[2] * (sizes.tail ?? 1);
  // One more rib lies along the tail, so that the coverts taper onto it however it is held.
  const ontoTail = (edge: Figure) => [
    ...edge,
    frameAt(pointAt(edge, edge.length - 1), tailAngle, Math.min(14, tailLength * 0.7))(point(1, 0)),
  ];
  const ribs = frameBetween(ontoTail(back), ontoTail(front));
  const neckRibs = back.length - TRUNK_RIBS;
  const toRib = (local: Point): Point => ({
    ...local,
    x: local.x < NECK_LENGTH ? (local.x / NECK_LENGTH) * neckRibs : local.x - NECK_LENGTH + neckRibs,
  });
  const body: Frame = (local) => ribs(toRib(local));

  const halfBill = (plan.bill[2] * (sizes.depth ?? 1)) / 2;
  const billBase = point(-SKULLS[skull].reach * (1 - 0.55 * halfBill ** 2), 0.06);
  const face = [
    point(billBase.x * 0.72, 0.52 + halfBill * 0.45),
    corner(billBase.x, billBase.y + halfBill),
    corner(billBase.x, billBase.y - halfBill),
  ];
  const profile = [
    ...(skull === 'frontal' ? [] : face.slice(skull === 'wedge' ? 1 : 0)),
    ...figure(SKULLS[skull].crown),
  ];
  const outline = [...profile.map(head), ...back, body(corner(6.5, 0.62)), ...underside.reverse()];
  const tail = frameAt(body(point(6, 0.5)), tailAngle, tailLength, plan.tail[3]);

  // An edge that passes several ribs gets a point at each, so that it follows a bent neck.
  const trace = (word: string, previous = ''): Figure => {
    if (!word.startsWith('b')) return [head(parsePoint(word))];
    const to = toRib(parsePoint(word.slice(1)));
    const from = previous.startsWith('b') ? toRib(parsePoint(previous.slice(1))) : to;
    const outside = Math.abs(to.y - 0.5) > 0.5 && Math.abs(from.y - 0.5) > 0.5;
    const steps = Math.floor(Math.abs(to.x - from.x) * (outside ? 2 : 0.8));
    return [...times(steps, (step) => between(from, to, (step + 1) / (steps + 1))), to].map(ribs);
  };
  const region = (text: string) =>
    text.split('|').map((part) =>
      part
        .trim()
        .split(/\s+/)
        .flatMap((word, index, words) => trace(word, words[index - 1])),
    );

  return { head, body, tail, billBase, outline, region };
}
