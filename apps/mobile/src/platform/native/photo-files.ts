import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../photo-files';

// The documents folder, unlike the cache, is never cleared by the system.
const locate = (path: string) => Paths.join(Paths.document, 'queued-photos', path);

export const photoFiles: PhotoFiles = {
  async keep(uri, path) {
    const kept = new File(locate(path));
    kept.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).copy(kept);
  },
  uriOf(path) {
    const kept = new File(locate(path));
    return Promise.resolve(kept.exists ? kept.uri : null);
  },
  remove(path) {
    const uri = locate(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
    return Promise.resolve();
  },
  // axios sends through React Native's XMLHttpRequest, which streams a file from this description.
  formPart: (uri) => Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob),
};
