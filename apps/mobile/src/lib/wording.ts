/** "1,23,456". */
export const formatCount = (count: number): string => count.toLocaleString('en-IN');

/** "1 bill", "1,250 bills". */
export const countOf = (count: number, noun: string): string =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
