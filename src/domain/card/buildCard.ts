import {
  findRangeAtVelocity,
  getTrajectoryPoint,
  solveTrajectory,
  type Trajectory,
  type TrajectoryInput,
} from '../../ballistics';
import type { Conditions } from '../atmosphere/conditions';
import { resolveMuzzleVelocity, type Load, type MuzzleVelocity } from '../loads/load';
import { listGridRanges, MAX_RANGE_YD } from '../rifles/rangeGrid';
import { createTrajectoryInput, type Rifle } from '../rifles/rifle';
import { roundDown } from '../units/format';
import { convertToDisplay, convertToStored, type UnitSystem } from '../units/units';
import { computeCorrection, convertInchesToDialUnits, type Correction } from './correction';
import {
  computeImpact,
  computeVelocityAtEnergy,
  REFERENCE_THRESHOLD_YD,
  type Impact,
} from './impact';
import {
  computePointBlank,
  findRecommendedZero,
  type PointBlank,
  type RecommendedZero,
} from './pointBlank';

/** The full-value crosswind of the wind column. */
export const CARD_WIND_MPH = 10;

export interface CardSource {
  rifle: Rifle;
  load: Load;
  conditions: Conditions;
  units: UnitSystem;
}

export interface RowSolution {
  pathIn: number;
  windIn: number;
  /** Null at range 0, where an angle has no meaning. */
  elevation: Correction | null;
  windDialUnits: number | null;
  impact: Impact;
}

export interface CardRow {
  /** In the display unit. */
  range: number;
  isReference: boolean;
  isPointBlank: boolean;
  /** Null where the bullet does not reach this range. */
  solution: RowSolution | null;
}

/** The first of the hunter's minimums that the bullet falls below. */
export interface MinimumLimit {
  quantity: 'velocity' | 'energy';
  /** In the display unit, rounded down. */
  range: number;
}

export interface Card extends CardSource {
  input: TrajectoryInput;
  muzzleVelocity: MuzzleVelocity;
  isZeroReachable: boolean;
  rows: CardRow[];
  pointBlank: PointBlank;
  recommendedZero: RecommendedZero | null;
  minimumLimit: MinimumLimit | null;
}

type SolvedSource = CardSource & { input: TrajectoryInput };

function solveRow(
  trajectory: Trajectory,
  rangeYd: number,
  source: SolvedSource,
): RowSolution | null {
  const point = getTrajectoryPoint(trajectory, rangeYd);
  if (!point) return null;
  const { rifle } = source;
  const { pathIn, windIn } = point;
  return {
    pathIn,
    windIn,
    elevation: rangeYd > 0 ? computeCorrection(-pathIn, rangeYd, rifle) : null,
    windDialUnits: rangeYd > 0 ? convertInchesToDialUnits(windIn, rangeYd, rifle.dialUnit) : null,
    impact: computeImpact(point, source),
  };
}

function findMinimumLimit(
  trajectory: Trajectory,
  { rifle, load, units }: CardSource,
): MinimumLimit | null {
  const velocityLimitFps = rifle.minVelocityFps ?? 0;
  const energyLimitFps = computeVelocityAtEnergy(rifle.minEnergyFtLb ?? 0, load.bulletGr);
  const rangeYd = findRangeAtVelocity(trajectory, Math.max(velocityLimitFps, energyLimitFps));
  if (rangeYd === null) return null;
  return {
    quantity: velocityLimitFps >= energyLimitFps ? 'velocity' : 'energy',
    range: roundDown(convertToDisplay(rangeYd, units.distance)),
  };
}

/** The one value from which the screen, the widgets and the printed card take their figures. */
export function buildCard(source: CardSource): Card {
  const { rifle, load, conditions, units } = source;
  const input = { ...createTrajectoryInput(rifle, load, conditions), windMph: CARD_WIND_MPH };
  const solvedSource = { ...source, input };
  const ranges = listGridRanges(rifle, units);
  // A minimum can be reached beyond the last row.
  const hasMinimum = rifle.minVelocityFps !== null || rifle.minEnergyFtLb !== null;
  const maxRangeYd = hasMinimum
    ? MAX_RANGE_YD
    : convertToStored(Math.max(...ranges), units.distance);
  const trajectory = solveTrajectory(input, maxRangeYd);
  const pointBlank = computePointBlank(input, rifle.vitalZoneIn, units);
  const { interval } = pointBlank;

  const rows = ranges.map((range): CardRow => {
    const rangeYd = convertToStored(range, units.distance);
    return {
      range,
      isReference: rangeYd > REFERENCE_THRESHOLD_YD,
      isPointBlank: interval !== null && range >= interval.near && range <= interval.far,
      solution: trajectory && solveRow(trajectory, rangeYd, solvedSource),
    };
  });

  return {
    ...solvedSource,
    muzzleVelocity: resolveMuzzleVelocity(load, rifle.measuredMvFps),
    isZeroReachable: trajectory !== null,
    rows,
    pointBlank,
    recommendedZero: findRecommendedZero({ input, pointBlank }, rifle.vitalZoneIn, units),
    minimumLimit: trajectory && findMinimumLimit(trajectory, source),
  };
}
