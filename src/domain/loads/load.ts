import { z } from 'zod';

import type { DragModel } from '../../ballistics';
import { createBoundedSchema, idSchema, nameSchema, timestampSchema } from '../validation/limits';

export const MAX_CUSTOM_LOAD_COUNT = 500;

/** Limits of typed loads. Some factory .17 HMR bullets are lighter. */
export const LOAD_LIMITS = {
  bulletGr: { min: 20, max: 800 },
  bc: { min: 0.05, max: 1.2 },
  mvFps: { min: 800, max: 4500 },
};

export const dragModelSchema = z.enum(['G1', 'G7'], { error: 'must be "G1" or "G7"' });

export const customLoadSchema = z.object({
  id: idSchema,
  label: nameSchema,
  bulletGr: createBoundedSchema(LOAD_LIMITS.bulletGr),
  bc: createBoundedSchema(LOAD_LIMITS.bc),
  dragModel: dragModelSchema,
  mvFps: createBoundedSchema(LOAD_LIMITS.mvFps),
  chronoMvFps: createBoundedSchema(LOAD_LIMITS.mvFps).nullable(),
  createdAt: timestampSchema,
});
export type CustomLoad = z.infer<typeof customLoadSchema>;
export type CustomLoadValues = Omit<CustomLoad, 'id' | 'createdAt'>;

export interface FactoryLoad {
  /** Permanent: stored rifles refer to it. */
  id: string;
  cartridgeId: string;
  maker: string;
  product: string;
  bulletGr: number;
  bc: number;
  dragModel: DragModel;
  mvFps: number;
  testBarrelIn: number | null;
}

export interface Cartridge {
  id: string;
  name: string;
  /** Search terms. An alias does not imply that two cartridges interchange. */
  aliases: string[];
}

export type Load = FactoryLoad | CustomLoad;

export const loadRefSchema = z.object(
  { kind: z.enum(['factory', 'custom'], { error: 'must be "factory" or "custom"' }), id: idSchema },
  { error: 'must name a load' },
);
export type LoadRef = z.infer<typeof loadRefSchema>;

export function isCustomLoad(load: Load): load is CustomLoad {
  return 'label' in load;
}

export function createLoadRef(load: Load): LoadRef {
  return { kind: isCustomLoad(load) ? 'custom' : 'factory', id: load.id };
}

export interface MuzzleVelocity {
  fps: number;
  source: 'rifle' | 'chronograph' | 'published';
}

/** Precedence: the rifle's measured velocity, the load's chronographed, the load's published. */
export function resolveMuzzleVelocity(load: Load, measuredMvFps: number | null): MuzzleVelocity {
  if (measuredMvFps !== null) return { fps: measuredMvFps, source: 'rifle' };
  if (isCustomLoad(load) && load.chronoMvFps !== null) {
    return { fps: load.chronoMvFps, source: 'chronograph' };
  }
  return { fps: load.mvFps, source: 'published' };
}
