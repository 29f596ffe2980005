export const colors = {
  background: '#0A0A0A',
  surface: '#15120C',
  surfaceRaised: '#221B0D',
  surfaceSelected: '#4A3506',
  outline: '#3A2D10',
  textPrimary: '#FFB000',
  textSecondary: '#D99A1C',
  textMuted: '#B08430',
  error: '#FF7043',
  backdrop: 'rgba(0, 0, 0, 0.8)',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, card: 16 } as const;

export const TOUCH_TARGET_SIZE = 48;

/** Screens shorter than this use the compact layouts. */
export const SHORT_SCREEN_HEIGHT = 720;

/** No ballistic figure is smaller. */
export const MIN_FIGURE_SIZE = 22;

export const fontFamilies = {
  text: 'Barlow_500Medium',
  textStrong: 'Barlow_600SemiBold',
  figure: 'BarlowSemiCondensed_500Medium',
  figureStrong: 'BarlowSemiCondensed_600SemiBold',
  figureLarge: 'BarlowSemiCondensed_700Bold',
} as const;
