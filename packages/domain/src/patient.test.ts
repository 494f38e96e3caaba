import { expect, test } from 'vitest';
import { findSamePatient, normalisePhone } from './patient';

test.each([
  ['+91 98765 43210', '9876543210'],
  ['098765-43210', '9876543210'],
  ['(020) 2612 3456', '2026123456'],
  ['+977 984 1234567', '+9779841234567'],
  [' ', ''],
])('the phone "%s" is kept as "%s"', (typed, value) => {
  expect(normalisePhone(typed)).toEqual({ ok: true, value });
});

test.each(['987654321', '98765432101', 'none', '9876543210 / 9123456780'])(
  '"%s" is not a phone number',
  (typed) => {
    expect(normalisePhone(typed).ok).toBe(false);
  },
);

test('a known patient is offered only when both the name and the phone are the same', () => {
  const phone = '9876543210';
  const known = [
    { name: 'Lata Sharma', phone },
    { name: 'S.K. Sharma', phone },
    { name: 'Selvi', phone: '' },
  ];
  expect(findSamePatient({ name: 's k sharma', phone }, known)).toBe(known[1]);
  expect(findSamePatient({ name: 'Ravi Sharma', phone }, known)).toBeUndefined();
  expect(findSamePatient({ name: 'Selvi', phone: '' }, known)).toBeUndefined();
});
