import { demoId } from './random.ts';
import type { SiteName } from './sites.ts';

const birder = (key: string, displayName: string, outingsPerWeek: number, patch: SiteName[]) => ({
  id: demoId('birder', key),
  email: `${key}@kievit.example`,
  displayName,
  outingsPerWeek,
  patch,
});

/** A dozen made-up people, each with the sites that they visit most. */
export const BIRDERS = {
  sanne: birder('sanne', 'Sanne de Vries', 2.5, ['Tienhovense Plassen', 'Amelisweerd', 'Haarrijnse Plas']),
  joris: birder('joris', 'Joris Bakker', 4, [
    'Molenpolder',
    'Waverhoek',
    'Maarsseveense Plassen',
    'De Meern',
  ]),
  noor: birder('noor', 'Noor El Amrani', 1, ['Amelisweerd', 'Houten', 'Bosch en Duin']),
  pieter: birder('pieter', 'Pieter Hoekstra', 4, ['Lauwersmeer', 'Ezumakeeg', 'Eemshaven']),
  lotte: birder('lotte', 'Lotte Visser', 2.5, ['De Slufter', 'Vuurtoren Texel']),
  daan: birder('daan', 'Daan Smit', 3, ['IJsselstein', 'De Meern', 'Houten', 'Steenwaard']),
  zoe: birder('zoe', 'Zoë van den Berg', 2, ['Zuidpier IJmuiden', 'Amsterdamse Waterleidingduinen']),
  bram: birder('bram', 'Bram Jansen', 2, ['Oostvaardersplassen', 'Arkemheen', 'Eempolder']),
  femke: birder('femke', 'Femke Mulder', 2, [
    'Ooijpolder',
    'Millingerwaard',
    'Nationaal Park De Hoge Veluwe',
  ]),
  henk: birder('henk', 'Henk Dekker', 3.5, ['Brouwersdam', 'Kwade Hoek', 'Zeedijk Westkapelle']),
  ines: birder('ines', 'Inès Peeters', 2, ['Groenekan', 'Bosch en Duin', 'De Bilt']),
  otherBram: birder('bram.j', 'Bram Jansen', 1.5, ['Brabantse Biesbosch', 'Groote Peel']),
};

export type Birder = ReturnType<typeof birder>;

/** The accounts that the terminal and the dev panel offer. Any other demo address works too. */
export const DEMO_LOGINS = [BIRDERS.sanne, BIRDERS.joris, BIRDERS.noor].map(({ email, displayName }) => ({
  email,
  displayName,
}));
