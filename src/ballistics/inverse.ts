import { STANDARD_ATMOSPHERE } from './atmosphere';
import { integrateFlight } from './integrate';
import { findRootByBisection } from './roots';
import { interpolateSample } from './samples';
import { getTrajectoryPoint, solveTrajectory } from './trajectory';
import type { Projectile, TrajectoryInput } from './types';

const VELOCITY_TOLERANCE_FPS = 0.25;
const BC_TOLERANCE = 0.00001;

export interface SearchInterval {
  min: number;
  max: number;
}

function findRootInInterval(
  getError: (x: number) => number,
  { min, max }: SearchInterval,
  tolerance: number,
): number | null {
  if (getError(min) > 0 || getError(max) < 0) return null;
  return findRootByBisection(getError, min, max, tolerance);
}

/** The path at `rangeYd`, or null if the zero or that range is unreachable. */
export function computePathIn(input: TrajectoryInput, rangeYd: number): number | null {
  const trajectory = solveTrajectory(input, rangeYd);
  return trajectory && (getTrajectoryPoint(trajectory, rangeYd)?.pathIn ?? null);
}

/**
 * The muzzle velocity within `interval` at which the rifle, zeroed at that velocity, has path
 * `pathIn` at `rangeYd`. `rangeYd` must exceed the zero range: only there does the path increase
 * with velocity.
 */
export function findMuzzleVelocity(
  input: TrajectoryInput,
  { rangeYd, pathIn }: { rangeYd: number; pathIn: number },
  interval: SearchInterval,
): number | null {
  const computePathError = (mvFps: number): number =>
    (computePathIn({ ...input, mvFps }, rangeYd) ?? -Infinity) - pathIn;
  return findRootInInterval(computePathError, interval, VELOCITY_TOLERANCE_FPS);
}

/** The BC within `interval` that leaves `velocityFps` at `rangeYd` in the standard atmosphere. */
export function findBallisticCoefficient(
  projectile: Omit<Projectile, 'bc'>,
  { rangeYd, velocityFps }: { rangeYd: number; velocityFps: number },
  interval: SearchInterval,
): number | null {
  function computeVelocityError(bc: number): number {
    const launch = {
      projectile: { ...projectile, bc },
      atmosphere: STANDARD_ATMOSPHERE,
      sightHeightIn: 0,
      boreAngleRad: 0,
      lookAngleDeg: 0,
    };
    const samples = integrateFlight(launch, { maxRangeYd: rangeYd });
    return (interpolateSample(samples, rangeYd)?.velocityFps ?? 0) - velocityFps;
  }
  return findRootInInterval(computeVelocityError, interval, BC_TOLERANCE);
}
