import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CropZoomRefType } from 'react-native-zoom-toolkit';
import { Button, Column, IconButton, Screen, Text } from '@/components/ui';
import type { CropTransform, Size } from '@/lib/crop-geometry';
import { cropPhoto } from '@/services/crop-photo';
import type { PickedPhoto } from '@/services/pick-photo';
import { colors } from '@/theme';
import { CropControls, type TransformUpdate } from './CropControls';
import { CropViewport } from './CropViewport';

export interface Crop {
  uri: string;
  transform: CropTransform;
}

interface CropStepProps {
  photo: PickedPhoto;
  initialTransform?: CropTransform;
  onCropped: (crop: Crop) => void;
  onChangePhoto: () => unknown;
}

export function CropStep({ photo, initialTransform, onCropped, onChangePhoto }: CropStepProps) {
  const { t } = useTranslation('identify');
  const cropRef = useRef<CropZoomRefType>(null);
  const [viewportSize, setViewportSize] = useState<Size>();

  const cropMutation = useMutation({
    async mutationFn(cropZoom: CropZoomRefType): Promise<Crop> {
      const { scale, translateX, translateY } = cropZoom.getState();
      return {
        uri: await cropPhoto(photo, cropZoom.crop().crop),
        transform: { scale, translateX, translateY },
      };
    },
  });

  function applyTransform(update: TransformUpdate): void {
    if (!cropRef.current) return;
    const state = cropRef.current.getState();
    cropRef.current.setTransformState({ ...state, ...update(state) });
  }

  function handleSubmitPress(): void {
    if (cropRef.current) cropMutation.mutate(cropRef.current, { onSuccess: onCropped });
  }

  return (
    <Screen
      list
      title={t('title')}
      leave="close"
      action={<IconButton icon="camera" label={t('otherPhoto')} onPress={onChangePhoto} />}
      footer={
        <Column gap={10}>
          <Text color="quiet" centered style={styles.hint}>
            {t('crop.hint')}
          </Text>
          <CropControls onTransform={applyTransform} />
          <Button
            icon="scan"
            label={t('crop.submit')}
            busy={cropMutation.isPending}
            onPress={handleSubmitPress}
          />
        </Column>
      }
    >
      <View
        accessible
        role="img"
        aria-label={t('photo')}
        onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
        style={styles.viewport}
      >
        {viewportSize && (
          <CropViewport
            cropRef={cropRef}
            photo={photo}
            size={viewportSize}
            initialTransform={initialTransform}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.ink },
  hint: { paddingTop: 6 },
});
