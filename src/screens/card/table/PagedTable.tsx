import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Card } from '../../../domain/card/buildCard';
import { formatAccuracyNote } from '../../../domain/card/formatSummary';
import { useServices, useSnapshot } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { TableHeadings } from './TableHeadings';
import { computeTableLayout, HEADING_HEIGHT, MAX_ROW_HEIGHT, MIN_ROW_HEIGHT } from './tableLayout';
import { TableRow } from './TableRow';

const MIN_PAGE_SIZE = 2;
/** Used until the first layout reports the table's height. */
const INITIAL_PAGE_SIZE = 7;

function AtmosphereFooter({ card }: { card: Card }): ReactElement {
  const navigation = useNavigation();
  const conditionsLabel = useSnapshot((snapshot) => snapshot.conditionsLabel);
  return (
    <Touchable
      accessibilityHint="Opens the conditions"
      onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
      style={styles.atmosphere}
    >
      <Text variant="detail" color="textSecondary" style={styles.footnote}>
        {conditionsLabel}
      </Text>
      <Text variant="detail" style={styles.footnote}>
        {formatAccuracyNote(card.units)}
      </Text>
    </Touchable>
  );
}

/** The whole rows that fit, with buttons that page through the rest. */
export function PagedTable({ card }: { card: Card }): ReactElement {
  const navigation = useNavigation();
  const { system } = useServices();
  const { width } = useWindowDimensions();
  const [rowsHeight, setRowsHeight] = useState(INITIAL_PAGE_SIZE * MIN_ROW_HEIGHT);
  // Another rifle, or another grid, starts on its first page.
  const gridKey = `${card.rifle.id} ${card.rifle.rangeStart} ${card.rifle.rangeStep}`;
  const [position, setPosition] = useState({ gridKey, index: 0 });
  if (position.gridKey !== gridKey) setPosition({ gridKey, index: 0 });

  const pageSize = Math.max(MIN_PAGE_SIZE, Math.floor(rowsHeight / MIN_ROW_HEIGHT));
  const rowHeight = Math.min(MAX_ROW_HEIGHT, rowsHeight / Math.min(pageSize, card.rows.length));
  // The last page is filled from the end, so that it never holds a lone row.
  const lastStartIndex = Math.max(0, card.rows.length - pageSize);
  const startIndex = Math.min(position.index, lastStartIndex);
  const rows = card.rows.slice(startIndex, startIndex + pageSize);
  const tableLayout = computeTableLayout(rows, card, width - 2 * spacing.lg);
  const { widths } = tableLayout;

  function turnPage(pageDelta: number): void {
    system.triggerHaptic();
    const pageIndex = Math.max(0, Math.ceil(startIndex / pageSize) + pageDelta);
    setPosition({ gridKey, index: pageIndex * pageSize });
  }

  return (
    <>
      <View
        style={styles.table}
        onLayout={({ nativeEvent }) => setRowsHeight(nativeEvent.layout.height - HEADING_HEIGHT)}
      >
        {/* Out of the flow, so that the rows do not affect the height that they are fitted to. */}
        <View style={StyleSheet.absoluteFill}>
          <View
            style={[
              styles.highlight,
              {
                left: spacing.lg + widths.rangeAndPath,
                width: widths.correction,
                height: HEADING_HEIGHT + rows.length * rowHeight,
              },
            ]}
          />
          <TableHeadings card={card} tableLayout={tableLayout} />
          {rows.map((row, index) => (
            // Keyed by position, so that paging updates the rows in place.
            <TableRow
              key={index}
              row={row}
              card={card}
              tableLayout={tableLayout}
              height={rowHeight}
              onPress={() => navigation.navigate('Shot', { range: row.range })}
            />
          ))}
        </View>
      </View>
      <View style={styles.footer}>
        <AtmosphereFooter card={card} />
        {lastStartIndex > 0 && (
          <View style={styles.pager}>
            <Button
              label="Nearer"
              isCompact
              disabled={startIndex === 0}
              onPress={() => turnPage(-1)}
              style={styles.pageButton}
            />
            <Button
              label="Farther"
              isCompact
              disabled={startIndex === lastStartIndex}
              onPress={() => turnPage(1)}
              style={styles.pageButton}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  table: {
    flexGrow: 1,
    minHeight: HEADING_HEIGHT + MIN_PAGE_SIZE * MIN_ROW_HEIGHT,
    overflow: 'hidden',
  },
  highlight: {
    position: 'absolute',
    top: 0,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  footer: { ...layout.row, paddingHorizontal: spacing.lg, paddingVertical: 6 },
  atmosphere: {
    flexBasis: 180,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
  },
  footnote: { fontSize: 13, lineHeight: 16 },
  pager: { ...layout.row, flexGrow: 1, gap: 6 },
  pageButton: { flexGrow: 1, paddingHorizontal: 6 },
});
