import { appPaths } from '@kievit/domain';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useMe } from '@/hooks/useMe';
import { createRoutePayload } from '@/lib/route-payload';
import type { SightingDraft } from '@/lib/sighting-draft';
import { i18n } from '@/locales';
import { takeDraftBackup } from '@/services/draft-backup';
import { takePendingPhoto } from '@/services/pick-photo';
import { showToast } from '@/stores/overlays';

export const recoveredValuesPayload = createRoutePayload<Partial<SightingDraft>>();

async function reopenInterruptedForm(accountId: string): Promise<void> {
  const backup = await takeDraftBackup(accountId);
  if (!backup) return;
  const { sightingId, values } = backup;
  try {
    const photo = await takePendingPhoto();
    if (photo) values.photo = photo;
  } catch {
    showToast({ text: i18n.t('errors.photo_unreadable'), tone: 'error' });
  }
  if (Object.keys(values).length === 0) return;
  router.push({
    pathname: sightingId ? `${appPaths.sighting(sightingId)}/edit` : '/sighting/new',
    params: { draftKey: recoveredValuesPayload.storeValue(values) },
  });
}

/** Reopens the sighting form if the app was destroyed while the image picker was open. */
export function useDraftRecovery(): void {
  const accountId = useMe().id;
  useEffect(() => {
    void reopenInterruptedForm(accountId);
  }, [accountId]);
}
