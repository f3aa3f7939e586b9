import { sketchBody } from './anatomy/body.ts';
import { paintFace } from './anatomy/face.ts';
import { sketchFoldedWing } from './anatomy/folded-wing.ts';
import { paintLegs } from './anatomy/legs.ts';
import { paintOrnaments } from './anatomy/ornaments.ts';
import { paintWater } from './anatomy/scenery.ts';
import { buildSkeleton } from './anatomy/skeleton.ts';
import { sketchSpreadWings } from './anatomy/spread-wings.ts';
import { sketchTail } from './anatomy/tail.ts';
import type { Drawing } from './drawing.ts';
import { fill, toDrawing, type Sketch } from './geometry/sketch.ts';
import type { Plumage } from './plumage.ts';

function sketchBird(plumage: Plumage): Sketch[] {
  const { plan } = plumage;
  const skeleton = buildSkeleton(plumage);
  const trunk = [sketchTail(plumage, skeleton), sketchBody(plumage, skeleton)];
  const head = { paints: [...paintOrnaments(plumage, skeleton), ...paintFace(plumage, skeleton)] };
  if ('turn' in plan) return [sketchSpreadWings(plumage, plan), ...trunk, head];
  const bird = [...trunk, sketchFoldedWing(plumage, plan), head];
  return plan.legs
    ? [{ paints: paintLegs(plumage, plan.legs) }, ...bird]
    : [...bird, { paints: paintWater(skeleton.outline) }];
}

const turnOf = ({ plan }: Plumage) => ('turn' in plan ? plan.turn : 0);

export const drawBird = (plumage: Plumage): Drawing => toDrawing(sketchBird(plumage), turnOf(plumage));

export function drawSilhouette(plumage: Plumage, colour: string): Drawing {
  const paints = sketchBird(plumage).flatMap(({ clip, paints }) =>
    clip ? fill(clip, colour) : paints.map((paint) => ({ ...paint, colour })),
  );
  return toDrawing([{ paints }], turnOf(plumage));
}
