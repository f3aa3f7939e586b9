import type { MediaKind, Species, SpeciesMedia } from '@kievit/domain';
import type { SpeciesMediaEntity } from './species-media.entity.ts';
import type { SpeciesEntity } from './species.entity.ts';

export function toSpeciesMedia(row: SpeciesMediaEntity, fingerprint: string): SpeciesMedia {
  return {
    kind: row.kind,
    url: `/media/${fingerprint}/${row.file}`,
    caption: { nl: row.captionNl, en: row.captionEn },
    author: row.author,
    licence: row.licence,
    sourceUrl: row.sourceUrl,
    edited: row.edited,
    note: row.note,
  };
}

export function toSpecies(row: SpeciesEntity, media: SpeciesMedia[]): Species {
  const { appearanceNl, habitatNl, statusNl, appearanceEn, habitatEn, statusEn, ...facts } = row;
  const listUrls = (kind: MediaKind) => media.filter((item) => item.kind === kind).map(({ url }) => url);
  const plateUrls = listUrls('illustration');
  return {
    ...facts,
    illustrationUrls: plateUrls.length > 0 ? plateUrls : [`/species/${row.id}/drawing.svg`],
    photoUrls: listUrls('photo'),
    soundUrls: listUrls('sound'),
    description: {
      nl: { appearance: appearanceNl, habitat: habitatNl, status: statusNl },
      en: { appearance: appearanceEn, habitat: habitatEn, status: statusEn },
    },
    media,
  };
}
