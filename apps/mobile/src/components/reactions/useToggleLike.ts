import type { ReactionCounts } from '@kievit/domain/feed';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { addLike, removeLike } from '@/services/api/reactions';
import { findFirstUnconfirmedChange } from '@/services/optimistic-rollback';
import { getLikesKey } from '@/services/query-keys';
import { buildReactionsQuery, refetchReactions, setCachedReactions } from './reactions-query';

interface LikeToggle {
  sightingId: string;
  previousCounts: ReactionCounts;
}

const MUTATION_KEY = ['toggle-like'];

/** Updates optimistically and sends requests in order, so that the last of several quick taps wins. */
export function useToggleLike() {
  const queryClient = useQueryClient();
  const isLastToggle = (sightingId: string) =>
    queryClient.isMutating({
      mutationKey: MUTATION_KEY,
      predicate: ({ state }) => (state.variables as LikeToggle).sightingId === sightingId,
    }) === 1;

  return useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: 'likes' },
    mutationFn: ({ sightingId, previousCounts }: LikeToggle) =>
      previousCounts.liked ? removeLike(sightingId) : addLike(sightingId),
    onMutate: async ({ sightingId, previousCounts: { liked, likeCount, commentCount } }) => {
      await queryClient.cancelQueries({ queryKey: buildReactionsQuery(sightingId).queryKey });
      setCachedReactions(sightingId, {
        liked: !liked,
        likeCount: likeCount + (liked ? -1 : 1),
        commentCount,
      });
    },
    onSuccess: (reactions, { sightingId }) => {
      if (isLastToggle(sightingId)) setCachedReactions(sightingId, reactions);
      void queryClient.invalidateQueries({ queryKey: getLikesKey(sightingId) });
    },
    onError: (_error, { sightingId }) => {
      if (!isLastToggle(sightingId)) return;
      const firstToggle = findFirstUnconfirmedChange<LikeToggle>(
        MUTATION_KEY,
        (toggle) => toggle.sightingId === sightingId,
      );
      if (firstToggle) setCachedReactions(sightingId, firstToggle.previousCounts);
      // The server may have committed before the response was lost.
      void refetchReactions(sightingId);
    },
  }).mutate;
}
