import {
  amsterdamClock,
  amsterdamDay,
  DAY_MS,
  distanceKm,
  HOUR_MS,
  RADAR_WINDOW_MS,
  RARE_FROM,
  toAmsterdam,
} from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import { seededChance, type Chance } from './random.ts';
import { getRarityWeight, listScarceSpecies } from './scarce-birds.ts';
import { getSite, pickPosition, SITE_NAMES, type SiteName } from './sites.ts';

const REPORTS_PER_DAY = 4;
/** Daylight in every season, in UTC hours. */
const DAYLIGHT = { firstHour: 8, hourCount: 7 };
const SITES = SITE_NAMES.map(getSite);
const UTRECHT = { lat: 52.09, lng: 5.12 };
const FULL_WEIGHT_KM = 80;

/** These open every cycle of reports, so the demo logins always have a wish bird and a rarity near home. */
const RECURRING_REPORTS: { speciesId: string; siteName: SiteName }[] = [
  { speciesId: 'haliaeetus-albicilla', siteName: 'Oostvaardersplassen' },
  { speciesId: 'aythya-nyroca', siteName: 'Maarsseveense Plassen' },
];
const CYCLE_LENGTH = 8;

function findRecurringReport(reportIndex: number) {
  const report = RECURRING_REPORTS[reportIndex % CYCLE_LENGTH];
  const species = BUNDLED_SPECIES.find(({ id }) => id === report?.speciesId);
  return report && species && { site: getSite(report.siteName), species };
}

function pickNationalRarity(month: number, random: Chance) {
  const candidates = SITES.flatMap((site) =>
    listScarceSpecies(site.habitat, month)
      .filter(({ rarity }) => rarity >= RARE_FROM.nationwide)
      .map((species) => ({ site, species })),
  );
  // A third of the sites lie around Utrecht, so the distance from there spreads the reports over the country.
  return random.weighted(
    candidates,
    ({ site, species }) => getRarityWeight(species) * Math.min(distanceKm(site, UTRECHT), FULL_WEIGHT_KM),
  );
}

function buildObservation(reportIndex: number, now: Date) {
  const random = seededChance('notable', reportIndex);
  const hour = DAYLIGHT.firstHour + random.next() * DAYLIGHT.hourCount;
  const observedAt = new Date(Math.floor(reportIndex / REPORTS_PER_DAY) * DAY_MS + hour * HOUR_MS);
  const recurring = findRecurringReport(reportIndex);
  const { site, species } = recurring ?? pickNationalRarity(toAmsterdam(observedAt).month, random);
  const isReviewed = now.getTime() - observedAt.getTime() > DAY_MS;
  const row = {
    speciesCode: species.externalCode,
    comName: species.nameEn,
    sciName: species.sciName,
    locId: `L${SITE_NAMES.indexOf(site.name)}`,
    locName: site.name,
    obsDt: `${amsterdamDay(observedAt)} ${amsterdamClock(observedAt)}`,
    howMany: 1,
    ...pickPosition(site, seededChance(site.name, species.id)),
    obsValid: isReviewed,
    obsReviewed: isReviewed,
    locationPrivate: !recurring && random.happens(0.15),
    subId: `S${reportIndex}`,
  };
  return observedAt <= now ? [row] : [];
}

/** Invented reports of the week before `now`, in eBird's notable-observations format. Rows are stable across calls. */
export function buildNotableObservations(now: Date) {
  const lastIndex = Math.ceil(now.getTime() / DAY_MS) * REPORTS_PER_DAY - 1;
  return Array.from({ length: (RADAR_WINDOW_MS / DAY_MS) * REPORTS_PER_DAY }, (_, offset) =>
    buildObservation(lastIndex - offset, now),
  ).flat();
}
