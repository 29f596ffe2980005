import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeypadKey } from '../../domain/shot/keypadEntry';
import { useServices } from '../../state/hooks';
import { Figure } from '../../ui/Figure';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['clear', '0', 'backspace'],
];

const KEY_NAMES: Partial<Record<KeypadKey, string>> = {
  clear: 'Clear',
  backspace: 'Delete last digit',
};

interface KeypadProps {
  onPressKey: (key: KeypadKey) => void;
  gap: number;
}

function KeyFace({ keypadKey }: { keypadKey: KeypadKey }): ReactElement {
  if (keypadKey === 'backspace')
    return <Icon name="backspace-outline" size={28} color="textPrimary" />;
  if (keypadKey !== 'clear') return <Figure size={30}>{keypadKey}</Figure>;
  return (
    <Text variant="strong" color="textSecondary" maxFontSizeMultiplier={1.4}>
      Clear
    </Text>
  );
}

const Keys = memo(function Keys({ onPressKey, gap }: KeypadProps): ReactElement {
  return (
    <View style={[styles.keypad, { gap }]}>
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={KEY_NAMES[key] ?? key}
              hitSlop={gap / 2}
              onPress={() => onPressKey(key)}
              style={styles.key}
            >
              <KeyFace keypadKey={key} />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
});

/** Gives the keys one stable handler, so that a key press does not re-render them. */
export function Keypad({ onPressKey, gap }: KeypadProps): ReactElement {
  const { system } = useServices();
  const onPressKeyRef = useRef(onPressKey);
  useLayoutEffect(() => {
    onPressKeyRef.current = onPressKey;
  });
  const handlePressKey = useCallback(
    (key: KeypadKey) => {
      system.triggerHaptic();
      onPressKeyRef.current(key);
    },
    [system],
  );
  return <Keys onPressKey={handlePressKey} gap={gap} />;
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', minHeight: 44 },
  key: {
    ...layout.centered,
    flex: 1,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
