import fc from 'fast-check';
import { expect, test } from 'vitest';
import { financialYear, formatRecent, instantAt, labDay, shiftDay, unitsBetween } from './labDay';

test('00:30 in India on 1 April is 1 April, in the new financial year', () => {
  const day = labDay('2027-03-31T19:00:00.000Z');
  expect(day).toBe('2027-04-01');
  expect(financialYear(day)).toBe('27-28');
  expect(financialYear('2027-03-31')).toBe('26-27');
});

test('a time carries its date only when it is not today', () => {
  const at = instantAt('2027-01-05', '23:59');
  expect(formatRecent(at, '2027-01-05')).toBe('23:59');
  expect(formatRecent(at, '2027-01-06')).toBe('5 Jan, 23:59');
});

test('the whole units between two days are the most that can be added without passing the later', () => {
  const day = fc.integer({ min: 0, max: 3000 }).map((count) => shiftDay('2019-12-01', count));
  const monthEnd = day.chain((it) =>
    fc.constantFrom(-1, -2, -3).map((back) => shiftDay(`${it.slice(0, 7)}-01`, back)),
  );
  const anyDay = fc.oneof(day, monthEnd);
  fc.assert(
    fc.property(anyDay, anyDay, fc.constantFrom('day', 'month', 'year'), (a, b, unit) => {
      const [from = a, to = b] = [a, b].sort();
      const count = unitsBetween(from, to, unit);
      expect(shiftDay(from, count, unit) <= to).toBe(true);
      expect(shiftDay(from, count + 1, unit) > to).toBe(true);
      expect(unitsBetween(to, from, unit) + count).toBe(0);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
