import { findOptimalZero, findPointBlankRange, type TrajectoryInput } from '../../ballistics';
import { RIFLE_LIMITS } from '../rifles/rifle';
import { roundDown, roundUp } from '../units/format';
import { convertToDisplay, convertToStored, type UnitSystem } from '../units/units';
import { clampToLimits, convertLimits } from '../validation/limits';

/** An interval that ends before this range is of no use to a hunter. */
const MIN_POINT_BLANK_YD = 25;

/**
 * The recommended zero's apex, as a fraction of the zone's radius. With no margin, one click or a
 * cold morning lifts the apex out of the zone, which more than halves the point-blank range.
 */
export const APEX_FRACTION = 0.9;

const MIN_HINT_GAIN_YD = 5;

/** Whole numbers in the display unit. */
export interface DisplayInterval {
  near: number;
  far: number;
}

export interface PointBlank {
  /** Rounded inward. Null where there is no usable point-blank range. */
  interval: DisplayInterval | null;
  /** Unrounded far limit of `interval`; 0 without one. */
  farYd: number;
  /** Where the path is above the zone, rounded outward. */
  aboveZone: DisplayInterval | null;
  /** Null where the zero is unreachable or the path never enters the zone. */
  maxOrdinateIn: number | null;
}

export interface RecommendedZero {
  /** Has no zero offset, and is zeroed in the firing atmosphere. */
  input: TrajectoryInput;
  pointBlank: PointBlank;
  /** Whether it gains enough over the actual zero to be suggested. */
  isImprovement: boolean;
}

export function computePointBlank(
  input: TrajectoryInput,
  vitalZoneIn: number,
  units: UnitSystem,
): PointBlank {
  const range = findPointBlankRange(input, vitalZoneIn);
  if (!range) return { interval: null, farYd: 0, aboveZone: null, maxOrdinateIn: null };

  const near = roundUp(convertToDisplay(range.nearYd, units.distance));
  const far = roundDown(convertToDisplay(range.farYd, units.distance));
  const isUsable = range.farYd >= MIN_POINT_BLANK_YD && near <= far;
  return {
    interval: isUsable ? { near, far } : null,
    farYd: isUsable ? range.farYd : 0,
    aboveZone:
      range.reentryYd === null
        ? null
        : { near: far, far: roundUp(convertToDisplay(range.reentryYd, units.distance)) },
    maxOrdinateIn: range.maxOrdinateIn,
  };
}

/** The whole-number zero with the longest point-blank range that keeps the apex margin. */
export function findRecommendedZero(
  actual: { input: TrajectoryInput; pointBlank: PointBlank },
  vitalZoneIn: number,
  units: UnitSystem,
): RecommendedZero | null {
  const optimal = findOptimalZero(actual.input, vitalZoneIn * APEX_FRACTION);
  if (!optimal) return null;

  const displayZero = clampToLimits(
    roundDown(convertToDisplay(optimal.zeroYd, units.distance)),
    convertLimits(RIFLE_LIMITS.zeroRangeYd, units.distance, 0),
  );
  const zeroRangeYd = convertToStored(displayZero, units.distance);
  const input = { ...actual.input, zeroRangeYd, zeroOffsetIn: 0, zeroAtmosphere: undefined };
  const pointBlank = computePointBlank(input, vitalZoneIn, units);
  if (!pointBlank.interval) return null;
  const isImprovement = pointBlank.farYd - actual.pointBlank.farYd >= MIN_HINT_GAIN_YD;
  return { input, pointBlank, isImprovement };
}
