import { LIMITS } from '@kievit/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { readPhotoMetadata, type PhotoMetadata } from '@/lib/photo-metadata';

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
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LIMITS.photoEdge) {
    context.resize(width >= height ? { width: LIMITS.photoEdge } : { height: LIMITS.photoEdge });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  // Both hold a native bitmap, which would otherwise stay allocated until the next garbage collection.
  context.release();
  image.release();
  return { uri: saved.uri, width: saved.width, height: saved.height };
}

/** Resolves with null when the user cancels. */
export async function pickPhoto(origin: PhotoOrigin): Promise<PickedPhoto | null> {
  const launch = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launch({ mediaTypes: 'images', exif: origin === 'gallery' })).assets?.[0];
  return asset ? { ...(await convertForUpload(asset)), ...readPhotoMetadata(asset.exif ?? {}) } : null;
}
