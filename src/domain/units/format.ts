import { convertToDisplay, type Unit } from './units';

export const MINUS_SIGN = '−';
/** Stands where a figure has no value. */
export const NO_VALUE = '–';

/** Absorbs the floating-point error of a unit conversion, as in 4.999999999 for 5. */
export const CONVERSION_EPSILON = 1e-7;

export function roundHalfAwayFromZero(value: number): number {
  const magnitude = Math.round(Math.abs(value));
  return value < 0 && magnitude !== 0 ? -magnitude : magnitude;
}

export function roundDown(value: number, decimals = 0): number {
  return Math.floor(value * 10 ** decimals + CONVERSION_EPSILON) / 10 ** decimals;
}

export function roundUp(value: number, decimals = 0): number {
  // Subtraction from 0 avoids a negative zero.
  return 0 - roundDown(-value, decimals);
}

/** Exactly `decimals` decimals, with a true minus sign, and never "−0.0". */
export function formatFixed(value: number, decimals: number): string {
  const magnitudeText = Math.abs(value).toFixed(decimals);
  return value < 0 && Number(magnitudeText) !== 0 ? MINUS_SIGN + magnitudeText : magnitudeText;
}

/** `formatFixed` with a plus sign on positive values. */
export function formatSigned(value: number, decimals: number): string {
  const text = formatFixed(value, decimals);
  return Number(text) > 0 ? `+${text}` : text;
}

/** At most `maxDecimals` decimals, without trailing zeros. */
export function formatTrimmed(value: number, maxDecimals: number): string {
  const text = formatFixed(value, maxDecimals);
  return maxDecimals > 0 ? text.replace(/\.?0+$/, '') : text;
}

/** A stored value in `unit`, without the symbol. */
export function formatValue(storedValue: number, unit: Unit, maxDecimals = 0): string {
  return formatTrimmed(convertToDisplay(storedValue, unit), maxDecimals);
}

export function appendSymbol(text: string, unit: Unit): string {
  return unit.symbol ? `${text} ${unit.symbol}` : text;
}

/** A stored value in `unit`, with the symbol: "91.4 m". */
export function formatQuantity(storedValue: number, unit: Unit, maxDecimals = 0): string {
  return appendSymbol(formatValue(storedValue, unit, maxDecimals), unit);
}

/** "1 rifle", "2 rifles". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present into one line. */
export function joinDetails(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const MAX_LISTED_NAME_COUNT = 3;

/** "“A”, “B”, “C” and 2 more". */
export function formatNameList(names: readonly string[]): string {
  const listedText = names
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((name) => `“${name}”`)
    .join(', ');
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  return unlistedCount > 0 ? `${listedText} and ${unlistedCount} more` : listedText;
}

/** Keeps `text` on one line, with no-break spaces. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
