import * as fc from 'fast-check';

import { FACTORY_LOADS } from '../src/domain/loads/library';
import { LOAD_LIMITS } from '../src/domain/loads/load';
import { RIFLE_LIMITS } from '../src/domain/rifles/rifle';
import {
  createCustomLoad,
  createManualConditions,
  createRifle,
  createUserData,
} from './fakes/records';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

const GRID_SIZE = 1_000_000;

/** Uniform over [min, max]. `fc.double` is uniform over bit patterns, so it clusters near 0. */
export function createRealArbitrary(min, max) {
  return fc
    .integer({ min: 0, max: GRID_SIZE })
    .map((index) => Math.min(max, min + ((max - min) * index) / GRID_SIZE));
}

const createLimitedArbitrary = ({ min, max }) => createRealArbitrary(min, max);
const nameArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 20 });

export const customLoadArbitrary = fc.record(
  {
    label: nameArbitrary,
    bulletGr: createLimitedArbitrary(LOAD_LIMITS.bulletGr),
    bc: createLimitedArbitrary(LOAD_LIMITS.bc),
    dragModel: fc.constantFrom('G1', 'G7'),
    mvFps: createLimitedArbitrary(LOAD_LIMITS.mvFps),
    chronoMvFps: fc.option(createLimitedArbitrary(LOAD_LIMITS.mvFps)),
  },
  { noNullPrototype: true },
);

const loadRefArbitrary = fc.oneof(
  fc
    .nat(FACTORY_LOADS.length - 1)
    .map((index) => ({ kind: 'factory', id: FACTORY_LOADS[index].id })),
  fc.constantFrom('load-0', 'load-1').map((id) => ({ kind: 'custom', id })),
);

/** Refers to a factory load, or to custom load "load-0" or "load-1". */
export const rifleValuesArbitrary = fc.record(
  {
    name: nameArbitrary,
    loadRef: loadRefArbitrary,
    measuredMvFps: fc.option(createLimitedArbitrary(LOAD_LIMITS.mvFps), { freq: 2 }),
    sightHeightIn: createLimitedArbitrary(RIFLE_LIMITS.sightHeightIn),
    dialUnit: fc.constantFrom('MOA', 'MRAD'),
    clickValue: createRealArbitrary(0.05, 0.2),
    correctionMode: fc.constantFrom('clicks', 'dial', 'holdover'),
    zeroRangeYd: createLimitedArbitrary(RIFLE_LIMITS.zeroRangeYd),
    zeroOffsetIn: createLimitedArbitrary(RIFLE_LIMITS.zeroOffsetIn),
    zeroConditions: fc.option(
      createRealArbitrary(-60, 130).map((tempF) => ({
        tempF,
        pressureInHg: 28,
        humidityPct: 50,
        altitudeFt: 1800,
      })),
    ),
    vitalZoneIn: createLimitedArbitrary(RIFLE_LIMITS.vitalZoneIn),
    rangeStart: fc.integer({ min: 25, max: 200 }),
    rangeStep: fc.constantFrom(25, 50, 100),
    rangeEnd: fc.integer({ min: 201, max: 1500 }),
    minVelocityFps: fc.option(createLimitedArbitrary(RIFLE_LIMITS.minVelocityFps)),
    minEnergyFtLb: fc.option(createLimitedArbitrary(RIFLE_LIMITS.minEnergyFtLb)),
    twistIn: fc.option(createLimitedArbitrary(RIFLE_LIMITS.twistIn)),
  },
  { noNullPrototype: true },
);

export const userDataArbitrary = fc
  .record({
    rifles: fc.array(rifleValuesArbitrary, { minLength: 1, maxLength: 3 }),
    customLoads: fc.array(customLoadArbitrary, { minLength: 2, maxLength: 2 }),
    settings: fc.record({
      distanceUnit: fc.constantFrom('yd', 'm'),
      manualConditions: fc.option(
        createRealArbitrary(-1500, 15_000).map((altitudeFt) => ({
          ...createManualConditions(),
          altitudeFt,
        })),
      ),
    }),
  })
  .map(({ rifles, customLoads, settings }) =>
    createUserData({
      rifles: rifles.map((values, index) =>
        createRifle({ ...values, id: `rifle-${index}`, isActive: index === 0 }),
      ),
      customLoads: customLoads.map((values, index) =>
        createCustomLoad({ ...values, id: `load-${index}` }),
      ),
      settings,
    }),
  );
