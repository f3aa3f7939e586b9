import type { Drawing, Layer } from '../drawing.ts';

const INK = '#10213A';

const BODY =
  'M20 39C20 31.5 25.5 26 33 26C40.5 26 45.5 31.5 46 38.5C46.3 43 48.5 45.5 53 47L84 60C77 73 65 80.5 50 80.5C32 80.5 20 68.5 20 52Z';
const CAP_AND_CREST =
  'M20 39C20 31 25.5 25.6 34 25.2C47 24.6 56.5 19.5 61.2 7.4C61.5 6.6 62.5 6.8 62.5 7.6C62.2 17 58 24 51 28.2C56 28 60 26 63.6 22.6C64.2 22.1 64.9 22.6 64.6 23.3C61 30.5 53.5 33.8 44 33.4C34 32.8 27.5 32.5 25.5 39Z';
const BILL_AND_BIB =
  'M20.2 37L10.3 41.2C9.6 41.5 9.7 42.4 10.5 42.5L20 43.5V52C20 59 22.2 65.3 26.2 70.1C35 69 41 63.5 43 55.5C33 55 26 49 25.5 41L25.8 37Z';
const WING =
  'M39 56C39.6 49 45.5 45 53.5 45.6C67 46.6 77 53.5 91.2 54.4C92 54.5 92.2 55.2 91.8 55.8C84 66 72 71.5 58.5 71.2C46.5 71 38.4 64.5 39 56Z';
const EYE = 'M30.6 39.6a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0Z';
const LEGS = 'M46 80.5V93H41.5M55.5 80L60 86L53.5 89.5';
const VENT = 'M64 66L84 60C80 67.4 74.4 73 67.6 76.4C65 73.5 64 70 64 66Z';
const NAPE_AND_BELLY =
  'M43.4 33C44.4 34.8 44.8 36.6 45 38.6C45.3 42.6 47 45.4 51 47.4M25.5 67.4C30.6 75 39.2 79.4 50 79.4C64.5 79.4 76 72.2 83 59.6';

const inFullColour: Layer[] = [
  {
    shapes: [
      { d: LEGS, stroke: INK, strokeWidth: 2.2 },
      { d: BODY, fill: '#FFFFFF' },
      {
        d: 'M34 76.2C46 78.5 56 76 64 68L70 75.1C64.1 78.6 57.4 80.5 50 80.5C44 80.5 38.5 79 34 76.2Z',
        fill: '#DCE8FA',
      },
      {
        d: 'M44.8 33C45.5 34.8 45.9 36.6 46 38.5C46.3 43 48.5 45.5 53 47L44 50C41.5 45 41 39 42 33Z',
        fill: '#DCE8FA',
      },
      { d: VENT, fill: '#F79A3E' },
      { d: CAP_AND_CREST, fill: INK },
      { d: BILL_AND_BIB, fill: INK },
      { d: EYE, fill: INK },
    ],
  },
  {
    clip: WING,
    shapes: [
      { d: 'M36 42H95V74H36Z', fill: INK },
      { d: 'M36 42H82V52C76 63 64 70 48 70L36 72Z', fill: '#046C5E' },
      { d: 'M36 42H70V49C65 58 54 64 36 62Z', fill: '#14A07C' },
    ],
  },
];

function inOneColour(colour: string): Layer[] {
  const solids = [CAP_AND_CREST, BILL_AND_BIB, WING, EYE].map((d) => ({ d, fill: colour }));
  return [{ shapes: [...solids, { d: LEGS + NAPE_AND_BELLY, stroke: colour, strokeWidth: 2.2 }] }];
}

/** The lapwing. In one colour, its white parts are left open. */
export function drawBrandMark(colour?: string): Drawing {
  return { width: 100, height: 100, layers: colour ? inOneColour(colour) : inFullColour };
}
