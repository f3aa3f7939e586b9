import { Image, type ImageProps } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, Gallery, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import { Column, IconButton, Row, Tag, Text } from '@/components/ui';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { colors, space } from '@/theme';

export type ViewerPicture = {
  /** The accessibility label. */
  label: string;
  /** Shown at the bottom of the screen, such as author and licence. */
  caption?: string;
} & (
  | { source: ImageProps['source'] }
  /** A square picture that is not a bitmap. It must fill its parent. */
  | { element: ReactNode }
);

interface PictureViewerProps {
  pictures: ViewerPicture[];
  initialIndex?: number;
  onIndexChange?: (index: number) => void;
  onClose: () => void;
}

const MAX_ZOOM = 3.5;
const DISMISS_DISTANCE = 90;
/** The release velocity is projected over this time, so that a short flick also reaches `DISMISS_DISTANCE`. */
const FLING_SECONDS = 0.15;

/** Takes the picture's own aspect ratio, because the gallery derives its pan limits from this size. */
function FittedPicture({ picture }: { picture: ViewerPicture }) {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View
      accessible
      role="img"
      aria-label={picture.label}
      style={[styles.picture, fitContainer(aspectRatio ?? 1, frame)]}
    >
      {'element' in picture ? (
        picture.element
      ) : (
        <>
          {hasFailed && <Text color="card">{t('failed.title')}</Text>}
          {!hasFailed && aspectRatio === undefined && <ActivityIndicator aria-hidden color={colors.card} />}
          <Image
            source={picture.source}
            accessibilityLabel=""
            contentFit="contain"
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
    </View>
  );
}

/**
 * A full-screen modal, open while it is mounted. Pinch and double tap zoom, a horizontal swipe changes the
 * picture and a vertical drag closes it.
 */
export function PictureViewer({ pictures, initialIndex = 0, onIndexChange, onClose }: PictureViewerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const activePicture = pictures[index];
  useCloseOnBlur(onClose);

  const handleIndexChange = (newIndex: number) => {
    setIndex(newIndex);
    onIndexChange?.(newIndex);
  };
  const handleVerticalPull = ({ translateY, velocityY, released }: VerticalPullOptions) => {
    'worklet';
    const projectedY = translateY + velocityY * FLING_SECONDS;
    if (released && Math.abs(projectedY) > DISMISS_DISTANCE) scheduleOnRN(onClose);
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={activePicture?.label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.backdrop}>
        <View style={styles.gallery}>
          <Gallery
            data={pictures}
            initialIndex={initialIndex}
            maxScale={MAX_ZOOM}
            gap={space.gutter}
            renderItem={(picture) => <FittedPicture picture={picture} />}
            onIndexChange={handleIndexChange}
            onVerticalPull={handleVerticalPull}
          />
        </View>
        <Row justify="space-between" style={[styles.toolbar, { top: top + 12 }]}>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
          {pictures.length > 1 && <Tag fill="card" label={`${index + 1} / ${pictures.length}`} />}
        </Row>
        {activePicture?.caption ? (
          <Column style={[styles.caption, { paddingBottom: bottom + space.gutter }]}>
            <Text type="secondary" color="card" centered>
              {activePicture.caption}
            </Text>
          </Column>
        ) : null}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.ink },
  // The gallery gives its children z-indexes; a stacking context keeps them below the toolbar.
  gallery: { flex: 1, isolation: 'isolate' },
  picture: { alignItems: 'center', justifyContent: 'center' },
  toolbar: { position: 'absolute', left: space.gutter, right: space.gutter, pointerEvents: 'box-none' },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 12,
    paddingHorizontal: space.margin,
    backgroundColor: colors.ink,
  },
});
