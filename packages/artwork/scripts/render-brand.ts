/** Renders the app's icons from the brand mark into apps/mobile/assets. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { drawBrandMark, toSvg, type Drawing } from '../src/index.ts';

const ASSETS = new URL('../../../apps/mobile/assets/', import.meta.url);

const SKY =
  '<linearGradient id="sky" x1="1" y1="0" x2="0" y2="1"><stop stop-color="#A9CEFF"/><stop offset="1" stop-color="#5C9FFF"/></linearGradient>';

const sky = (cornerRadius: number) =>
  `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#sky)"/>`;

type Icon = {
  file: string;
  pixels: number;
  mark: Drawing;
  /** The mark's share of the icon's width, in per cent. */
  share: number;
  ground?: string;
  opaque?: boolean;
};

// Android may mask all but the central 66 of an adaptive icon's 108 units.
const ADAPTIVE_SHARE = 60;

const ICONS: Icon[] = [
  { file: 'icon.png', pixels: 1024, mark: drawBrandMark(), share: 88, ground: sky(0), opaque: true },
  { file: 'adaptive-icon.png', pixels: 1024, mark: drawBrandMark(), share: ADAPTIVE_SHARE },
  {
    file: 'adaptive-icon-monochrome.png',
    pixels: 1024,
    mark: drawBrandMark('#FFFFFF'),
    share: ADAPTIVE_SHARE,
  },
  { file: 'splash-icon.png', pixels: 1024, mark: drawBrandMark(), share: 78, ground: sky(50) },
  { file: 'notification-icon.png', pixels: 96, mark: drawBrandMark('#FFFFFF'), share: 100 },
  { file: 'favicon.png', pixels: 64, mark: drawBrandMark(), share: 94, ground: sky(22) },
];

for (const { file, pixels, mark, share, ground = '', opaque } of ICONS) {
  const inset = (100 - share) / 2;
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${SKY}${ground}` +
    `<g transform="translate(${inset} ${inset}) scale(${share / 100})">${toSvg(mark)}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  await (opaque ? image.removeAlpha() : image).png().toFile(fileURLToPath(new URL(file, ASSETS)));
}
