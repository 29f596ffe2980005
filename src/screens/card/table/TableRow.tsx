import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Card, CardRow } from '../../../domain/card/buildCard';
import { HOLD_WORDS, type DirectedFigure } from '../../../domain/card/formatCorrection';
import { describeRow, formatRow, OUT_OF_REACH_TEXT } from '../../../domain/card/formatRow';
import { DirectionArrow } from '../../../ui/DirectionArrow';
import { Figure } from '../../../ui/Figure';
import { layout } from '../../../ui/layout';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { colors, MIN_FIGURE_SIZE, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { ARROW_SIZE_RATIO, SECONDARY_MODES, type TableLayout } from './tableLayout';

interface CorrectionFigureProps {
  figure: DirectedFigure;
  size: number;
  directionStyle: 'arrow' | 'word' | 'none';
  isPrimary: boolean;
}

function CorrectionFigure({
  figure,
  size,
  directionStyle,
  isPrimary,
}: CorrectionFigureProps): ReactElement {
  const { text, direction } = figure;
  const color = isPrimary ? 'textPrimary' : 'textSecondary';
  return (
    <View style={[styles.correction, directionStyle === 'word' && styles.baseline]}>
      {direction && directionStyle === 'arrow' && (
        <DirectionArrow direction={direction} size={size * ARROW_SIZE_RATIO} color={color} />
      )}
      <Figure size={size} color={color} isStrong={isPrimary}>
        {text}
      </Figure>
      {direction && directionStyle === 'word' && (
        <Text variant="detail" color={color} allowFontScaling={false} style={styles.note}>
          {HOLD_WORDS[direction]}
        </Text>
      )}
    </View>
  );
}

/** A figure that is coloured and underlined where it is below the hunter's minimum. */
function ImpactFigure({
  text,
  isBelowMinimum,
}: {
  text: string;
  isBelowMinimum?: boolean;
}): ReactElement {
  return (
    <View>
      <Figure color={isBelowMinimum ? 'error' : 'textSecondary'} isStrong={false}>
        {text}
      </Figure>
      {isBelowMinimum && <View style={styles.minimumRule} />}
    </View>
  );
}

interface TableRowProps {
  row: CardRow;
  card: Card;
  tableLayout: TableLayout;
  height: number;
  onPress: () => void;
}

export function TableRow({ row, card, tableLayout, height, onPress }: TableRowProps): ReactElement {
  const { widths, correctionPadding, figureSize, correctionSize, lengthStyle } = tableLayout;
  const text = formatRow(row, card, lengthStyle);
  const mode = card.rifle.correctionMode;
  const isHoldover = mode === 'holdover';
  const impact = row.solution?.impact;

  return (
    <Touchable
      aria-label={describeRow(row, card)}
      onPress={onPress}
      style={[styles.row, { height }]}
    >
      {row.isPointBlank && <View style={styles.pointBlankMark} />}
      <View style={{ width: widths.rangeAndPath, paddingRight: correctionPadding }}>
        <View style={[styles.firstLine, styles.spread]}>
          <Figure size={figureSize}>{text.range}</Figure>
          <Figure size={figureSize}>{text.path}</Figure>
        </View>
        <View style={styles.tags}>
          {text.tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
          {!row.solution && (
            <Text variant="detail" color="error" allowFontScaling={false} style={styles.note}>
              {OUT_OF_REACH_TEXT}
            </Text>
          )}
        </View>
      </View>
      <View style={[styles.column, { width: widths.correction, paddingRight: correctionPadding }]}>
        <View style={styles.firstLine}>
          <CorrectionFigure
            figure={text.elevation[mode]}
            size={correctionSize}
            directionStyle={isHoldover ? 'word' : 'arrow'}
            isPrimary
          />
        </View>
        <CorrectionFigure
          figure={text.elevation[SECONDARY_MODES[mode]]}
          size={MIN_FIGURE_SIZE}
          directionStyle={isHoldover ? 'arrow' : 'none'}
          isPrimary={false}
        />
      </View>
      <View style={[styles.column, { width: widths.wind }]}>
        <View style={styles.firstLine}>
          <Figure size={figureSize}>{text.wind}</Figure>
        </View>
        <Figure color="textMuted" isStrong={false}>
          {text.windDial}
        </Figure>
      </View>
      <View style={[styles.column, { width: widths.velocity }]}>
        <View style={styles.firstLine}>
          <ImpactFigure text={text.velocity} isBelowMinimum={impact?.isBelowMinVelocity} />
        </View>
        <ImpactFigure text={text.energy} isBelowMinimum={impact?.isBelowMinEnergy} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: 0,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  pointBlankMark: {
    position: 'absolute',
    left: 0,
    top: spacing.sm,
    bottom: spacing.sm,
    width: spacing.xs,
    borderTopRightRadius: 2,
    borderBottomRightRadius: 2,
    backgroundColor: colors.textMuted,
  },
  column: { alignItems: 'flex-end' },
  firstLine: { flexDirection: 'row', alignItems: 'center', height: 29 },
  spread: { justifyContent: 'space-between' },
  tags: { flexDirection: 'row', alignItems: 'center', height: 25, gap: 3 },
  correction: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  baseline: { alignItems: 'baseline' },
  note: { fontSize: 13, lineHeight: 16 },
  minimumRule: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.error,
  },
});
