import type { Plan } from './plan.ts';

const tit = {
  head: ['round', 27, 29, 12.5, 0],
  eye: 0.135,
  bill: ['cone', 0.46, 0.32, 0],
  back: '39.8,27.5 43,32.5 49,36.8 56.5,43 63,50.5 68,57 73,62.5',
  front: '17.6,41 17.8,47 20.5,55 28,64 41,69.5 56,69 69,68',
  wing: [32, 43, 73, 67, 20],
  tail: ['notched', 38, 25, 8.5],
  legs: ['twig', 45, 69, 11, 1.4],
  habitat: 'wood',
} satisfies Plan;

const finch = {
  head: ['round', 28, 25, 11.5, 0],
  eye: 0.135,
  bill: ['cone', 0.68, 0.64, 0],
  back: '39.8,23.5 42.6,29 48.5,34.5 55.5,42 61.5,51 66,59 70.5,66',
  front: '19.6,37 19.2,43 21,51.5 28,62 40,69 54,70.5 66,71',
  wing: [33, 39, 71, 71, 20],
  tail: ['notched', 46, 25, 9.5],
  legs: ['twig', 43, 69.5, 10, 1.4],
  habitat: 'wood',
} satisfies Plan;

const warbler = {
  head: ['sloped', 24, 34, 10.8, 5],
  eye: 0.145,
  bill: ['fine', 0.66, 0.26, 0],
  back: '35.6,33 39.5,36.6 46,39.4 55,43.6 63,49.4 69.5,54.6 75.5,58.4',
  front: '16.6,44 18,49.5 22,56.5 31,64 44,67.6 59,66 73,63.6',
  wing: [31, 46, 73, 62, 17.5],
  tail: ['square', 23, 23, 7.5],
  legs: ['twig', 46, 67, 12, 1.25],
  habitat: 'wood',
} satisfies Plan;

const reedling = {
  head: ['sloped', 28, 25, 10.3, 12],
  eye: 0.14,
  bill: ['fine', 0.85, 0.27, 0],
  back: '39,25.5 42,30.5 47.5,35.5 54.5,42.5 60.5,50.5 65.5,58 70.5,64.5',
  front: '20.4,34.5 21,41 23.4,49 30,58.5 41,65 54,67.6 66.5,69',
  wing: [33, 39, 66, 65, 17],
  tail: ['rounded', 42, 25, 9],
  legs: ['reed', 43, 65.5, 11, 1.3],
  habitat: 'marsh',
} satisfies Plan;

const chat = {
  head: ['round', 30, 25.5, 12.4, 4],
  eye: 0.16,
  bill: ['fine', 0.6, 0.26, 0],
  back: '42.4,24.5 45.6,30 51,35.4 57.5,42.5 62.6,50 67,56 71.5,60.5',
  front: '20,36.5 18.6,43 19.6,52.5 27.5,63.5 42,69.5 57,68 69,66',
  wing: [35, 39, 69, 67, 19],
  tail: ['square', 26, 22, 8.5],
  legs: ['twig', 45, 69, 14, 1.25],
  habitat: 'wood',
} satisfies Plan;

const thrush = {
  head: ['sloped', 25, 23, 9.4, 8],
  eye: 0.15,
  bill: ['fine', 0.95, 0.38, 0.03],
  back: '35,23 38,28.6 44.5,33.6 54,39.6 62.5,47 69,53.4 75,58',
  front: '18,32.5 17.6,39 19.6,48 28,59.5 42.5,66 58,65.5 72,64.4',
  wing: [30, 38, 74, 63, 20],
  tail: ['square', 22, 26, 9.5],
  legs: ['ground', 45, 66, 14, 1.5],
  habitat: 'field',
} satisfies Plan;

const pipit = {
  head: ['sloped', 22, 31, 9.2, 4],
  eye: 0.145,
  bill: ['fine', 0.78, 0.28, 0],
  back: '32,30.5 35.4,35 42,38.4 52,42 61,47 68,51.4 75,54.6',
  front: '15.4,40 15.8,45.5 19,52.5 28,60.5 42,64 58,62.4 73,59.8',
  wing: [28, 44, 71, 57.5, 17],
  tail: ['notched', 15, 24, 7],
  legs: ['ground', 43, 63.5, 13, 1.2],
  habitat: 'field',
} satisfies Plan;

const crow = {
  head: ['flat', 24, 24, 9.6, 0],
  eye: 0.125,
  bill: ['stout', 1.3, 0.66, 0],
  back: '34.4,23.5 37.6,29 44.5,33.5 55,39 64,46.5 71,53.4 77,59',
  front: '18.4,34 18.6,40 21,48 29.5,58.5 43,65 59,66.4 73,66',
  wing: [29, 38, 84, 66, 21],
  tail: ['rounded', 28, 25, 11],
  legs: ['ground', 45, 66, 15, 2],
  habitat: 'field',
} satisfies Plan;

export const SONGBIRD_PLANS = {
  tit,
  finch,
  warbler,
  reedling,
  chat,
  thrush,
  pipit,
  crow,
  bunting: { ...finch, bill: ['cone', 0.56, 0.52, 0], tail: ['notched', 46, 29, 9], habitat: 'field' },
  sparrow: {
    ...tit,
    head: ['round', 27, 29.5, 12, 0],
    bill: ['cone', 0.62, 0.58, 0],
    tail: ['square', 26, 23, 8.5],
    legs: ['ground', 44, 69, 10, 1.4],
    habitat: 'field',
  },
  wheatear: {
    ...chat,
    head: ['sloped', 30.5, 25.5, 11.2, 4],
    eye: 0.14,
    legs: ['ground', 44, 68, 17, 1.35],
    habitat: 'field',
  },
  flycatcher: {
    ...finch,
    eye: 0.16,
    bill: ['fine', 0.58, 0.28, 0],
    tail: ['square', 52, 23, 8],
    legs: ['twig', 43, 69.5, 9, 1.2],
  },
  shrike: {
    ...finch,
    head: ['flat', 28, 25.5, 11.6, 0],
    bill: ['stout', 0.66, 0.46, 0.05],
    wing: [33, 39, 67, 67, 19],
    tail: ['rounded', 48, 35, 8.5],
    habitat: 'field',
  },
  starling: {
    ...thrush,
    bill: ['fine', 1.25, 0.4, 0],
    wing: [30, 38, 78, 64, 20],
    tail: ['square', 28, 16, 10],
  },
  oriole: { ...thrush, tail: ['square', 32, 22, 9.5], legs: ['twig', 46, 66, 9, 1.6], habitat: 'wood' },
  lark: {
    ...pipit,
    bill: ['cone', 0.72, 0.4, 0.03],
    front: '15.2,40 15,46 18,54 27.5,62.5 42,66 58,64 73,60.4',
    wing: [28, 44, 74, 59, 19],
    tail: ['notched', 16, 19, 8],
    legs: ['ground', 42, 65.5, 11, 1.3],
  },
  wagtail: {
    ...pipit,
    tail: ['square', -6, 32, 6],
    legs: ['ground', 43, 63.5, 15, 1.2],
    head: ['sloped', 22, 30.5, 9.6, 4],
  },
  jay: {
    ...crow,
    head: ['round', 24.5, 24.5, 10.2, 0],
    eye: 0.14,
    bill: ['stout', 0.9, 0.54, 0],
    wing: [30, 39, 74, 63, 21],
    tail: ['square', 32, 30, 10],
    legs: ['twig', 46, 66, 12, 1.8],
    habitat: 'wood',
  },
  magpie: {
    ...crow,
    bill: ['stout', 1.05, 0.58, 0],
    wing: [29, 37, 76, 59, 17],
    tail: ['graduated', 20, 48, 10],
  },
  wren: {
    head: ['sloped', 27, 38, 12.5, 8],
    eye: 0.135,
    bill: ['fine', 0.75, 0.2, 0.08],
    back: '40,36 44,38.6 49,40 55,41.4 61,42.6 65.5,42.6 68.5,40.5',
    front: '18.4,49 20,55 24.5,62.5 34,70 49,72 65,63 74.5,45',
    wing: [35, 50, 69, 58, 19],
    tail: ['rounded', -68, 22, 10],
    legs: ['twig', 47, 71.5, 11, 1.4],
    habitat: 'wood',
  },
  kinglet: {
    ...tit,
    eye: 0.15,
    bill: ['fine', 0.52, 0.2, 0],
    front: '17.4,41 17.4,47.5 20,56 28,66 42,71.5 57,70.5 69,68',
    tail: ['notched', 30, 18, 8],
    legs: ['twig', 45, 71, 10, 1.2],
  },
  reedtit: { ...tit, legs: ['reed', 45, 69, 10, 1.4], habitat: 'marsh' },
  dipper: {
    ...chat,
    bill: ['fine', 0.66, 0.26, 0],
    eye: 0.125,
    tail: ['square', -6, 14, 8],
    legs: ['ground', 45, 69, 13, 1.6],
    habitat: 'water',
  },
} satisfies Record<string, Plan>;
