import { INCHES_PER_YARD, RADIANS_PER_DEGREE } from './constants';
import { integrateFlight, type Launch } from './integrate';
import { findRootBySecant } from './roots';
import { interpolateSample } from './samples';
import type { TrajectoryInput } from './types';

/** Far more elevation than any sight has. A zero that needs more counts as unreachable. */
export const MAX_BORE_ANGLE_RAD = 10 * RADIANS_PER_DEGREE;
export const PATH_TOLERANCE_IN = 0.0001;

/** A level launch of `input` in its firing atmosphere. */
export function createLevelLaunch(input: TrajectoryInput, boreAngleRad: number): Launch {
  const { atmosphere, sightHeightIn } = input;
  return { projectile: input, atmosphere, sightHeightIn, boreAngleRad, lookAngleDeg: 0 };
}

/**
 * The bore angle at which a level shot in the zero atmosphere has path `zeroOffsetIn` at
 * `zeroRangeYd`, or null if the bullet cannot reach that point.
 */
export function findBoreAngle(input: TrajectoryInput): number | null {
  const { zeroRangeYd, zeroOffsetIn = 0 } = input;
  const zeroInput = { ...input, atmosphere: input.zeroAtmosphere ?? input.atmosphere };

  function computePathError(boreAngleRad: number): number | null {
    const launch = createLevelLaunch(zeroInput, boreAngleRad);
    const samples = integrateFlight(launch, { maxRangeYd: zeroRangeYd });
    const sample = interpolateSample(samples, zeroRangeYd);
    return sample && sample.pathIn - zeroOffsetIn;
  }

  return findRootBySecant(computePathError, {
    initialX: 0,
    initialSlope: zeroRangeYd * INCHES_PER_YARD,
    maxX: MAX_BORE_ANGLE_RAD,
    errorTolerance: PATH_TOLERANCE_IN,
  });
}
