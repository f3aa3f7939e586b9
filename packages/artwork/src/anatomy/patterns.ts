import {
  circle,
  figure,
  frameAlong,
  jitter,
  point,
  times,
  type Figure,
  type Frame,
} from '../geometry/points.ts';

type Zone = [fromX: number, toX: number, fromY: number, toY: number];

const STREAK = figure('-0.5,0! 0.12,-0.5 0.5,0! 0.12,0.5');
const SPOT = circle(point(0, 0), 0.5);
const BAR = figure('-0.5,-0.5! 0.9,0 -0.5,0.5! -0.1,0');
const FEATHER = figure('-0.5,0! 0.1,-0.5 0.5,0 0.1,0.5');

/** A pattern of staggered rows of one motif, each turned to follow the lie of the feathers. */
const scatter =
  (motif: Figure, length: number, width: number) =>
  ([fromX, toX, fromY, toY]: Zone, rows: number, perRow: number) =>
  (frame: Frame): Figure[] =>
    times(rows * perRow, (index) => {
      const row = Math.floor(index / perRow);
      const x = fromX + ((toX - fromX) * (row + 0.5 + jitter(index) * 0.5)) / rows;
      const y = fromY + ((toY - fromY) * ((index % perRow) + 0.25 + (row % 2) * 0.5)) / perRow;
      const size = 1 + jitter(index + 40) * 0.4;
      return motif.map(
        frameAlong(frame(point(x, y)), frame(point(x + 0.05, y)), width * size, length * size),
      );
    });

const streaks = scatter(STREAK, 5, 1.05);
const fineStreaks = scatter(STREAK, 3.2, 0.7);
const spots = scatter(SPOT, 2.1, 1.7);
const specks = scatter(SPOT, 1.2, 1);
const bars = scatter(BAR, 0.85, 5);

/** Repeated markings, in the body's frame. */
export const BODY_PATTERNS = {
  streaks: streaks([1.4, 4.6, 0.55, 0.97], 6, 4),
  necklace: fineStreaks([1.1, 2.9, 0.45, 1], 4, 6),
  flankstreaks: streaks([2.6, 5, 0.64, 0.9], 4, 2),
  backstreaks: streaks([1.7, 4, 0.02, 0.36], 4, 3),
  neckstreaks: fineStreaks([0.3, 2.6, 0.1, 1], 6, 5),
  spots: spots([1.3, 4.6, 0.52, 0.99], 7, 5),
  speckles: specks([0.8, 5.6, 0.03, 1], 9, 7),
  bars: bars([1.5, 5, 0.45, 1.02], 11, 4),
  flankbars: scatter(BAR, 1.4, 7.5)([3, 5, 0.68, 0.78], 8, 1),
};

/** Repeated markings, in the frame of a folded wing. */
export const WING_PATTERNS = {
  scales: scatter(FEATHER, 5.8, 2)([0.06, 0.66, -0.48, 0.42], 6, 4),
  dashes: scatter(STREAK, 6, 1.5)([0.04, 0.36, -0.5, 0.1], 3, 3),
  dots: scatter(SPOT, 1.6, 1.3)([0.05, 0.7, -0.46, 0.44], 7, 5),
  ripples: bars([0.06, 0.7, -0.5, 0.48], 8, 4),
  ladder: scatter(SPOT, 1.5, 2.6)([0.48, 0.88, -0.36, 0.4], 4, 4),
};

export const eyespots = (size: number) => scatter(SPOT, size * 1.2, size)([0.12, 0.98, -0.36, 0.36], 7, 2);
