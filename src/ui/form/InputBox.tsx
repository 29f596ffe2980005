import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { layout } from '../layout';
import { Text } from '../Text';
import { colors, fontFamilies, radii, spacing } from '../tokens';
import { useFormScroller } from './FormScrollView';

/** Colours that keep the caret, the selection and the iOS keyboard dark. */
export const DARK_INPUT_PROPS = {
  keyboardAppearance: 'dark',
  selectionColor: colors.textMuted,
  cursorColor: colors.textPrimary,
  placeholderTextColor: colors.textMuted,
  autoCorrect: false,
  maxFontSizeMultiplier: 1.4,
} satisfies TextInputProps;

interface InputBoxProps extends Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  onChangeText: (text: string) => void;
  /** Selects the text on focus, so that typing replaces it. */
  selectsOnFocus?: boolean;
  label: string;
  hasError: boolean;
  onBlur: () => void;
  unitSymbol?: string;
  /** A control at the trailing edge. */
  accessory?: ReactNode;
}

/** A text input in a labelled box. A tap anywhere in the box focuses it. */
export function InputBox({
  label,
  hasError,
  onBlur,
  onChangeText,
  selectsOnFocus = false,
  unitSymbol,
  accessory,
  ...inputProps
}: InputBoxProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const boxRef = useRef<View>(null);
  const scroller = useFormScroller();
  const [isFocused, setIsFocused] = useState(false);

  // Not `selectTextOnFocus`: Android applies it at the next layout, which can follow the first
  // keystroke, and then the second digit replaces the first.
  const [selection, setSelection] = useState<TextInputProps['selection']>();

  function handleChangeText(text: string): void {
    setSelection(undefined);
    onChangeText(text);
  }

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    setSelection(
      hasFocus && selectsOnFocus ? { start: 0, end: inputProps.value?.length } : undefined,
    );
    scroller?.setFocusedView(hasFocus ? boxRef.current : null);
    if (!hasFocus) onBlur();
  }

  return (
    <View
      ref={boxRef}
      collapsable={false}
      style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}
    >
      <Pressable
        accessible={false}
        focusable={false}
        onPress={() => inputRef.current?.focus()}
        style={styles.content}
      >
        <Text aria-hidden variant="caption" maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
        <View style={layout.row}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={unitSymbol}
            selection={selection}
            onSelectionChange={() => setSelection(undefined)}
            onChangeText={handleChangeText}
            onFocus={() => handleFocusChange(true)}
            onBlur={() => handleFocusChange(false)}
            style={[
              styles.input,
              !inputProps.value && styles.placeholder,
              hasError && styles.invalidInput,
            ]}
            {...DARK_INPUT_PROPS}
            {...inputProps}
          />
          {unitSymbol ? (
            <Text aria-hidden variant="detail" maxFontSizeMultiplier={1.3}>
              {unitSymbol}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...layout.panel,
    flex: 1,
    flexDirection: 'row',
    minHeight: 64,
    borderRadius: radii.control,
  },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.error },
  content: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: 6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 30,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: fontFamilies.figureStrong,
    fontSize: 24,
    fontVariant: ['tabular-nums'],
  },
  placeholder: { fontFamily: fontFamilies.figure, fontSize: 18 },
  invalidInput: { color: colors.error },
});
