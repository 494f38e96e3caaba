import { paise, planReceipts } from '@pathlab/domain';
import { blankPayment, changeToGive, planPayments, shownAmounts } from './typedPayments';

const DUE = paise(1200_00);
const line = (mode, typed = {}) => ({ ...blankPayment(mode), ...typed });
const plan = (lines) => planPayments(lines, DUE, 'payments', (read) => planReceipts(read, DUE));

test('whichever line is left alone takes the rest of what is due', () => {
  expect(shownAmounts([line('cash'), line('upi')], DUE)).toEqual(['1200', '']);
  expect(shownAmounts([line('cash', { amount: '500' }), line('upi')], DUE)).toEqual(['500', '700']);
  expect(shownAmounts([line('cash'), line('upi', { amount: '699.50' })], DUE)[0]).toBe('500.50');
  expect(shownAmounts([line('cash', { amount: '1,500' }), line('upi')], DUE)[1]).toBe('');
});

test('cash tendered gives change, and only the amount is recorded', () => {
  const lines = [line('cash', { tendered: '₹ 1,500' })];
  expect(changeToGive(lines, DUE)).toBe(300_00);
  expect(plan(lines)).toMatchObject({ ok: true, value: [{ mode: 'cash', amount: DUE }] });
});

test.each([
  [[line('cash', { tendered: '1000' })], 'payments.0.tendered'],
  [[line('cash', { amount: '10.005' })], 'payments.0.amount'],
  [[line('cash', { amount: '500' }), line('upi')], 'payments.1.ref'],
  [[line('upi', { ref: '9'.repeat(41) })], 'payments.0.ref'],
  [null, 'payments'],
])('a refusal names the field at fault (%#)', (lines, field) => {
  expect(plan(lines)).toMatchObject({ ok: false, refusal: { field } });
});
