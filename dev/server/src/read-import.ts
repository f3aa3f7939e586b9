/** Runs the app's import reader and species matcher on one file and prints the rows as JSON. */
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import { DATE_ORDERS, readImportFile, SOURCE_KINDS } from '@kievit/domain/imports';

const USAGE = `Usage: npm run -s dev:read-import -- ${SOURCE_KINDS.join('|')} FILE [${DATE_ORDERS.join('|')}]`;

async function printRows([sourceArgument, filePath, orderArgument]: string[]): Promise<void> {
  const sourceKind = SOURCE_KINDS.find((kind) => kind === sourceArgument);
  const dateOrder = DATE_ORDERS.find((order) => order === orderArgument);
  if (!sourceKind || !filePath || dateOrder !== orderArgument) throw new Error(USAGE);

  // npm runs scripts in the repository root and stores the caller's working directory in INIT_CWD.
  const fileBytes = await readFile(resolve(process.env.INIT_CWD ?? '', filePath));
  const file = await readImportFile(fileBytes, {
    sourceKind,
    dateOrder,
    catalogue: BUNDLED_SPECIES,
    now: new Date(),
  });
  const sciNameById = new Map(BUNDLED_SPECIES.map(({ id, sciName }) => [id, sciName]));
  const rows = file.rows.map(({ speciesId, reason, observedAt, position, count }, index) => ({
    row: index + 1,
    sciName: speciesId && sciNameById.get(speciesId),
    reason,
    observedAt,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    count,
  }));
  console.log(JSON.stringify({ rows }, null, 2));
}

try {
  await printRows(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
