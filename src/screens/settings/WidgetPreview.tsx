import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import {
  splitWidgetRows,
  WIDGET_EMPTY_TEXT,
  type WidgetCard,
  type WidgetRow,
} from '../../domain/widget/payload';
import { layout } from '../../ui/layout';
import { colors, fontFamilies, spacing } from '../../ui/tokens';

function PreviewRow({ row, isHeading }: { row: WidgetRow; isHeading?: boolean }): ReactElement {
  const style = isHeading ? styles.caption : styles.figure;
  return (
    <View style={styles.row}>
      <Text allowFontScaling={false} style={[style, styles.range]}>
        {row.range}
      </Text>
      <Text allowFontScaling={false} style={[style, styles.path]}>
        {row.path}
      </Text>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[style, styles.correction]}
      >
        {row.correction}
      </Text>
    </View>
  );
}

/** The medium widget, drawn from the same text that the real ones show. */
export function WidgetPreview({ card }: { card: WidgetCard | null }): ReactElement {
  return (
    <View accessible role="img" aria-label="A preview of the widget" style={styles.widget}>
      <View style={layout.baselineRow}>
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.figure, styles.name]}>
          {card?.rifleName ?? WIDGET_EMPTY_TEXT.title}
        </Text>
        {card && (
          <Text allowFontScaling={false} style={styles.caption}>
            PBR <Text style={styles.pointBlank}>{card.pointBlank}</Text> {card.pointBlankUnit}
          </Text>
        )}
      </View>
      {card ? (
        <View style={styles.columns}>
          {splitWidgetRows(card.rows).map((rows, index) => (
            <View key={index} style={layout.fill}>
              <PreviewRow row={card.headings} isHeading />
              {rows.map((row) => (
                <PreviewRow key={row.range} row={row} />
              ))}
            </View>
          ))}
        </View>
      ) : (
        <Text allowFontScaling={false} style={styles.caption}>
          {WIDGET_EMPTY_TEXT.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    ...layout.panel,
    borderRadius: 22,
    backgroundColor: colors.background,
    padding: spacing.md,
    gap: spacing.xs,
  },
  columns: { flexDirection: 'row', gap: spacing.lg },
  row: { flexDirection: 'row' },
  name: { flex: 1, fontSize: 17 },
  pointBlank: { fontFamily: fontFamilies.figureStrong, fontSize: 26, color: colors.textPrimary },
  caption: { fontFamily: fontFamilies.figure, fontSize: 13, color: colors.textMuted },
  figure: {
    fontFamily: fontFamilies.figureStrong,
    fontSize: 16,
    lineHeight: 24,
    fontVariant: ['tabular-nums'],
    color: colors.textPrimary,
  },
  range: { flex: 3 },
  path: { flex: 3, textAlign: 'right' },
  correction: { flex: 4, textAlign: 'right' },
});
