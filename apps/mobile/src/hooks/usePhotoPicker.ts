import { PermissionStatus, useCameraPermissions } from 'expo-image-picker';
import { useTranslation } from 'react-i18next';
import { pickPhoto, type PhotoOrigin, type PickedPhoto } from '@/services/pick-photo';
import { showToast } from '@/stores/overlays';

export function usePhotoPicker(onPicked: (photo: PickedPhoto) => void) {
  const { t } = useTranslation();
  const [camera, requestCamera] = useCameraPermissions();

  async function pick(origin: PhotoOrigin): Promise<void> {
    if (origin === 'camera' && !(await requestCamera()).granted) return;
    try {
      const photo = await pickPhoto(origin);
      if (photo) onPicked(photo);
    } catch {
      showToast({ text: t('errors.photo_unreadable'), tone: 'error' });
    }
  }

  // Android also reports `denied` after a one-time grant has expired, when it would prompt again.
  const isCameraDenied = camera?.status === PermissionStatus.DENIED && !camera.canAskAgain;
  return { pick, isCameraDenied };
}
