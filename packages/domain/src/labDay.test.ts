import { expect, test } from 'vitest';
import { financialYear, formatRecent, instantAt, labDay } from './labDay';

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
