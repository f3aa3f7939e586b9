import type { meCredits } from '@/locales/me-credits';

type CreditTexts = typeof meCredits.en;

export interface CreditSource {
  name: string;
  url: string;
  usage: keyof CreditTexts['usage'];
  /** A standard licence, whose name is not translated. */
  licence?: string;
  /** The translation key for terms that are not a standard licence. */
  terms?: keyof CreditTexts['licences'];
}

interface CreditSection {
  key: keyof CreditTexts['sections'];
  sources: CreditSource[];
}

const CC_BY = 'CC BY 4.0';
const OFL = 'SIL Open Font License 1.1';
const GOOGLE_MODELS_URL = 'https://github.com/google-coral/test_data';

export const CREDIT_SECTIONS: CreditSection[] = [
  {
    key: 'species',
    sources: [
      { name: 'AviList Core Team, 2025', url: 'https://www.avilist.org', usage: 'taxonomy', licence: CC_BY },
      {
        name: 'eBird, Cornell Lab of Ornithology',
        url: 'https://ebird.org',
        usage: 'ebird',
        terms: 'ebirdTerms',
      },
      { name: 'Waarneming.nl', url: 'https://waarneming.nl', usage: 'dutchNames', terms: 'unverified' },
      { name: 'CSNA, CDNA', url: 'https://www.dutchavifauna.nl', usage: 'dutchList', terms: 'unverified' },
      {
        name: 'Rode Lijst 2017',
        url: 'https://github.com/maartjeklaassens/mijn-vogelboek',
        usage: 'redList',
        terms: 'unverified',
      },
      {
        name: 'AVONET, Tobias et al. 2022',
        url: 'https://doi.org/10.1111/ele.13898',
        usage: 'traits',
        licence: CC_BY,
      },
      {
        name: 'OpenFauna',
        url: 'https://github.com/tphakala/openfauna',
        usage: 'moreNames',
        licence: 'CC BY-SA 4.0',
      },
      {
        name: 'BirdNET',
        url: 'https://github.com/tphakala/birdnet-go',
        usage: 'nameCheck',
        licence: 'CC BY-NC-SA 4.0',
      },
    ],
  },
  {
    key: 'media',
    sources: [
      {
        name: 'Dresser, A History of the Birds of Europe',
        url: 'https://archive.org/details/historyofbirdsof16dres',
        usage: 'dresser',
        terms: 'publicDomain',
      },
      {
        name: 'Gould, The Birds of Europe',
        url: 'https://archive.org/details/birdsEuropeVGoul',
        usage: 'gould',
        terms: 'publicDomain',
      },
      {
        name: 'Wikimedia Commons',
        url: 'https://commons.wikimedia.org',
        usage: 'photosAndSounds',
        terms: 'perItem',
      },
      { name: 'Flickr', url: 'https://www.flickr.com', usage: 'photos', terms: 'perItem' },
      { name: 'iNaturalist', url: 'https://www.inaturalist.org', usage: 'photos', terms: 'perItem' },
      { name: 'Ornidroid', url: 'https://github.com/giletvin/ornidroid', usage: 'photos', terms: 'perItem' },
      { name: 'xeno-canto', url: 'https://xeno-canto.org', usage: 'sounds', terms: 'perItem' },
    ],
  },
  {
    key: 'places',
    sources: [
      {
        name: '© OpenStreetMap contributors',
        url: 'https://www.openstreetmap.org/copyright',
        usage: 'openStreetMap',
        licence: 'ODbL',
      },
      { name: 'CBS', url: 'https://www.cbs.nl', usage: 'towns', licence: CC_BY },
      { name: 'GeoNames', url: 'https://www.geonames.org', usage: 'coordinates', licence: CC_BY },
      { name: 'Natura 2000, RVO', url: 'https://www.natura2000.nl', usage: 'natura2000', licence: CC_BY },
      {
        name: 'Natural Earth',
        url: 'https://www.naturalearthdata.com',
        usage: 'naturalEarth',
        terms: 'publicDomain',
      },
    ],
  },
  {
    key: 'recognition',
    sources: [
      {
        name: 'iNaturalist MobileNetV2, Google',
        url: GOOGLE_MODELS_URL,
        usage: 'classifier',
        licence: 'Apache 2.0',
      },
      {
        name: 'ImageNet MobileNetV2, Google',
        url: GOOGLE_MODELS_URL,
        usage: 'birdDetector',
        licence: 'Apache 2.0',
      },
    ],
  },
  {
    key: 'design',
    sources: [
      { name: 'Inter', url: 'https://fonts.google.com/specimen/Inter', usage: 'bodyFont', licence: OFL },
      { name: 'Cabin', url: 'https://fonts.google.com/specimen/Cabin', usage: 'headingFont', licence: OFL },
      {
        name: 'Quicksand',
        url: 'https://fonts.google.com/specimen/Quicksand',
        usage: 'birdNameFont',
        licence: OFL,
      },
      { name: 'Saerok', url: 'https://github.com/dxmlk/saerok-android-v2', usage: 'look' },
    ],
  },
];
