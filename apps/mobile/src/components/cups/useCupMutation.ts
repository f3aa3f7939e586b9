import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/lib/error-text';
import { showToast } from '@/stores/overlays';
import { refreshCups } from './cup-queries';

/** Runs a request that changes a cup. `changeCup` resolves with the text of the success toast. */
export function useCupMutation<Variables = void>(changeCup: (variables: Variables) => Promise<string>) {
  const { t } = useTranslation('cups');
  return useMutation({
    mutationFn: changeCup,
    onSuccess: async (text) => {
      showToast({ text });
      await refreshCups();
    },
    onError: (error) => {
      showToast({ text: errorText(error, t('errors', { returnObjects: true })), tone: 'error' });
      // The cup may have finished or been deleted.
      void refreshCups();
    },
    meta: { showsOwnError: true },
  });
}
