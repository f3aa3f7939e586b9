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

/** `cupId` can come from a deep link. */
const getCupPath = (cupId: string) => `/cups/${encodeURIComponent(cupId)}`;

export const fetchCups = (cursor?: string) => api.get<Page<CupSummary>>('/cups', { cursor });
export const fetchCup = (cupId: string) => api.get<Cup>(getCupPath(cupId));
export const fetchCupBreakdown = (cupId: string, userId: string) =>
  api.get<CupBreakdown>(`${getCupPath(cupId)}/members/${encodeURIComponent(userId)}`);
export const fetchMissingSpecies = async (cupId: string) =>
  (await api.get<Page<MissingSpecies>>(`${getCupPath(cupId)}/missing-species`)).items;

export const createCup = (cup: NewCup) => api.post<CreatedCup>('/cups', cup);
export const updateCup = (cupId: string, changes: CupChanges) => api.patch(getCupPath(cupId), changes);
export const deleteCup = (cupId: string) => api.delete(getCupPath(cupId));
export const inviteToCup = (cupId: string, inviteeIds: string[]) =>
  api.post(`${getCupPath(cupId)}/invitations`, { inviteeIds });
export const joinCup = (cupId: string) => api.post(`${getCupPath(cupId)}/join`);
/** Also declines an invitation. */
export const leaveCup = (cupId: string) => api.post(`${getCupPath(cupId)}/leave`);
