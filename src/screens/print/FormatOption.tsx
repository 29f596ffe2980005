import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { PrintFormat } from '../../domain/print/document';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** Sketches on a 68 × 88 sheet. */
const SKETCHES: Record<PrintFormat, string> = {
  stockCard:
    'M21 14h26v39H21zM25 20h12M25 28h18M25 34h18M25 40h18M25 46h18M14 14h4M50 14h4M14 53h4M50 53h4M21 7v4M47 7v4M21 56v4M47 56v4M21 71v4h26v-4',
  fullPage: 'M9 12h26M9 18h40M9 29h50M9 37h50M9 45h50M9 53h50M9 61h50M9 69h50M9 77h50M47 29v48',
};

interface FormatOptionProps {
  format: PrintFormat;
  title: string;
  description: string;
  isSelected: boolean;
  onSelect: (format: PrintFormat) => void;
}

export function FormatOption({
  format,
  title,
  description,
  isSelected,
  onSelect,
}: FormatOptionProps): ReactElement {
  const color = isSelected ? 'textPrimary' : 'textMuted';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}. ${description}`}
      onPress={() => onSelect(format)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Svg aria-hidden width={68} height={88}>
        <Rect
          x={1}
          y={1}
          width={66}
          height={86}
          rx={4}
          fill={colors.background}
          stroke={colors.outline}
          strokeWidth={2}
        />
        <Path d={SKETCHES[format]} fill="none" stroke={colors[color]} strokeWidth={1.5} />
      </Svg>
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail">{description}</Text>
      </View>
      <Icon name={isSelected ? 'check-circle' : 'circle-outline'} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { ...layout.panel, ...layout.row, gap: spacing.md, padding: spacing.md },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.surfaceRaised },
});
