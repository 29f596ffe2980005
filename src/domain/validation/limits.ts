import { z } from 'zod';

import { appendSymbol, formatTrimmed, roundDown, roundUp } from '../units/format';
import { convertToDisplay, type Unit } from '../units/units';

/** Inclusive bounds, in stored units. */
export interface Limits {
  min: number;
  max: number;
}

export const MAX_NAME_LENGTH = 40;

export function isWithinLimits(value: number, { min, max }: Limits): boolean {
  return value >= min && value <= max;
}

export function clampToLimits(value: number, { min, max }: Limits): number {
  return Math.min(max, Math.max(min, value));
}

/** `limits` in `unit`, rounded inward so that both ends are valid input. */
export function convertLimits(limits: Limits, unit: Unit, decimals = unit.inputDecimals): Limits {
  return {
    min: roundUp(convertToDisplay(limits.min, unit), decimals),
    max: roundDown(convertToDisplay(limits.max, unit), decimals),
  };
}

/** "22.9 to 548.6 m". */
export function formatLimits(limits: Limits, unit: Unit): string {
  const { min, max } = convertLimits(limits, unit);
  const { inputDecimals } = unit;
  return appendSymbol(
    `${formatTrimmed(min, inputDecimals)} to ${formatTrimmed(max, inputDecimals)}`,
    unit,
  );
}

/** A form's message for a value that is malformed or outside `limits`. */
export function formatLimitsError(fieldName: string, limits: Limits, unit: Unit): string {
  return `${fieldName} must be a number from ${formatLimits(limits, unit)}.`;
}

// Each message below completes the sentence "<key> …" in a backup file's error.

export function createBoundedSchema({ min, max }: Limits): z.ZodNumber {
  return z
    .number({ error: `must be a number from ${min} to ${max}` })
    .min(min)
    .max(max);
}

export const idSchema = z.string({ error: 'must be text of 1 to 200 characters' }).min(1).max(200);

export const nameSchema = z
  .string({ error: `must be text of 1 to ${MAX_NAME_LENGTH} characters` })
  .min(1)
  .max(MAX_NAME_LENGTH);

export const timestampSchema = z.iso.datetime({ error: 'must be a date and time', offset: true });
