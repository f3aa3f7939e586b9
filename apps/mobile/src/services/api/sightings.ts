import type { Lists, NewSighting, Page, Sighting, SightingChanges, SightingsQuery } from '@kievit/domain';
import { api } from './client';

const getSightingPath = (id: string) => `/sightings/${encodeURIComponent(id)}`;

export const fetchLists = (year: number) => api.get<Lists>('/me/lists', { year });
export const fetchOwnSightings = (query: SightingsQuery, signal?: AbortSignal) =>
  api.get<Page<Sighting>>('/me/sightings', query, { signal });
export const fetchSighting = (id: string) => api.get<Sighting>(getSightingPath(id));

// Screens write through the outbox, which is the only caller of these three.
export const createSighting = (sighting: NewSighting) => api.post<Sighting>('/sightings', sighting);
export const updateSighting = (id: string, changes: SightingChanges) =>
  api.patch<Sighting>(getSightingPath(id), changes);
export const deleteSighting = (id: string) => api.delete(getSightingPath(id));
