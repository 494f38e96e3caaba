import { steadyReading } from './steadyReading';

const passedOf = (codes: string[], gapMs = 100) => {
  const passes = steadyReading();
  return codes.filter((code, index) => passes(code, index * gapMs));
};

test('a code seen in one frame does not pass', () => {
  expect(passedOf(['0012'])).toEqual([]);
});

test('a code held in view passes once', () => {
  expect(passedOf(['0012', '0012', '0012', '0012'])).toEqual(['0012']);
});

test('a misread frame neither passes nor lets the tube pass twice', () => {
  expect(passedOf(['0012', '0012', '0072', '0012', '0012'])).toEqual(['0012']);
});

test('two tubes in view at once do not pass', () => {
  expect(passedOf(['0012', '0029', '0012', '0029'])).toEqual([]);
});

test('the next tube passes after the first', () => {
  expect(passedOf(['0012', '0012', '0029', '0029'])).toEqual(['0012', '0029']);
});

test('two glimpses far apart do not pass', () => {
  expect(passedOf(['0012', '0012'], 5000)).toEqual([]);
});
