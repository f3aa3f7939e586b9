import type { Page } from '@kievit/domain';
import type { InboxEntry, UnreadCount } from '@kievit/domain/alerts';
import { api } from './client';

export const fetchInbox = (cursor?: string) => api.get<Page<InboxEntry>>('/notifications', { cursor });
export const fetchDueEntries = async () => (await api.get<Page<InboxEntry>>('/notifications/due')).items;
export const fetchUnreadCount = async () => (await api.get<UnreadCount>('/notifications/unread-count')).count;
export const markInboxRead = (until: string) => api.post('/notifications/read', { until });
export const markEntryRead = (id: string) => api.post(`/notifications/${id}/read`);
