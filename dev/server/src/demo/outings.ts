import {
  HOUR_MS,
  isEscape,
  MINUTE_MS,
  RARE_FROM,
  startOfAmsterdamDay,
  type SpeciesFacts,
  type Visibility,
} from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import { isPresentInMonth } from '@kievit/domain/guide';
import type { Birder } from './birders.ts';
import { getHabitatWeight } from './habitats.ts';
import { demoId, seededChance, type Chance } from './random.ts';
import { listStayingBirds } from './scarce-birds.ts';
import { getSite, pickPosition, SITE_NAMES, type Site } from './sites.ts';

/** The notes are model-written, and must suit any species. */
const COMMON_NOTES = [
  'Liet zich prachtig zien, vlak langs het pad.',
  'Eerst gehoord, daarna kort in beeld.',
  'Foeragerend in mooi licht.',
  'Op dezelfde plek als vorige keer.',
  'Vanaf de fiets ontdekt.',
  'Minutenlang kunnen bekijken.',
];
const SCARCE_NOTES = [
  'Na een uur wachten eindelijk in beeld!',
  'Nog aanwezig toen ik wegging. Goed te zien vanaf het pad.',
  'Alle kenmerken goed gezien. Wat een beest!',
  'Ver weg, maar onmiskenbaar.',
  'Bij de tweede poging raak.',
  'Kort maar mooi gezien, daarna niet teruggevonden.',
  'Met dank aan de vogelaar die hem aanwees.',
];
const FLOCKING_GROUPS = new Set(['wildfowl', 'waders', 'gulls', 'swallows']);

const isScarce = ({ rarity }: SpeciesFacts) => rarity >= RARE_FROM.nearby;
const COMMON_SPECIES = BUNDLED_SPECIES.filter((species) => !isScarce(species) && !isEscape(species));

function pickCount(species: SpeciesFacts, random: Chance): number {
  if (isScarce(species)) return species.rarity === RARE_FROM.nearby && random.happens(0.15) ? 2 : 1;
  const maxCount = FLOCKING_GROUPS.has(species.group) ? 60 / species.rarity ** 2 : 4 / species.rarity;
  return Math.ceil(maxCount * random.next() ** 3) || 1;
}

function pickNote(species: SpeciesFacts, random: Chance): string {
  if (isScarce(species)) return random.happens(0.7) ? random.pick(SCARCE_NOTES) : '';
  return random.happens(0.12) ? random.pick(COMMON_NOTES) : '';
}

function pickVisibility(species: SpeciesFacts, random: Chance): Visibility {
  if (isScarce(species) || random.happens(0.55)) return 'public';
  return random.happens(0.9) ? 'friends' : 'private';
}

/** Draws from the birds of that month and habitat, as often as Dutch checklists hold them. */
function pickCommonBirds(site: Site, day: string, random: Chance) {
  const month = Number(day.slice(5, 7));
  const candidates = COMMON_SPECIES.filter((species) => isPresentInMonth(species, month)).map((species) => ({
    species,
    weight: (species.monthlyPct[month - 1] ?? 0) * getHabitatWeight(site.habitat, species),
  }));
  const drawCount = random.happens(0.15) ? random.between(18, 30) : random.between(1, 7);
  const draws = Array.from({ length: drawCount }, () => random.weighted(candidates, ({ weight }) => weight));
  return [...new Set(draws)].map(({ species }) => ({ species, position: pickPosition(site, random) }));
}

/** The sightings of `birder` on `day`. `isRadarWeek` makes an outing likelier, which keeps the radar filled. */
export function buildOuting(birder: Birder, day: string, isRadarWeek: boolean) {
  const random = seededChance(birder.id, day);
  if (!random.happens(isRadarWeek ? 0.8 : birder.outingsPerWeek / 7)) return [];

  const site = getSite(random.pick(random.happens(0.85) ? birder.patch : SITE_NAMES));
  const birds = pickCommonBirds(site, day, random);
  if (random.happens(isRadarWeek ? 0.8 : 0.25)) birds.push(random.pick(listStayingBirds(site, day)));

  let timeMs = startOfAmsterdamDay(day).getTime() + (8.75 + random.next() * 4.5) * HOUR_MS;
  return birds.map(({ species, position }) => {
    timeMs += random.between(2, 9) * MINUTE_MS;
    return {
      id: demoId('sighting', birder.id, day, species.id),
      userId: birder.id,
      speciesId: species.id,
      observedAt: new Date(timeMs),
      ...position,
      placeName: site.name,
      count: pickCount(species, random),
      note: pickNote(species, random),
      visibility: pickVisibility(species, random),
    };
  });
}
