import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { customText } from 'react-native-paper';

import type { TextVariant } from './theme';
import { colors, type ColorName } from './tokens';

const PaperText = customText<TextVariant>();

const DEFAULT_COLORS: Record<TextVariant, ColorName> = {
  display: 'textPrimary',
  title: 'textPrimary',
  strong: 'textPrimary',
  body: 'textSecondary',
  detail: 'textMuted',
  caption: 'textMuted',
  label: 'textMuted',
};

/** Large type grows less, so that a word still fits on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.5 };

const FontScaleLimitContext = createContext(2);

/** Limits the growth of the text around fixed-size content, which it would push off the screen. */
export function DenseTextArea({ children }: { children: ReactNode }): ReactElement {
  return <FontScaleLimitContext value={1.3}>{children}</FontScaleLimitContext>;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  children: ReactNode;
}

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactElement {
  const fontScaleLimit = useContext(FontScaleLimitContext);
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={Math.min(fontScaleLimit, MAX_FONT_SCALES[variant] ?? Infinity)}
      style={[{ color: colors[color ?? DEFAULT_COLORS[variant]] }, style]}
      {...props}
    />
  );
}
