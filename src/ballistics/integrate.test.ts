import { STANDARD_ATMOSPHERE } from './atmosphere';
import { GRAVITY_FPS2 } from './constants';
import { integrateFlight, TIME_STEP_S } from './integrate';
import { interpolateSample } from './samples';

const LAUNCH = {
  projectile: { bc: 0.243, dragModel: 'G7', mvFps: 2600 },
  atmosphere: STANDARD_ATMOSPHERE,
  sightHeightIn: 1.5,
  boreAngleRad: 0.002,
  lookAngleDeg: 0,
};

function computeSample(launch, rangeYd, timeStepS = TIME_STEP_S) {
  return interpolateSample(integrateFlight(launch, { maxRangeYd: rangeYd, timeStepS }), rangeYd);
}

test.each([0, 45, -60])('matches the closed-form vacuum solution at %d°', (lookAngleDeg) => {
  const atmosphere = { ...STANDARD_ATMOSPHERE, pressureInHg: 0 };
  const lookAngleRad = (lookAngleDeg * Math.PI) / 180;
  const timeS = 1.2345;
  const fallFt = (GRAVITY_FPS2 * timeS ** 2) / 2;
  const rangeFt = 2600 * Math.cos(0.002) * timeS - fallFt * Math.sin(lookAngleRad);
  const riseFt = 2600 * Math.sin(0.002) * timeS - fallFt * Math.cos(lookAngleRad);

  const sample = computeSample({ ...LAUNCH, atmosphere, lookAngleDeg }, rangeFt / 3);

  expect(sample.pathIn).toBeCloseTo(riseFt * 12 - 1.5, 4);
  expect(sample.timeS).toBeCloseTo(timeS, 6);
});

test('halving the step moves the path at 1500 yd by under 0.005 MOA', () => {
  const differenceIn =
    computeSample(LAUNCH, 1500).pathIn - computeSample(LAUNCH, 1500, TIME_STEP_S / 2).pathIn;
  expect(Math.abs(differenceIn) / (1.047 * 15)).toBeLessThan(0.005);
});

test('converges at second order', () => {
  const [coarse, medium, fine] = [1, 2, 4].map(
    (divisor) => computeSample(LAUNCH, 600, TIME_STEP_S / divisor).pathIn,
  );
  expect((coarse - medium) / (medium - fine)).toBeCloseTo(4, 0);
});

test('ends a flight that cannot reach maxRangeYd', () => {
  const projectile = { bc: 0.05, dragModel: 'G1', mvFps: 800 };
  expect(computeSample({ ...LAUNCH, projectile }, 750)).toBeNull();
});
