import { useMemo, type ReactElement } from 'react';
import { Circle, Line, Polyline, Rect } from 'react-native-svg';

import type { Card } from '../../../domain/card/buildCard';
import { computePathProfile } from '../../../domain/card/pathProfile';
import { colors } from '../../../ui/tokens';
import { formatPolyline, type PathScales } from './pathGeometry';

interface ShapeProps {
  scales: PathScales;
  vitalZoneIn: number;
}

/** The vital zone, with the line of sight through it. */
export function ZoneBand({ scales: { x, y }, vitalZoneIn }: ShapeProps): ReactElement {
  const [left = 0, right = 0] = x.range();
  const top = y(vitalZoneIn / 2);
  return (
    <>
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={y(-vitalZoneIn / 2) - top}
        rx={6}
        fill={colors.surfaceRaised}
      />
      <Line
        x1={left}
        x2={right}
        y1={y(0)}
        y2={y(0)}
        stroke={colors.textMuted}
        strokeOpacity={0.6}
        strokeDasharray="3 4"
      />
    </>
  );
}

interface PathCurveProps extends ShapeProps {
  zero: Pick<Card, 'input' | 'pointBlank'>;
  isDashed?: boolean;
}

/** One zero's path, with a dot where it first leaves the zone. */
export function PathCurve({
  scales,
  vitalZoneIn,
  zero,
  isDashed = false,
}: PathCurveProps): ReactElement {
  const { input, pointBlank } = zero;
  const [, rangeYd = 0] = scales.x.domain();
  const profile = useMemo(() => computePathProfile(input, rangeYd), [input, rangeYd]);
  const color = isDashed ? colors.textMuted : colors.textPrimary;
  const exitPathIn = pointBlank.aboveZone ? vitalZoneIn / 2 : -vitalZoneIn / 2;
  return (
    <>
      <Polyline
        points={formatPolyline(profile, scales)}
        fill="none"
        stroke={color}
        strokeWidth={isDashed ? 2 : 2.5}
        strokeLinecap="round"
        strokeDasharray={isDashed ? '5 6' : undefined}
      />
      {pointBlank.interval && (
        <Circle
          cx={scales.x(pointBlank.farYd)}
          cy={scales.y(exitPathIn)}
          r={5}
          fill={isDashed ? colors.background : color}
          stroke={isDashed ? color : colors.background}
          strokeWidth={2}
        />
      )}
    </>
  );
}
