import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyDiscount, billNumber, parsePercent } from './billTotals';
import { MAX_AMOUNT, paise } from './money';

test.each([
  ['15', 15],
  [' 12.5 % ', 12.5],
  ['.07', 0.07],
  ['100.00', 100],
])('"%s" is read as %d percent', (typed, value) => {
  expect(parsePercent(typed)).toEqual({ ok: true, value });
});

test.each([
  ['', 'percent_malformed'],
  ['1e1', 'percent_malformed'],
  ['12,5', 'percent_malformed'],
  ['-5', 'percent_out_of_range'],
  ['9'.repeat(400), 'percent_out_of_range'],
  ['10.005', 'percent_too_fine'],
])('the percentage "%s" is refused as %s', (typed, code) => {
  expect(parsePercent(typed)).toMatchObject({ refusal: { code } });
});

test('a percentage is exact and rounds half up, and rounding off leaves whole rupees', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), fc.nat(10_000), fc.boolean(), (size, hundredths, large) => {
      const gross = paise(large ? MAX_AMOUNT - size : size);
      const rule = { kind: 'percent', value: hundredths / 100 } as const;
      const discount = Number((BigInt(gross) * BigInt(hundredths) + 5000n) / 10_000n);
      const net = gross - discount;
      expect(applyDiscount(gross, rule)).toEqual({ ok: true, value: { gross, discount, net } });
      expect(applyDiscount(gross, { ...rule, roundOff: true })).toMatchObject({
        value: { net: Math.floor(net / 100) * 100 },
      });
    }),
    { seed: 1, numRuns: 1000, examples: [[5, 1000, false]] },
  );
});

test('a bill number fits 16 characters with the longest branch code', () => {
  expect(billNumber('ABC', '2027-03-31', 999_999)).toBe('ABC/26-27/999999');
});
