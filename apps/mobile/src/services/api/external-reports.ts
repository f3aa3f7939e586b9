import type { ExternalReport } from '@kievit/domain/alerts';
import { api } from './client';

export const fetchExternalReport = (id: string) =>
  api.get<ExternalReport>(`/external-reports/${encodeURIComponent(id)}`);
