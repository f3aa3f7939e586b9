import type { Documents } from '@/platform/documents';

export const documents: Documents = {
  readPickedFile: async ({ file }) => new Uint8Array(await new Response(file).arrayBuffer()),
  async shareDownload({ name, url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}`);
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(await response.blob()),
      download: name,
    }).click();
  },
  // The browser hands a download to the user and retains no copy.
  deleteDownloads: () => undefined,
};
