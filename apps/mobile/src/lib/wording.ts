import { formatDay, type Day } from '@pathlab/domain';

const COUNT = new Intl.NumberFormat('en-IN');

/** "1,23,456". */
export const formatCount = (count: number): string => COUNT.format(count);

/** "1 bill", "1,250 bills". */
export const countOf = (count: number, noun: string): string =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

/** "34 years · Female", leaving out the parts that are not there. */
export const joinParts = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Heads a day's rows in a list. */
export const dayHeading = (day: Day, today?: Day): string =>
  day === today ? 'Today' : formatDay(day, 'ddd D MMM YYYY');
