import { SECOND_MS } from '@kievit/domain';
import { buildImportRequest, type ImportDraft } from '@kievit/domain/imports';
import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/useMe';
import { errorText } from '@/lib/error-text';
import { statusOf } from '@/services/api/api-error';
import { createImport } from '@/services/api/imports';
import { restrictToAccount } from '@/services/api/restrict-to-account';
import { refreshAccountData } from '@/services/query-client';
import { showToast } from '@/stores/overlays';

const MAX_BUSY_RETRIES = 6;
const FIRST_RETRY_DELAY_MS = 3 * SECOND_MS;

/** The request continues when the user leaves the screen. A toast then reports its outcome. */
export function useSubmitImport() {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const [uploadProgress, setUploadProgress] = useState(0);
  const sendImport = restrictToAccount(useMe().id, createImport);
  const submission = useMutation({
    mutationFn: (draft: ImportDraft) => sendImport(buildImportRequest(draft), setUploadProgress),
    // The mutation's variables hold every row of the file.
    gcTime: 0,
    retry: (failureCount, error) => statusOf(error) === 429 && failureCount < MAX_BUSY_RETRIES,
    retryDelay: (failureCount) => FIRST_RETRY_DELAY_MS * 2 ** failureCount,
    meta: { showsOwnError: true },
    onMutate: () => setUploadProgress(0),
    onSuccess: ({ id }) => {
      if (navigation.isFocused()) return;
      const viewAction = { label: t('submit.viewReport'), onPress: () => router.push(`/imports/${id}`) };
      showToast({ text: t('submit.finished'), actions: [viewAction] });
    },
    onError: (error) => {
      if (navigation.isFocused()) return;
      showToast({ text: t('submit.failed'), detail: errorText(error), tone: 'error' });
    },
    // A request whose response was lost may still have committed.
    onSettled: () => void refreshAccountData(),
  });
  return { submission, uploadProgress };
}
