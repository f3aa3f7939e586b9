import type { Comment } from '@kievit/domain/feed';
import { useTranslation } from 'react-i18next';
import { IconButton, Text } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { CommentFrame } from './CommentFrame';
import { DeleteCommentButton } from './DeleteCommentButton';

interface PostedCommentCardProps {
  comment: Comment;
  observerId: string;
  onAuthorPress: (personId: string) => void;
  onDelete: () => void;
  onReport: () => void;
}

export function PostedCommentCard({
  comment: { author, text, createdAt },
  observerId,
  onAuthorPress,
  onDelete,
  onReport,
}: PostedCommentCardProps) {
  const { t } = useTranslation('reactions');
  const format = useFormat();
  const nowMs = useCurrentMinute();
  const userId = useMe().id;
  const isOwnComment = author.id === userId;
  const canDelete = isOwnComment || observerId === userId;

  return (
    <CommentFrame
      author={author}
      isObserver={author.id === observerId}
      text={text}
      onAuthorPress={onAuthorPress}
      status={
        <Text type="caption" color="quiet">
          {format.age(createdAt, nowMs)}
        </Text>
      }
      actions={
        <>
          {!isOwnComment && (
            <IconButton
              icon="flag"
              look="bare"
              size={34}
              color="quiet"
              label={t('comments.report', { name: author.displayName })}
              onPress={onReport}
            />
          )}
          {canDelete && <DeleteCommentButton authorName={author.displayName} onConfirm={onDelete} />}
        </>
      }
    />
  );
}
