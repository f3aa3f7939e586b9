import type { Page } from '@kievit/domain';
import type { BlockedPerson, CreatedReport, NewReport } from '@kievit/domain/people';
import { api } from './client';

export const fetchBlockedPeople = (cursor?: string) => api.get<Page<BlockedPerson>>('/blocks', { cursor });
export const blockUser = (userId: string) => api.put(`/blocks/${userId}`);
export const unblockUser = (userId: string) => api.delete(`/blocks/${userId}`);
export const sendReport = (report: NewReport) => api.post<CreatedReport>('/reports', report);
