import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

interface BlurredBackdropProps {
  url: string;
  blurRadius: number;
  onLoadEnd?: () => void;
}

/** Fills the margins of an uncropped photo; `cover` would cut off birds' heads. The parent must clip it. */
export function BlurredBackdrop({ url, ...imageProps }: BlurredBackdropProps) {
  return (
    <Image source={url} recyclingKey={url} accessibilityLabel="" style={styles.backdrop} {...imageProps} />
  );
}

const styles = StyleSheet.create({
  // Scaled up to move the blur's soft edges out of the frame.
  backdrop: { position: 'absolute', inset: 0, transform: [{ scale: 1.2 }] },
});
