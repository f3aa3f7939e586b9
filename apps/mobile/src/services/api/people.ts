import type { Lists, Page, Sighting } from '@kievit/domain';
import type { Profile, RelatedPerson } from '@kievit/domain/people';
import { api } from './client';

export const searchUsers = (q: string, cursor: string | undefined, signal: AbortSignal) =>
  api.get<Page<RelatedPerson>>('/users', { q, cursor }, { signal });
export const fetchProfile = (userId: string) => api.get<Profile>(`/users/${userId}`);
export const fetchUserSightings = (userId: string, cursor?: string) =>
  api.get<Page<Sighting>>(`/users/${userId}/sightings`, { cursor });
export const fetchUserLists = (userId: string, year: number) =>
  api.get<Lists>(`/users/${userId}/lists`, { year });
