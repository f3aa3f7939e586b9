import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner, ListRow, RowsCard, Sheet, type SheetProps } from '@/components/ui';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { PickedPhoto } from '@/services/pick-photo';

type PhotoSourceSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  onPicked: (photo: PickedPhoto) => void;
};

/**
 * On iOS the picker resolves while it is still animating out. A modal that is dismissed during that animation
 * stays presented, invisible, and blocks every touch.
 */
const PICKER_DISMISSAL_MS = Platform.OS === 'ios' ? 600 : 0;

/** Camera or gallery; the children are further rows. It stays open under the picker, which iOS would close with it. */
export function PhotoSourceSheet({
  isOpen,
  onClose,
  onPicked,
  children,
}: PropsWithChildren<PhotoSourceSheetProps>) {
  const { t } = useTranslation('photos');
  const { openPicker, isCameraDenied } = usePhotoPicker((photo) => {
    onPicked(photo);
    setTimeout(onClose, PICKER_DISMISSAL_MS);
  });
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('title')}>
      {isCameraDenied && <Banner icon="camera" text={t('cameraDenied')} />}
      <RowsCard>
        {!isCameraDenied && (
          <ListRow icon="camera" iconFill="mist" label={t('camera')} onPress={() => openPicker('camera')} />
        )}
        <ListRow icon="picture" label={t('gallery')} onPress={() => openPicker('gallery')} />
        {children}
      </RowsCard>
    </Sheet>
  );
}
