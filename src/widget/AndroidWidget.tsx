import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import {
  splitWidgetRows,
  WIDGET_EMPTY_TEXT,
  type WidgetCard,
  type WidgetRow,
} from '../domain/widget/payload';
import { colors, fontFamilies } from '../ui/tokens';
import identity from './identity.json';

// The library calls these components as plain functions: they cannot use hooks or return fragments.

// Dp.
const PADDING = 10;
const COLUMN_GAP = 18;
const CAPTION_SIZE = 12;
/** From this height, the rows stand in one column above the load and the atmosphere. */
const TALL_HEIGHT = 230;
const LINE_HEIGHT_RATIO = 1.25;
const CELL_GAP_EM = 0.35;
/** A heading's size, relative to the figures', up to `CAPTION_SIZE`. */
const HEADING_SIZE_RATIO = 0.8;

const CELL_KEYS = ['range', 'path', 'correction'] as const;

/** An upper bound. The arrows come from a system font, in which they are a full em wide. */
function estimateWidthEm(text: string): number {
  const getGlyphWidthEm = (glyph: string): number =>
    '▲▼'.includes(glyph) ? 1 : '. il'.includes(glyph) ? 0.28 : 0.53;
  return [...text].reduce((sum, glyph) => sum + getGlyphWidthEm(glyph), 0);
}

interface LineProps {
  text: string;
  size: number;
  isStrong?: boolean;
  style?: TextWidgetStyle;
}

function Line({ text, size, isStrong = false, style }: LineProps): ReactElement {
  const color = isStrong ? colors.textPrimary : colors.textMuted;
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: fontFamilies.figureStrong, fontSize: size, color, ...style }}
    />
  );
}

interface TableProps {
  card: WidgetCard;
  columns: WidgetRow[][];
  width: number;
  height: number;
}

/** `TextWidget` has no tabular numerals, so each cell is right-aligned in a width that fits its longest text. */
function Table({ card, columns, width, height }: TableProps): ReactElement {
  const columnWidth = (width - COLUMN_GAP * (columns.length - 1)) / columns.length;
  const cellWidthsEm = CELL_KEYS.map(
    (key) =>
      CELL_GAP_EM +
      Math.max(
        estimateWidthEm(card.headings[key]) * HEADING_SIZE_RATIO,
        ...columns.flat().map((row) => estimateWidthEm(row[key])),
      ),
  );
  const rowWidthEm = cellWidthsEm.reduce((sum, widthEm) => sum + widthEm);
  const rowCount = Math.max(3, ...columns.map((rows) => rows.length));
  const rowHeight = (height - CAPTION_SIZE * LINE_HEIGHT_RATIO) / rowCount;
  const figureSize = Math.floor(
    Math.min(34, rowHeight / LINE_HEIGHT_RATIO, columnWidth / rowWidthEm),
  );

  const renderRow = (row: WidgetRow, isHeading: boolean): ReactElement => (
    <FlexWidget
      key={row.range}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        ...(!isHeading && { height: Math.floor(rowHeight) }),
      }}
    >
      {CELL_KEYS.map((key, index) => (
        <Line
          key={key}
          text={row[key]}
          size={isHeading ? Math.min(CAPTION_SIZE, figureSize * HEADING_SIZE_RATIO) : figureSize}
          isStrong={!isHeading && key !== 'path'}
          style={{
            width: Math.floor((columnWidth * cellWidthsEm[index]!) / rowWidthEm),
            textAlign: key === 'range' ? 'left' : 'right',
          }}
        />
      ))}
    </FlexWidget>
  );
  return (
    <FlexWidget style={{ flexDirection: 'row', height }}>
      {columns.map((rows, index) => (
        <FlexWidget key={index} style={{ marginLeft: index === 0 ? 0 : COLUMN_GAP }}>
          {renderRow(card.headings, true)}
          {rows.map((row) => renderRow(row, false))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

function CardContent({ card, width, height }: Omit<TableProps, 'columns'>): ReactElement {
  const isTall = height + 2 * PADDING >= TALL_HEIGHT;
  const pointBlankSize = isTall ? 28 : 20;
  const footerLines = isTall ? [card.loadText, card.conditionsText] : [];
  const textHeight = (pointBlankSize + footerLines.length * CAPTION_SIZE) * LINE_HEIGHT_RATIO;
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
        <FlexWidget style={{ flex: 1, width: 0 }}>
          <Line text={card.rifleName} size={16} isStrong />
        </FlexWidget>
        <Line text="PBR" size={CAPTION_SIZE} style={{ marginHorizontal: 4 }} />
        <Line text={card.pointBlank} size={pointBlankSize} isStrong />
        <Line text={card.pointBlankUnit} size={CAPTION_SIZE} style={{ marginLeft: 4 }} />
      </FlexWidget>
      <Table
        card={card}
        columns={isTall ? [card.rows] : splitWidgetRows(card.rows)}
        width={width}
        height={Math.floor(height - textHeight)}
      />
      {footerLines.map((text) => (
        <Line key={text} text={text} size={CAPTION_SIZE} />
      ))}
    </FlexWidget>
  );
}

interface AndroidWidgetProps {
  card: WidgetCard | undefined;
  /** The widget's size in dp. */
  width: number;
  height: number;
}

/** The library draws a bitmap, so a screen reader gets the card as one label. */
function describeCard(card: WidgetCard): string {
  const { headings } = card;
  const rowTexts = card.rows.map(
    (row) => `${row.range} ${headings.range}: ${row.correction} ${headings.correction}`,
  );
  return [
    `${card.rifleName}, point-blank range ${card.pointBlank} ${card.pointBlankUnit}`,
    ...rowTexts,
  ].join('. ');
}

export function AndroidWidget({ card, width, height }: AndroidWidgetProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: identity.url }}
      accessibilityLabel={card ? describeCard(card) : WIDGET_EMPTY_TEXT.title}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: PADDING,
        borderRadius: 20,
        backgroundColor: colors.background,
      }}
    >
      {card ? (
        <CardContent card={card} width={width - 2 * PADDING} height={height - 2 * PADDING} />
      ) : (
        <FlexWidget style={{ paddingHorizontal: 6 }}>
          <Line text={WIDGET_EMPTY_TEXT.title} size={22} isStrong />
          <Line text={WIDGET_EMPTY_TEXT.message} size={16} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
