import type { Sighting } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { showStorageError } from '@/lib/outbox-messages';
import { useOutbox } from '@/services/outbox';

export function RetryButton({ sighting }: { sighting: Pick<Sighting, 'id' | 'speciesId'> }) {
  const { t } = useTranslation(['log', 'common']);
  const name = useFormat().species(useSpecies(sighting.speciesId));
  const outbox = useOutbox();
  return (
    <Button
      small
      look="soft"
      icon="refresh"
      label={t('common:retry')}
      aria-label={t('outbox.retryFor', { name })}
      onPress={() => outbox.retryEntry(sighting.id).catch(showStorageError)}
    />
  );
}
