import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { colors, spacing, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Undefined for a chip that opens a list. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactElement {
  const opensList = isSelected === undefined;
  return (
    <Touchable
      role={opensList ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="detail"
          color={isSelected ? 'textPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </Text>
        {opensList && <Icon name="chevron-down" size={16} />}
      </View>
    </Touchable>
  );
}

export const chipRowStyle = { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } as const;

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    ...layout.centered,
    flexDirection: 'row',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: 38,
    paddingHorizontal: spacing.md,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.surfaceSelected, borderColor: colors.surfaceSelected },
});
