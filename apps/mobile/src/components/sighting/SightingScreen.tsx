import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSighting } from '@/hooks/useSighting';
import type { LocalSighting } from '@/lib/logbook';
import { goBack } from '@/lib/navigation';
import { showStorageError } from '@/lib/outbox-messages';
import { useOutbox } from '@/services/outbox';
import { ask, showToast } from '@/stores/overlays';
import { SightingDetail } from './SightingDetail';
import { SightingFallback } from './SightingFallback';

export function SightingScreen() {
  const { t } = useTranslation(['sighting', 'common']);
  const { id, show } = useLocalSearchParams<{ id: string; show?: string }>();
  const outbox = useOutbox();
  const { query, sighting: currentSighting, isDeleted } = useSighting(id);
  // Keeps the content on screen during the closing transition after a delete.
  const [deletedSighting, setDeletedSighting] = useState<LocalSighting | null>(null);
  const sighting = deletedSighting ?? currentSighting;
  if (!sighting) return <SightingFallback query={query} isDeleted={isDeleted} />;

  const deleteSighting = async () => {
    const isConfirmed = await ask({
      title: t('detail.deleteTitle'),
      text: t('detail.deleteText'),
      confirm: t('common:delete'),
      icon: 'trash',
      destructive: true,
    });
    if (!isConfirmed) return;
    setDeletedSighting(sighting);
    try {
      await outbox.deleteSighting(sighting);
    } catch {
      setDeletedSighting(null);
      showStorageError();
      return;
    }
    showToast({ text: t('toast.deleted') });
    goBack();
  };

  return (
    <SightingDetail
      sighting={sighting}
      query={query}
      showComments={show === 'comments'}
      onDelete={deleteSighting}
    />
  );
}
