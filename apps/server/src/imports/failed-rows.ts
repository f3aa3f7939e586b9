import { isInFuture } from '@kievit/domain';
import type { ImportRow, NewImport, SkippedRow } from '@kievit/domain/imports';
import { sql, type Transaction } from '../database/database.ts';
import { createMatchedRow, type MatchedRow } from './imported-sightings.ts';

/** A row that was not imported. One with an unknown species keeps its `payload` for a later mapping. */
interface FailedRow extends SkippedRow {
  payload?: ImportRow;
}

/** Separates the rows that can become sightings from those that only appear in the report. */
export function partitionRows(request: NewImport, isKnownSpecies: (id: string) => boolean, now: Date) {
  const matchedRows: MatchedRow[] = [];
  const failedRows: FailedRow[] = [...request.skippedRows];
  for (const [index, row] of request.rows.entries()) {
    const { rowNumber = index + 1, speciesId, sourceName, commonName = '' } = row;
    const reportFields = { rowNumber, sourceName, commonName, invalidValue: '' };
    if (isInFuture(row.observedAt, now)) failedRows.push({ ...reportFields, reason: 'inFuture' });
    else if (speciesId && isKnownSpecies(speciesId)) matchedRows.push(createMatchedRow(row, speciesId));
    else failedRows.push({ ...reportFields, reason: 'unknownSpecies', payload: row });
  }
  return { matchedRows, failedRows };
}

export async function insertFailedRows(tx: Transaction, batchId: string, rows: FailedRow[]): Promise<void> {
  await tx.rows(sql`
    INSERT INTO import_row (batch_id, row_index, row_number, source_name, common_name, reason, invalid_value, payload)
    SELECT ${batchId}, row_number() OVER (ORDER BY "rowNumber"), r.*
    FROM json_to_recordset(${JSON.stringify(rows)}::json) AS r(
      "rowNumber" integer, "sourceName" text, "commonName" text, reason text, "invalidValue" text, payload jsonb)`);
}

/** Removes the unknown-species rows named `sourceName` from the report, and returns them in file order. */
export async function deleteUnmatchedRows(tx: Transaction, batchId: string, sourceName: string) {
  const rows = await tx.rows<{ payload: ImportRow }>(sql`
    WITH deleted AS (
      DELETE FROM import_row WHERE batch_id = ${batchId} AND reason = 'unknownSpecies' AND source_name = ${sourceName}
      RETURNING row_index, payload)
    SELECT payload FROM deleted ORDER BY row_index`);
  return rows.map(({ payload }) => payload);
}
