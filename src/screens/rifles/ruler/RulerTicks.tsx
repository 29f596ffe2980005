import type { ScaleLinear } from 'd3-scale';
import { memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import { convertToStored, UNITS } from '../../../domain/units/units';
import { colors, fontFamilies } from '../../../ui/tokens';

const TICKS_WIDTH = 56;

export type RulerUnit = 'inch' | 'millimetre';

/** `lengths` maps the first divisor of a tick's index to the tick's length in dp. */
const GRADUATIONS = {
  inch: {
    ticksPerUnit: 16,
    labelInterval: 16,
    lengths: [
      [16, 32],
      [8, 24],
      [4, 18],
      [2, 13],
      [1, 8],
    ],
  },
  millimetre: {
    ticksPerUnit: 1,
    labelInterval: 10,
    lengths: [
      [10, 28],
      [5, 18],
      [1, 10],
    ],
  },
} as const;

interface RulerTicksProps {
  /** From inches to dp. */
  scale: ScaleLinear<number, number>;
  unit: RulerUnit;
  height: number;
}

/** A true-scale graduation, from 0 at the top. */
export const RulerTicks = memo(function RulerTicks({
  scale,
  unit,
  height,
}: RulerTicksProps): ReactElement {
  const { ticksPerUnit, labelInterval, lengths } = GRADUATIONS[unit];
  const spacingDp = scale(convertToStored(1 / ticksPerUnit, UNITS[unit]));
  const indexes = Array.from({ length: Math.floor(height / spacingDp) + 1 }, (_, index) => index);
  const getLength = (index: number): number =>
    lengths.find(([divisor]) => index % divisor === 0)?.[1] ?? 0;
  return (
    <Svg aria-hidden width={TICKS_WIDTH} height={height}>
      <Path
        d={indexes.map((index) => `M0 ${index * spacingDp}h${getLength(index)}`).join('')}
        stroke={colors.textMuted}
      />
      {indexes
        .filter((index) => index > 0 && index % labelInterval === 0)
        .map((index) => (
          <Text
            key={index}
            x={getLength(index) + 4}
            y={index * spacingDp + 4}
            fill={colors.textMuted}
            fontFamily={fontFamilies.figure}
            fontSize={13}
          >
            {String(index / ticksPerUnit)}
          </Text>
        ))}
    </Svg>
  );
});
