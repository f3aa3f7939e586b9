import { delMany, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from '@/platform/photo-files';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export const photoFiles: PhotoFiles = {
  keep: async (uri, path) => set(path, await blobAt(uri)),
  async uriOf(path) {
    const blob = await get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  remove: async (path) =>
    delMany((await keys<string>()).filter((key) => key === path || key.startsWith(`${path}/`))),
  formPart: blobAt,
};
