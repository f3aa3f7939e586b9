import { DAY_MS, type LatLng, type SpeciesFacts } from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import { MONTHS } from '@kievit/domain/guide';
import type { Habitat } from './habitats.ts';
import { seededChance } from './random.ts';
import { pickPosition, type Site } from './sites.ts';

const WINTER = [11, 12, 1, 2, 3];
const SPRING = [4, 5];
const SUMMER = [5, 6, 7, 8];
const LATE_SUMMER = [7, 8, 9];
const AUTUMN = [9, 10];
const LATE_AUTUMN = [10, 11];
const PASSAGE = [4, 5, 8, 9];

/**
 * The months in which a species of rarity 3 or more is plausible in a habitat. The table is model-written.
 * `monthlyPct` cannot replace it, because a single much-visited vagrant dominates the figures of its species.
 */
export const SCARCE_BIRD_MONTHS: Record<Habitat, Record<string, readonly number[]>> = {
  lake: {
    'aythya-nyroca': MONTHS,
    'podiceps-auritus': WINTER,
    'podiceps-grisegena': [...AUTUMN, ...WINTER],
    'gavia-immer': WINTER,
    'melanitta-fusca': WINTER,
    'pandion-haliaetus': PASSAGE,
    'hydroprogne-caspia': LATE_SUMMER,
    'chlidonias-hybrida': SUMMER,
    'aythya-collaris': [...WINTER, 4],
    'chlidonias-leucopterus': [5, 8],
    'bucephala-albeola': WINTER,
  },
  marsh: {
    'nycticorax-nycticorax': MONTHS,
    'plegadis-falcinellus': MONTHS,
    'lymnocryptes-minimus': [10, ...WINTER],
    'remiz-pendulinus': [10, ...WINTER, 4],
    'himantopus-himantopus': [4, ...SUMMER],
    'porzana-porzana': [...SUMMER, 9],
    'acrocephalus-arundinaceus': [5, 6, 7],
    'calidris-temminckii': [5, ...LATE_SUMMER],
    'phalaropus-lobatus': [8, 9],
    'pandion-haliaetus': PASSAGE,
    'botaurus-minutus': SUMMER,
    'ardeola-ralloides': SUMMER,
    'tringa-stagnatilis': [...SPRING, 7, 8],
    'calidris-melanotos': [8, ...AUTUMN],
    'limnodromus-scolopaceus': [...SPRING, ...AUTUMN],
  },
  polder: {
    'falco-columbarius': [...AUTUMN, ...WINTER, 4],
    'buteo-lagopus': WINTER,
    'asio-flammeus': [10, ...WINTER, 4],
    'milvus-milvus': MONTHS,
    'coturnix-coturnix': SUMMER,
    'circus-pygargus': SUMMER,
    'ciconia-nigra': LATE_SUMMER,
    'branta-ruficollis': WINTER,
    'anser-erythropus': WINTER,
    'mareca-americana': WINTER,
    'anser-fabalis': [12, 1, 2],
    'circus-macrourus': [4, ...AUTUMN],
    'crex-crex': [5, 6, 7],
  },
  coast: {
    'gulosus-aristotelis': MONTHS,
    'clangula-hyemalis': WINTER,
    'gavia-arctica': [...WINTER, 4],
    'alca-torda': [10, ...WINTER],
    'plectrophenax-nivalis': [10, ...WINTER],
    'eremophila-alpestris': WINTER,
    'linaria-flavirostris': WINTER,
    'anarhynchus-alexandrinus': [4, ...SUMMER],
    'stercorarius-parasiticus': [8, ...AUTUMN],
    'ardenna-grisea': AUTUMN,
    'cepphus-grylle': WINTER,
    'larus-hyperboreus': WINTER,
    'larus-glaucoides': [...WINTER, 4],
    'phalaropus-fulicarius': [...LATE_AUTUMN, 12, 1],
    'alle-alle': LATE_AUTUMN,
    'xema-sabini': AUTUMN,
    'gelochelidon-nilotica': [7, 8],
    'somateria-spectabilis': WINTER,
  },
  dunes: {
    'bombycilla-garrulus': WINTER,
    'corvus-cornix': WINTER,
    'jynx-torquilla': PASSAGE,
    'streptopelia-turtur': SUMMER,
    'phylloscopus-inornatus': AUTUMN,
    'upupa-epops': [...SPRING, ...AUTUMN],
    'merops-apiaster': SUMMER,
    'carpodacus-erythrinus': [5, 6, 7],
    'pastor-roseus': [6, 8, ...AUTUMN],
    'ficedula-parva': AUTUMN,
    'emberiza-pusilla': [10, ...WINTER],
    'phylloscopus-proregulus': LATE_AUTUMN,
    'tarsiger-cyanurus': LATE_AUTUMN,
    'cinclus-cinclus': WINTER,
    'phylloscopus-humei': [11, 12, 1],
  },
  heath: {
    'lanius-excubitor': [10, ...WINTER, 4],
    'grus-grus': [2, 3, ...LATE_AUTUMN],
    'milvus-migrans': [4, ...SUMMER],
    'jynx-torquilla': [...SUMMER, 9],
    'circaetus-gallicus': [6, 7, 8],
    'falco-vespertinus': [5, 8, 9],
    'lanius-senator': [5, 6],
    'loxia-pytyopsittacus': WINTER,
  },
  woods: {
    'bombycilla-garrulus': WINTER,
    'milvus-milvus': [3, ...SPRING, ...AUTUMN],
    'serinus-serinus': [4, ...SUMMER],
    'phylloscopus-inornatus': [10],
  },
};

const STAY_DURATION_MS = 12 * DAY_MS;
const DRAWS_PER_STAY = 2;
/** Each rarity level is found this many times less often than the level below it. */
const RARITY_FALLOFF = 8;

export const getRarityWeight = ({ rarity }: SpeciesFacts) => RARITY_FALLOFF ** -rarity;

/** `month` is 1–12. */
export function listScarceSpecies(habitat: Habitat, month: number): SpeciesFacts[] {
  return BUNDLED_SPECIES.filter(({ id }) => SCARCE_BIRD_MONTHS[habitat][id]?.includes(month));
}

/** The scarce birds at `site` on `day`. They stay for days, so several birders report them at one position. */
export function listStayingBirds(site: Site, day: string): { species: SpeciesFacts; position: LatLng }[] {
  const stayIndex = Math.floor(Date.parse(day) / STAY_DURATION_MS);
  const random = seededChance('stay', site.name, stayIndex);
  const candidates = listScarceSpecies(site.habitat, Number(day.slice(5, 7)));
  return Array.from({ length: DRAWS_PER_STAY }, () => {
    const species = random.weighted(candidates, getRarityWeight);
    return { species, position: pickPosition(site, seededChance(site.name, species.id)) };
  });
}
