import type { Page, Person } from '@kievit/domain';
import type {
  FriendCounts,
  FriendPreferenceChanges,
  FriendPreferences,
  FriendRanking,
  FriendRequest,
  RelatedPerson,
  RequestDirection,
  SentFriendRequest,
} from '@kievit/domain/people';
import { api } from './client';

export const fetchFriends = async () => (await api.get<Page<Person>>('/friends')).items;
export const fetchFriendCounts = () => api.get<FriendCounts>('/friends/counts');
export const fetchFriendRanking = () => api.get<FriendRanking>('/friends/ranking');
export const fetchFriendSuggestions = () => api.get<Page<RelatedPerson>>('/friends/suggestions');
export const removeFriend = (userId: string) => api.delete(`/friends/${userId}`);
export const updateFriendPreferences = (userId: string, changes: FriendPreferenceChanges) =>
  api.patch<FriendPreferences>(`/friends/${userId}/preferences`, changes);

export const fetchFriendRequests = (direction: RequestDirection, cursor?: string) =>
  api.get<Page<FriendRequest>>('/friends/requests', { direction, cursor });
export const sendFriendRequest = (userId: string) =>
  api.post<SentFriendRequest>('/friends/requests', { userId });
export const acceptFriendRequest = (id: string) => api.post(`/friends/requests/${id}/accept`);
export const declineFriendRequest = (id: string) => api.post(`/friends/requests/${id}/decline`);
export const cancelFriendRequest = (id: string) => api.delete(`/friends/requests/${id}`);
