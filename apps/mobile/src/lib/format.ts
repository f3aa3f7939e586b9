import {
  addDays,
  amsterdamClock,
  amsterdamDay,
  amsterdamYear,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  speciesName,
  TIME_ZONE,
  type Instant,
  type Language,
  type SpeciesFacts,
} from '@kievit/domain';
import { i18n } from '@/locales';
import { errorText } from './error-text';

const LOCALES = { nl: 'nl-NL', en: 'en-GB' };

/** Every date, age, number and bird name that the app shows, in Amsterdam time. `today` is `YYYY-MM-DD`. */
export function createFormat(language: Language, today: string) {
  const t = i18n.getFixedT(language, 'common');
  const locale = LOCALES[language];
  const dateFormat = (options: Intl.DateTimeFormatOptions) => {
    const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone: TIME_ZONE });
    return (instant: Instant) => formatter.format(new Date(instant));
  };
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const date = dateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const dayAndMonth = dateFormat({ day: 'numeric', month: 'short' });
  const monthOf = dateFormat({ month: 'long' });
  const shortDate = (instant: Instant, now: Instant = today) =>
    amsterdamYear(instant) === amsterdamYear(now) ? dayAndMonth(instant) : date(instant);

  return {
    language,
    locale,
    /** Takes an instant or a `YYYY-MM-DD` day, as do `shortDate` and `day`. */
    date,
    shortDate,
    time: amsterdamClock,
    /** The name of month 1 to 12. */
    month: (month: number) => monthOf(Date.UTC(2000, month - 1, 15)),
    /** For use during render, where React Compiler would keep the result of `errorText` after a language change. */
    error: (error: unknown) => errorText(error),
    number: (value: number) => numbers.format(value),
    species: (species: Pick<SpeciesFacts, 'nameNl' | 'nameEn'>) => speciesName(species, language),
    distance: (km: number) =>
      km < 0.995 ? `${Math.round(km * 100) * 10} m` : `${numbers.format(km < 10 ? km : Math.round(km))} km`,

    day(instant: Instant): string {
      const day = amsterdamDay(instant);
      if (day === today) return t('today');
      return day === addDays(today, -1) ? t('yesterday') : shortDate(instant);
    },

    age(instant: Instant, now: number): string {
      const elapsed = now - new Date(instant).getTime();
      const days = (Date.parse(amsterdamDay(now)) - Date.parse(amsterdamDay(instant))) / DAY_MS;
      if (elapsed < MINUTE_MS) return t('age.now');
      if (elapsed < HOUR_MS) return t('age.minutes', { count: Math.floor(elapsed / MINUTE_MS) });
      if (days === 0 || elapsed < 12 * HOUR_MS)
        return t('age.hours', { count: Math.floor(elapsed / HOUR_MS) });
      if (days === 1) return t('age.yesterday');
      return days <= 7 ? t('age.days', { count: days }) : shortDate(instant, now);
    },
  };
}

export type Format = ReturnType<typeof createFormat>;
