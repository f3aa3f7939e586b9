import { useInfiniteQuery } from '@tanstack/react-query';
import { allItems } from '@/components/ui';
import { fetchFriendSuggestions } from '@/services/api/friends';
import { BY_CURSOR } from '@/services/query-client';

export const useSuggestions = () =>
  useInfiniteQuery({
    queryKey: ['friend-suggestions'],
    queryFn: fetchFriendSuggestions,
    select: allItems,
    ...BY_CURSOR,
  });
