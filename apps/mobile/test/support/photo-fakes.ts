import type { ImagePickerAsset } from 'expo-image-picker';
import type { PhotoFiles } from '@/platform/photo-files';

/** Small enough to be used without conversion. */
export const JPEG_ASSET: ImagePickerAsset = {
  uri: 'file:///cache/a.jpg',
  width: 800,
  height: 600,
  fileSize: 1000,
  mimeType: 'image/jpeg',
};

export const fakePhotoFiles: PhotoFiles = {
  keep: () => Promise.resolve(),
  uriOf: (path) => Promise.resolve(`file:///documents/${path}`),
  remove: () => Promise.resolve(),
  formPart: () => Promise.resolve(new Blob()),
};
