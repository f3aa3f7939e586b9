import {
  addDays,
  amsterdamDay,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  startOfAmsterdamDay,
  toAmsterdam,
  type Instant,
} from '../rules/amsterdam-time.ts';

/** Amsterdam calendar days as `YYYY-MM-DD`, both inclusive. */
export interface CupPeriod {
  startDate: string;
  endDate: string;
}

export const PERIOD_PRESETS = ['weekend', 'month', 'year'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** From Monday to Friday, `weekend` is the next weekend. */
export function getPresetPeriod(preset: PeriodPreset, now: Instant): CupPeriod {
  const today = amsterdamDay(now);
  const { year, month, day } = toAmsterdam(now);
  switch (preset) {
    case 'weekend': {
      const daysUntilSunday = (7 - new Date(today).getUTCDay()) % 7;
      return { startDate: addDays(today, daysUntilSunday - 1), endDate: addDays(today, daysUntilSunday) };
    }
    case 'month': {
      const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
      return { startDate: addDays(today, 1 - day), endDate: addDays(today, daysInMonth - day) };
    }
    case 'year':
      return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
  }
}

export const hasCupEnded = (endDate: string, now: Instant) => endDate < amsterdamDay(now);

/** The number of calendar days from today to `date`: 1 for tomorrow. */
export const countDaysUntil = (date: string, now: Instant) =>
  (Date.parse(date) - Date.parse(amsterdamDay(now))) / DAY_MS;

export interface TimeLeft {
  unit: 'days' | 'hours' | 'minutes';
  count: number;
}

/** Counts days including today, and on `endDate` itself hours, then minutes. Returns null after `endDate`. */
export function getTimeLeft(endDate: string, now: Instant): TimeLeft | null {
  if (hasCupEnded(endDate, now)) return null;
  const dayCount = countDaysUntil(endDate, now) + 1;
  if (dayCount > 1) return { unit: 'days', count: dayCount };
  const remainingMs = startOfAmsterdamDay(addDays(endDate, 1)).getTime() - new Date(now).getTime();
  return remainingMs >= HOUR_MS
    ? { unit: 'hours', count: Math.floor(remainingMs / HOUR_MS) }
    : { unit: 'minutes', count: Math.ceil(remainingMs / MINUTE_MS) };
}
