import type { Page } from '@kievit/domain';
import type {
  CreatedCup,
  Cup,
  CupBreakdown,
  CupChanges,
  CupSummary,
  MissingSpecies,
  NewCup,
} from '@kievit/domain/cups';
import { api } from './client';

export const fetchCups = (cursor?: string) => api.get<Page<CupSummary>>('/cups', { cursor });
export const fetchCup = (cupId: string) => api.get<Cup>(`/cups/${cupId}`);
export const fetchCupBreakdown = (cupId: string, userId: string) =>
  api.get<CupBreakdown>(`/cups/${cupId}/members/${userId}`);
export const fetchMissingSpecies = async (cupId: string) =>
  (await api.get<Page<MissingSpecies>>(`/cups/${cupId}/missing-species`)).items;

export const createCup = (cup: NewCup) => api.post<CreatedCup>('/cups', cup);
export const updateCup = (cupId: string, changes: CupChanges) => api.patch(`/cups/${cupId}`, changes);
export const deleteCup = (cupId: string) => api.delete(`/cups/${cupId}`);
export const inviteToCup = (cupId: string, inviteeIds: string[]) =>
  api.post(`/cups/${cupId}/invitations`, { inviteeIds });
export const joinCup = (cupId: string) => api.post(`/cups/${cupId}/join`);
/** Also declines an invitation. */
export const leaveCup = (cupId: string) => api.post(`/cups/${cupId}/leave`);
