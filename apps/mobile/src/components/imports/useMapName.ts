import type { SpeciesSummary } from '@kievit/domain';
import type { UnmatchedName } from '@kievit/domain/imports';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { mapImportName } from '@/services/api/imports';
import { refreshAccountData } from '@/services/query-client';
import { ask, showToast } from '@/stores/overlays';
import { getTaxonLabel } from './taxon-label';

/** Maps a name of a stored batch. It asks first, because one mapping cannot be undone separately. */
export function useMapName(batchId: string) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const { mutate } = useMutation({
    mutationFn: ({ sourceName, species }: { sourceName: string; species: SpeciesSummary }) =>
      mapImportName(batchId, { sourceName, speciesId: species.id }),
    onSuccess: (_batch, { species }) =>
      showToast({ text: t('names.linked', { species: format.species(species) }) }),
    onSettled: () => void refreshAccountData(),
  });

  return async function confirmMapping(name: UnmatchedName, species: SpeciesSummary): Promise<void> {
    const isConfirmed = await ask({
      title: t('names.confirmTitle', { species: format.species(species) }),
      text: t('names.confirmText', { count: name.rowCount, name: getTaxonLabel(name) }),
      confirm: t('names.confirm'),
      icon: 'bird',
    });
    if (isConfirmed) mutate({ sourceName: name.sourceName, species });
  };
}
