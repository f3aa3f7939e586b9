import { ImageManipulator } from 'expo-image-manipulator';
import { clampCropRect, type CropRect } from '@/lib/crop-geometry';
import type { PickedPhoto } from './pick-photo';
import { saveJpeg } from './save-jpeg';

/** The server downscales to this size too, so more pixels would only slow the upload. */
const MAX_EDGE = 1024;

/** Saves `rect` of `photo` as a JPEG in the cache directory, and returns its URI. */
export async function cropPhoto(photo: PickedPhoto, rect: CropRect): Promise<string> {
  const crop = clampCropRect(rect, photo);
  const context = ImageManipulator.manipulate(photo.uri).crop(crop);
  return (await saveJpeg(context, crop, MAX_EDGE)).uri;
}
