/** Pastels are fills that carry ink. Their `…Text` companions are for text and meaningful icons, at 4.5:1 or more. */
export const colors = {
  card: '#FFFFFF',
  page: '#F2F2F2',
  hairline: '#E4E6E5',
  handle: '#C9CDCC',
  outline: '#7C8783',
  ink: '#0D0D0D',
  quiet: '#5F5F5F',
  sky: '#91BFFF',
  skyText: '#2B5FA8',
  azure: '#4190FF',
  azureText: '#0A58C8',
  amber: '#F7BE65',
  amberText: '#855400',
  orange: '#F7A265',
  coral: '#F77965',
  heart: '#FF234F',
  heartText: '#C4002B',
  danger: '#B80000',
  success: '#046C4E',
  mist: '#CDDDF3',
  haze: '#EAF2FF',
  sand: '#F9E2BE',
  cream: '#FFF7EA',
  mint: '#D9F2E6',
  blush: '#FDE3DE',
  glass: 'rgba(255, 255, 255, 0.6)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  clearCard: 'rgba(255, 255, 255, 0)',
  clearPage: 'rgba(242, 242, 242, 0)',
} as const;

export type ColorName = keyof typeof colors;

const RARITY_FILLS = ['hairline', 'mist', 'amber', 'orange', 'coral'] as const;
export const rarityFill = (rarity: number): ColorName => RARITY_FILLS[rarity - 1] ?? 'hairline';

export const avatarFills = [
  '#91BFFF',
  '#F7BE65',
  '#F9A99B',
  '#A8DCC2',
  '#CDBDF2',
  '#9EDAE6',
  '#DCE08E',
  '#F4B6D2',
];
