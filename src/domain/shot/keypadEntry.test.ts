import { applyKey } from './keypadEntry';

test.each([
  ['a digit appends', 34, '7', false, 347],
  ['the first digit replaces', 347, '2', true, 2],
  ['a digit beyond the limit starts again', 1234, '5', false, 5],
  ['backspace removes the last digit', 347, 'backspace', true, 34],
  ['clear empties', 347, 'clear', false, 0],
])('%s', (_behaviour, value, key, isFirstKey, expected) => {
  expect(applyKey(value, key, { maxDigitCount: 4, isFirstKey })).toBe(expected);
});
