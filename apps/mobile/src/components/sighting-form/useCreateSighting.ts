import { SECOND_MS } from '@kievit/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCurrentLists } from '@/hooks/useLists';
import { findMilestone } from '@/lib/species-lists';
import { openEditForm } from '@/lib/open-sighting-form';
import { showStorageError } from '@/lib/outbox-messages';
import { useOutbox, type EditableFields } from '@/services/outbox';
import type { PickedPhoto } from '@/services/pick-photo';
import { showToast, type Toast } from '@/stores/overlays';

const UNDO_DURATION_MS = 6 * SECOND_MS;

/** Queues new sightings and confirms them with a toast. Both functions reject if the sighting cannot be stored. */
export function useCreateSighting() {
  const { t } = useTranslation(['sighting', 'common']);
  const format = useFormat();
  const catalogue = useCatalogue();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const lists = useCurrentLists();

  function showSavedToast(fields: EditableFields, options?: Pick<Toast, 'actions' | 'durationMs'>): void {
    const text = t('toast.saved', { name: format.species(catalogue.get(fields.speciesId)) });
    const milestone = lists && findMilestone(lists, fields);
    if (milestone) {
      const detail = t(`toast.${milestone.kind}`, { number: milestone.speciesCount, year: lists.year });
      showToast({ text, detail, tone: 'celebration', ...options });
    } else {
      const detail = isOnline ? t(`visibility.hints.${fields.visibility}`) : t('toast.offline');
      showToast({ text, detail, ...options });
    }
    void notificationAsync(NotificationFeedbackType.Success);
  }

  async function createSighting(fields: EditableFields, photo: PickedPhoto | null): Promise<void> {
    await outbox.createSighting({ id: randomUUID(), ...fields }, { photo });
    showSavedToast(fields);
  }

  async function createUndoableSighting(fields: EditableFields): Promise<void> {
    const sighting = await outbox.createSighting(
      { id: randomUUID(), ...fields },
      { delayMs: UNDO_DURATION_MS },
    );
    const undoSave = () =>
      void outbox
        .deleteSighting(sighting)
        .then(() => showToast({ text: t('toast.deleted') }), showStorageError);
    showSavedToast(fields, {
      durationMs: UNDO_DURATION_MS,
      actions: [
        { label: t('common:undo'), onPress: undoSave },
        { label: t('quickSave.addDetails'), onPress: () => openEditForm(sighting.id) },
      ],
    });
  }

  return { createSighting, createUndoableSighting };
}
