import type { Lists } from '@kievit/domain';
import { api } from './client';

export const fetchLists = (year: number) => api.get<Lists>('/me/lists', { year });
