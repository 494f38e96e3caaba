import { commonRanges, describeRange, rangeBetween } from './dayRange';

test.each([
  ['2027-01-05', '2027-01-05', '5 Jan'],
  ['2027-01-01', '2027-01-05', '1 – 5 Jan'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['2026-12-28', '2027-01-05', '28 Dec 26 – 5 Jan 27'],
  ['2026-01-05', '2027-01-05', '5 Jan 26 – 5 Jan 27'],
])('%s to %s reads "%s"', (from, to, words) => {
  expect(describeRange({ from, to }, '2027-03-31')).toBe(words);
});

test('days tapped in either order make the same range', () => {
  const range = { from: '2026-12-30', to: '2027-01-02' };
  expect(rangeBetween('2027-01-02', '2026-12-30')).toEqual(range);
  expect(rangeBetween('2026-12-30', '2027-01-02')).toEqual(range);
});

test('on 31 March of a leap year, last month is all 29 days of February', () => {
  expect(commonRanges('2028-03-31').map(({ range }) => range)).toEqual([
    { from: '2028-03-25', to: '2028-03-31' },
    { from: '2028-03-01', to: '2028-03-31' },
    { from: '2028-02-01', to: '2028-02-29' },
  ]);
});
