import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { colors, radii, spacing, TOUCH_TARGET_SIZE, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.textPrimary, contentColor: 'background' },
  secondary: { backgroundColor: colors.surfaceRaised, contentColor: 'textPrimary' },
  danger: { backgroundColor: colors.error, contentColor: 'background' },
  plain: { backgroundColor: 'transparent', contentColor: 'textPrimary' },
} satisfies Record<string, { backgroundColor: string; contentColor: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isCompact = false,
  isBusy = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { backgroundColor, contentColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => void onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator size={20} color={colors[contentColor]} />
      ) : (
        icon && <Icon name={icon} size={22} color={contentColor} />
      )}
      <Text
        variant="strong"
        color={contentColor}
        maxFontSizeMultiplier={isCompact ? 1.2 : 1.6}
        style={[layout.shrink, layout.centeredText, isCompact && styles.compactLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isFilled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, isFilled && styles.filled, style]}
      {...props}
    >
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.md, gap: 6 },
  compactLabel: { fontSize: 17 },
  iconButton: {
    ...layout.centered,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.surfaceRaised },
});
