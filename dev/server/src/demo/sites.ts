import type { LatLng } from '@kievit/domain';
import { PLACES } from '@kievit/domain/catalogue';
import type { Habitat } from './habitats.ts';
import type { Chance } from './random.ts';

const HABITAT_BY_SITE = {
  'Haarrijnse Plas': 'lake',
  'Maarsseveense Plassen': 'lake',
  Houten: 'lake',
  Lauwersmeer: 'lake',
  Roermond: 'lake',
  'Tienhovense Plassen': 'marsh',
  Molenpolder: 'marsh',
  Steenwaard: 'marsh',
  Everdingerwaard: 'marsh',
  Zouweboezem: 'marsh',
  Waverhoek: 'marsh',
  Oostvaardersplassen: 'marsh',
  Ezumakeeg: 'marsh',
  'De Onlanden': 'marsh',
  'Brabantse Biesbosch': 'marsh',
  Millingerwaard: 'marsh',
  'De Meern': 'polder',
  IJsselstein: 'polder',
  Groenekan: 'polder',
  Eempolder: 'polder',
  Arkemheen: 'polder',
  Ooijpolder: 'polder',
  'De Slufter': 'coast',
  'Zuidpier IJmuiden': 'coast',
  Brouwersdam: 'coast',
  'Kwade Hoek': 'coast',
  Eemshaven: 'coast',
  'Zeedijk Westkapelle': 'coast',
  'Vuurtoren Texel': 'dunes',
  Meijendel: 'dunes',
  'Amsterdamse Waterleidingduinen': 'dunes',
  'Bosch en Duin': 'heath',
  'Den Treek Henschoten': 'heath',
  'Nationaal Park De Hoge Veluwe': 'heath',
  Dwingelderveld: 'heath',
  Fochteloërveen: 'heath',
  'Groote Peel': 'heath',
  Amelisweerd: 'woods',
  'De Bilt': 'woods',
} satisfies Record<string, Habitat>;

export type SiteName = keyof typeof HABITAT_BY_SITE;
export const SITE_NAMES = Object.keys(HABITAT_BY_SITE) as SiteName[];

export interface Site extends LatLng {
  name: SiteName;
  habitat: Habitat;
}

export function getSite(name: SiteName): Site {
  const place = PLACES.findLast((candidate) => candidate.name === name);
  if (!place) throw new Error(`Site name "${name}" is not in PLACES`);
  return { name, lat: place.lat, lng: place.lng, habitat: HABITAT_BY_SITE[name] };
}

/** A position within about 1 km of the centre of `site`. */
export function pickPosition(site: Site, random: Chance): LatLng {
  return { lat: site.lat + (random.next() - 0.5) * 0.014, lng: site.lng + (random.next() - 0.5) * 0.022 };
}
