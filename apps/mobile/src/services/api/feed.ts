import type { Page, Sighting } from '@kievit/domain';
import type { FeedItem, FeedMap, FeedQuery } from '@kievit/domain/feed';
import { api } from './client';

export const fetchFeedPage = ({ friendIds, ...query }: Partial<FeedQuery>) =>
  api.get<Page<FeedItem>>('/feed', { ...query, friendIds: friendIds?.join(',') });

export const fetchFeedMap = () => api.get<FeedMap>('/feed/map');

export const fetchSpeciesFriendSightings = (speciesId: string, cursor?: string) =>
  api.get<Page<Sighting>>(`/feed/species/${speciesId}`, { cursor });
