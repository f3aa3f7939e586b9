import { createNameSearch, speciesSearchNames, toAmsterdam, type SpeciesSummary } from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';

const NO_MEDIA = { illustrationUrls: [], photoUrls: [], soundUrls: [] };

/** Stands in for a taxon that an editor added after this phone last fetched the catalogue. */
function notYetKnown(id: string): SpeciesSummary {
  const name = id.charAt(0).toUpperCase() + id.slice(1).replaceAll('-', ' ');
  const facts = {
    aliases: [],
    family: '',
    taxonOrder: 0,
    rarity: 1,
    status: [],
    redList: null,
    externalCode: '',
    monthlyPct: [],
  };
  return {
    id,
    sciName: name,
    nameNl: name,
    nameEn: name,
    group: 'warblers',
    nestSensitive: false,
    ...facts,
    ...NO_MEDIA,
  };
}

/** How often Dutch checklists hold the bird in the current month. */
export function presenceNow(): (species: SpeciesSummary) => number {
  const { month } = toAmsterdam(Date.now());
  return ({ monthlyPct }) => monthlyPct[month - 1] ?? 0;
}

const sortByRarity = (species: readonly SpeciesSummary[]) => [...species].sort((a, b) => a.rarity - b.rarity);

export function indexCatalogue(all: readonly SpeciesSummary[]) {
  const byId = new Map(all.map((species) => [species.id, species]));
  let search: ReturnType<typeof createNameSearch<SpeciesSummary>> | undefined;
  const getSearch = () => (search ??= createNameSearch(sortByRarity(all), speciesSearchNames));
  return {
    /** In taxonomic order. */
    all,
    get: (id: string) => byId.get(id) ?? notYetKnown(id),
    /** Ordered by match quality, then by frequency in this month, then from common to rare. */
    search: (typed: string, weightOf = presenceNow()) => getSearch()(typed, { weightOf }),
    /** Builds the search index, which the first search would otherwise do. */
    prepareSearch: () => void getSearch(),
  };
}

export const BUNDLED_CATALOGUE = indexCatalogue(BUNDLED_SPECIES.map((facts) => ({ ...facts, ...NO_MEDIA })));
