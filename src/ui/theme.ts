import { DarkTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, fontFamilies } from './tokens';

type TypeStyle = MD3Theme['fonts']['bodyLarge'];

// Each weight is its own family, so `fontWeight` stays normal; Android would otherwise synthesize it.
function defineTypeStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TypeStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: '400' };
}

const TYPE_SCALE = {
  display: defineTypeStyle(fontFamilies.textStrong, 32, 38),
  title: defineTypeStyle(fontFamilies.textStrong, 21, 26),
  strong: defineTypeStyle(fontFamilies.textStrong, 18, 23),
  body: defineTypeStyle(fontFamilies.text, 16, 22),
  detail: defineTypeStyle(fontFamilies.figure, 16, 21),
  caption: defineTypeStyle(fontFamilies.text, 14, 18),
  label: defineTypeStyle(fontFamilies.textStrong, 13, 17, 1),
};

export type TextVariant = keyof typeof TYPE_SCALE;

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: {
    ...configureFonts({ config: { fontFamily: fontFamilies.text, fontWeight: '400' } }),
    ...TYPE_SCALE,
  },
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.textPrimary,
    onPrimary: colors.background,
    background: colors.background,
    onBackground: colors.textPrimary,
    surface: colors.surface,
    onSurface: colors.textPrimary,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.surfaceSelected,
    inverseOnSurface: colors.textPrimary,
    outline: colors.outline,
    error: colors.error,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme: NavigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.textPrimary,
    background: colors.background,
    card: colors.background,
    text: colors.textPrimary,
    border: colors.outline,
    notification: colors.error,
  },
};
