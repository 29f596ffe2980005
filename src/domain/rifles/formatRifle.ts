import { formatAltitudeAndTemperature } from '../atmosphere/formatConditions';
import { formatQuantity, formatTrimmed } from '../units/format';
import type { UnitSystem } from '../units/units';
import type { DialUnit, RifleValues } from './rifle';

const MOA_FRACTIONS: Record<number, string> = { 0.125: '⅛', 0.25: '¼', 0.5: '½' };

/** "¼", "0.1". */
export function formatClickNumber(clickValue: number, dialUnit: DialUnit): string {
  return (dialUnit === 'MOA' && MOA_FRACTIONS[clickValue]) || formatTrimmed(clickValue, 3);
}

/** "¼ MOA", "0.1 MRAD". */
export function formatClickValue({ clickValue, dialUnit }: RifleValues): string {
  return `${formatClickNumber(clickValue, dialUnit)} ${dialUnit}`;
}

/** "200 yd zero", or with an offset "2 in high at 100 yd". */
export function formatZero(
  { zeroRangeYd, zeroOffsetIn }: Pick<RifleValues, 'zeroRangeYd' | 'zeroOffsetIn'>,
  units: UnitSystem,
): string {
  const rangeText = formatQuantity(zeroRangeYd, units.distance, 1);
  if (zeroOffsetIn === 0) return `${rangeText} zero`;
  const offsetText = formatQuantity(Math.abs(zeroOffsetIn), units.length, 2);
  return `${offsetText} ${zeroOffsetIn > 0 ? 'high' : 'low'} at ${rangeText}`;
}

export function formatUnreachableZero({ zeroRangeYd }: RifleValues, units: UnitSystem): string {
  return `This load cannot be zeroed at ${formatQuantity(zeroRangeYd, units.distance, 1)}`;
}

/** "zeroed at 800 ft, 70 °F", or null for a rifle without zero conditions. */
export function formatZeroConditions(
  { zeroConditions }: RifleValues,
  units: UnitSystem,
): string | null {
  return zeroConditions && `zeroed at ${formatAltitudeAndTemperature(zeroConditions, units)}`;
}

export function formatVitalZone({ vitalZoneIn }: RifleValues, units: UnitSystem): string {
  return `${formatQuantity(vitalZoneIn, units.length, 1)} zone`;
}

/** "1:8 in twist", or null where the rifle has none. */
export function formatTwist({ twistIn }: RifleValues, units: UnitSystem): string | null {
  return twistIn === null ? null : `1:${formatQuantity(twistIn, units.length, 2)} twist`;
}
