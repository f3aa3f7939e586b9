import {
  between,
  circle,
  corner,
  figure,
  pointAt,
  withSharpEnds,
  type Figure,
  type Frame,
} from '../geometry/points.ts';
import { fill, type Paint } from '../geometry/sketch.ts';
import { brightness, darken, lighten, PALETTE } from '../palette.ts';
import type { Plumage } from '../plumage.ts';
import type { Skeleton } from './skeleton.ts';

/** The upper and lower edge, six points each, from the base (x = 0) to the tip (x = 1). */
export const BILLS = {
  fine: [
    '0,-0.5 0.25,-0.42 0.5,-0.31 0.7,-0.2 0.87,-0.08 1,0.06',
    '0,0.5 0.25,0.44 0.5,0.36 0.7,0.27 0.87,0.18 1,0.1',
  ],
  cone: [
    '0,-0.5 0.25,-0.44 0.5,-0.32 0.7,-0.19 0.87,-0.05 1,0.1',
    '0,0.5 0.25,0.46 0.5,0.38 0.7,0.29 0.87,0.19 1,0.1',
  ],
  stout: [
    '0,-0.5 0.25,-0.52 0.5,-0.44 0.7,-0.3 0.88,-0.07 1,0.26',
    '0,0.5 0.25,0.48 0.5,0.44 0.7,0.38 0.87,0.31 1,0.26',
  ],
  probe: [
    '0,-0.5 0.25,-0.3 0.5,-0.2 0.7,-0.16 0.96,-0.11 1,0.04',
    '0,0.5 0.25,0.34 0.5,0.26 0.7,0.22 0.96,0.18 1,0.04',
  ],
  gull: [
    '0,-0.5 0.3,-0.44 0.58,-0.42 0.76,-0.34 0.93,-0.02 1,0.48',
    '0,0.5 0.3,0.46 0.58,0.48 0.74,0.56 0.88,0.42 1,0.48',
  ],
  duck: [
    '0,-0.5 0.25,-0.22 0.5,0.02 0.76,0.17 0.95,0.29 1,0.48',
    '0,0.5 0.25,0.5 0.5,0.53 0.76,0.57 0.92,0.57 1,0.48',
  ],
  shovel: [
    '0,-0.5 0.25,-0.2 0.5,0.02 0.76,0.12 0.95,0.32 1,0.7',
    '0,0.5 0.25,0.52 0.5,0.66 0.76,0.86 0.92,0.88 1,0.7',
  ],
  goose: [
    '0,-0.5 0.25,-0.33 0.5,-0.14 0.76,0.02 0.94,0.16 1,0.38',
    '0,0.5 0.25,0.49 0.5,0.47 0.76,0.46 0.9,0.44 1,0.38',
  ],
  hook: [
    '0,-0.5 0.32,-0.46 0.6,-0.36 0.84,-0.14 1,0.28 0.9,0.8',
    '0,0.5 0.24,0.42 0.45,0.36 0.62,0.35 0.78,0.48 0.9,0.8',
  ],
  saw: [
    '0,-0.5 0.25,-0.3 0.5,-0.18 0.75,-0.14 0.96,-0.06 1,0.52',
    '0,0.5 0.25,0.42 0.5,0.35 0.75,0.3 0.92,0.3 1,0.52',
  ],
  crossed: [
    '0,-0.5 0.3,-0.47 0.55,-0.35 0.76,-0.16 0.92,0.1 1,0.45',
    '0,0.5 0.3,0.47 0.62,0.3 1.02,-0.08! 0.74,0.16! 1,0.45',
  ],
  spoon: [
    '0,-0.5 0.3,-0.2 0.62,-0.12 0.82,-0.42 0.95,-0.32 1,0.14',
    '0,0.5 0.3,0.3 0.62,0.32 0.82,0.68 0.95,0.58 1,0.14',
  ],
  bent: [
    '0,-0.5 0.3,-0.44 0.58,-0.36 0.8,0 0.96,0.65 0.94,1.35',
    '0,0.5 0.2,0.5 0.4,0.56 0.56,0.7 0.76,1 0.94,1.35',
  ],
  pouch: [
    '0,-0.5 0.25,-0.36 0.5,-0.26 0.75,-0.2 0.97,-0.14 1,0.3',
    '-0.12,0.9 0.15,1.4 0.45,1.1 0.72,0.5 0.94,0.18 1,0.3',
  ],
} as const;

export type BillShape = keyof typeof BILLS;

/** How much of the depth the upper mandible takes, where that is not about half. */
const UPPER_SHARE: Partial<Record<BillShape, number>> = { duck: 0.78, goose: 0.72, hook: 0.8, pouch: 0.25 };

export function paintBill(
  { plan, colours, sizes, billShape }: Plumage,
  { head, billBase }: Skeleton,
): Paint[] {
  const shape = billShape ?? plan.bill[0];
  const length = plan.bill[1] * (sizes.bill ?? 1);
  const depth = plan.bill[2] * (sizes.depth ?? 1);
  const curve = sizes.curve ?? plan.bill[3];
  const frame: Frame = (local) =>
    head({
      ...local,
      x: billBase.x - local.x * length,
      y: billBase.y + local.y * depth + curve * length * Math.abs(local.x) ** 2.4,
    });
  const [top, bottom] = [figure(BILLS[shape][0]).map(frame), figure(BILLS[shape][1]).map(frame)];
  const gape = head(corner(billBase.x + 0.1 + depth * 0.25, billBase.y + depth * 0.16));
  const section = (upper: Figure, from: number, to: number): Figure[] => [
    [
      ...(from === 0 ? [gape] : []),
      ...withSharpEnds(upper.slice(from, to + 1)),
      ...withSharpEnds(bottom.slice(from, to + 1)).reverse(),
    ],
  ];
  const share = UPPER_SHARE[shape] ?? 0.56;
  const cuttingEdge = top.map((each, index) => between(each, pointAt(bottom, index), share));
  const colour = colours.bill ?? PALETTE.charcoal;
  const jaw = colours.jaw ?? (brightness(colour) < 0.3 ? lighten(colour, 0.14) : darken(colour, 0.14));

  return [
    ...fill(section(top, 0, 5), colour),
    ...fill(section(cuttingEdge, 0, 5), jaw),
    ...fill(section(top, 0, 1), colours.cere),
    ...fill(section(top, 3, 5), colours.billtip),
    ...fill(section(top, 2, 3), colours.billband),
    ...fill(
      [circle(between(pointAt(top, 3), pointAt(bottom, 3), 0.72), plan.head[3] * 0.105)],
      colours.gonys,
    ),
  ];
}
