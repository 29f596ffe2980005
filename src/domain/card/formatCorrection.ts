import type { CorrectionMode, RifleValues } from '../rifles/rifle';
import { formatCount, formatFixed, formatSigned, formatTrimmed } from '../units/format';
import { convertToDisplay, type UnitSystem } from '../units/units';
import type { Correction, Turret } from './correction';

export type Axis = 'elevation' | 'windage';
export type Direction = 'up' | 'down' | 'left' | 'right';

/** A length of at least this magnitude, in the display unit, is shown without its decimal. */
const WHOLE_NUMBER_THRESHOLDS = { normal: 999.95, compact: 99.95 };
export type LengthStyle = keyof typeof WHOLE_NUMBER_THRESHOLDS;

const DIRECTIONS: Record<Axis, { positive: Direction; negative: Direction }> = {
  elevation: { positive: 'up', negative: 'down' },
  windage: { positive: 'right', negative: 'left' },
};

export const HOLD_WORDS: Record<Direction, string> = {
  up: 'high',
  down: 'low',
  left: 'left',
  right: 'right',
};

/** An unsigned figure with its direction, which is null where the figure reads zero. */
export interface DirectedFigure {
  text: string;
  direction: Direction | null;
}

export type CorrectionFigures = Record<CorrectionMode, DirectedFigure>;

function getLengthDecimals(displayValue: number, style: LengthStyle): number {
  return Math.abs(displayValue) >= WHOLE_NUMBER_THRESHOLDS[style] ? 0 : 1;
}

/** "+1.8", "−14.1", "0.0". */
export function formatPath(
  pathIn: number,
  units: UnitSystem,
  style: LengthStyle = 'normal',
): string {
  const value = convertToDisplay(pathIn, units.length);
  return formatSigned(value, getLengthDecimals(value, style));
}

/** The magnitude of a drift or a hold: "14.1". */
export function formatLength(
  lengthIn: number,
  units: UnitSystem,
  style: LengthStyle = 'normal',
): string {
  const value = Math.abs(convertToDisplay(lengthIn, units.length));
  return formatFixed(value, getLengthDecimals(value, style));
}

/** As many decimals as the click value has, and at least one. */
function getDialDecimals({ clickValue }: Turret): number {
  return formatTrimmed(clickValue, 3).split('.')[1]?.length ?? 1;
}

export function formatCorrection(
  { clicks, dialUnits, holdIn }: Correction,
  axis: Axis,
  { rifle, units }: { rifle: Turret; units: UnitSystem },
  style: LengthStyle = 'normal',
): CorrectionFigures {
  function createFigure(text: string, signedValue: number): DirectedFigure {
    const { positive, negative } = DIRECTIONS[axis];
    const direction = signedValue > 0 ? positive : negative;
    return { text, direction: Number(text) === 0 ? null : direction };
  }
  return {
    clicks: createFigure(String(Math.abs(clicks)), clicks),
    dial: createFigure(formatFixed(Math.abs(dialUnits), getDialDecimals(rifle)), clicks),
    holdover: createFigure(formatLength(holdIn, units, style), holdIn),
  };
}

/** The unit of the figure for `mode`: "clicks", "MOA", "in". */
export function getCorrectionUnit(
  mode: CorrectionMode,
  { rifle, units }: { rifle: Turret; units: UnitSystem },
): string {
  return { clicks: 'clicks', dial: rifle.dialUnit, holdover: units.length.symbol }[mode];
}

export function formatWithArrow({ text, direction }: DirectedFigure): string {
  if (!direction) return text;
  return (direction === 'up' ? '▲' : '▼') + text;
}

/** An elevation as plain text, for widgets and paper: "▲14", "▼1.75", "14.1 high". */
export function formatCorrectionText(figures: CorrectionFigures, mode: CorrectionMode): string {
  const { text, direction } = figures[mode];
  return mode === 'holdover' && direction
    ? `${text} ${HOLD_WORDS[direction]}`
    : formatWithArrow(figures[mode]);
}

/** "dial up 14 clicks, 3.50 MOA, or hold 12.5 inches high", with the rifle's own mode first. */
export function describeCorrection(
  { clicks, dial, holdover }: CorrectionFigures,
  { rifle, units }: { rifle: RifleValues; units: UnitSystem },
): string {
  const amounts = [formatCount(Number(clicks.text), 'click'), `${dial.text} ${rifle.dialUnit}`];
  if (rifle.correctionMode === 'dial') amounts.reverse();
  const dialText = ['dial', clicks.direction, amounts.join(', ')].filter(Boolean).join(' ');
  const holdText = holdover.direction
    ? `hold ${holdover.text} ${units.length.spokenName} ${HOLD_WORDS[holdover.direction]}`
    : 'no hold';
  return rifle.correctionMode === 'holdover'
    ? `${holdText}, or ${dialText}`
    : `${dialText}, or ${holdText}`;
}
