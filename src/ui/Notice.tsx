import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { colors, radii, spacing } from './tokens';

interface NoticeProps {
  message: string;
  tone?: 'error' | 'info';
  icon?: IconName;
  isBoxed?: boolean;
  /** Actions, below the message. */
  children?: ReactNode;
}

/** A message with an icon. Screen readers announce it when it appears. */
export function Notice({
  message,
  tone = 'error',
  icon,
  isBoxed = false,
  children,
}: NoticeProps): ReactElement {
  const isError = tone === 'error';
  const color = isError ? 'error' : 'textSecondary';
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View style={[layout.stack, isBoxed && styles.box, isBoxed && isError && styles.errorBox]}>
      <View style={styles.line}>
        <Icon
          name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
          size={20}
          color={color}
        />
        <Text role={isError ? 'alert' : undefined} color={color} style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1, fontSize: 15, lineHeight: 20 },
  box: { ...layout.panel, borderRadius: radii.control, padding: spacing.md },
  errorBox: { borderColor: colors.error, backgroundColor: colors.background },
});
