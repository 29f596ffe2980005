import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Text } from './Text';
import { radii, spacing } from './tokens';

const VISIBLE_DURATION_MS = 5000;
/** Clears the tab bar and a screen's main action. */
const BOTTOM_OFFSET = 128;

const ShowMessageContext = createContext<((message: string) => void) | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<string | null>(null);
  return (
    <ShowMessageContext value={setMessage}>
      {children}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          duration={VISIBLE_DURATION_MS}
          onDismiss={() => setMessage(null)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          <Text color="textPrimary">{message}</Text>
        </Snackbar>
      )}
    </ShowMessageContext>
  );
}

/** Returns a function that shows a message for a few seconds. */
export function useSnackbar(): (message: string) => void {
  const showMessage = useContext(ShowMessageContext);
  if (!showMessage) throw new Error('useSnackbar was called outside SnackbarProvider');
  return showMessage;
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, pointerEvents: 'none' },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.control },
});
