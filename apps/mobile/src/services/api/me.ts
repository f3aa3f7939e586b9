import type { User, UserChanges } from '@kievit/domain';
import type { Stats } from '@kievit/domain/me';
import { api } from './client';

export const fetchMe = () => api.get<User>('/me');
export const updateMe = (changes: UserChanges) => api.patch<User>('/me', changes);
export const deleteMe = () => api.delete<User>('/me');
export const fetchStats = (year: number) => api.get<Stats>('/me/stats', { year });
