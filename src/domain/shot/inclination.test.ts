import { computeInclinationDeg, smoothInclination } from './inclination';

const SIN_30 = 0.5;
const COS_30 = Math.sqrt(3) / 2;

test.each([
  ['ios', 'face up, top raised', { x: 0, y: -SIN_30, z: -COS_30 }, 30],
  ['ios', 'on its side, top lowered', { x: COS_30, y: SIN_30, z: 0 }, -30],
  ['android', 'face up, top raised', { x: 0, y: SIN_30, z: COS_30 }, 30],
  ['android', 'on its side, top lowered', { x: -COS_30, y: -SIN_30, z: 0 }, -30],
])('on %s, a phone %s has the sign of its slope', (platform, _pose, acceleration, expectedDeg) => {
  expect(computeInclinationDeg(acceleration, platform)).toBeCloseTo(expectedDeg);
});

test('smoothing damps a single jolt', () => {
  expect(smoothInclination(10, 30)).toBe(15);
});
