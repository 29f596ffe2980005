import type { DialUnit, RifleValues } from '../rifles/rifle';
import { roundHalfAwayFromZero } from '../units/format';

/** Inches that one unit subtends per yard of range. */
const SUBTENSION_IN_PER_YD: Record<DialUnit, number> = { MOA: 0.01047, MRAD: 0.036 };

export type Turret = Pick<RifleValues, 'dialUnit' | 'clickValue'>;

/** What moves the impact onto the aim point. Positive is up, or right. */
export interface Correction {
  holdIn: number;
  clicks: number;
  /** `clicks` × the click value, so that the two figures agree. */
  dialUnits: number;
}

export function convertInchesToDialUnits(
  lengthIn: number,
  rangeYd: number,
  dialUnit: DialUnit,
): number {
  return lengthIn / (rangeYd * SUBTENSION_IN_PER_YD[dialUnit]);
}

export function convertDialUnitsToInches(
  dialUnits: number,
  rangeYd: number,
  dialUnit: DialUnit,
): number {
  return dialUnits * rangeYd * SUBTENSION_IN_PER_YD[dialUnit];
}

/** The correction that moves the impact by `holdIn` at `rangeYd`, which must be positive. */
export function computeCorrection(holdIn: number, rangeYd: number, turret: Turret): Correction {
  const exactDialUnits = convertInchesToDialUnits(holdIn, rangeYd, turret.dialUnit);
  const clicks = roundHalfAwayFromZero(exactDialUnits / turret.clickValue);
  return { holdIn, clicks, dialUnits: clicks * turret.clickValue };
}
