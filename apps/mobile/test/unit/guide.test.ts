import { SPECIES_GROUPS, type MediaKind, type SpeciesMedia } from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BUNDLED_CATALOGUE } from '@/lib/catalogue';
import { filterSpecies, NO_FILTERS, sortSpecies, type SpeciesFilters } from '@/lib/species-filters';
import { buildSlides } from '@/lib/species-pictures';

const SWIFT = 'apus-apus';
const REDWING = 'turdus-iliacus';
const MALLARD = 'anas-platyrhynchos';

const listIds = (items: { id: string }[]) => items.map(({ id }) => id);

describe('catalogue search', () => {
  it('lists a summer visitor before vagrants in a month when all are absent', () => {
    const results = BUNDLED_CATALOGUE.search('sprinkhaan', () => 0);
    expect(listIds(results)).toEqual(['locustella-naevia', 'helopsaltes-certhiola', 'locustella-lanceolata']);
  });
});

describe('filterSpecies', () => {
  const context = { wishedIds: new Set([SWIFT, REDWING]), seenIds: new Set([MALLARD, SWIFT]), month: 1 };
  const filterIds = (filters: Partial<SpeciesFilters>) =>
    listIds(filterSpecies(BUNDLED_SPECIES, { ...NO_FILTERS, ...filters }, context));

  it('keeps every species without filters', () => {
    expect(filterIds({})).toEqual(listIds([...BUNDLED_SPECIES]));
  });

  it.each<[Partial<SpeciesFilters>, string[]]>([
    [{ seenStatus: 'seen' }, [MALLARD, SWIFT]],
    [{ seenStatus: 'seen', group: 'wildfowl' }, [MALLARD]],
    [{ isWished: true, seenStatus: 'unseen' }, [REDWING]],
    [{ isWished: true, isPresentThisMonth: true }, [REDWING]],
  ])('applies %j', (filters, expectedIds) => {
    expect(filterIds(filters)).toEqual(expectedIds);
  });

  it('partitions any selection into seen and unseen', () => {
    const otherFilters = fc.record({
      group: fc.constantFrom(null, ...SPECIES_GROUPS),
      isWished: fc.boolean(),
      isPresentThisMonth: fc.boolean(),
    });
    fc.assert(
      fc.property(otherFilters, (filters) => {
        const seenIds = filterIds({ ...filters, seenStatus: 'seen' });
        const unseenIds = filterIds({ ...filters, seenStatus: 'unseen' });
        expect([...seenIds, ...unseenIds].sort()).toEqual(filterIds(filters).sort());
      }),
    );
  });
});

describe('sortSpecies', () => {
  const items = BUNDLED_SPECIES.filter(({ id }) => [SWIFT, REDWING, MALLARD].includes(id)).reverse();

  it.each([
    ['frequency', 1, 'en', [MALLARD, REDWING, SWIFT]],
    ['frequency', 6, 'en', [MALLARD, SWIFT, REDWING]],
    ['taxonomy', 1, 'en', [MALLARD, SWIFT, REDWING]],
    ['name', 1, 'en', [SWIFT, MALLARD, REDWING]],
    ['name', 1, 'nl', [SWIFT, REDWING, MALLARD]],
  ] as const)('sorts by %s in month %i and language %s', (order, month, language, expectedIds) => {
    expect(listIds(sortSpecies(items, order, { month, language }))).toEqual(expectedIds);
  });
});

describe('buildSlides', () => {
  const buildMedia = (kind: MediaKind): SpeciesMedia => ({
    kind,
    url: `/${kind}`,
    caption: { nl: '', en: '' },
    author: 'Noor',
    licence: 'CC0 1.0',
    sourceUrl: null,
    edited: false,
    note: '',
  });
  const [plate, photo, sound] = [buildMedia('illustration'), buildMedia('photo'), buildMedia('sound')];
  const listKinds = (media: SpeciesMedia[] | undefined, failedUrls: string[] = []) =>
    buildSlides({ illustrationUrls: [plate.url] }, media, failedUrls).map(({ kind }) => kind);

  it('puts plates before photos', () => {
    expect(listKinds([sound, photo, plate])).toEqual(['illustration', 'photo']);
  });

  it('starts with the drawing when there is no plate', () => {
    expect(listKinds([photo])).toEqual(['drawing', 'photo']);
  });

  it('falls back to the drawing when every picture failed', () => {
    expect(listKinds([plate, photo], [plate.url, photo.url])).toEqual(['drawing']);
  });

  it("shows the catalogue's plate while media is undefined", () => {
    expect(listKinds(undefined)).toEqual(['illustration']);
  });
});
