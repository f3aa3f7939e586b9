import { PICTURE_WIDTHS, type Page, type Species, type SpeciesSummary } from '@kievit/domain';
import type { SpeciesReports } from '@kievit/domain/guide';
import { api, serverUrl } from './client';

/** The phone's HTTP cache sends the ETag, so an unchanged catalogue costs no download. */
export const fetchCatalogue = async () =>
  (await api.get<Page<SpeciesSummary>>('/species', { view: 'summary' })).items;

export const fetchSpecies = (speciesId: string) => api.get<Species>(`/species/${speciesId}`);

export const fetchSpeciesReports = (speciesId: string) =>
  api.get<SpeciesReports>(`/species/${speciesId}/reports`);

/** The address of a guide picture, sharp at that many points. */
export const guidePictureUrl = (path: string, points: number) =>
  serverUrl(
    `${path}?width=${PICTURE_WIDTHS.find((width) => width >= points * 2.5) ?? Math.max(...PICTURE_WIDTHS)}`,
  );
