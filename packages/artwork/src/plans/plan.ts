import type { BillShape } from '../anatomy/bill.ts';
import type { Skull } from '../anatomy/skeleton.ts';
import type { TailShape } from '../anatomy/tail.ts';

export type Stance = 'twig' | 'reed' | 'ground' | 'stride' | 'paddle' | 'post' | 'rock' | 'trunk';

/**
 * A body plan faces left on a sheet of about 100 by 100, with y running down. Angles are in degrees,
 * clockwise. Curves are written as the points that they run through; "!" makes a point a corner.
 */
export type Plan = {
  head: [skull: Skull, x: number, y: number, radius: number, tilt: number];
  /** The eye's radius, in head radii. */
  eye: number;
  /** Length and depth are in head radii; a positive curve droops. */
  bill: [shape: BillShape, length: number, depth: number, curve: number];
  /**
   * `back` and `front` pair up point by point, like ribs. Two or more pairs shape the neck; the last
   * five are the shoulder, breast, belly, vent and root of the tail. A point in brackets shapes the
   * outline without being a rib.
   */
  back: string;
  front: string;
  tail: [shape: TailShape, angle: number, length: number, width: number];
  /** The ground colours that suit the plan's habitat. */
  habitat: 'wood' | 'field' | 'marsh' | 'water' | 'sky' | 'dusk';
} & (Resting | Flying);

export type Resting = {
  wing: [shoulderX: number, shoulderY: number, tipX: number, tipY: number, width: number];
  /** The share of the wing that body feathers cover. Without it, the wing is a songbird's. */
  cloak?: number;
  /** A bird without legs is swimming. */
  legs?: [stance: Stance, hipX: number, hipY: number, length: number, thickness: number];
};

/** Flying birds lie along y = 0 with one wing drawn above; it is mirrored, and the whole bird turned. */
export type Flying = { leadingEdge: string; trailingEdge: string; fingered?: boolean; turn: number };
