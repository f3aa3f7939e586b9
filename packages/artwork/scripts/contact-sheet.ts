/** Renders species onto labelled PNG sheets: contact-sheet.ts <folder> [--size 240] [--columns 8] [id or group...] */
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import catalogue from '../../domain/src/catalogue/data/species.json' with { type: 'json' };
import { backdropOf, drawSpecies, toSvg } from '../src/index.ts';

const SHEET_HEIGHT = 1600;
const LABEL_HEIGHT = 18;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { size: { type: 'string', default: '240' }, columns: { type: 'string', default: '8' } },
});
const [folder, ...wanted] = positionals;
const [size, columns] = [Number(values.size), Number(values.columns)];
if (!folder || !(size > 0 && columns > 0)) {
  throw new Error('Usage: contact-sheet.ts <folder> [--size 240] [--columns 8] [species id or group...]');
}

const chosen = catalogue.filter(
  ({ id, group }) => wanted.length === 0 || wanted.includes(id) || wanted.includes(group),
);
const rowHeight = size + LABEL_HEIGHT;
const perSheet = columns * Math.max(1, Math.floor(SHEET_HEIGHT / rowHeight));

function cell({ id, group }: { id: string; group: string }, index: number): string {
  const [x, y, half] = [(index % columns) * size, Math.floor(index / columns) * rowHeight, size / 2];
  return `<svg x="${x}" y="${y}" width="${size}" height="${rowHeight}">
    <circle cx="${half}" cy="${half}" r="${half - 1}" fill="${backdropOf(id, group)}"/>
    <svg x="${size * 0.04}" y="${size * 0.04}" width="${size * 0.92}" height="${size * 0.92}">${toSvg(drawSpecies(id, group))}</svg>
    <text x="${half}" y="${size + 12}" font-family="sans-serif" font-size="13" text-anchor="middle">${size < 120 ? '' : id}</text>
  </svg>`;
}

await mkdir(folder, { recursive: true });
for (let start = 0; start < chosen.length; start += perSheet) {
  const cells = chosen.slice(start, start + perSheet).map(cell);
  const height = Math.ceil(cells.length / columns) * rowHeight;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${columns * size}" height="${height}">${cells.join('')}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten({ background: '#FFFFFF' })
    .toFile(join(folder, `sheet-${start / perSheet + 1}.png`));
}
