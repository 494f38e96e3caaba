import { toggleSign } from './signs';

test.each([
  ['', '<', '<'],
  ['0.01', '<', '<0.01'],
  ['<0.01', '<', '0.01'],
  ['< 0.01', '>', '>0.01'],
  ['≤5', '>', '>5'],
  ['2', '-', '-2'],
  ['<2', '-', '<-2'],
  ['<-2', '-', '<2'],
])('"%s" and the key %s give "%s"', (typed, sign, expected) => {
  expect(toggleSign(typed, sign)).toBe(expected);
});
