import type { Card, CardRow } from '../../../domain/card/buildCard';
import type { LengthStyle } from '../../../domain/card/formatCorrection';
import { formatRow, type RowText } from '../../../domain/card/formatRow';
import type { CorrectionMode } from '../../../domain/rifles/rifle';
import { estimateFigureWidth } from '../../../ui/Figure';
import { MIN_FIGURE_SIZE } from '../../../ui/tokens';

export const HEADING_HEIGHT = 38;
export const MIN_ROW_HEIGHT = 56;
export const MAX_ROW_HEIGHT = 76;
export const ARROW_SIZE_RATIO = 0.42;

/** The figure below the highlighted one. */
export const SECONDARY_MODES: Record<CorrectionMode, CorrectionMode> = {
  clicks: 'dial',
  dial: 'clicks',
  holdover: 'clicks',
};

interface TypeStep {
  figureSize: number;
  correctionSize: number;
  lengthStyle: LengthStyle;
}

const SMALLEST_STEP: TypeStep = {
  figureSize: MIN_FIGURE_SIZE,
  correctionSize: MIN_FIGURE_SIZE,
  lengthStyle: 'compact',
};

/** From the most to the least legible. A page takes the first that fits. */
const TYPE_STEPS: TypeStep[] = [
  { figureSize: 28, correctionSize: 32, lengthStyle: 'normal' },
  { figureSize: 26, correctionSize: 30, lengthStyle: 'normal' },
  { figureSize: 26, correctionSize: 30, lengthStyle: 'compact' },
  { figureSize: 24, correctionSize: 26, lengthStyle: 'compact' },
];

/** What the headings and two row tags need. */
const MIN_WIDTHS = { rangeAndPath: 124, correction: 56, wind: 56, velocity: 46 };
const RANGE_PATH_GAP = 12;
/** Extra space that keeps the wind and the velocity from reading as one number. */
const VELOCITY_GAP = 5;
const HOLD_WORD_WIDTH = 27;
/** Spare width per gap. There are five: three between the columns and two inside the highlighted one. */
const MIN_GAP = 4;
const GAP_COUNT = 5;

type ColumnWidths = typeof MIN_WIDTHS;

export interface TableLayout extends TypeStep {
  widths: ColumnWidths;
  /** Padding on each side of the highlighted column, included in its width. */
  correctionPadding: number;
}

function measureColumns(
  texts: RowText[],
  mode: CorrectionMode,
  { figureSize, correctionSize }: TypeStep,
): ColumnWidths {
  const measureWidest = (size: number, getText: (text: RowText) => string): number =>
    Math.max(...texts.map((text) => estimateFigureWidth(getText(text), size)));
  const directionWidth =
    mode === 'holdover' ? HOLD_WORD_WIDTH : correctionSize * ARROW_SIZE_RATIO + 2;
  const secondaryArrowWidth = mode === 'holdover' ? MIN_FIGURE_SIZE * ARROW_SIZE_RATIO + 2 : 0;
  return {
    rangeAndPath: Math.max(
      MIN_WIDTHS.rangeAndPath,
      measureWidest(figureSize, (text) => text.range) +
        RANGE_PATH_GAP +
        measureWidest(figureSize, (text) => text.path),
    ),
    correction: Math.max(
      MIN_WIDTHS.correction,
      measureWidest(correctionSize, (text) => text.elevation[mode].text) + directionWidth,
      measureWidest(MIN_FIGURE_SIZE, (text) => text.elevation[SECONDARY_MODES[mode]].text) +
        secondaryArrowWidth,
    ),
    wind: Math.max(
      MIN_WIDTHS.wind,
      measureWidest(figureSize, (text) => text.wind),
      measureWidest(MIN_FIGURE_SIZE, (text) => text.windDial),
    ),
    velocity:
      VELOCITY_GAP +
      Math.max(
        MIN_WIDTHS.velocity,
        measureWidest(MIN_FIGURE_SIZE, (text) => text.energy),
      ),
  };
}

function layOutStep(
  rows: CardRow[],
  card: Card,
  tableWidth: number,
  step: TypeStep,
): TableLayout & { gap: number } {
  const texts = rows.map((row) => formatRow(row, card, step.lengthStyle));
  const { rangeAndPath, correction, wind, velocity } = measureColumns(
    texts,
    card.rifle.correctionMode,
    step,
  );
  const gap = Math.max(0, (tableWidth - rangeAndPath - correction - wind - velocity) / GAP_COUNT);
  return {
    ...step,
    gap,
    correctionPadding: gap,
    widths: {
      rangeAndPath: rangeAndPath + gap,
      correction: correction + 2 * gap,
      wind: wind + gap,
      velocity: velocity + gap,
    },
  };
}

/** The largest type in which every figure of one page fits `tableWidth`, with its column widths. */
export function computeTableLayout(rows: CardRow[], card: Card, tableWidth: number): TableLayout {
  for (const step of TYPE_STEPS) {
    const tableLayout = layOutStep(rows, card, tableWidth, step);
    if (tableLayout.gap >= MIN_GAP) return tableLayout;
  }
  return layOutStep(rows, card, tableWidth, SMALLEST_STEP);
}
