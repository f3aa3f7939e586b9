import type { SourceKind } from '@kievit/domain/imports';

/** Each source is illustrated with a bird from the catalogue, since its logo is not ours to use. */
export const SOURCES: Record<SourceKind, { url: string; speciesId: string }> = {
  recordingSiteA: { url: 'https://waarneming.nl', speciesId: 'limosa-limosa' },
  recordingSiteB: { url: 'https://ebird.org/downloadMyData', speciesId: 'alcedo-atthis' },
  idApp: { url: 'https://ebird.org/lifelist', speciesId: 'falco-columbarius' },
};
