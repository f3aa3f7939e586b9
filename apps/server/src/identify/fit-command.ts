/** `npm run recognition:fit` */
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { readContentSettings } from '../content/content-settings.ts';
import { refitTable, updateTable, type Sample } from './fit-table.ts';
import { listLabelledPhotos, type LabelledPhoto } from './labelled-photos.ts';
import { readModelWeights } from './model-weights.ts';
import { loadNetworks } from './networks.ts';
import { extractViews } from './photo-views.ts';
import { readPrototypeTable, TABLE_DIRECTORY, writePrototypeTable } from './prototype-table.ts';

const USAGE = 'Usage: npm run recognition:fit -- PHOTO_DIRECTORY [--update] [--output DIRECTORY]';
const PROGRESS_INTERVAL = 50;

async function computeSamples(photos: LabelledPhoto[]): Promise<Sample[]> {
  const networks = await loadNetworks(await readModelWeights(readContentSettings(process.env).CONTENT_DIR));
  const samples: Sample[] = [];
  for (const { path, sciName } of photos) {
    const views = await extractViews(await readFile(path)).catch((cause: unknown) => {
      throw new Error(`${path}: ${(cause as Error).message}`, { cause });
    });
    samples.push({ sciName, logits: await networks.computeLogits(views) });
    if (samples.length % PROGRESS_INTERVAL === 0)
      console.log(`Processed ${samples.length} of ${photos.length} photos`);
  }
  return samples;
}

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { update: { type: 'boolean' }, output: { type: 'string', default: TABLE_DIRECTORY } },
  });
  const [photoDirectory] = positionals;
  if (!photoDirectory || positionals.length > 1) throw new Error(USAGE);

  const samples = await computeSamples(await listLabelledPhotos(photoDirectory));
  const currentTable = await readPrototypeTable();
  const table = values.update ? updateTable(currentTable, samples) : refitTable(currentTable, samples);
  await writePrototypeTable(values.output, table);
  console.log(`Fitted ${samples.length} photos and wrote the table to ${values.output}`);
  console.log(
    `It covers ${table.entries.length} species; the previous one covered ${currentTable.entries.length}`,
  );
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
