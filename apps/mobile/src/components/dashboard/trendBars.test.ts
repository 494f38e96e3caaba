import { trendBars } from './trendBars';

test('a short range has a bar for each day, and a day without bills is zero', () => {
  const { bars } = trendBars({ from: '2026-12-31', to: '2027-01-02' }, [
    { day: '2026-12-31', value: 5 },
    { day: '2027-01-02', value: 7 },
  ]);
  expect(bars).toEqual([
    { label: 'Thu 31 Dec', value: 5 },
    { label: 'Fri 1 Jan', value: 0 },
    { label: 'Sat 2 Jan', value: 7 },
  ]);
});

test('a long range adds its days up by calendar month', () => {
  const { unit, bars } = trendBars({ from: '2026-10-31', to: '2027-01-01' }, [
    { day: '2026-10-31', value: 1 },
    { day: '2026-11-01', value: 2 },
    { day: '2026-11-30', value: 3 },
    { day: '2027-01-01', value: 4 },
  ]);
  expect(unit).toBe('month');
  expect(bars.map(({ value }) => value)).toEqual([1, 5, 0, 4]);
});
