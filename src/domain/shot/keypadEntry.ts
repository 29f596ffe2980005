export type KeypadKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | 'clear' | 'backspace';

interface EntryOptions {
  maxDigitCount: number;
  /** The first digit typed into a field replaces its old value. */
  isFirstKey: boolean;
}

/**
 * The whole number after `key`. A digit beyond `maxDigitCount` starts a new number: ignoring it would
 * leave the answer for a value that the user did not type.
 */
export function applyKey(
  value: number,
  key: KeypadKey,
  { maxDigitCount, isFirstKey }: EntryOptions,
): number {
  if (key === 'clear') return 0;
  if (key === 'backspace') return Math.floor(value / 10);
  const isFull = String(value).length >= maxDigitCount;
  return (isFirstKey || isFull ? 0 : value * 10) + Number(key);
}
