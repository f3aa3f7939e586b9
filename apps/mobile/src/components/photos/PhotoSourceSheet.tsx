import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner, ListRow, RowsCard, Sheet, type SheetProps } from '@/components/ui';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { PickedPhoto } from '@/services/pick-photo';

type PhotoSourceSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  onPicked: (photo: PickedPhoto) => void;
  children?: ReactNode;
};

/**
 * On iOS the picker resolves while it is still animating out. A modal that is dismissed during that animation
 * stays presented, invisible, and blocks every touch.
 */
const PICKER_DISMISSAL_MS = Platform.OS === 'ios' ? 600 : 0;

/** Mounted only while the sheet is open, so that each opening reads the current camera permission. */
function PhotoSources({ onClose, onPicked, children }: Omit<PhotoSourceSheetProps, 'isOpen'>) {
  const { t } = useTranslation('photos');
  const { openPicker, isCameraDenied } = usePhotoPicker((photo) => {
    onPicked(photo);
    setTimeout(onClose, PICKER_DISMISSAL_MS);
  });
  return (
    <>
      {isCameraDenied && <Banner icon="camera" text={t('cameraDenied')} />}
      <RowsCard>
        {!isCameraDenied && (
          <ListRow icon="camera" iconFill="mist" label={t('camera')} onPress={() => openPicker('camera')} />
        )}
        <ListRow icon="picture" label={t('gallery')} onPress={() => openPicker('gallery')} />
        {children}
      </RowsCard>
    </>
  );
}

/** Camera or gallery; the children are further rows. It stays open under the picker, which iOS would close with it. */
export function PhotoSourceSheet({ isOpen, ...sourceProps }: PhotoSourceSheetProps) {
  const { t } = useTranslation('photos');
  return (
    <Sheet isOpen={isOpen} onClose={sourceProps.onClose} title={t('title')}>
      <PhotoSources {...sourceProps} />
    </Sheet>
  );
}
