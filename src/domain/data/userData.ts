import { z } from 'zod';

import { manualConditionsSchema, observationSchema } from '../atmosphere/conditions';
import { findLoad } from '../loads/library';
import { MAX_CUSTOM_LOAD_COUNT, type CustomLoad } from '../loads/load';
import { MAX_RIFLE_COUNT, type Rifle } from '../rifles/rifle';
import { calibrationSchema } from '../ruler/calibration';
import type { DistanceUnit } from '../units/units';

export const distanceUnitSchema = z.enum(['yd', 'm'], { error: 'must be "yd" or "m"' });

export const settingsSchema = z.object({
  distanceUnit: distanceUnitSchema,
  isLookupEnabled: z.boolean(),
  observation: observationSchema.nullable(),
  manualConditions: manualConditionsSchema.nullable(),
  calibration: calibrationSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Everything that the app stores. Immutable: an unchanged record keeps its identity. */
export interface UserData {
  rifles: readonly Rifle[];
  customLoads: readonly CustomLoad[];
  settings: Settings;
}

export function createDefaultSettings(distanceUnit: DistanceUnit): Settings {
  return {
    distanceUnit,
    isLookupEnabled: false,
    observation: null,
    manualConditions: null,
    calibration: null,
  };
}

export function findActiveRifle(rifles: readonly Rifle[]): Rifle | undefined {
  return rifles.find((rifle) => rifle.isActive);
}

export function findRifleWithMissingLoad({
  rifles,
  customLoads,
}: Pick<UserData, 'rifles' | 'customLoads'>): Rifle | undefined {
  return rifles.find((rifle) => !findLoad(rifle.loadRef, customLoads));
}

/** Throws unless the rules that span records hold. */
export function assertInvariants(data: UserData): void {
  const { rifles, customLoads } = data;
  const activeCount = rifles.filter((rifle) => rifle.isActive).length;
  if (activeCount !== Math.min(1, rifles.length)) {
    throw new Error(`${activeCount} of ${rifles.length} rifles are active`);
  }
  if (rifles.length > MAX_RIFLE_COUNT || customLoads.length > MAX_CUSTOM_LOAD_COUNT) {
    throw new Error(
      `${rifles.length} rifles or ${customLoads.length} custom loads exceed the limit`,
    );
  }
  const rifle = findRifleWithMissingLoad(data);
  if (rifle) throw new Error(`Rifle "${rifle.id}" refers to missing load "${rifle.loadRef.id}"`);
}
