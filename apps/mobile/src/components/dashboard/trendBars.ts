import { formatDay, shiftDay, unitsBetween, type Day } from '@pathlab/domain';

/** Past two months, a bar for each day would be thinner than the gaps. */
const MOST_DAILY_BARS = 62;

export interface TrendBar {
  label: string;
  value: number;
}

/** A bar for every day of a range, quiet days included; for a long range, one for every month. */
export function trendBars(
  range: { from: Day; to: Day },
  points: readonly { day: Day; value: number }[],
): { unit: 'day' | 'month'; bars: TrendBar[] } {
  const unit = unitsBetween(range.from, range.to, 'day') < MOST_DAILY_BARS ? 'day' : 'month';
  const first = unit === 'day' ? range.from : formatDay(range.from, 'YYYY-MM-01');
  const bars = Array.from({ length: unitsBetween(first, range.to, unit) + 1 }, (_, index) => ({
    label: formatDay(shiftDay(first, index, unit), unit === 'day' ? 'ddd D MMM' : 'MMM YYYY'),
    value: 0,
  }));
  for (const { day, value } of points) {
    const bar = bars[unitsBetween(first, day, unit)];
    if (bar) bar.value += value;
  }
  return { unit, bars };
}
