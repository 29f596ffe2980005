import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';
import { colors, fontFamilies, MIN_FIGURE_SIZE, type ColorName } from './tokens';

/** From this size, a strong figure is bold. */
const LARGE_FIGURE_SIZE = 30;

// Advance widths of Barlow Semi Condensed with tabular numerals, in em.
const DIGIT_WIDTH_EM = 0.52;
const POINT_WIDTH_EM = 0.25;

/** The width of a figure's text, known before layout. */
export function estimateFigureWidth(text: string, size: number): number {
  const widthEm = [...text].reduce(
    (sum, glyph) => sum + (glyph === '.' ? POINT_WIDTH_EM : DIGIT_WIDTH_EM),
    0,
  );
  return Math.ceil(widthEm * size);
}

interface FigureProps {
  children: string;
  size?: number;
  color?: ColorName;
  isStrong?: boolean;
}

/** A number in tabular numerals. It is already large, so the system text size does not scale it. */
export function Figure({
  children,
  size = MIN_FIGURE_SIZE,
  color = 'textPrimary',
  isStrong = true,
}: FigureProps): ReactElement {
  // The explicit height stops a shorter parent from clamping the text, which clips it on a phone.
  const lineHeight = Math.ceil(size * 1.1);
  const strongFamily =
    size >= LARGE_FIGURE_SIZE ? fontFamilies.figureLarge : fontFamilies.figureStrong;
  const fontFamily = isStrong ? strongFamily : fontFamilies.figure;
  return (
    <NativeText
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.figure,
        { fontFamily, fontSize: size, lineHeight, height: lineHeight, color: colors[color] },
      ]}
    >
      {children}
    </NativeText>
  );
}

/** A figure followed by its unit. */
export function Quantity({ unit, ...figureProps }: FigureProps & { unit: string }): ReactElement {
  return (
    <View style={layout.baselineRow}>
      <Figure {...figureProps} />
      <Text
        variant="detail"
        color={figureProps.color === 'error' ? 'error' : 'textSecondary'}
        maxFontSizeMultiplier={1.15}
      >
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 0, fontVariant: ['tabular-nums'], includeFontPadding: false },
});
