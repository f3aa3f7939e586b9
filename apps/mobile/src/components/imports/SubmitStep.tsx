import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components/ui';
import { errorText } from '@/lib/error-text';
import { isRefusal } from '@/services/api/api-error';
import { ProgressView } from './ProgressView';

interface SubmitProgressProps {
  uploadProgress: number;
  /** The server's import queue was full, so the request is being repeated. */
  isServerBusy: boolean;
}

export function SubmitProgress({ uploadProgress, isServerBusy }: SubmitProgressProps) {
  const { t } = useTranslation('imports');
  const stepTitle = uploadProgress < 1 ? t('submit.sending') : t('submit.matching');
  return (
    <Screen title={t('title')} wash="mist">
      <ProgressView
        title={isServerBusy ? t('submit.waiting') : stepTitle}
        detail={isServerBusy ? `${t('submit.busy')} ${t('submit.hint')}` : t('submit.hint')}
        progress={uploadProgress}
      />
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
  const cause = errorText(error, { too_large: t('submit.tooLarge'), too_often: t('submit.busy') });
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
