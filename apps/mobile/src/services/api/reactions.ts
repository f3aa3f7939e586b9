import type { Page } from '@kievit/domain';
import type { Comment, Like, NewComment, Reactions } from '@kievit/domain/feed';
import { api } from './client';

export const fetchReactions = (sightingId: string, signal: AbortSignal) =>
  api.get<Reactions>(`/sightings/${sightingId}/reactions`, undefined, { signal });

export const fetchLikes = (sightingId: string, cursor?: string) =>
  api.get<Page<Like>>(`/sightings/${sightingId}/likes`, { cursor });
export const addLike = (sightingId: string) => api.put<Reactions>(`/sightings/${sightingId}/like`);
export const removeLike = (sightingId: string) => api.delete<Reactions>(`/sightings/${sightingId}/like`);

export const fetchComments = (sightingId: string, cursor?: string) =>
  api.get<Page<Comment>>(`/sightings/${sightingId}/comments`, { cursor });
export const createComment = (sightingId: string, comment: NewComment) =>
  api.post<Comment>(`/sightings/${sightingId}/comments`, comment);
export const deleteComment = (sightingId: string, commentId: string) =>
  api.delete(`/sightings/${sightingId}/comments/${commentId}`);
