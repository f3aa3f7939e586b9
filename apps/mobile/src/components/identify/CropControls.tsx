import { useTranslation } from 'react-i18next';
import { IconButton, Row } from '@/components/ui';
import { zoomTransform, type CropTransform } from '@/lib/crop-geometry';

const ZOOM_FACTOR = 1.5;
const MOVE_DISTANCE = 56;

export type TransformUpdate = (transform: CropTransform) => CropTransform;

/** Buttons for everything that pinching and dragging do, for one-handed use and assistive technology. */
export function CropControls({ onTransform }: { onTransform: (update: TransformUpdate) => void }) {
  const { t } = useTranslation('identify');
  const zoomPhoto = (factor: number) => onTransform((transform) => zoomTransform(transform, factor));
  // The frame is fixed on the screen, so the photo moves in the opposite direction.
  const moveFrame = (stepsRight: number, stepsDown: number) =>
    onTransform(({ scale, translateX, translateY }) => ({
      scale,
      translateX: translateX - stepsRight * MOVE_DISTANCE,
      translateY: translateY - stepsDown * MOVE_DISTANCE,
    }));

  return (
    <Row justify="space-between">
      <Row gap={2}>
        <IconButton icon="minus" label={t('crop.zoomOut')} onPress={() => zoomPhoto(1 / ZOOM_FACTOR)} />
        <IconButton icon="plus" label={t('crop.zoomIn')} onPress={() => zoomPhoto(ZOOM_FACTOR)} />
      </Row>
      <Row gap={2}>
        <IconButton icon="back" label={t('crop.moveLeft')} onPress={() => moveFrame(-1, 0)} />
        <IconButton icon="up" label={t('crop.moveUp')} onPress={() => moveFrame(0, -1)} />
        <IconButton icon="down" label={t('crop.moveDown')} onPress={() => moveFrame(0, 1)} />
        <IconButton icon="forward" label={t('crop.moveRight')} onPress={() => moveFrame(1, 0)} />
      </Row>
    </Row>
  );
}
