import {
  getTrajectoryPoint,
  RADIANS_PER_DEGREE,
  solveTrajectory,
  type Trajectory,
} from '../../ballistics';
import { CARD_WIND_MPH, type Card } from '../card/buildCard';
import { computeCorrection, type Correction } from '../card/correction';
import { computeImpact, REFERENCE_THRESHOLD_YD, type Impact } from '../card/impact';
import { getMaxDisplayRange, MAX_RANGE_YD } from '../rifles/rangeGrid';
import { MS_PER_MINUTE } from '../time';
import { convertToStored } from '../units/units';

export const MAX_LOOK_ANGLE_DEG = 60;
export const WIND_LIMITS_MPH = { min: 0, max: 50 };

/** An angle or a wind resets this long after it was set, so that a forgotten one is not reused. */
export const SHOT_INPUT_LIFETIME_MS = 30 * MS_PER_MINUTE;

const DEGREES_PER_CLOCK_HOUR = 30;

export interface Wind {
  speedMph: number;
  /** Where the wind comes from, 1–12, with the target at 12. */
  clockHour: number;
}

export interface ShotInput {
  /** In the display unit; 0 where none is entered. */
  range: number;
  /** Positive uphill. */
  lookAngleDeg: number;
  wind: Wind;
}

export interface ShotSolution {
  status: 'solved';
  elevation: Correction;
  windage: Correction;
  impact: Impact;
  isReference: boolean;
  /** Path and drift together are inside the vital zone, and the minimums are met. */
  isDeadOn: boolean;
}

export type ShotFailure =
  'noRange' | 'rangeOverLimit' | 'angleOverLimit' | 'windOverLimit' | 'outOfReach';

export type Shot = ShotSolution | { status: ShotFailure };

/** Positive for wind from the right, which needs a correction to the right. */
function computeCrosswindMph({ speedMph, clockHour }: Wind): number {
  return speedMph * Math.sin(clockHour * DEGREES_PER_CLOCK_HOUR * RADIANS_PER_DEGREE);
}

/** Solved once per angle, to the range cap, so that a change of range or wind only interpolates. */
export function solveShotTrajectory(card: Card, lookAngleDeg: number): Trajectory | null {
  if (Math.abs(lookAngleDeg) > MAX_LOOK_ANGLE_DEG) return null;
  return solveTrajectory({ ...card.input, lookAngleDeg }, MAX_RANGE_YD);
}

/** `trajectory` is the result of `solveShotTrajectory` for the same card and look angle. */
export function computeShot(card: Card, trajectory: Trajectory | null, input: ShotInput): Shot {
  const { rifle, units } = card;
  const { range, lookAngleDeg, wind } = input;
  if (range > getMaxDisplayRange(units)) return { status: 'rangeOverLimit' };
  if (Math.abs(lookAngleDeg) > MAX_LOOK_ANGLE_DEG) return { status: 'angleOverLimit' };
  if (wind.speedMph > WIND_LIMITS_MPH.max) return { status: 'windOverLimit' };
  if (range <= 0) return { status: 'noRange' };

  const rangeYd = convertToStored(range, units.distance);
  const point = trajectory && getTrajectoryPoint(trajectory, rangeYd);
  if (!point) return { status: 'outOfReach' };

  // Drift is proportional to the crosswind.
  const windHoldIn = (point.windIn * computeCrosswindMph(wind)) / CARD_WIND_MPH;
  const impact = computeImpact(point, card);
  const isInsideZone = Math.hypot(point.pathIn, windHoldIn) <= rifle.vitalZoneIn / 2;
  return {
    status: 'solved',
    elevation: computeCorrection(-point.pathIn, rangeYd, rifle),
    windage: computeCorrection(windHoldIn, rangeYd, rifle),
    impact,
    isReference: rangeYd > REFERENCE_THRESHOLD_YD,
    isDeadOn: isInsideZone && !impact.isBelowMinVelocity && !impact.isBelowMinEnergy,
  };
}
