import {
  formatFixed,
  formatSigned,
  formatTrimmed,
  roundDown,
  roundHalfAwayFromZero,
  roundUp,
} from './format';

test('a negative value that rounds to zero has no sign', () => {
  expect([formatFixed(-0.04, 1), formatSigned(-0.04, 1), formatSigned(0.04, 1)]).toEqual([
    '0.0',
    '0.0',
    '0.0',
  ]);
});

test('a negative value has a true minus sign', () => {
  expect(formatSigned(-3.14, 1)).toBe('−3.1');
});

test('trimming removes only the zeros after the decimal point', () => {
  expect([
    formatTrimmed(100, 1),
    formatTrimmed(100, 0),
    formatTrimmed(0.25, 3),
    formatTrimmed(0, 2),
  ]).toEqual(['100', '100', '0.25', '0']);
});

test('a half rounds away from zero', () => {
  expect([2.5, -2.5, -0.4].map(roundHalfAwayFromZero)).toEqual([3, -3, 0]);
});

test('directed rounding ignores the error of a unit conversion', () => {
  expect([roundDown(99.99999999999), roundUp(100.00000000001)]).toEqual([100, 100]);
});
