import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/lib/error-text';
import { refreshAccountData } from '@/services/query-client';
import { showToast } from '@/stores/overlays';

/** Runs a request that changes a relationship. `changeRelationship` resolves with the text of the success toast. */
export function useRelationshipMutation(changeRelationship: () => Promise<string>) {
  const { t } = useTranslation('people');
  return useMutation({
    mutationFn: changeRelationship,
    onSuccess: (text) => showToast({ text }),
    onError: (error) =>
      showToast({ text: errorText(error, t('errors', { returnObjects: true })), tone: 'error' }),
    // Also after an error, which usually means that the other user changed the relationship first.
    // Returning the promise keeps the mutation pending until the screens have the new data.
    onSettled: refreshAccountData,
    meta: { showsOwnError: true },
  });
}
