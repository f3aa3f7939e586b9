import type { Page } from '@kievit/domain';
import type { Comment } from '@kievit/domain/feed';
import {
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { allItems } from '@/components/ui';
import { errorText } from '@/lib/error-text';
import { createComment, deleteComment, fetchComments } from '@/services/api/reactions';
import { BY_CURSOR, keptOffline } from '@/services/query-client';
import { showToast } from '@/stores/overlays';
import { refetchReactions } from './reactions-query';
import { useCommentDraft, type UnsentComment } from './useCommentDraft';

type CommentPages = InfiniteData<Page<Comment>>;

const SEND_MUTATION_KEY = ['send-comment'];

/** A posted comment is cached in the first page, and the server's last page can then repeat it. */
function selectComments(data: CommentPages): Comment[] {
  const commentsById = new Map(allItems(data).map((comment) => [comment.id, comment]));
  return [...commentsById.values()].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** False for a comment whose request failed or was interrupted by an app restart. */
export function useIsSending(commentId: string): boolean {
  const pendingIds = useMutationState({
    filters: { mutationKey: SEND_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as UnsentComment).id,
  });
  return pendingIds.includes(commentId);
}

export function useComments(sightingId: string) {
  const { t } = useTranslation('reactions');
  const queryClient = useQueryClient();
  const draft = useCommentDraft(sightingId);
  const queryKey = ['comments', sightingId];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchComments(sightingId, pageParam),
    select: selectComments,
    staleTime: 0,
    ...BY_CURSOR,
    ...keptOffline(10),
  });

  async function updateCachedPages(updateItems: (items: Comment[], pageIndex: number) => Comment[]) {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<CommentPages>(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })),
        },
    );
  }
  const addToCache = (comment: Comment) =>
    updateCachedPages((items, pageIndex) => (pageIndex === 0 ? [...items, comment] : items));

  function refetchCommentsAndCount() {
    void queryClient.invalidateQueries({ queryKey });
    void refetchReactions(sightingId);
  }

  const { mutate: sendComment, error: sendError } = useMutation({
    mutationKey: SEND_MUTATION_KEY,
    scope: { id: 'comments' },
    mutationFn: (comment: UnsentComment) => createComment(sightingId, comment),
    onSuccess: async (comment) => {
      await addToCache(comment);
      draft.removeUnsent(comment.id);
      refetchCommentsAndCount();
    },
    onError: (error) => {
      // An open sheet displays `sendError` itself.
      const isSheetOpen = queryClient.getQueryCache().find({ queryKey, type: 'active' }) !== undefined;
      if (!isSheetOpen)
        showToast({ text: t('comments.sendFailed'), detail: errorText(error), tone: 'error' });
    },
    meta: { showsOwnError: true },
  });

  const { mutate: removeComment } = useMutation({
    mutationFn: ({ id }: Comment) => deleteComment(sightingId, id),
    onMutate: async (comment) => {
      // After a lost response, a posted comment is also still in the draft.
      draft.removeUnsent(comment.id);
      await updateCachedPages((items) => items.filter(({ id }) => id !== comment.id));
    },
    onError: (_error, comment) => addToCache(comment),
    onSettled: refetchCommentsAndCount,
  });

  function submitComment(text: string) {
    const comment = { id: randomUUID(), text };
    sendComment(comment);
    draft.submitText(comment);
  }

  return { query, draft, sendError, submitComment, sendComment, removeComment };
}
