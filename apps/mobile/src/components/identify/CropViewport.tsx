import { Image } from 'expo-image';
import { useEffect, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { CropZoom, type CropZoomRefType } from 'react-native-zoom-toolkit';
import { Column } from '@/components/ui';
import { fitCropFrame, MAX_CROP_SCALE, type CropTransform, type Size } from '@/lib/crop-geometry';
import type { PickedPhoto } from '@/services/pick-photo';
import { colors, radius, space } from '@/theme';
import { FrameCorners } from './FrameCorners';

interface CropViewportProps {
  cropRef: RefObject<CropZoomRefType | null>;
  photo: PickedPhoto;
  size: Size;
  initialTransform?: CropTransform;
}

/** Dims everything outside `frame` with a border that reaches past the edges of the viewport. */
function CropOverlay({ frame, viewport: { width, height } }: { frame: Size; viewport: Size }) {
  const borderWidth = Math.max(width, height) / 2;
  const scrimStyle = {
    width: frame.width + 2 * borderWidth,
    height: frame.height + 2 * borderWidth,
    borderWidth,
    borderColor: colors.scrim,
    borderRadius: borderWidth + radius.thumbnail,
  };
  return (
    <Column align="center" justify="center" style={{ width, height }}>
      <View style={scrimStyle}>
        <FrameCorners color="card" />
      </View>
    </Column>
  );
}

/** The photo under a fixed frame, with pinch and drag gestures. */
export function CropViewport({ cropRef, photo, size, initialTransform }: CropViewportProps) {
  const frame = fitCropFrame(photo, {
    width: size.width - 2 * space.gutter,
    height: size.height - 2 * space.gutter,
  });

  useEffect(() => {
    const cropZoom = cropRef.current;
    if (initialTransform) cropZoom?.setTransformState({ ...cropZoom.getState(), ...initialTransform }, false);
  }, [cropRef, initialTransform]);

  return (
    <CropZoom
      ref={cropRef}
      cropSize={frame}
      resolution={{ width: photo.width, height: photo.height }}
      maxScale={MAX_CROP_SCALE}
      panMode="clamp"
      OverlayComponent={() => <CropOverlay frame={frame} viewport={size} />}
    >
      <Image
        source={photo.uri}
        accessibilityLabel=""
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </CropZoom>
  );
}
