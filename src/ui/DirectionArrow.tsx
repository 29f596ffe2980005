import type { ReactElement } from 'react';
import Svg, { Polygon } from 'react-native-svg';

import type { Direction } from '../domain/card/formatCorrection';
import { colors, type ColorName } from './tokens';

const TRIANGLES: Record<Direction, string> = {
  up: '5,1 10,10 0,10',
  down: '0,1 10,1 5,10',
  left: '1,5 10,0 10,10',
  right: '9,5 0,0 0,10',
};

interface DirectionArrowProps {
  direction: Direction;
  size: number;
  color?: ColorName;
}

export function DirectionArrow({
  direction,
  size,
  color = 'textPrimary',
}: DirectionArrowProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 10 10">
      <Polygon points={TRIANGLES[direction]} fill={colors[color]} />
    </Svg>
  );
}
