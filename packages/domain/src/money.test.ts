import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRupees, MAX_AMOUNT, paise, parseRupees, plainRupees } from './money';

test.each([
  ['1,250', 125000],
  ['₹ 1,250.50', 125050],
  ['Rs. 300', 30000],
  ['rs300/-', 30000],
  ['19.99', 1999],
  ['.5', 50],
  ['1,50,000', 15000000],
  ['150,000', 15000000],
  ['0', 0],
])('%s is read as %i paise', (typed, value) => {
  expect(parseRupees(typed)).toEqual({ ok: true, value });
});

test.each([
  ['1e3', 'amount_malformed'],
  ['12,50', 'amount_malformed'],
  ['.', 'amount_malformed'],
  ['-5', 'amount_negative'],
  ['10.005', 'amount_too_fine'],
  [' ', 'amount_missing'],
  ['99999999999999999999', 'amount_too_large'],
])('%s is refused as %s', (typed, code) => {
  expect(parseRupees(typed)).toMatchObject({ ok: false, refusal: { code } });
});

test('amounts show in Indian grouping, without decimals when whole', () => {
  expect([12345650, 50000, -20000, 5].map((amount) => formatRupees(paise(amount)))).toEqual([
    '₹1,23,456.50',
    '₹500',
    '−₹200',
    '₹0.05',
  ]);
});

test('every amount reads back as it was shown, and groups as en-IN does', () => {
  const indian = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }).map(paise), (value) => {
      expect(parseRupees(formatRupees(value))).toEqual({ ok: true, value });
      expect(parseRupees(plainRupees(value))).toEqual({ ok: true, value });
      expect(formatRupees(value, 'always')).toBe(`₹${indian.format(value / 100)}`);
    }),
    { seed: 1, numRuns: 500 },
  );
});
