import { DarkTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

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

/** Every Material colour role, so that no component can fall back to a white or purple default. */
const PAPER_COLORS: MD3Theme['colors'] = {
  primary: colors.textPrimary,
  onPrimary: colors.background,
  primaryContainer: colors.surfaceSelected,
  onPrimaryContainer: colors.textPrimary,
  secondary: colors.textSecondary,
  onSecondary: colors.background,
  secondaryContainer: colors.surfaceRaised,
  onSecondaryContainer: colors.textPrimary,
  tertiary: colors.textMuted,
  onTertiary: colors.background,
  tertiaryContainer: colors.surfaceRaised,
  onTertiaryContainer: colors.textPrimary,
  error: colors.error,
  onError: colors.background,
  errorContainer: colors.surface,
  onErrorContainer: colors.error,
  background: colors.background,
  onBackground: colors.textPrimary,
  surface: colors.surface,
  onSurface: colors.textPrimary,
  surfaceVariant: colors.surfaceRaised,
  onSurfaceVariant: colors.textSecondary,
  surfaceDisabled: colors.surface,
  onSurfaceDisabled: colors.textMuted,
  inverseSurface: colors.surfaceSelected,
  inverseOnSurface: colors.textPrimary,
  inversePrimary: colors.textPrimary,
  outline: colors.outline,
  outlineVariant: colors.outline,
  shadow: colors.background,
  scrim: colors.backdrop,
  backdrop: colors.backdrop,
  elevation: {
    level0: 'transparent',
    level1: colors.surface,
    level2: colors.surface,
    level3: colors.surface,
    level4: colors.surfaceRaised,
    level5: colors.surfaceRaised,
  },
};

// Not derived from `MD3DarkTheme`: Paper's Babel plugin cannot map that name, and importing it
// bundles the whole library.
export const paperTheme: MD3Theme = {
  version: 3,
  isV3: true,
  dark: true,
  roundness: 4,
  animation: { scale: 1 },
  colors: PAPER_COLORS,
  fonts: {
    ...configureFonts({ config: { fontFamily: fontFamilies.text, fontWeight: '400' } }),
    ...TYPE_SCALE,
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
