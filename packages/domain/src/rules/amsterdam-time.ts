export const TIME_ZONE = 'Europe/Amsterdam';
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Instant = Date | string | number;

/** A reading of the clock on an Amsterdam wall. `month` runs from 1 to 12. */
export interface WallTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
  second?: number;
}

// Only `format` with hours and minutes is used, which Hermes implements alike on both platforms.
const clockFace = new Intl.DateTimeFormat('en-GB', {
  timeZone: TIME_ZONE,
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
});

function lookUpOffset(time: number): number {
  const [hour = 0, minute = 0] = clockFace.format(time).split(':').map(Number);
  const utc = new Date(time);
  const ahead = (hour - utc.getUTCHours()) * HOUR_MS + (minute - utc.getUTCMinutes()) * MINUTE_MS;
  return (ahead + DAY_MS) % DAY_MS;
}

// Intl is slow on phones, and an import converts 50,000 times.
const offsetByUtcDay = new Map<number, number>();

function offsetAtStartOf(utcDay: number): number {
  const offset = offsetByUtcDay.get(utcDay) ?? lookUpOffset(utcDay * DAY_MS);
  offsetByUtcDay.set(utcDay, offset);
  return offset;
}

function offsetAt(time: number): number {
  const utcDay = Math.floor(time / DAY_MS);
  const offset = offsetAtStartOf(utcDay);
  return offset === offsetAtStartOf(utcDay + 1) ? offset : lookUpOffset(time);
}

/** A date whose UTC fields read as the Amsterdam clock. */
function shifted(instant: Instant): Date {
  const time = new Date(instant).getTime();
  return new Date(time + offsetAt(time));
}

export function toAmsterdam(instant: Instant): Required<WallTime> {
  const wall = shifted(instant);
  return {
    year: wall.getUTCFullYear(),
    month: wall.getUTCMonth() + 1,
    day: wall.getUTCDate(),
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
    second: wall.getUTCSeconds(),
  };
}

/** October's repeated hour reads as summer time, and March's skipped hour as the hour after it. */
export function fromAmsterdam({ year, month, day, hour, minute, second = 0 }: WallTime): Date {
  const wall = Date.UTC(year, month - 1, day, hour, minute, second);
  const byOldOffset = wall - offsetAt(wall - DAY_MS);
  const byNewOffset = wall - offsetAt(wall + DAY_MS);
  return new Date([byOldOffset, byNewOffset].find((time) => time + offsetAt(time) === wall) ?? byOldOffset);
}

export const amsterdamYear = (instant: Instant) => shifted(instant).getUTCFullYear();

/** The calendar day as `YYYY-MM-DD`. */
export const amsterdamDay = (instant: Instant) => shifted(instant).toISOString().slice(0, 10);

/** The time of day as `HH:MM`. */
export const amsterdamClock = (instant: Instant) => shifted(instant).toISOString().slice(11, 16);

/** Calendar arithmetic on a `YYYY-MM-DD` day. */
export const addDays = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

/** The instant at which a `YYYY-MM-DD` day begins. */
export function startOfAmsterdamDay(calendarDay: string): Date {
  const [year = NaN, month = NaN, day = NaN] = calendarDay.split('-').map(Number);
  return fromAmsterdam({ year, month, day, hour: 0, minute: 0 });
}

export const startOfAmsterdamYear = (year: number) =>
  fromAmsterdam({ year, month: 1, day: 1, hour: 0, minute: 0 });
