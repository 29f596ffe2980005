import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { Card } from '../../../domain/card/buildCard';
import type { ProfilePoint } from '../../../domain/card/pathProfile';
import type { PointBlank } from '../../../domain/card/pointBlank';
import { convertToStored } from '../../../domain/units/units';

/** How far a picture extends beyond the last point of interest, as a ratio. */
const RANGE_MARGIN = 1.16;

export interface PlotArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PathScales {
  /** From yards. */
  x: ScaleLinear<number, number>;
  /** From inches. */
  y: ScaleLinear<number, number>;
}

/** The range that shows every interval of `pointBlanks`, and the zero. */
export function getPlotRangeYd({ rifle, units }: Card, pointBlanks: PointBlank[]): number {
  const limitsYd = pointBlanks.map(({ farYd, aboveZone }) =>
    aboveZone ? convertToStored(aboveZone.far, units.distance) : farYd,
  );
  return Math.max(rifle.zeroRangeYd, ...limitsYd) * RANGE_MARGIN;
}

/** Scales that fit the zone, the muzzle, the apex, and a fall of one more radius below the zone. */
export function createPathScales(
  { rifle, pointBlank }: Card,
  rangeYd: number,
  area: PlotArea,
): PathScales {
  const radiusIn = rifle.vitalZoneIn / 2;
  const topIn = Math.max(radiusIn, pointBlank.maxOrdinateIn ?? 0) * 1.12;
  const bottomIn = Math.min(-2.2 * radiusIn, -1.1 * rifle.sightHeightIn, 1.3 * rifle.zeroOffsetIn);
  return {
    x: scaleLinear([0, rangeYd], [area.left, area.right]),
    y: scaleLinear([bottomIn, topIn], [area.bottom, area.top]),
  };
}

/** SVG polyline points, cut where the path leaves the bottom of the plot. */
export function formatPolyline(profile: readonly ProfilePoint[], { x, y }: PathScales): string {
  const [bottomIn = 0] = y.domain();
  const points: ProfilePoint[] = [];
  for (const point of profile) {
    const previous = points.at(-1);
    if (point.pathIn >= bottomIn) {
      points.push(point);
    } else if (previous) {
      const rangeYd = scaleLinear(
        [previous.pathIn, point.pathIn],
        [previous.rangeYd, point.rangeYd],
      )(bottomIn);
      points.push({ rangeYd, pathIn: bottomIn });
      break;
    }
  }
  return points
    .map(({ rangeYd, pathIn }) => `${x(rangeYd).toFixed(1)},${y(pathIn).toFixed(1)}`)
    .join(' ');
}
