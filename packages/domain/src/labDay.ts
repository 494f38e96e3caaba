import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar day in India, as YYYY-MM-DD. */
export type Day = string;
/** A moment, as an ISO 8601 string in UTC. */
export type Instant = string;

// India has one zone and no daylight saving, so the device's own zone is never consulted.
const IST_OFFSET_MS = 330 * 60_000;
const DAY_MS = 86_400_000;
const DAY_FORMAT = 'YYYY-MM-DD';

const wallClock = (at: Instant): Dayjs => dayjs.utc(Date.parse(at) + IST_OFFSET_MS);

export const labDay = (at: Instant): Day => wallClock(at).toISOString().slice(0, 10);

/** The moment at which India's clocks show `time` (HH:mm) on `day`. */
export const instantAt = (day: Day, time: string): Instant =>
  new Date(`${day}T${time}:00+05:30`).toISOString();

export const shiftDay = (day: Day, count: number, unit: 'day' | 'month' | 'year' = 'day'): Day =>
  dayjs.utc(day).add(count, unit).format(DAY_FORMAT);

const monthCount = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
const endsMonth = (day: Day): boolean => new Date(Date.parse(day) + DAY_MS).getUTCDate() === 1;

/**
 * Whole units from one day to another. A month from the 31st is whole on a shorter month's last day.
 * Every row of a list shows an age, and Day.js's `diff` took a tenth of a list's time.
 */
export function unitsBetween(from: Day, to: Day, unit: 'day' | 'month' | 'year'): number {
  if (to < from) return 0 - unitsBetween(to, from, unit);
  if (unit === 'day') return (Date.parse(to) - Date.parse(from)) / DAY_MS;
  const lastIsWhole = to.slice(8) >= from.slice(8) || endsMonth(to);
  const months = monthCount(to) - monthCount(from) - (lastIsWhole ? 0 : 1);
  return unit === 'month' ? months : Math.floor(months / 12);
}

/** The April to March year, as "26-27". */
export function financialYear(day: Day): string {
  const start = Number(day.slice(0, 4)) - (day.slice(5) < '04-01' ? 1 : 0);
  return [start, start + 1].map((year) => String(year).slice(-2)).join('-');
}

export const formatDay = (day: Day, pattern = 'D MMM YYYY'): string =>
  dayjs.utc(day).format(pattern);

export const formatInstant = (at: Instant, pattern = 'D MMM YYYY, HH:mm'): string =>
  wallClock(at).format(pattern);

/** "14:05" today, and "5 Jan, 14:05" on any other day. */
export const formatRecent = (at: Instant, today: Day): string =>
  formatInstant(at, labDay(at) === today ? 'HH:mm' : 'D MMM, HH:mm');
