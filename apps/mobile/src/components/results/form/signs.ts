export type Sign = '<' | '>' | '-';

/** The text after a tap on a sign key. A sign goes in front, and a second tap takes it off. */
export function toggleSign(typed: string, sign: Sign): string {
  const [, comparator = '', minus = '', rest = ''] =
    /^\s*([<>]=?|[≤≥])?\s*(-)?(.*)$/s.exec(typed) ?? [];
  if (sign === '-') return comparator + (minus ? '' : sign) + rest;
  return (comparator === sign ? '' : sign) + minus + rest;
}
