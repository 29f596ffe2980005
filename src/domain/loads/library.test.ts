import { z } from 'zod';

import loadSources from '../../../data/load-sources.json';
import { CARTRIDGES, FACTORY_LOADS } from './library';
import { dragModelSchema, LOAD_LIMITS } from './load';
import { createBoundedSchema } from '../validation/limits';

test('every load has valid figures and a known cartridge', () => {
  const loadSchema = z.strictObject({
    id: z.string().min(1).max(200),
    cartridgeId: z.enum(CARTRIDGES.map(({ id }) => id)),
    maker: z.string().min(1),
    product: z.string().min(1),
    bulletGr: z.number().min(15).max(LOAD_LIMITS.bulletGr.max),
    bc: createBoundedSchema(LOAD_LIMITS.bc),
    dragModel: dragModelSchema,
    mvFps: createBoundedSchema(LOAD_LIMITS.mvFps),
    testBarrelIn: z.number().positive().nullable(),
  });
  expect(z.array(loadSchema).safeParse(FACTORY_LOADS).error).toBeUndefined();
});

test('load ids are unique', () => {
  expect(new Set(FACTORY_LOADS.map(({ id }) => id)).size).toBe(FACTORY_LOADS.length);
});

test('every load has a provenance record', () => {
  expect(loadSources.map(({ id }) => id)).toEqual(FACTORY_LOADS.map(({ id }) => id));
});
