import type { SpeciesGroup } from '@kievit/domain';
import { PLACES } from '@kievit/domain/catalogue';

/** How much likelier than average each group is in a kind of landscape. Groups left out are scarce there. */
const LANDSCAPES = {
  marsh: {
    wildfowl: 1.5,
    waders: 1,
    herons: 1.5,
    divers: 1,
    gamebirds: 1,
    raptors: 1.2,
    warblers: 1,
    swallows: 1,
    gulls: 0.4,
    larks: 0.7,
  },
  coast: { waders: 2, gulls: 2, seabirds: 4, divers: 1.5, wildfowl: 0.6, larks: 1.2, raptors: 0.6 },
  woods: {
    tits: 1.2,
    woodpeckers: 2,
    finches: 1.5,
    thrushes: 1,
    warblers: 0.7,
    owls: 3,
    crows: 0.6,
    raptors: 0.8,
    pigeons: 0.5,
    waders: 0.01,
    gulls: 0,
    divers: 0.02,
    wildfowl: 0.03,
  },
} satisfies Record<string, Partial<Record<SpeciesGroup, number>>>;

const SITES = {
  'Tienhovense Plassen': 'marsh',
  'Haarrijnse Plas': 'marsh',
  Molenpolder: 'marsh',
  'Maarsseveense Plassen': 'marsh',
  Steenwaard: 'marsh',
  Everdingerwaard: 'marsh',
  Zouweboezem: 'marsh',
  Waverhoek: 'marsh',
  Eempolder: 'marsh',
  Arkemheen: 'marsh',
  Oostvaardersplassen: 'marsh',
  Lauwersmeer: 'marsh',
  Ezumakeeg: 'marsh',
  'De Onlanden': 'marsh',
  'Brabantse Biesbosch': 'marsh',
  Ooijpolder: 'marsh',
  Millingerwaard: 'marsh',
  'Groote Peel': 'marsh',
  Fochteloërveen: 'marsh',
  'De Slufter': 'coast',
  'Vuurtoren Texel': 'coast',
  'Zuidpier IJmuiden': 'coast',
  Brouwersdam: 'coast',
  'Kwade Hoek': 'coast',
  Eemshaven: 'coast',
  'Zeedijk Westkapelle': 'coast',
  Amelisweerd: 'woods',
  'De Bilt': 'woods',
  Groenekan: 'woods',
  'Den Treek Henschoten': 'woods',
  'Nationaal Park De Hoge Veluwe': 'woods',
  Dwingelderveld: 'woods',
  Meijendel: 'woods',
  'Amsterdamse Waterleidingduinen': 'woods',
} as const;

export type SiteName = keyof typeof SITES;
export const SITE_NAMES = Object.keys(SITES) as SiteName[];

/** Genera that hardly leave salt water. */
const SEA_BIRDS =
  /^(Somateria|Melanitta|Clangula|Arenaria|Rissa|Thalasseus|Gulosus|Plectrophenax|Calidris (maritima|alba|canutus)|Anthus petrosus|Branta (bernicla|hrota|nigricans))/;

export function siteNamed(name: SiteName) {
  const place = PLACES.findLast((candidate) => candidate.name === name);
  if (!place) throw new Error(`${name} is not in the place list`);
  const landscape: Partial<Record<SpeciesGroup, number>> = LANDSCAPES[SITES[name]];
  const suits = ({ group, sciName }: { group: SpeciesGroup; sciName: string }) => {
    if (group === 'seabirds' || SEA_BIRDS.test(sciName)) return SITES[name] === 'coast' ? 4 : 0;
    return landscape[group] ?? 0.2;
  };
  return { name, lat: place.lat, lng: place.lng, suits };
}
