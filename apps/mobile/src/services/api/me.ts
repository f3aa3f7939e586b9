import type { User, UserChanges } from '@kievit/domain';
import { api } from './client';

export const fetchMe = () => api.get<User>('/me');
export const updateMe = (changes: UserChanges) => api.patch<User>('/me', changes);
