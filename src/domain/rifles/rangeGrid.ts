import { convertLimits } from '../validation/limits';
import type { UnitSystem } from '../units/units';

export const MAX_RANGE_YD = 1500;
export const MAX_ROW_COUNT = 60;
export const RANGE_STEPS = [25, 50, 100] as const;

/** Counts in the display unit, so that a metric card has round rows. */
export interface RangeGrid {
  rangeStart: number;
  rangeStep: (typeof RANGE_STEPS)[number];
  rangeEnd: number;
}

/** `MAX_RANGE_YD` as a whole number in the display unit. */
export function getMaxDisplayRange(units: UnitSystem): number {
  return convertLimits({ min: 0, max: MAX_RANGE_YD }, units.distance, 0).max;
}

/** The end is always a row, also where it is not a whole number of steps from the start. */
export function countGridRows({ rangeStart, rangeStep, rangeEnd }: RangeGrid): number {
  return Math.ceil((rangeEnd - rangeStart) / rangeStep) + 1;
}

/** The ranges of a card's rows, in the display unit, ending at the cap if the grid exceeds it. */
export function listGridRanges(grid: RangeGrid, units: UnitSystem): number[] {
  const rangeEnd = Math.min(grid.rangeEnd, getMaxDisplayRange(units));
  const ranges: number[] = [];
  for (let range = grid.rangeStart; range < rangeEnd; range += grid.rangeStep) ranges.push(range);
  return [...ranges, rangeEnd];
}
