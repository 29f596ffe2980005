import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '../../ui/Figure';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';

interface Column {
  title: string;
  /** Drawn before the title, such as a chart's line style. */
  marker?: ReactNode;
}

export interface ComparisonRow {
  label: string;
  values: [string, string];
}

interface ComparisonTableProps {
  columns: [Column, Column];
  rows: ComparisonRow[];
  /** Index of the column drawn in the primary colour. */
  emphasizedIndex: 0 | 1;
}

export function ComparisonTable({
  columns,
  rows,
  emphasizedIndex,
}: ComparisonTableProps): ReactElement {
  return (
    <View>
      <View aria-hidden style={styles.headings}>
        {columns.map(({ title, marker }, index) => (
          <View key={title} style={styles.cell}>
            {marker}
            <Text
              variant="label"
              color={index === emphasizedIndex ? 'textPrimary' : 'textMuted'}
              allowFontScaling={false}
            >
              {title.toUpperCase()}
            </Text>
          </View>
        ))}
      </View>
      {rows.map(({ label, values }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${columns[0].title} ${values[0]}, ${columns[1].title} ${values[1]}`}
          style={styles.row}
        >
          <Text variant="detail" color="textSecondary" style={layout.fill}>
            {label}
          </Text>
          {values.map((value, index) => (
            <View key={index} style={styles.cell}>
              <Figure
                size={value.length > 6 ? 22 : 26}
                color={index === emphasizedIndex ? 'textPrimary' : 'textMuted'}
              >
                {value}
              </Figure>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  cell: { ...layout.row, gap: spacing.xs, width: 92, justifyContent: 'flex-end' },
});
