import type { Drawing } from '../drawing.ts';

const LETTERS = [
  'M7 9V57M36 9L8 37M19 27L38 57',
  'M53 25V57',
  'M69 41H98C98 31 92 24.5 83.5 24.5C74 24.5 68 31.5 68 41C68 51 75 57.5 84.5 57.5C89 57.5 92.5 56.3 95.5 54',
  'M109 25L122.5 57L136 25',
  'M150 25V57',
  'M171 13V46C171 53.5 175 57.5 182.5 57M163.5 25H182',
].join('');

const DOTS = [53, 150].map((x) => `M${x - 5.5} 10a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0 -11 0Z`).join('');

export function drawWordmark(colour = '#0A58C8'): Drawing {
  const shapes = [
    { d: LETTERS, stroke: colour, strokeWidth: 9 },
    { d: DOTS, fill: colour },
  ];
  return { width: 190, height: 66, layers: [{ shapes }] };
}
