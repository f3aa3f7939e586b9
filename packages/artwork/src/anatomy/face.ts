import { circle, figures, place, point, type Figure } from '../geometry/points.ts';
import { fill, stroke, type Paint } from '../geometry/sketch.ts';
import { darken, PALETTE } from '../palette.ts';
import type { Plumage } from '../plumage.ts';
import { paintBill } from './bill.ts';
import type { Skeleton } from './skeleton.ts';

const PUPIL = '#111318';
const SIDE_EYE = [point(-0.36, -0.16)];
const FRONTAL_EYES = [point(-0.46, -0.06), point(0.34, -0.06)];

/** An owl looks at the viewer, with its face turned a little to the left. */
const bothSides = (half: string): Figure[] =>
  [1, -1].flatMap((side) => place((each) => ({ ...each, x: each.x * side - 0.06 }), figures(half)));

const DISC = bothSides('-0.01,-0.36! 0.36,-0.64 0.8,-0.38 0.86,0.16 0.52,0.62 -0.01,0.8!');
const EYEBROWS = bothSides('0.04,0.1! 0.16,-0.32 0.66,-0.46! 0.26,-0.24');
const FROWN = '-0.72,-0.18! -0.36,-0.36 0.04,-0.36! -0.36,-0.27';
const OWL_BILL = '-0.06,0.06 0.04,0.22 -0.06,0.5! -0.16,0.22';

function eyeFigures({ plan, sizes }: Plumage, { head }: Skeleton, share = 1, offset = 0): Figure[] {
  const radius = plan.eye * (sizes.eye ?? 1);
  const centres = plan.head[0] === 'frontal' ? FRONTAL_EYES : SIDE_EYE;
  return place(
    head,
    centres.map(({ x, y }) => circle(point(x - offset * radius, y - offset * radius), radius * share)),
  );
}

function paintOwlFace({ colours, backColour }: Plumage, { head }: Skeleton): Paint[] {
  return [
    ...fill(place(head, DISC), colours.disc),
    ...stroke(place(head, DISC), colours.discrim ?? darken(backColour, 0.35), 1.1),
    ...fill(place(head, EYEBROWS), colours.eyebrows),
    ...fill(place(head, OWL_BILL), colours.bill ?? PALETTE.charcoal),
  ];
}

export function paintFace(plumage: Plumage, skeleton: Skeleton): Paint[] {
  const { eye, eyering } = plumage.colours;
  const frowns = plumage.plan.head[0] === 'flat' && plumage.plan.bill[0] === 'hook';
  const eyes = (share: number, offset = 0) => eyeFigures(plumage, skeleton, share, offset);
  return [
    ...(plumage.plan.head[0] === 'frontal' ? paintOwlFace : paintBill)(plumage, skeleton),
    // Without a faint ring, a dark eye would vanish in a dark head.
    ...(eyering ? fill(eyes(1.34), eyering) : fill(eyes(1.22), eye ? PUPIL : PALETTE.white, 0.32)),
    ...fill(eyes(1.08), eye),
    ...fill(eyes(eye ? 0.6 : 1), PUPIL),
    ...fill(eyes(eye ? 0.2 : 0.28, 0.32), PALETTE.white),
    ...(frowns ? fill(place(skeleton.head, FROWN), PUPIL, 0.7) : []),
  ];
}
