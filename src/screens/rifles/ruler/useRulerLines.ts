import type { ScaleLinear } from 'd3-scale';
import { useMemo, useState } from 'react';

import { clampToLimits } from '../../../domain/validation/limits';
import { HANDLE_SIZE } from './DraggableLine';

export type LineName = 'scope' | 'bolt';

/** Inches from the top of the canvas. */
type LinePositions = Record<LineName, number>;

type MoveLine = (name: LineName, getPositionIn: (currentIn: number) => number) => void;

/**
 * Two lines that start `initialGapIn` apart around the middle. They stay a handle's height apart,
 * so they never cross and neither handle covers the other.
 */
export function useRulerLines(
  scale: ScaleLinear<number, number>,
  canvasHeight: number,
  initialGapIn: number,
): [LinePositions, MoveLine] {
  const topIn = scale.invert(HANDLE_SIZE / 2);
  const bottomIn = scale.invert(canvasHeight - HANDLE_SIZE / 2);
  const minGapIn = scale.invert(HANDLE_SIZE);

  const [positions, setPositions] = useState<LinePositions>(() => {
    const gapIn = clampToLimits(initialGapIn, { min: minGapIn, max: bottomIn - topIn });
    const middleIn = (topIn + bottomIn) / 2;
    return { scope: middleIn - gapIn / 2, bolt: middleIn + gapIn / 2 };
  });

  const moveLine = useMemo(
    (): MoveLine => (name, getPositionIn) =>
      setPositions((current) => {
        const limits =
          name === 'scope'
            ? { min: topIn, max: current.bolt - minGapIn }
            : { min: current.scope + minGapIn, max: bottomIn };
        return { ...current, [name]: clampToLimits(getPositionIn(current[name]), limits) };
      }),
    [bottomIn, minGapIn, topIn],
  );
  return [positions, moveLine];
}
