import { z } from 'zod';

import { parseNumberInput } from '../parseNumberInput';
import { CONVERSION_EPSILON, formatValue } from '../units/format';
import { convertToDisplay, convertToStored, type Unit } from '../units/units';
import { clampToLimits, formatLimitsError, MAX_NAME_LENGTH, type Limits } from './limits';

/** The state of a numeric form field. */
export interface NumberDraft {
  text: string;
  unit: Unit;
  /**
   * The stored value that `text` was formatted from. While the text is unedited the field yields
   * this value, so that display rounding never alters stored data.
   */
  sourceValue: number | null;
}

export function createNumberDraft(storedValue: number | null, unit: Unit): NumberDraft {
  const text = storedValue === null ? '' : formatValue(storedValue, unit, unit.inputDecimals);
  return { text, unit, sourceValue: storedValue };
}

export function isDraftEdited({ text, unit, sourceValue }: NumberDraft): boolean {
  return text.trim() !== createNumberDraft(sourceValue, unit).text;
}

export function isDraftBlank(draft: NumberDraft): boolean {
  return draft.text.trim() === '';
}

/** Converts a stored value. Typed text keeps its digits, because the user is naming its unit. */
export function changeDraftUnit(draft: NumberDraft, unit: Unit): NumberDraft {
  return isDraftEdited(draft)
    ? { text: draft.text, unit, sourceValue: null }
    : createNumberDraft(draft.sourceValue, unit);
}

/** The draft's value in stored units, or null if it is blank, malformed or outside `limits`. */
export function parseDraft(draft: NumberDraft, limits: Limits): number | null {
  if (!isDraftEdited(draft)) return draft.sourceValue;
  const displayValue = parseNumberInput(draft.text, convertToDisplay(limits.max, draft.unit));
  if (displayValue === null) return null;
  const value = convertToStored(displayValue, draft.unit);
  const clampedValue = clampToLimits(value, limits);
  return Math.abs(clampedValue - value) <= CONVERSION_EPSILON ? clampedValue : null;
}

export interface NumberField {
  /** Subject of the error message: "Zero range". */
  name: string;
  /** A function where the limits depend on the unit. */
  limits: Limits | ((unit: Unit) => Limits);
}

function parseField(draft: NumberDraft, field: NumberField, context: z.RefinementCtx): number {
  const limits = typeof field.limits === 'function' ? field.limits(draft.unit) : field.limits;
  const value = parseDraft(draft, limits);
  if (value !== null) return value;
  context.addIssue(formatLimitsError(field.name, limits, draft.unit));
  return z.NEVER;
}

export function createFieldSchema(field: NumberField): z.ZodType<number, NumberDraft> {
  return z.custom<NumberDraft>().transform((draft, context) => parseField(draft, field, context));
}

/** A blank draft yields null. */
export function createOptionalFieldSchema(
  field: NumberField,
): z.ZodType<number | null, NumberDraft> {
  return z
    .custom<NumberDraft>()
    .transform((draft, context) =>
      isDraftBlank(draft) ? null : parseField(draft, field, context),
    );
}

/** Reports an error of a rule over several fields beside the field `fieldKey`. */
export function addFieldIssue(context: z.RefinementCtx, fieldKey: string, message: string): never {
  context.addIssue({ code: 'custom', path: [fieldKey], message });
  return z.NEVER;
}

export const nameFieldSchema = z
  .string()
  .transform((text) => text.replace(/\s+/g, ' ').trim())
  .pipe(z.string().max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`));
