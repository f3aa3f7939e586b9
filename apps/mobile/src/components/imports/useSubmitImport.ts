import { buildImportRequest, type ImportDraft } from '@kievit/domain/imports';
import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/lib/error-text';
import { createImport } from '@/services/api/imports';
import { refreshAccountData } from '@/services/query-client';
import { showToast } from '@/stores/overlays';

/** The request continues when the user leaves the screen. A toast then reports its outcome. */
export function useSubmitImport() {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const [uploadProgress, setUploadProgress] = useState(0);
  const submission = useMutation({
    mutationFn: (draft: ImportDraft) => createImport(buildImportRequest(draft), setUploadProgress),
    // The mutation's variables hold every row of the file.
    gcTime: 0,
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
