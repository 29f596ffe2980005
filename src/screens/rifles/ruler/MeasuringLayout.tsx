import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../../ui/layout';
import { BackButton } from '../../../ui/Screen';
import { DenseTextArea, Text } from '../../../ui/Text';
import { colors, spacing } from '../../../ui/tokens';

const CONTROLS_WIDTH_RATIO = 0.47;

/** The part of the screen that measures, in dp. */
export interface CanvasSize {
  width: number;
  height: number;
}

export function useCanvasSize(): CanvasSize {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width: Math.round(width * (1 - CONTROLS_WIDTH_RATIO)),
    height: height - insets.top - insets.bottom,
  };
}

interface MeasuringLayoutProps {
  title: string;
  canvas: ReactNode;
  /** Stays at the bottom of the control column. */
  footer: ReactNode;
  children: ReactNode;
}

/**
 * A full-height canvas on the left edge, with the controls in a column beside it. A bank card is
 * 539 dp long, which leaves a small screen no room for a header or a footer.
 */
export function MeasuringLayout({
  title,
  canvas,
  footer,
  children,
}: MeasuringLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const canvasSize = useCanvasSize();
  return (
    <View style={styles.screen}>
      <View style={[canvasSize, { marginTop: insets.top }]}>{canvas}</View>
      <View style={[styles.controls, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <BackButton />
          <Text role="heading" variant="strong" maxFontSizeMultiplier={1.2} style={layout.fill}>
            {title}
          </Text>
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={layout.fill}
          contentContainerStyle={styles.content}
        >
          <DenseTextArea>{children}</DenseTextArea>
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  controls: {
    flex: 1,
    backgroundColor: colors.surface,
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  content: { flexGrow: 1, paddingHorizontal: spacing.md, gap: spacing.sm },
  footer: { padding: spacing.md, gap: spacing.sm },
});
