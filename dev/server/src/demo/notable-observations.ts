import {
  amsterdamClock,
  amsterdamDay,
  DAY_MS,
  HOUR_MS,
  RADAR_WINDOW_MS,
  RARE_FROM,
  toAmsterdam,
} from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import { seededChance } from './random.ts';
import { SITE_NAMES, siteNamed, type SiteName } from './sites.ts';

const REPORTS_PER_DAY = 4;
/** Daylight in every season, in UTC hours. */
const DAYLIGHT = { firstHour: 8, hourCount: 7 };
const RARE_SPECIES = BUNDLED_SPECIES.filter(({ rarity }) => rarity >= RARE_FROM.nationwide);

/** These open every cycle of reports, so the demo logins always have a wish bird and a rarity near home. */
const RECURRING_REPORTS: { speciesId: string; siteName: SiteName }[] = [
  { speciesId: 'upupa-epops', siteName: 'Meijendel' },
  { speciesId: 'aythya-nyroca', siteName: 'Maarsseveense Plassen' },
];
const CYCLE_LENGTH = 8;

function buildObservation(reportIndex: number, now: Date) {
  const random = seededChance('notable', reportIndex);
  const hour = DAYLIGHT.firstHour + random.next() * DAYLIGHT.hourCount;
  const observedAt = new Date(Math.floor(reportIndex / REPORTS_PER_DAY) * DAY_MS + hour * HOUR_MS);
  const recurring = RECURRING_REPORTS[reportIndex % CYCLE_LENGTH];
  const site = siteNamed(recurring?.siteName ?? random.pick(SITE_NAMES));
  const monthIndex = toAmsterdam(observedAt).month - 1;
  const species =
    BUNDLED_SPECIES.find(({ id }) => id === recurring?.speciesId) ??
    random.weighted(
      RARE_SPECIES,
      (candidate) => (candidate.monthlyPct[monthIndex] ?? 0) * site.suits(candidate),
    );
  const isReviewed = now.getTime() - observedAt.getTime() > DAY_MS;
  const row = {
    speciesCode: species.externalCode,
    comName: species.nameEn,
    sciName: species.sciName,
    locId: `L${SITE_NAMES.indexOf(site.name)}`,
    locName: site.name,
    obsDt: `${amsterdamDay(observedAt)} ${amsterdamClock(observedAt)}`,
    howMany: 1,
    lat: site.lat + (random.next() - 0.5) * 0.004,
    lng: site.lng + (random.next() - 0.5) * 0.006,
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
