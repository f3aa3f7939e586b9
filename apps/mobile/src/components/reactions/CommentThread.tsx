import type { Sighting } from '@kievit/domain';
import type { Comment } from '@kievit/domain/feed';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { PagedList } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { CommentInput } from './CommentInput';
import { CommentSubject } from './CommentSubject';
import { NoComments } from './NoComments';
import { PostedCommentCard } from './PostedCommentCard';
import { UnsentCommentCard } from './UnsentCommentCard';
import type { UnsentComment } from './useCommentDraft';
import { useComments } from './useComments';

interface CommentThreadProps {
  sighting: Sighting;
  onPersonPress: (personId: string) => void;
}

type CommentRow = Comment | UnsentComment;

export function CommentThread({ sighting, onPersonPress }: CommentThreadProps) {
  const { query, draft, sendError, submitComment, sendComment, removeComment } = useComments(sighting.id);
  const [reportSubject, setReportSubject] = useState<{ kind: 'comment'; id: string } | null>(null);
  const format = useFormat();
  const isOwnSighting = useMe().id === sighting.userId;
  const listRef = useRef<FlashListRef<CommentRow>>(null);

  const rows = useMemo((): CommentRow[] => {
    const postedComments = query.data ?? [];
    const postedIds = new Set(postedComments.map(({ id }) => id));
    return [...postedComments, ...draft.unsent.filter(({ id }) => !postedIds.has(id))];
  }, [query.data, draft.unsent]);

  function handleSubmit(text: string) {
    submitComment(text);
    // Waits one frame for the new row to render.
    requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: true }));
  }

  function appendToDraft(text: string) {
    draft.setText(`${draft.text.trimEnd()} ${text}`.trimStart());
  }

  const hasUnsentRow = rows.some((row) => !('author' in row));
  const cardProps = { observerId: sighting.userId, onAuthorPress: onPersonPress };
  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        data={rows}
        keyExtractor={({ id }) => id}
        header={<CommentSubject sighting={sighting} />}
        empty={<NoComments isOwnSighting={isOwnSighting} onSuggestionPress={appendToDraft} />}
        renderItem={({ item }) =>
          'author' in item ? (
            <PostedCommentCard
              {...cardProps}
              comment={item}
              onDelete={() => removeComment(item)}
              onReport={() => setReportSubject({ kind: 'comment', id: item.id })}
            />
          ) : (
            <UnsentCommentCard
              {...cardProps}
              comment={item}
              onRetry={() => sendComment(item)}
              onDelete={() => draft.removeUnsent(item.id)}
            />
          )
        }
      />
      <CommentInput
        value={draft.text}
        sendErrorText={sendError && hasUnsentRow ? format.error(sendError) : undefined}
        onChangeText={draft.setText}
        onSubmit={handleSubmit}
      />
      <ReportSheet subject={reportSubject} onClose={() => setReportSubject(null)} />
    </>
  );
}
