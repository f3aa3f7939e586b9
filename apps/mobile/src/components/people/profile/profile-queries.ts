import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { allItems } from '@/components/ui';
import { fetchProfile, fetchUserLists, fetchUserSightings } from '@/services/api/people';
import { BY_CURSOR, keptOffline } from '@/services/query-client';

const OFFLINE_PROFILE_COUNT = 3;

// staleTime is 0 because the other user can end or accept the friendship at any time, which changes all three.
const SHARED_OPTIONS = { staleTime: 0, ...keptOffline(OFFLINE_PROFILE_COUNT) };

export const buildProfileQuery = (userId: string) =>
  queryOptions({ queryKey: ['profile', userId], queryFn: () => fetchProfile(userId), ...SHARED_OPTIONS });

export const buildProfileListsQuery = (userId: string, year: number) =>
  queryOptions({
    queryKey: ['profile-lists', userId, year],
    queryFn: () => fetchUserLists(userId, year),
    ...SHARED_OPTIONS,
  });

export const buildProfileSightingsQuery = (userId: string) =>
  infiniteQueryOptions({
    queryKey: ['profile-sightings', userId],
    queryFn: ({ pageParam }) => fetchUserSightings(userId, pageParam),
    select: allItems,
    ...BY_CURSOR,
    ...SHARED_OPTIONS,
  });
