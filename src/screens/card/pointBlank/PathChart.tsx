import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';

import type { Card } from '../../../domain/card/buildCard';
import { formatQuantity, formatValue } from '../../../domain/units/format';
import { convertToDisplay, convertToStored } from '../../../domain/units/units';
import { colors, fontFamilies } from '../../../ui/tokens';
import { createPathScales, getPlotRangeYd } from './pathGeometry';
import { PathCurve, ZoneBand } from './PathShapes';

const MARGINS = { left: 52, top: 8, right: 2, bottom: 24 };
const LABEL_PROPS = { fill: colors.textMuted, fontFamily: fontFamilies.figure, fontSize: 14 };
/** The height that a label of the y axis needs. */
const LABEL_HEIGHT = 16;

interface ChartProps {
  card: Card;
  width: number;
  height: number;
}

/** The actual path through the zone, without axes. */
export function PathThumbnail({ card, width, height }: ChartProps): ReactElement {
  const area = { left: 1, top: 4, right: width, bottom: height - 2 };
  const scales = createPathScales(card, getPlotRangeYd(card, [card.pointBlank]), area);
  const { vitalZoneIn } = card.rifle;
  return (
    <Svg aria-hidden width={width} height={height}>
      <ZoneBand scales={scales} vitalZoneIn={vitalZoneIn} />
      <PathCurve scales={scales} vitalZoneIn={vitalZoneIn} zero={card} />
    </Svg>
  );
}

/** The paths of the actual and the recommended zero. */
export function PathChart({ card, width, height }: ChartProps): ReactElement {
  const { units, recommendedZero } = card;
  const { vitalZoneIn } = card.rifle;
  const area = { ...MARGINS, right: width - MARGINS.right, bottom: height - MARGINS.bottom };
  const rangeYd = getPlotRangeYd(card, [card.pointBlank, (recommendedZero ?? card).pointBlank]);
  const scales = createPathScales(card, rangeYd, area);
  const { x, y } = scales;
  // A tick near the right edge would have its label clipped.
  const rangeTicks = x
    .copy()
    .domain([0, convertToDisplay(rangeYd, units.distance) * 0.92])
    .ticks(4);
  const radiusIn = vitalZoneIn / 2;
  const pathLabels = [
    { pathIn: radiusIn, text: `+${formatQuantity(radiusIn, units.length, 1)}` },
    { pathIn: 0, text: y(0) - y(radiusIn) < LABEL_HEIGHT ? '' : '0' },
    {
      pathIn: -radiusIn,
      text:
        y(-radiusIn) - y(radiusIn) < LABEL_HEIGHT ? '' : formatValue(-radiusIn, units.length, 1),
    },
  ];

  return (
    <View
      accessible
      role="img"
      aria-label="The bullet’s path through the vital zone, for your zero and for the best zero"
    >
      <Svg width={width} height={height}>
        <ZoneBand scales={scales} vitalZoneIn={vitalZoneIn} />
        {rangeTicks.map((range, index) => {
          const tickX = x(convertToStored(range, units.distance));
          const isLast = index === rangeTicks.length - 1;
          return (
            <G key={range}>
              <Line x1={tickX} x2={tickX} y1={area.top} y2={area.bottom} stroke={colors.outline} />
              <Text {...LABEL_PROPS} x={tickX} y={height - 4} textAnchor="middle">
                {isLast ? `${range} ${units.distance.symbol}` : String(range)}
              </Text>
            </G>
          );
        })}
        {pathLabels.map(({ pathIn, text }) => (
          <Text key={pathIn} {...LABEL_PROPS} x={area.left - 6} y={y(pathIn) + 5} textAnchor="end">
            {text}
          </Text>
        ))}
        {recommendedZero && (
          <PathCurve scales={scales} vitalZoneIn={vitalZoneIn} zero={recommendedZero} isDashed />
        )}
        <PathCurve scales={scales} vitalZoneIn={vitalZoneIn} zero={card} />
      </Svg>
    </View>
  );
}
