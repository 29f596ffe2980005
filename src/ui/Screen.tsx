import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { layout } from './layout';
import { Text } from './Text';
import { colors, spacing } from './tokens';
import { useGoBack } from './useGoBack';

interface ScreenProps {
  title?: string;
  /** The main action, pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
  /** Called on every touch, without taking it from the controls. */
  onTouchStart?: () => void;
}

export function BackButton(): ReactElement {
  const goBack = useGoBack();
  return <IconButton icon="arrow-left" label="Back" color="textPrimary" onPress={goBack} />;
}

/** A screen of a stack, with a back button. */
export function StackScreen({
  title,
  headerAccessory,
  footer,
  children,
  onTouchStart,
}: ScreenProps & { headerAccessory?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Android is edge-to-edge, so its window does not resize either. The keyboard covers the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View
        onTouchStart={onTouchStart}
        style={[layout.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <BackButton />
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            style={headerAccessory ? null : layout.fill}
          >
            {title}
          </Text>
          {headerAccessory}
        </View>
        {children}
        {footer ? <View style={[styles.footer, styles.footerRule]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen above the tab bar, which covers the bottom inset. */
export function TabScreen({ title, footer, children, onTouchStart }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View onTouchStart={onTouchStart} style={[styles.screen, { paddingTop: insets.top }]}>
      {title ? (
        <Text role="heading" variant="display" style={styles.tabTitle}>
          {title}
        </Text>
      ) : null}
      {children}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

export const contentStyle = { padding: spacing.lg, paddingTop: spacing.xs, gap: 20 } as const;

/** A screen's scrolling column of sections. */
export function ScreenContent(props: ScrollViewProps): ReactElement {
  return <ScrollView style={layout.fill} contentContainerStyle={contentStyle} {...props} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    ...layout.row,
    gap: 0,
    minHeight: 52,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  tabTitle: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  footerRule: { borderTopWidth: 1, borderTopColor: colors.outline },
});
