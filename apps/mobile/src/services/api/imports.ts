import { MINUTE_MS, type Page } from '@kievit/domain';
import type {
  ImportBatch,
  ImportReport,
  NameMapping,
  NewImport,
  SkippedRow,
  SkippedRowsQuery,
} from '@kievit/domain/imports';
import { api } from './client';

/** Covers a 50,000-row body of about 12 MB on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;
/** A mapping or an undo can write 50,000 sightings. */
const BULK_WRITE_TIMEOUT_MS = 2 * MINUTE_MS;

export const createImport = (request: NewImport, onUploadProgress: (fraction: number) => void) =>
  api.post<ImportBatch>('/imports', request, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onUploadProgress(progress),
  });

export const fetchImports = (cursor?: string) => api.get<Page<ImportBatch>>('/imports', { cursor });

export const fetchImportReport = (id: string) => api.get<ImportReport>(`/imports/${encodeURIComponent(id)}`);

export const fetchSkippedRows = (id: string, query: SkippedRowsQuery) =>
  api.get<Page<SkippedRow>>(`/imports/${id}/skipped-rows`, query);

export const mapImportName = (id: string, mapping: NameMapping) =>
  api.post<ImportBatch>(`/imports/${id}/mappings`, mapping, { timeout: BULK_WRITE_TIMEOUT_MS });

export const undoImport = (id: string) =>
  api.delete<ImportBatch>(`/imports/${id}`, undefined, { timeout: BULK_WRITE_TIMEOUT_MS });
