import { GRAVITY_FPS2, INCHES_PER_FOOT } from './constants';
import { integrateFlight } from './integrate';
import { findRootByBisection, findRootBySecant } from './roots';
import { findApex, interpolateSample } from './samples';
import type { Sample, TrajectoryInput } from './types';
import { createLevelLaunch, findBoreAngle, MAX_BORE_ANGLE_RAD, PATH_TOLERANCE_IN } from './zero';

const RANGE_TOLERANCE_YD = 0.001;

export interface PointBlankRange {
  /** Limits of the first contiguous interval in which |path| ≤ half the vital zone. */
  nearYd: number;
  farYd: number;
  maxOrdinateIn: number;
  maxOrdinateRangeYd: number;
  /** Where a path that leaves the top of the zone at `farYd` descends into it again. */
  reentryYd: number | null;
}

export interface OptimalZero {
  zeroYd: number;
  nearZeroYd: number;
  nearYd: number;
  farYd: number;
  maxOrdinateRangeYd: number;
}

interface PathCrossings {
  apex: Sample;
  /** Range at which the path rises through `pathIn`; 0 if it starts at or above it. */
  findAscent: (pathIn: number) => number;
  findDescent: (pathIn: number) => number;
}

/** Integrates a level shot until it descends below `minPathIn`. */
function solvePathCrossings(
  input: TrajectoryInput,
  boreAngleRad: number,
  minPathIn: number,
): PathCrossings {
  const samples = integrateFlight(createLevelLaunch(input, boreAngleRad), { minPathIn });
  const apex = findApex(samples);
  const endYd = samples[samples.length - 1]!.rangeYd;
  const getPathIn = (rangeYd: number): number => interpolateSample(samples, rangeYd)!.pathIn;
  return {
    apex,
    findAscent: (pathIn) =>
      pathIn <= -input.sightHeightIn
        ? 0
        : findRootByBisection((yd) => getPathIn(yd) - pathIn, 0, apex.rangeYd, RANGE_TOLERANCE_YD),
    findDescent: (pathIn) =>
      findRootByBisection((yd) => pathIn - getPathIn(yd), apex.rangeYd, endYd, RANGE_TOLERANCE_YD),
  };
}

/**
 * The level-fire point-blank range of the actual zero. Returns null if the zero is unreachable or
 * the path never enters the zone.
 */
export function findPointBlankRange(
  input: TrajectoryInput,
  vitalZoneIn: number,
): PointBlankRange | null {
  const radiusIn = vitalZoneIn / 2;
  const boreAngleRad = findBoreAngle(input);
  if (boreAngleRad === null) return null;

  const { apex, findAscent, findDescent } = solvePathCrossings(input, boreAngleRad, -radiusIn);
  if (apex.pathIn < -radiusIn) return null;
  const leavesTopOfZone = apex.pathIn > radiusIn;
  return {
    nearYd: findAscent(-radiusIn),
    farYd: leavesTopOfZone ? findAscent(radiusIn) : findDescent(-radiusIn),
    maxOrdinateIn: apex.pathIn,
    maxOrdinateRangeYd: apex.rangeYd,
    reentryYd: leavesTopOfZone ? findDescent(radiusIn) : null,
  };
}

/**
 * The zero whose apex touches the top of the zone in the firing atmosphere. The zero range, offset
 * and zero atmosphere of `input` are ignored.
 */
export function findOptimalZero(input: TrajectoryInput, vitalZoneIn: number): OptimalZero | null {
  const radiusIn = vitalZoneIn / 2;
  const riseIn = radiusIn + input.sightHeightIn;
  // In a vacuum the rise to the apex is (v θ)² / 2g, which gives the first estimate.
  const vacuumAngleRad = Math.sqrt((2 * GRAVITY_FPS2 * riseIn) / INCHES_PER_FOOT) / input.mvFps;

  function computeApexError(boreAngleRad: number): number {
    const samples = integrateFlight(createLevelLaunch(input, boreAngleRad), {
      minPathIn: Infinity,
    });
    // The margin keeps the apex inside the zone when a rifle is then zeroed at the result.
    return findApex(samples).pathIn - (radiusIn - 3 * PATH_TOLERANCE_IN);
  }

  const boreAngleRad = findRootBySecant(computeApexError, {
    initialX: vacuumAngleRad,
    initialSlope: (2 * riseIn) / vacuumAngleRad,
    maxX: MAX_BORE_ANGLE_RAD,
    errorTolerance: PATH_TOLERANCE_IN,
  });
  if (boreAngleRad === null) return null;

  const { apex, findAscent, findDescent } = solvePathCrossings(input, boreAngleRad, -radiusIn);
  return {
    zeroYd: findDescent(0),
    nearZeroYd: findAscent(0),
    nearYd: findAscent(-radiusIn),
    farYd: findDescent(-radiusIn),
    maxOrdinateRangeYd: apex.rangeYd,
  };
}
