import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Card } from '../../domain/card/buildCard';
import type { Correction } from '../../domain/card/correction';
import {
  describeCorrection,
  formatCorrection,
  getCorrectionUnit,
  HOLD_WORDS,
  type Axis,
  type DirectedFigure,
} from '../../domain/card/formatCorrection';
import { correctionModeSchema, type CorrectionMode } from '../../domain/rifles/rifle';
import { DirectionArrow } from '../../ui/DirectionArrow';
import { estimateFigureWidth, Figure, Quantity } from '../../ui/Figure';
import { layout, useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';

const ARROW_SIZE_RATIO = 0.32;
/** Each panel's share of the row. */
const WIDTH_RATIOS: Record<Axis, number> = { elevation: 0.54, windage: 0.46 };
const AXIS_NAMES: Record<Axis, string> = { elevation: 'Elevation', windage: 'Wind' };

function formatDirection({ direction }: DirectedFigure, mode: CorrectionMode): string {
  if (!direction) return '';
  return mode === 'holdover' ? HOLD_WORDS[direction] : direction;
}

interface CorrectionPanelProps {
  card: Card;
  axis: Axis;
  correction: Correction;
}

/** One axis: the figure that the hunter acts on, then the other two ways to say it. */
export function CorrectionPanel({ card, axis, correction }: CorrectionPanelProps): ReactElement {
  const mode = card.rifle.correctionMode;
  const figures = formatCorrection(correction, axis, card);
  const { text, direction } = figures[mode];
  const title = direction
    ? `${mode === 'holdover' ? 'Hold' : 'Dial'} ${formatDirection(figures[mode], mode)}`
    : AXIS_NAMES[axis];

  const rowWidth = useWindowDimensions().width - 2 * spacing.lg - spacing.sm;
  const contentWidth = rowWidth * WIDTH_RATIOS[axis] - 2 * spacing.md - spacing.sm;
  const maxSize = (useIsShortScreen() ? 60 : 104) * (axis === 'elevation' ? 1 : 0.8);
  const widthPerPoint = estimateFigureWidth(text, 100) / 100 + ARROW_SIZE_RATIO;
  const size = Math.floor(Math.min(maxSize, contentWidth / widthPerPoint));

  return (
    <View
      accessible
      aria-label={`${AXIS_NAMES[axis]}: ${describeCorrection(figures, card)}`}
      style={[styles.panel, { flex: WIDTH_RATIOS[axis] }, axis === 'elevation' && styles.raised]}
    >
      <View style={layout.spreadRow}>
        <Text variant="label" color="textPrimary" allowFontScaling={false} style={styles.title}>
          {title.toUpperCase()}
        </Text>
        <Text variant="detail" color="textSecondary" allowFontScaling={false} style={styles.unit}>
          {getCorrectionUnit(mode, card)}
        </Text>
      </View>
      <View style={styles.mainFigure}>
        {direction && <DirectionArrow direction={direction} size={size * ARROW_SIZE_RATIO} />}
        <Figure size={size}>{text}</Figure>
      </View>
      {correctionModeSchema.options
        .filter((otherMode) => otherMode !== mode)
        .map((otherMode) => (
          <Quantity
            key={otherMode}
            color="textSecondary"
            unit={`${getCorrectionUnit(otherMode, card)} ${formatDirection(figures[otherMode], otherMode)}`}
          >
            {figures[otherMode].text}
          </Quantity>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...layout.panel, paddingHorizontal: spacing.md, paddingVertical: 6, overflow: 'hidden' },
  raised: { backgroundColor: colors.surfaceRaised },
  title: { fontSize: 14, letterSpacing: 0.5 },
  unit: { fontSize: 14, lineHeight: 18 },
  mainFigure: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
