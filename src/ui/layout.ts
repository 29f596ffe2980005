import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, radii, SHORT_SCREEN_HEIGHT, spacing } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  baselineRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  stack: { gap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  gutter: { paddingHorizontal: spacing.lg },
  panel: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  paddedPanel: { padding: spacing.lg, gap: spacing.sm },
});

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
