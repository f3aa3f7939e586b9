import { randomUUID } from 'node:crypto';
import type { ImportBatch, ImportRow, NewImport } from '@kievit/domain/imports';
import { BIRD, UTRECHT, type ApiClient } from './api-client.ts';

export const IMPORT_OBSERVED_AT = '2020-06-15T08:00:30.000Z';

/** Each element of `rows` overrides a Grey Heron in Utrecht at `IMPORT_OBSERVED_AT`. */
export const createImportRequest = (rows: Partial<ImportRow>[], fields: Partial<NewImport> = {}) => ({
  id: randomUUID(),
  sourceKind: 'recordingSiteA',
  rows: rows.map((row) => ({
    speciesId: BIRD.greyHeron,
    sourceName: 'Ardea cinerea',
    observedAt: IMPORT_OBSERVED_AT,
    ...UTRECHT,
    count: 1,
    ...row,
  })),
  ...fields,
});

export const importRows = (account: ApiClient, rows: Partial<ImportRow>[], fields?: Partial<NewImport>) =>
  account.post<ImportBatch>('/imports', createImportRequest(rows, fields));
