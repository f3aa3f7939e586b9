import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ListRow, RowsCard, Sheet, type SheetProps } from '@/components/ui';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { PickedPhoto } from '@/services/pick-photo';

type PhotoSourceSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  onPicked: (photo: PickedPhoto) => void;
};

/** Camera or gallery; the children are further rows. It stays open under the picker, which iOS would close with it. */
export function PhotoSourceSheet({
  isOpen,
  onClose,
  onPicked,
  children,
}: PropsWithChildren<PhotoSourceSheetProps>) {
  const { t } = useTranslation('photos');
  const { pick, isCameraDenied } = usePhotoPicker((photo) => {
    onClose();
    onPicked(photo);
  });
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('title')}>
      {isCameraDenied && <Banner icon="camera" text={t('cameraDenied')} />}
      <RowsCard>
        {!isCameraDenied && (
          <ListRow icon="camera" iconFill="mist" label={t('camera')} onPress={() => pick('camera')} />
        )}
        <ListRow icon="picture" label={t('gallery')} onPress={() => pick('gallery')} />
        {children}
      </RowsCard>
    </Sheet>
  );
}
