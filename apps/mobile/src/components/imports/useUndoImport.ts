import type { ImportBatch } from '@kievit/domain/imports';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/lib/error-text';
import { undoImport } from '@/services/api/imports';
import { refreshAccountData } from '@/services/query-client';
import { ask, showToast } from '@/stores/overlays';

export function useUndoImport(batch: ImportBatch) {
  const { t } = useTranslation('imports');
  const mutation = useMutation({
    mutationFn: undoImport,
    meta: { showsOwnError: true },
    onSuccess: () => showToast({ text: t('undo.done') }),
    onError: (error) =>
      showToast({ text: errorText(error, { undo_expired: t('undo.expired') }), tone: 'error' }),
    onSettled: () => void refreshAccountData(),
  });

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await ask({
      title: t('undo.title'),
      text: t('undo.text', { count: batch.imported }),
      confirm: t('history.undo'),
      cancel: t('undo.keep'),
      icon: 'undo',
      destructive: true,
    });
    if (isConfirmed) mutation.mutate(batch.id);
  }

  // FlashList recycles a card, and this hook's state with it, for another batch.
  return { confirmUndo, isUndoing: mutation.isPending && mutation.variables === batch.id };
}
