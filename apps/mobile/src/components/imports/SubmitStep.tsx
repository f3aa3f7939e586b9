import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components/ui';
import { errorText } from '@/lib/error-text';
import { isRefusal } from '@/services/api/api-error';
import { ProgressView } from './ProgressView';

export function SubmitProgress({ uploadProgress }: { uploadProgress: number }) {
  const { t } = useTranslation('imports');
  const title = uploadProgress < 1 ? t('submit.sending') : t('submit.matching');
  return (
    <Screen title={t('title')} wash="mist">
      <ProgressView title={title} detail={t('submit.hint')} progress={uploadProgress} />
    </Screen>
  );
}

interface SubmitFailureProps {
  error: unknown;
  onRetry: () => void;
  onReturnToPreview: () => void;
}

/** Unless the server rejected it, the request may have committed, so the draft can be resent but not edited. */
export function SubmitFailure({ error, onRetry, onReturnToPreview }: SubmitFailureProps) {
  const { t } = useTranslation(['imports', 'common']);
  const isRejected = isRefusal(error);
  const cause = errorText(error, { too_large: t('submit.tooLarge') });
  return (
    <Screen title={t('title')} leave="close" wash="mist">
      <EmptyState
        icon="warning"
        title={t('submit.failed')}
        text={isRejected ? cause : `${cause} ${t('submit.retryHint')}`}
      >
        {isRejected ? (
          <Button label={t('submit.returnToPreview')} onPress={onReturnToPreview} />
        ) : (
          <Button label={t('common:retry')} icon="refresh" onPress={onRetry} />
        )}
      </EmptyState>
    </Screen>
  );
}
