import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { backdropOf, drawSpecies, toSvg } from '@kievit/artwork';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import sharp from 'sharp';

const DRAWING_SIZE = { width: 900, height: 600 };

function renderDrawing(speciesId: string): Promise<Buffer> {
  const species = BUNDLED_SPECIES.find(({ id }) => id === speciesId);
  if (!species) throw new Error(`speciesId ${speciesId} is not in the catalogue`);
  const background = backdropOf(species.id, species.group);
  const svg = toSvg(drawSpecies(species.id, species.group), { background });
  return sharp(Buffer.from(svg))
    .resize({ ...DRAWING_SIZE, fit: 'contain', background })
    .png()
    .toBuffer();
}

/** Returns the guide's photo of the species, or its drawing when `contentDirectory` has no photo of it. */
export function loadDemoPhoto(contentDirectory: string, speciesId: string): Promise<Buffer> {
  const photoPath = join(contentDirectory, 'media/photos', `${speciesId}.webp`);
  return existsSync(photoPath) ? readFile(photoPath) : renderDrawing(speciesId);
}
