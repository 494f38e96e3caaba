import { expect, test } from 'vitest';
import { ageOn, birthDateFromAge, formatAge } from './age';

test('a typed age is kept as a birth date, and advances', () => {
  const born = birthDateFromAge({ count: 10, unit: 'day' }, '2027-01-06');
  const ages = ['2027-01-06', '2027-02-06', '2029-01-06'].map((day) => formatAge(ageOn(born, day)));
  expect(ages).toEqual(['10 days', '1 month', '2 years']);
});

test.each(['2028-02-29', '2027-03-31', '2027-01-06'])('an age typed on %s reads back', (today) => {
  for (const age of [
    { count: 18, unit: 'year' },
    { count: 1, unit: 'month' },
    { count: 0, unit: 'day' },
  ] as const) {
    expect(ageOn(birthDateFromAge(age, today), today)).toEqual(age);
  }
});
