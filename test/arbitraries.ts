import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

const GRID_SIZE = 1_000_000;

/** Uniform over [min, max]. `fc.double` is uniform over bit patterns, so it clusters near 0. */
export function createRealArbitrary(min, max) {
  return fc
    .integer({ min: 0, max: GRID_SIZE })
    .map((index) => Math.min(max, min + ((max - min) * index) / GRID_SIZE));
}
