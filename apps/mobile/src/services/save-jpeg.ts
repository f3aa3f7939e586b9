import { SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import type { Size } from '@/lib/crop-geometry';

/** Saves the image in `context`, which measures `size`, to the cache directory, downscaled to `maxEdge` pixels. */
export async function saveJpeg(context: ImageManipulatorContext, size: Size, maxEdge: number) {
  if (Math.max(size.width, size.height) > maxEdge) {
    context.resize(size.width >= size.height ? { width: maxEdge } : { height: maxEdge });
  }
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  // Both hold a native bitmap, which would otherwise stay allocated until the next garbage collection.
  context.release();
  image.release();
  return { uri, width, height };
}
