import type { SpeciesMedia, SpeciesSummary } from '@kievit/domain';

export type Slide =
  | { kind: 'drawing'; url?: never; media?: never }
  | { kind: 'illustration' | 'photo'; url: string; media?: SpeciesMedia };

type Illustrated = Pick<SpeciesSummary, 'illustrationUrls'>;

/** `illustrationUrls` without the server's SVG of our own drawing, which the app renders locally. */
export const listPlateUrls = ({ illustrationUrls }: Illustrated) =>
  illustrationUrls.filter((url) => !url.endsWith('.svg'));

/**
 * The carousel's slides: the plates, or our drawing if there is none that loads, then the photos.
 * While `media` is undefined the credits are unknown, so photos are omitted.
 */
export function buildSlides(
  species: Illustrated,
  media: SpeciesMedia[] | undefined,
  failedUrls: readonly string[],
): Slide[] {
  const listSlides = (kind: 'illustration' | 'photo', fallbackUrls: string[]) => {
    const slides = media
      ? media.filter((item) => item.kind === kind).map((item) => ({ kind, url: item.url, media: item }))
      : fallbackUrls.map((url) => ({ kind, url }));
    return slides.filter(({ url }) => !failedUrls.includes(url));
  };
  const plates = listSlides('illustration', listPlateUrls(species));
  const illustrations: Slide[] = plates.length > 0 ? plates : [{ kind: 'drawing' }];
  return [...illustrations, ...listSlides('photo', [])];
}
