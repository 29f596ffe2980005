import { z } from 'zod';

import { findBallisticCoefficient, type DragModel } from '../../ballistics';
import { createFailure, createSuccess, type Result } from '../result';
import { UNITS, type UnitSystem } from '../units/units';
import {
  createFieldSchema,
  createNumberDraft,
  createOptionalFieldSchema,
  nameFieldSchema,
  parseDraft,
  type NumberDraft,
} from '../validation/drafts';
import { formatLimits, formatLimitsError } from '../validation/limits';
import { dragModelSchema, LOAD_LIMITS, type CustomLoadValues } from './load';

/** Few hunting bullets exceed this G7 BC, while many G1 figures do. */
const MAX_TYPICAL_G7_BC = 0.45;

const DOWNRANGE_LIMITS = { rangeYd: { min: 50, max: 1000 }, velocityFps: { min: 300, max: 4500 } };
const DEFAULT_DOWNRANGE_TEXT = '300';

export interface CustomLoadDraft {
  label: string;
  bulletGr: NumberDraft;
  bc: NumberDraft;
  dragModel: DragModel;
  mvFps: NumberDraft;
  chronoMvFps: NumberDraft;
}

export function createCustomLoadDraft(
  values: Partial<CustomLoadValues>,
  units: UnitSystem,
): CustomLoadDraft {
  return {
    label: values.label ?? 'Custom load',
    bulletGr: createNumberDraft(values.bulletGr ?? 150, UNITS.grain),
    bc: createNumberDraft(values.bc ?? null, UNITS.coefficient),
    dragModel: values.dragModel ?? 'G1',
    mvFps: createNumberDraft(values.mvFps ?? null, units.velocity),
    chronoMvFps: createNumberDraft(values.chronoMvFps ?? null, units.velocity),
  };
}

const muzzleVelocitySchema = createFieldSchema({
  name: 'Muzzle velocity',
  limits: LOAD_LIMITS.mvFps,
});

export const customLoadFormSchema: z.ZodType<CustomLoadValues, CustomLoadDraft> = z.object({
  label: nameFieldSchema.pipe(z.string().min(1, 'Enter the cartridge, or a name for this load.')),
  // The pipe also checks a weight prefilled from a factory load, which can be under the minimum.
  bulletGr: createFieldSchema({ name: 'Bullet weight', limits: LOAD_LIMITS.bulletGr }).pipe(
    z
      .number()
      .min(
        LOAD_LIMITS.bulletGr.min,
        formatLimitsError('Bullet weight', LOAD_LIMITS.bulletGr, UNITS.grain),
      ),
  ),
  bc: createFieldSchema({ name: 'BC', limits: LOAD_LIMITS.bc }),
  dragModel: dragModelSchema,
  mvFps: muzzleVelocitySchema,
  chronoMvFps: createOptionalFieldSchema({
    name: 'Chronographed velocity',
    limits: LOAD_LIMITS.mvFps,
  }),
});

export function isLikelyG1Figure(bc: NumberDraft, dragModel: DragModel): boolean {
  return dragModel === 'G7' && (parseDraft(bc, LOAD_LIMITS.bc) ?? 0) > MAX_TYPICAL_G7_BC;
}

export interface DownrangeDraft {
  mvFps: NumberDraft;
  rangeYd: NumberDraft;
  velocityFps: NumberDraft;
}

export function createDownrangeDraft(mvFps: NumberDraft, units: UnitSystem): DownrangeDraft {
  return {
    mvFps,
    // As if typed, so that a switch of unit keeps the round number that a box prints.
    rangeYd: { text: DEFAULT_DOWNRANGE_TEXT, unit: units.distance, sourceValue: null },
    velocityFps: createNumberDraft(null, mvFps.unit),
  };
}

export const downrangeFormSchema = z.object({
  mvFps: muzzleVelocitySchema,
  rangeYd: createFieldSchema({ name: 'Distance', limits: DOWNRANGE_LIMITS.rangeYd }),
  velocityFps: createFieldSchema({ name: 'Velocity', limits: DOWNRANGE_LIMITS.velocityFps }),
});
export type DownrangeValues = z.output<typeof downrangeFormSchema>;

/** The BC, to three decimals, that explains a box's muzzle and downrange velocities. */
export function deriveBallisticCoefficient(
  { mvFps, ...downrange }: DownrangeValues,
  dragModel: DragModel,
): Result<number> {
  if (downrange.velocityFps >= mvFps) {
    return createFailure('The bullet must be slower downrange than at the muzzle.');
  }
  const bc = findBallisticCoefficient({ mvFps, dragModel }, downrange, LOAD_LIMITS.bc);
  if (bc === null) {
    const limitsText = formatLimits(LOAD_LIMITS.bc, UNITS.coefficient);
    return createFailure(
      `No BC from ${limitsText} fits. Check the velocities, the distance and their units.`,
    );
  }
  return createSuccess(Number(bc.toFixed(3)));
}
