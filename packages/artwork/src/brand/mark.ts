import type { Drawing, Layer } from '../drawing.ts';

const INK = '#10213A';

const BODY =
  'M21 39C21 32 26 27 33 27C40.5 27 45.5 31.5 46 38.500C46.3 43 48.5 45.5 53 47L70 62L66 70L68.4 75.95C62.9 78.9 56.7 80.5 50 80.500C39.8 80.5 31.6 76.6 26.2 70.100L21 52Z';
const SHADING =
  'M31 74.600C43 79 56 76.5 64 68L70 75.100C64.1 78.6 57.4 80.5 50 80.500C42.5 80.5 36 78.4 31 74.600ZM44.2 32.800C45.2 34.4 45.85 36.3 46 38.500C46.3 43 48.5 45.5 53 47L45 49C42 45 44 39 42.6 32.600Z';
const VENT = 'M64 66L84 60C80 67.4 74.4 73 67.6 76.400C65 73.5 64 70 64 66Z';

/** The crest, cap, bill and bib are one unbroken shape. */
const HOOD = [
  'M20.3 36.400C21.4 29.8 26.6 25.8 34 25.500C47.5 25 59 20.5 65.2 8.200C65.6 7.5 66.5 7.8 66.4 8.5',
  'C64.8 17 60 23.4 52.5 27.400C57.5 27.6 62 26.2 66.2 23.200C66.8 22.8 67.4 23.3 67.1 23.9',
  'C62.5 31 53.5 33.6 44.2 33C41 32.8 38 32.2 35 32.200C29.2 32.2 25.6 35.6 25.6 40.6',
  'C25.6 49 33 55 43 55.500C41 63.5 35 69 26.2 70.100C22.2 65.3 20 59 20 52V45.200C20 43.8 19.3 43.1 18 42.9',
  'L10.5 42C9.8 41.9 9.7 41.1 10.4 40.900L18.6 38.300C19.6 38 20.1 37.4 20.3 36.400Z',
].join('');

const WING =
  'M39 56C39.6 49 45.5 45 53.5 45.600C67 46.6 77 53.5 91.2 54.400C92 54.5 92.2 55.2 91.8 55.800C84 66 72 71.5 58.5 71.200C46.5 71 38.4 64.5 39 56Z';
const EYE = 'M30 39.400a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0Z';
const LEGS = 'M46 80.400V92.500H41.500M55.5 80L60 86L53.5 89.5';
const NAPE_AND_BELLY =
  'M43 32.400C44.2 34.2 44.8 36.4 45 38.600C45.3 42.6 47 45.4 51 47.400M27 69.300C32.2 75.7 40.2 79.4 50 79.400C64.5 79.4 76 72.2 83 59.6';

const inFullColour: Layer[] = [
  {
    shapes: [
      { d: LEGS, stroke: INK, strokeWidth: 2.2 },
      { d: BODY, fill: '#FFFFFF' },
      { d: SHADING, fill: '#D6E4F9' },
      { d: VENT, fill: '#F79A3E' },
      { d: HOOD + EYE, fill: INK },
    ],
  },
  {
    clip: WING,
    shapes: [
      { d: 'M60 42H95V74H48Z', fill: INK },
      { d: 'M36 42H82V52C76 63 65 70.5 50 71L36 72Z', fill: '#046C5E' },
      { d: 'M36 42H70V49C65 58 54 64 36 62Z', fill: '#14A07C' },
    ],
  },
];

function inOneColour(colour: string): Layer[] {
  const solids = [HOOD + EYE, WING].map((d) => ({ d, fill: colour }));
  return [{ shapes: [...solids, { d: LEGS + NAPE_AND_BELLY, stroke: colour, strokeWidth: 2.2 }] }];
}

/** The lapwing. In one colour, its white parts are left open. */
export function drawBrandMark(colour?: string): Drawing {
  return { width: 100, height: 100, layers: colour ? inOneColour(colour) : inFullColour };
}
