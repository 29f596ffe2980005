const SIGNED_TEXT = /^([+\-−]?)\s*(.*)$/s;
const DECIMAL_NUMBER = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the grouped integer, its group separator, and a fraction after another separator. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const MAX_TEXT_LENGTH = 40;

function parseMagnitude(text: string, allowsGrouping: boolean): number | null {
  const groupedMatch = allowsGrouping ? GROUPED_NUMBER.exec(text) : null;
  if (groupedMatch) {
    const [, integerPart = '', , fractionPart = '0'] = groupedMatch;
    return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  }
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : null;
}

/**
 * Parses a typed number with a decimal point or comma, or returns null. Where `maxValue` is 1000 or
 * more, a point, comma or space before exactly three digits groups thousands. The caller checks the
 * limits.
 */
export function parseNumberInput(text: string, maxValue: number): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) return null;
  const [, sign, magnitudeText = ''] = SIGNED_TEXT.exec(trimmedText) ?? [];
  const magnitude = parseMagnitude(magnitudeText, maxValue >= 1000);
  if (magnitude === null) return null;
  const isNegative = (sign === '-' || sign === '−') && magnitude !== 0;
  return isNegative ? -magnitude : magnitude;
}
