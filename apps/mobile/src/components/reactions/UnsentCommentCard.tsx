import { useTranslation } from 'react-i18next';
import { IconButton, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { toPerson } from '@/lib/user';
import { CommentFrame } from './CommentFrame';
import { DeleteCommentButton } from './DeleteCommentButton';
import type { UnsentComment } from './useCommentDraft';
import { useIsSending } from './useComments';

interface UnsentCommentCardProps {
  comment: UnsentComment;
  observerId: string;
  onAuthorPress: (personId: string) => void;
  onRetry: () => void;
  onDelete: () => void;
}

export function UnsentCommentCard({
  comment,
  observerId,
  onAuthorPress,
  onRetry,
  onDelete,
}: UnsentCommentCardProps) {
  const { t } = useTranslation('reactions');
  const author = toPerson(useMe());
  const isSending = useIsSending(comment.id);
  const frame = { author, isObserver: author.id === observerId, text: comment.text, onAuthorPress };

  if (isSending) {
    return (
      <CommentFrame
        {...frame}
        status={
          <Text type="caption" color="quiet">
            {t('comments.sending')}
          </Text>
        }
      />
    );
  }
  return (
    <CommentFrame
      {...frame}
      status={
        <Text type="caption" color="danger">
          {t('comments.notSent')}
        </Text>
      }
      actions={
        <>
          <IconButton icon="refresh" look="sky" size={34} label={t('comments.retry')} onPress={onRetry} />
          <DeleteCommentButton authorName={author.displayName} onConfirm={onDelete} />
        </>
      }
    />
  );
}
