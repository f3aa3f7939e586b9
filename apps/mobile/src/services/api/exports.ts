import { amsterdamDay } from '@kievit/domain';
import { parts } from '@/platform/parts';
import { authHeaders, serverUrl } from './client';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', uti: 'public.zip-archive' },
};
export type ExportFormat = keyof typeof FILE_TYPES;

/** Bypasses the axios client, so that an archive with many photos streams to disk instead of into memory. */
export const shareExport = (format: ExportFormat) =>
  parts().documents.shareDownload({
    ...FILE_TYPES[format],
    name: `kievit-${amsterdamDay(Date.now())}.${format}`,
    url: serverUrl(`/me/export.${format}`),
    headers: authHeaders(),
  });
