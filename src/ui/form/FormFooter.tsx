import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, IconButton, type ButtonProps } from '../Button';
import { layout } from '../layout';
import { Notice } from '../Notice';
import { spacing } from '../tokens';
import { useIsKeyboardVisible } from '../useIsKeyboardVisible';

/** A form's main button. iOS number pads have no return key, so it also offers to hide the keyboard. */
export function FormFooter({
  error,
  ...buttonProps
}: ButtonProps & { error?: string | null }): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <>
      {error ? <Notice message={error} /> : null}
      <View style={styles.row}>
        <Button variant="primary" style={layout.fill} {...buttonProps} />
        {isKeyboardVisible && (
          <IconButton
            icon="keyboard-close"
            label="Hide keyboard"
            isFilled
            onPress={Keyboard.dismiss}
            style={styles.hideButton}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  hideButton: { width: 56 },
});
