import { appPaths } from '@kievit/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SightingFallback } from '@/components/sighting/SightingFallback';
import { useConfirmLeaving } from '@/hooks/useConfirmLeaving';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMe } from '@/hooks/useMe';
import { useSighting } from '@/hooks/useSighting';
import type { LocalSighting } from '@/lib/logbook';
import { goBack } from '@/lib/navigation';
import { buildChanges, buildEditDraft, getPickedPhoto, type ValidDraft } from '@/lib/sighting-draft';
import { useOutbox } from '@/services/outbox';
import { showToast } from '@/stores/overlays';
import { SightingForm } from './SightingForm';
import { useDraftBackup } from './useDraftBackup';
import { useSightingDraft } from './useSightingDraft';

function EditSightingForm({ sighting }: { sighting: LocalSighting }) {
  const { t } = useTranslation('sighting');
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const draftState = useSightingDraft(() => buildEditDraft(sighting));
  const { initialDraft, draft, changedFields } = draftState;
  const markSaved = useConfirmLeaving(changedFields.length > 0);
  useDraftBackup(() => ({
    sightingId: sighting.id,
    values: Object.fromEntries(changedFields.map((name) => [name, draft[name]])),
  }));

  async function saveDraft(validDraft: ValidDraft): Promise<boolean> {
    if (changedFields.length > 0) {
      const photo = changedFields.includes('photo') ? getPickedPhoto(validDraft) : undefined;
      await outbox.updateSighting(sighting, buildChanges(initialDraft, validDraft), photo);
      showToast({ text: t('toast.updated'), detail: isOnline ? undefined : t('toast.offline') });
    }
    markSaved();
    goBack();
    return true;
  }

  return (
    <SightingForm
      title={t('editTitle')}
      draftState={draftState}
      sighting={sighting}
      observedAt={draft.observedAt ?? sighting.observedAt}
      location={draft.location}
      visibility={draft.visibility ?? sighting.visibility}
      onSave={saveDraft}
    />
  );
}

export function EditSightingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const { query, sighting, isDeleted } = useSighting(id);
  if (!sighting) return <SightingFallback query={query} isDeleted={isDeleted} />;
  if (sighting.userId !== me.id) return <Redirect href={appPaths.sighting(id)} />;
  return <EditSightingForm sighting={sighting} />;
}
