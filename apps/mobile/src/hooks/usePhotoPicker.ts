import { PermissionStatus, useCameraPermissions } from 'expo-image-picker';
import { useTranslation } from 'react-i18next';
import { runTaskWithDraftBackup } from '@/services/draft-backup';
import { pickPhoto, type PhotoOrigin, type PickedPhoto } from '@/services/pick-photo';
import { showToast } from '@/stores/overlays';
import { useMe } from './useMe';

export function usePhotoPicker(onPicked: (photo: PickedPhoto, origin: PhotoOrigin) => void) {
  const { t } = useTranslation();
  const accountId = useMe().id;
  const [camera, requestCamera] = useCameraPermissions();

  async function openPicker(origin: PhotoOrigin): Promise<void> {
    if (origin === 'camera' && !(await requestCamera()).granted) return;
    try {
      const photo = await runTaskWithDraftBackup(accountId, () => pickPhoto(origin));
      if (photo) onPicked(photo, origin);
    } catch {
      showToast({ text: t('errors.photo_unreadable'), tone: 'error' });
    }
  }

  // Android also reports `denied` after a one-time grant has expired, when it would prompt again.
  const isCameraDenied = camera?.status === PermissionStatus.DENIED && !camera.canAskAgain;
  return { openPicker, isCameraDenied };
}
