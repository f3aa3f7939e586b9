import { PICTURE_WIDTHS, type Page, type SpeciesSummary } from '@kievit/domain';
import { api, serverUrl } from './client';

/** The phone's HTTP cache sends the ETag, so an unchanged catalogue costs no download. */
export const fetchCatalogue = async () =>
  (await api.get<Page<SpeciesSummary>>('/species', { view: 'summary' })).items;

/** The address of a guide picture, sharp at that many points. */
export const guidePictureUrl = (path: string, points: number) =>
  serverUrl(
    `${path}?width=${PICTURE_WIDTHS.find((width) => width >= points * 2.5) ?? Math.max(...PICTURE_WIDTHS)}`,
  );
