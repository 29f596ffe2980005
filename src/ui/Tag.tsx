import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors, fontFamilies } from './tokens';

export function Tag({ label, size = 11 }: { label: string; size?: number }): ReactElement {
  return (
    <Text allowFontScaling={false} style={[styles.tag, { fontSize: size, lineHeight: size + 3 }]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: {
    fontFamily: fontFamilies.figureStrong,
    color: colors.textSecondary,
    borderColor: colors.textMuted,
    borderWidth: 1,
    borderRadius: 4,
    paddingHorizontal: 2,
    includeFontPadding: false,
  },
});
