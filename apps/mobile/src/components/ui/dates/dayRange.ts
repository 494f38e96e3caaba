import dayjs from 'dayjs';

/** Calendar days as `YYYY-MM-DD`, both ends included. */
export interface DayRange {
  from: string;
  to: string;
}

const DAY = 'YYYY-MM-DD';

/** The shortest clear name for a range: "5 Jan", "1 – 5 Jan", "28 Dec 26 – 5 Jan 27". */
export function describeRange(range: DayRange, today: string): string {
  const [from, to] = [dayjs(range.from), dayjs(range.to)];
  const thisYear = from.isSame(today, 'year') && to.isSame(today, 'year');
  const full = thisYear ? 'D MMM' : 'D MMM YY';
  if (range.from === range.to) return to.format(full);
  return `${from.format(from.isSame(to, 'month') ? 'D' : full)} – ${to.format(full)}`;
}

/** The range between two tapped days, whichever came first. */
export function rangeBetween(one: string, other: string): DayRange {
  return one <= other ? { from: one, to: other } : { from: other, to: one };
}

export function commonRanges(today: string): { label: string; range: DayRange }[] {
  const day = dayjs(today);
  const lastMonth = day.subtract(1, 'month');
  return [
    { label: 'Last 7 days', range: { from: day.subtract(6, 'day').format(DAY), to: today } },
    { label: 'This month', range: { from: day.startOf('month').format(DAY), to: today } },
    {
      label: 'Last month',
      range: {
        from: lastMonth.startOf('month').format(DAY),
        to: lastMonth.endOf('month').format(DAY),
      },
    },
  ];
}
