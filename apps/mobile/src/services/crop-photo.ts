import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { clampCropRect, type CropRect } from '@/lib/crop-geometry';
import type { PickedPhoto } from './pick-photo';

/** The server downscales to this size too, so more pixels would only slow the upload. */
const MAX_EDGE = 1024;

/** Saves `rect` of `photo` as a JPEG in the cache directory, and returns its URI. */
export async function cropPhoto(photo: PickedPhoto, rect: CropRect): Promise<string> {
  const crop = clampCropRect(rect, photo);
  const context = ImageManipulator.manipulate(photo.uri).crop(crop);
  if (Math.max(crop.width, crop.height) > MAX_EDGE) {
    context.resize(crop.width >= crop.height ? { width: MAX_EDGE } : { height: MAX_EDGE });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  // Both hold a native bitmap, which would otherwise stay allocated until the next garbage collection.
  context.release();
  image.release();
  return uri;
}
