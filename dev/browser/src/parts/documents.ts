import type { Documents } from '@/platform/documents';

export const documents: Documents = {
  read: async ({ file }) => new Uint8Array(await new Response(file).arrayBuffer()),
  async share({ name, url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The download answered ${response.status}`);
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(await response.blob()),
      download: name,
    }).click();
  },
};
