import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents } from '../documents';

export const documents: Documents = {
  read: ({ uri }) => new File(uri).bytes(),
  async share({ name, mimeType, url, headers }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, name), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  },
};
