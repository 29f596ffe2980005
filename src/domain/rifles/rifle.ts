import { z } from 'zod';

import type { Atmosphere, TrajectoryInput } from '../../ballistics';
import { zeroConditionsSchema } from '../atmosphere/conditions';
import { LOAD_LIMITS, loadRefSchema, resolveMuzzleVelocity, type Load } from '../loads/load';
import {
  createBoundedSchema,
  idSchema,
  isWithinLimits,
  nameSchema,
  timestampSchema,
} from '../validation/limits';
import { countGridRows, MAX_RANGE_YD, MAX_ROW_COUNT, RANGE_STEPS } from './rangeGrid';

export const MAX_RIFLE_COUNT = 200;

export const RIFLE_LIMITS = {
  sightHeightIn: { min: 0.5, max: 4 },
  zeroRangeYd: { min: 25, max: 600 },
  zeroOffsetIn: { min: -10, max: 10 },
  vitalZoneIn: { min: 2, max: 20 },
  twistIn: { min: 3, max: 40 },
  minVelocityFps: { min: 100, max: 4500 },
  minEnergyFtLb: { min: 1, max: 10_000 },
};

export const CLICK_VALUE_LIMITS = { MOA: { min: 0.05, max: 1 }, MRAD: { min: 0.01, max: 0.2 } };

export const dialUnitSchema = z.enum(['MOA', 'MRAD'], { error: 'must be "MOA" or "MRAD"' });
export type DialUnit = z.infer<typeof dialUnitSchema>;

/** The figure that the hunter acts on: a click count, the turret's engraving, or a hold. */
export const correctionModeSchema = z.enum(['clicks', 'dial', 'holdover'], {
  error: 'must be "clicks", "dial" or "holdover"',
});
export type CorrectionMode = z.infer<typeof correctionModeSchema>;

export const rangeStepSchema = z.literal(RANGE_STEPS, { error: 'must be 25, 50 or 100' });

const gridRangeSchema = createBoundedSchema({ min: 0, max: MAX_RANGE_YD }).int(
  'must be a whole number',
);

export const rifleSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    loadRef: loadRefSchema,
    measuredMvFps: createBoundedSchema(LOAD_LIMITS.mvFps).nullable(),
    sightHeightIn: createBoundedSchema(RIFLE_LIMITS.sightHeightIn),
    dialUnit: dialUnitSchema,
    clickValue: z.number({ error: 'must be a number' }),
    correctionMode: correctionModeSchema,
    zeroRangeYd: createBoundedSchema(RIFLE_LIMITS.zeroRangeYd),
    zeroOffsetIn: createBoundedSchema(RIFLE_LIMITS.zeroOffsetIn),
    zeroConditions: zeroConditionsSchema.nullable(),
    vitalZoneIn: createBoundedSchema(RIFLE_LIMITS.vitalZoneIn),
    rangeStart: gridRangeSchema,
    rangeStep: rangeStepSchema,
    rangeEnd: gridRangeSchema,
    minVelocityFps: createBoundedSchema(RIFLE_LIMITS.minVelocityFps).nullable(),
    minEnergyFtLb: createBoundedSchema(RIFLE_LIMITS.minEnergyFtLb).nullable(),
    twistIn: createBoundedSchema(RIFLE_LIMITS.twistIn).nullable(),
    isActive: z.boolean({ error: 'must be true or false' }),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .check(({ value: rifle, issues }) => {
    const addIssue = (key: keyof typeof rifle, message: string): void => {
      issues.push({ code: 'custom', input: rifle[key], path: [key], message });
    };
    const { min, max } = CLICK_VALUE_LIMITS[rifle.dialUnit];
    if (!isWithinLimits(rifle.clickValue, { min, max })) {
      addIssue('clickValue', `must be a number from ${min} to ${max} for ${rifle.dialUnit}`);
    }
    if (rifle.rangeEnd <= rifle.rangeStart) addIssue('rangeEnd', 'must be greater than rangeStart');
    if (countGridRows(rifle) > MAX_ROW_COUNT) {
      addIssue('rangeEnd', `must give at most ${MAX_ROW_COUNT} rows`);
    }
  });

export type Rifle = z.infer<typeof rifleSchema>;

/** The fields that the user sets. */
export type RifleValues = Omit<Rifle, 'id' | 'isActive' | 'createdAt' | 'updatedAt'>;

export function createTrajectoryInput(
  rifle: RifleValues,
  load: Load,
  atmosphere: Atmosphere,
): TrajectoryInput {
  return {
    bc: load.bc,
    dragModel: load.dragModel,
    mvFps: resolveMuzzleVelocity(load, rifle.measuredMvFps).fps,
    sightHeightIn: rifle.sightHeightIn,
    zeroRangeYd: rifle.zeroRangeYd,
    zeroOffsetIn: rifle.zeroOffsetIn,
    atmosphere,
    zeroAtmosphere: rifle.zeroConditions ?? undefined,
  };
}
