import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => isSelected || onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.highlight, isSelected && styles.selected]}>
              <Text
                variant="strong"
                color={isSelected ? 'textPrimary' : 'textMuted'}
                maxFontSizeMultiplier={1.25}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    ...layout.panel,
    flexDirection: 'row',
    borderRadius: radii.control,
    minHeight: TOUCH_TARGET_SIZE + 2,
  },
  segment: { flexGrow: 1, flexShrink: 1, flexBasis: 0, padding: 3 },
  highlight: { ...layout.centered, flexGrow: 1, borderRadius: radii.control - spacing.xs },
  selected: { backgroundColor: colors.surfaceSelected },
  label: { fontSize: 17, lineHeight: 21, textAlign: 'center' },
});
