import {
  computePathIn,
  getTrajectoryPoint,
  solveTrajectory,
  type TrajectoryInput,
} from '../../ballistics';
import { convertToZeroConditions } from '../atmosphere/conditions';
import type { RifleValues } from '../rifles/rifle';
import { convertToStored } from '../units/units';
import type { Card } from './buildCard';
import { computeCorrection, type Correction } from './correction';
import type { PointBlank, RecommendedZero } from './pointBlank';

/** The distance of an ordinary sighting-in range, in the display unit. */
export const SIGHT_IN_DISTANCE = 100;

export interface ZeroSummary {
  input: TrajectoryInput;
  pointBlank: PointBlank;
  /** Path at `SIGHT_IN_DISTANCE`. */
  sightInPathIn: number | null;
  /** Drift in the card's wind at the far limit of the point-blank range. */
  farLimitDriftIn: number | null;
}

export interface ZeroComparison {
  actual: ZeroSummary;
  recommended: ZeroSummary | null;
  /** What to dial to go from the actual zero to the recommended one. */
  adjustment: Correction | null;
}

function summarizeZero(
  { input, pointBlank }: Pick<ZeroSummary, 'input' | 'pointBlank'>,
  sightInRangeYd: number,
): ZeroSummary {
  const trajectory = pointBlank.interval && solveTrajectory(input, pointBlank.farYd);
  const farPoint = trajectory && getTrajectoryPoint(trajectory, pointBlank.farYd);
  return {
    input,
    pointBlank,
    sightInPathIn: computePathIn(input, sightInRangeYd),
    farLimitDriftIn: farPoint && farPoint.windIn,
  };
}

export function compareZeros(card: Card): ZeroComparison {
  const sightInRangeYd = convertToStored(SIGHT_IN_DISTANCE, card.units.distance);
  const actual = summarizeZero(card, sightInRangeYd);
  const recommended = card.recommendedZero && summarizeZero(card.recommendedZero, sightInRangeYd);
  const targetPathIn = recommended?.sightInPathIn ?? null;
  const adjustment =
    targetPathIn === null || actual.sightInPathIn === null
      ? null
      : computeCorrection(targetPathIn - actual.sightInPathIn, sightInRangeYd, card.rifle);
  return { actual, recommended, adjustment };
}

/** The changes that record a rifle as re-zeroed at `recommendedZero` in the card's conditions. */
export function getRezeroChanges(
  card: Card,
  recommendedZero: RecommendedZero,
): Partial<RifleValues> {
  return {
    zeroRangeYd: recommendedZero.input.zeroRangeYd,
    zeroOffsetIn: 0,
    zeroConditions: card.rifle.zeroConditions && convertToZeroConditions(card.conditions),
  };
}
