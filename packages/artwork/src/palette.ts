/** Every colour that a bird may wear. One shared set keeps a list of species looking like one poster. */
export const PALETTE = {
  white: '#FDFCF8',
  ivory: '#F4EEDF',
  cream: '#F3E4C0',
  buff: '#E6C994',
  sand: '#D3B88F',
  fawn: '#C2A07C',
  tan: '#BC8F58',
  ochre: '#D6A248',
  brown: '#8F6844',
  earth: '#85705A',
  taupe: '#A39482',
  stone: '#CBC3B4',
  umber: '#624733',
  sepia: '#43332B',
  soot: '#4A4745',
  black: '#1F232B',
  charcoal: '#383E48',
  slate: '#5B6878',
  steel: '#7C90A8',
  grey: '#959CA3',
  ash: '#B5BFC9',
  silver: '#D6DCE1',
  peach: '#F3C59B',
  apricot: '#EDA563',
  orange: '#EE8331',
  cinnamon: '#CC844A',
  rufous: '#B96331',
  chestnut: '#8F4227',
  maroon: '#6B2E2B',
  brick: '#C9573C',
  red: '#DA3A2F',
  crimson: '#B9233A',
  coral: '#F0725F',
  rose: '#E58B98',
  pink: '#EBB0A8',
  blush: '#F8DAD3',
  mauve: '#BC9CA0',
  flesh: '#D3A088',
  lemon: '#F3E68E',
  yellow: '#F7D038',
  gold: '#F2B22B',
  mustard: '#C9B83F',
  lime: '#A6C94C',
  grass: '#5CAD48',
  moss: '#8C9C48',
  olive: '#858150',
  khaki: '#94805A',
  green: '#1B8059',
  pine: '#24584A',
  teal: '#15899A',
  turquoise: '#3CBCD0',
  mint: '#B7D8B8',
  sky: '#86B8E6',
  blue: '#3A84D2',
  cobalt: '#2857B8',
  navy: '#223561',
  violet: '#5E4A94',
  plum: '#3F3152',
} as const;

export type ColourName = keyof typeof PALETTE;

export const SCENERY = {
  shade: '#27405F',
  wood: '#9A8168',
  bark: '#B39D85',
  leaf: '#8DB27C',
  reed: '#C4AE72',
  rock: '#A9B0B5',
  water: '#5E9FD8',
} as const;

const channels = (hex: string) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));

export function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  const mixed = channels(from).map((value, index) => value + ((target[index] ?? value) - value) * share);
  return `#${mixed.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

/** Perceived brightness, from 0 to 1. */
export function brightness(colour: string): number {
  const [red = 0, green = 0, blue = 0] = channels(colour);
  return (0.3 * red + 0.59 * green + 0.11 * blue) / 255;
}

export const isPale = (colour: string): boolean => brightness(colour) > 0.84;

/** Pale colours take less, and cooler, shadow: otherwise white turns muddy. */
export const darken = (colour: string, share: number): string =>
  isPale(colour) ? mix(colour, SCENERY.shade, share * 0.4) : mix(colour, '#17151A', share);

export const lighten = (colour: string, share: number): string => mix(colour, '#FFFBF0', share);

/** A tone that shows as a quiet line on `colour`. */
export function lineOn(colour: string): string {
  if (brightness(colour) > 0.8) return mix(colour, SCENERY.shade, 0.25);
  return lighten(colour, brightness(colour) < 0.25 ? 0.2 : 0.36);
}
