import { convertToDisplay, type UnitSystem } from '../units/units';
import type { Card } from './buildCard';
import { formatLength } from './formatCorrection';
import { REFERENCE_THRESHOLD_YD } from './impact';
import type { DisplayInterval } from './pointBlank';

export const NO_POINT_BLANK_TEXT = 'No point-blank range for this zone';

/** "0–261". */
export function formatInterval({ near, far }: DisplayInterval): string {
  return `${near}–${far}`;
}

/** "Above the zone from 41 to 278 yd, up to 6.6 in high". */
export function formatAboveZone({ pointBlank, units }: Card): string | null {
  const { aboveZone, maxOrdinateIn } = pointBlank;
  if (!aboveZone || maxOrdinateIn === null) return null;
  const heightText = `${formatLength(maxOrdinateIn, units)} ${units.length.symbol}`;
  return `Above the zone from ${aboveZone.near} to ${aboveZone.far} ${units.distance.symbol}, up to ${heightText} high`;
}

/** "Below your minimum energy past 412 yd". */
function formatMinimumLimit({ minimumLimit, units }: Card): string | null {
  if (!minimumLimit) return null;
  const { quantity, range } = minimumLimit;
  const rangeText = range === 0 ? 'from the muzzle' : `past ${range} ${units.distance.symbol}`;
  return `Below your minimum ${quantity} ${rangeText}`;
}

/** The warnings that stand under the point-blank range, on screen and on paper. */
export function listWarnings(card: Card): string[] {
  return [formatAboveZone(card), formatMinimumLimit(card)].filter((text) => text !== null);
}

/** "800 yd", "730 m". */
export function formatReferenceThreshold(units: UnitSystem): string {
  const threshold = Math.floor(convertToDisplay(REFERENCE_THRESHOLD_YD, units.distance) / 10) * 10;
  return `${threshold} ${units.distance.symbol}`;
}

export function formatAccuracyNote(units: UnitSystem): string {
  return `Less accurate past about ${formatReferenceThreshold(units)}`;
}
