import { along } from '../geometry/curves.ts';
import {
  circle,
  corner,
  figure,
  figures,
  frameAlong,
  frameAt,
  place,
  point,
  times,
  type Figure,
  type Frame,
} from '../geometry/points.ts';
import { fill, stroke, type Sketch } from '../geometry/sketch.ts';
import { isKeyOf } from '../keys.ts';
import { brightness, darken, lighten, lineOn } from '../palette.ts';
import type { Resting } from '../plans/plan.ts';
import type { Plumage } from '../plumage.ts';
import { clipped } from './body.ts';
import { WING_PATTERNS } from './patterns.ts';

// A wing's frame runs from the shoulder (x = 0) to the tip (x = 1); its upper edge is at y = -0.5.
const OUTLINE = '0,0.02 0.06,-0.3 0.25,-0.5 0.5,-0.45 0.75,-0.26 1,0! 0.75,0.2 0.48,0.42 0.22,0.5 0.05,0.32';

/** Where the primaries emerge. A cloak moves this line, and everything else with it. */
const HAND = 0.76;

/** The rounded tips of `count` feathers that end along `edge`. */
function featherTips(edge: string, count: number, shift = 0): Figure {
  const line = figure(edge);
  return times(count * 2 + 1, (index) => {
    const { x, y } = along(line, (index / count / 2) * (line.length - 1));
    return index % 2 ? point(x + shift + 0.01, y + 0.008) : corner(x + shift, y);
  });
}

const upTo = (tips: Figure, from = -0.1): Figure[] => [[...tips, corner(from, 0.7), corner(from, -0.7)]];

const barAlong = (edge: string, width: number): Figure[] => [
  [...featherTips(edge, 7), ...featherTips(edge, 7, -width).reverse()],
];

const GREATER_COVERTS = '0.44,-0.56 0.46,-0.15 0.38,0.22 0.24,0.54';
const MEDIAN_COVERTS = '0.28,-0.56 0.28,-0.15 0.21,0.2 0.09,0.5';

const SONGBIRD = {
  secondaries: upTo(figure('0.74,-0.5! 0.78,-0.2 0.72,0.02 0.5,0.2 0.2,0.42!'), 0.15),
  coverts: upTo(featherTips(GREATER_COVERTS, 7)),
  scapulars: figures('-0.1,0.08! 0.07,0.05 0.25,-0.13 0.38,-0.42 0.4,-0.7! -0.1,-0.7!'),
  quills: figures(
    '0.3,0.36 0.65,0.17 0.96,-0.01|0.6,0.05 0.75,-0.02 0.89,-0.09|0.28,0.45 0.55,0.31 0.8,0.13',
  ),
  feathers: figures(
    '0.42,-0.28 0.54,-0.28 0.6,-0.38|0.42,-0.14 0.62,-0.17 0.7,-0.3|0.4,0 0.66,-0.08 0.775,-0.2|0.36,0.13 0.55,0.06 0.73,-0.02|0.3,0.26 0.45,0.18 0.6,0.11',
  ),
};

const CLOAKED = {
  secondaries: upTo(
    figure('0.7,-0.6! 0.8,-0.18! 0.74,-0.06! 0.76,0! 0.68,0.12! 0.69,0.17! 0.56,0.33 0.4,0.6!'),
    0.15,
  ),
  coverts: upTo(featherTips('0.5,-0.56 0.55,-0.15 0.48,0.22 0.34,0.54', 6)),
  scapulars: figures(
    '-0.1,0.2! 0.1,0.08 0.24,-0.02! 0.22,-0.06! 0.33,-0.07 0.41,-0.17! 0.38,-0.2! 0.49,-0.23 0.58,-0.38! 0.5,-0.7! -0.1,-0.7!',
  ),
  quills: figures('0.6,0.22 0.8,0.08 0.96,0|0.7,0.04 0.8,-0.02 0.9,-0.08'),
  feathers: figures(
    '0.5,-0.22 0.65,-0.2 0.76,-0.24|0.5,-0.04 0.62,-0.03 0.74,-0.06|0.44,0.16 0.56,0.16 0.68,0.12',
  ),
};

export const WING_MARKS = {
  shoulder: upTo(featherTips(MEDIAN_COVERTS, 7)),
  bar: barAlong(GREATER_COVERTS, 0.045),
  broadbar: barAlong(GREATER_COVERTS, 0.15),
  upperbar: barAlong(MEDIAN_COVERTS, 0.04),
  flash: figures('0.3,0.32! 0.5,0.15 0.66,0.06! 0.7,0.3! 0.3,0.6!'),
  pocket: figures('0.4,0.16! 0.52,0.08! 0.55,0.22 0.5,0.42! 0.33,0.48!'),
  speculum: figures('0.42,0.16! 0.63,0.07! 0.61,0.2 0.54,0.31! 0.35,0.4!'),
  hem: figures('0,0.14! 0.2,0.37 0.45,0.31 0.68,0.15! 0.62,0.6! 0,0.7!'),
  tertials: figures('0.68,-0.6! 0.735,-0.15 0.6,0.26! 0.77,0.02 0.81,-0.2 0.76,-0.6!'),
  mirrors: times(3, (index) =>
    circle(point(0, 0), 1).map(frameAt(point(0.85 + index * 0.045, -0.03 + index * 0.01), 0, 0.009, 0.04)),
  ),
};

/** Marks that lie on top of the scapulars. */
export const SCAPULAR_MARKS = {
  oval: figures('0.08,-0.12! 0.22,-0.32 0.44,-0.28 0.52,-0.08 0.3,0.06'),
  braces: figures('0.05,-0.2! 0.3,-0.36 0.66,-0.28! 0.3,-0.28|0.04,0.08! 0.3,-0.08 0.68,-0.1! 0.3,0'),
};

export function sketchFoldedWing({ colours, backColour }: Plumage, { wing, cloak }: Resting): Sketch {
  const [shoulderX, shoulderY, tipX, tipY, width] = wing;
  const whole = frameAlong(point(shoulderX, shoulderY), point(tipX, tipY), width);
  const hand = cloak ?? HAND;
  const frame: Frame = (local) =>
    whole({
      ...local,
      x: local.x < HAND ? (local.x / HAND) * hand : hand + ((local.x - HAND) / (1 - HAND)) * (1 - hand),
    });
  const style = cloak ? CLOAKED : SONGBIRD;
  const base = colours.wing ?? backColour;
  const tips = colours.tips ?? darken(base, 0.42);
  const panel = colours.panel ?? darken(base, cloak ? 0.18 : 0.26);
  const outline = place(whole, OUTLINE);
  const worn = Object.entries(colours);
  const marksOf = (table: Record<string, Figure[]>) =>
    worn.flatMap(([mark, colour]) => (table[mark] ? fill(place(frame, table[mark]), colour) : []));

  return clipped(
    outline,
    [
      ...fill(place(frame, '0.2,-0.7! 1.1,-0.7! 1.1,0.7! 0.2,0.7!'), tips),
      ...stroke(place(frame, style.quills), lineOn(tips), 0.4, 0.7),
      ...fill(place(frame, style.secondaries), panel),
      ...stroke(place(frame, style.feathers), colours.edges ?? lineOn(panel), colours.edges ? 0.7 : 0.5),
      ...fill(
        place(frame, style.coverts),
        colours.coverts ?? (brightness(base) < 0.33 ? lighten(base, 0.08) : darken(base, 0.1)),
      ),
      ...marksOf(WING_MARKS),
      ...fill(place(frame, style.scapulars), colours.scapulars ?? (cloak ? base : backColour)),
      ...worn.flatMap(([mark, colour]) =>
        isKeyOf(WING_PATTERNS, mark) ? fill(WING_PATTERNS[mark](frame), colour) : [],
      ),
      ...marksOf(SCAPULAR_MARKS),
    ],
    [base, tips],
  );
}
