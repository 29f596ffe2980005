import { parseNumberInput } from './parseNumberInput';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['.5', 0.5],
  [',5', 0.5],
  ['5.', 5],
  ['  2 ', 2],
  ['+2', 2],
  ['-2', -2],
  ['−2,5', -2.5],
  ['-0', 0],
  ['0.243', 0.243],
  ['2,700', 2.7],
])('reads "%s" as %d in a field with a small maximum', (text, expected) => {
  expect(parseNumberInput(text, 20)).toBe(expected);
});

test.each([
  ['2,700', 2700],
  ['2.700', 2700],
  ['2 700', 2700],
  ['2\u202F700', 2700],
  ['-1,500', -1500],
  ['1,013.25', 1013.25],
  ['1.013,25', 1013.25],
  ['2700,5', 2700.5],
  ['2.70', 2.7],
  ['0.500', 0.5],
])('reads "%s" as %d where the maximum is 1000 or more', (text, expected) => {
  expect(parseNumberInput(text, 1000)).toBe(expected);
});

test.each([
  '',
  ' ',
  '.',
  '-',
  '--1',
  '1-',
  '1.2.3',
  '2.700.5',
  '2 70',
  '27 00',
  '1e3',
  '0x10',
  '100 yd',
  'Infinity',
  '1/4',
  '9'.repeat(400),
])('refuses "%s" instead of reading a part of it', (text) => {
  expect(parseNumberInput(text, 4500)).toBeNull();
});
