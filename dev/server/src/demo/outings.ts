import {
  HOUR_MS,
  isEscape,
  MINUTE_MS,
  startOfAmsterdamDay,
  type SpeciesFacts,
  type Visibility,
} from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import type { Birder } from './birders.ts';
import { demoId, seededChance, type Chance } from './random.ts';
import { SITE_NAMES, siteNamed } from './sites.ts';

const NOTES = [
  'Liet zich prachtig zien, vlak langs het pad.',
  'Eerst gehoord, daarna kort in beeld.',
  'Rustig foeragerend in mooi licht.',
  'Overvliegend naar zuidwest.',
  'Op dezelfde plek als vorige keer.',
];
const RARITY_NOTES = [
  'Na een uur wachten eindelijk in de telescoop!',
  'Nog aanwezig toen ik wegging. Blijf op het pad, dan zie je hem het best.',
  'Zelf ontdekt! Alle kenmerken goed gezien.',
  'Ver weg, maar onmiskenbaar.',
];
const FLOCKING = new Set(['wildfowl', 'waders', 'gulls', 'swallows']);
const WILD_SPECIES = BUNDLED_SPECIES.filter((species) => !isEscape(species));
const SCARCE_SPECIES = WILD_SPECIES.filter(({ rarity }) => rarity >= 3);
/** One long-staying vagrant fills many checklists, so monthlyPct overstates how often rarity 5 is found. */
const VAGRANT_WEIGHT = 0.08;

function flockSize({ group, rarity }: SpeciesFacts, chance: Chance): number {
  if (rarity >= 3) return rarity === 3 && chance.happens(0.25) ? 2 : 1;
  const largest = FLOCKING.has(group) ? 60 / rarity ** 2 : 4;
  return Math.ceil(largest * chance.next() ** 3) || 1;
}

function visibilityOf({ rarity }: SpeciesFacts, chance: Chance): Visibility {
  if (rarity >= 3 || chance.happens(0.55)) return 'public';
  return chance.happens(0.9) ? 'friends' : 'private';
}

/**
 * What one birder saw on one day: birds of that month and landscape, as often as Dutch checklists hold them.
 * `keen` sends them out more often, which keeps the radar's week lively.
 */
export function outingOf(birder: Birder, day: string, keen: boolean) {
  const chance = seededChance(birder.id, day);
  if (!chance.happens(keen ? 0.75 : birder.outingsPerWeek / 7)) return [];

  const site = siteNamed(chance.pick(chance.happens(0.82) ? birder.patch : SITE_NAMES));
  const month = Number(day.slice(5, 7)) - 1;
  const likelihood = (species: SpeciesFacts) => (species.monthlyPct[month] ?? 0) * site.suits(species);
  const tries = chance.happens(0.15) ? chance.between(18, 34) : chance.between(0, 7);
  const seen = new Set(Array.from({ length: tries }, () => chance.weighted(WILD_SPECIES, likelihood)));
  if (chance.happens(keen ? 0.8 : 0.25) || seen.size === 0) {
    seen.add(
      chance.weighted(
        SCARCE_SPECIES,
        (species) => likelihood(species) ** 0.8 * (species.rarity === 5 ? VAGRANT_WEIGHT : 1),
      ),
    );
  }

  let time = startOfAmsterdamDay(day).getTime() + (8.5 + chance.next() * 4.5) * HOUR_MS;
  return [...seen].map((species) => ({
    id: demoId('sighting', birder.id, day, species.id),
    userId: birder.id,
    speciesId: species.id,
    observedAt: new Date((time += chance.between(2, 9) * MINUTE_MS)),
    lat: site.lat + (chance.next() - 0.5) * 0.014,
    lng: site.lng + (chance.next() - 0.5) * 0.022,
    placeName: site.name,
    count: flockSize(species, chance),
    note: chance.happens(species.rarity >= 3 ? 0.7 : 0.12)
      ? chance.pick(species.rarity >= 3 ? RARITY_NOTES : NOTES)
      : '',
    visibility: visibilityOf(species, chance),
  }));
}
