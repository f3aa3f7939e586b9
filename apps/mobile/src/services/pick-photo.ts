import { LIMITS } from '@kievit/domain';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { readPhotoMetadata, type PhotoMetadata } from '@/lib/photo-metadata';
import { saveJpeg } from './save-jpeg';

export type PhotoOrigin = 'camera' | 'gallery';

/** A local JPEG, ready to upload. Only a gallery photo has metadata. */
export interface PickedPhoto extends PhotoMetadata {
  uri: string;
  width: number;
  height: number;
}

/** Downscales a large photo, and converts any other format, since the server cannot read an iPhone's HEIC. */
async function convertForUpload({ uri, width, height, fileSize = Infinity, mimeType }: ImagePickerAsset) {
  const isSmall = fileSize <= LIMITS.photoDownscaleBytes && width * height <= LIMITS.photoPixels;
  if (isSmall && mimeType === 'image/jpeg') return { uri, width, height };
  return saveJpeg(ImageManipulator.manipulate(uri), { width, height }, LIMITS.photoEdge);
}

async function convertAsset(asset: ImagePickerAsset | undefined): Promise<PickedPhoto | null> {
  return asset ? { ...(await convertForUpload(asset)), ...readPhotoMetadata(asset.exif ?? {}) } : null;
}

/** Resolves with null when the user cancels. */
export async function pickPhoto(origin: PhotoOrigin): Promise<PickedPhoto | null> {
  const launch = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: 'images', exif: origin === 'gallery' });
  return convertAsset(assets?.[0]);
}

/** Returns, once, the photo that the picker delivered after Android had destroyed the app's activity. */
export async function takePendingPhoto(): Promise<PickedPhoto | null> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(`getPendingResultAsync returned error ${result.code}`);
  return convertAsset(result?.assets?.[0]);
}
