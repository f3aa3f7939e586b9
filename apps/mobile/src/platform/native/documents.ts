import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents } from '../documents';

const EXPORT_DIRECTORY_NAME = 'exports';

export const documents: Documents = {
  async readPickedFile({ uri }) {
    // With copyToCacheDirectory, `uri` is a private copy and not the user's own file.
    const cachedCopy = new File(uri);
    const bytes = await cachedCopy.bytes();
    cachedCopy.delete();
    return bytes;
  },

  async shareDownload({ name, mimeType, uti, url, headers }) {
    // On Android the receiving app reads the file after shareAsync resolves, so the next export deletes it.
    const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, uti);
    if (exportDirectory.exists) exportDirectory.delete();
    exportDirectory.create({ intermediates: true });
    const file = await File.downloadFileAsync(url, new File(exportDirectory, name), { headers });
    await shareAsync(file.uri, { mimeType, UTI: uti });
  },

  deleteDownloads() {
    const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (exportDirectory.exists) exportDirectory.delete();
  },
};
