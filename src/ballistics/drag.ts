import dragTables from './drag-tables.json';
import type { DragModel } from './types';

/** Every Mach number in the standard tables is a multiple of this, so resampling is exact. */
export const MACH_STEP = 0.025;

/** Above the fastest valid input: 4500 fps at −60 °F is Mach 4.6. */
const MAX_MACH = 5;

function resampleDragTable(table: number[][]): number[] {
  const points = table as [mach: number, dragCoefficient: number][];
  return Array.from({ length: MAX_MACH / MACH_STEP + 1 }, (_, index) => {
    const mach = Math.min(index * MACH_STEP, MAX_MACH);
    const upperIndex = Math.max(
      1,
      points.findIndex(([pointMach]) => pointMach >= mach),
    );
    const [lowerMach, lowerCd] = points[upperIndex - 1]!;
    const [upperMach, upperCd] = points[upperIndex]!;
    return lowerCd + ((upperCd - lowerCd) * (mach - lowerMach)) / (upperMach - lowerMach);
  });
}

/**
 * Drag coefficient at each multiple of `MACH_STEP`, so that a lookup needs no search.
 * Source: US Army Ballistic Research Laboratory, as distributed by JBM Ballistics.
 */
export const DRAG_COEFFICIENTS: Record<DragModel, readonly number[]> = {
  G1: resampleDragTable(dragTables.G1),
  G7: resampleDragTable(dragTables.G7),
};
