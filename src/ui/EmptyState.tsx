import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, type IconName } from './Icon';
import { layout, useIsShortScreen } from './layout';
import { Text } from './Text';
import { colors, spacing } from './tokens';

const RETICLE_LINES =
  'M100 2V70M100 130V198M2 100H70M130 100H198M40 95v10M55 95v10M145 95v10M160 95v10M94 145h12M92 160h16M90 175h20';

function Reticle(): ReactElement {
  const size = useIsShortScreen() ? 150 : 200;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      <Circle
        cx={100}
        cy={100}
        r={98}
        fill="none"
        stroke={colors.textMuted}
        strokeOpacity={0.6}
        strokeWidth={2}
      />
      <Path d={RETICLE_LINES} stroke={colors.textMuted} strokeOpacity={0.6} strokeWidth={2} />
      <Circle
        cx={100}
        cy={100}
        r={30}
        fill={colors.surfaceRaised}
        stroke={colors.textPrimary}
        strokeWidth={2}
      />
      <Circle cx={100} cy={100} r={4} fill={colors.textPrimary} />
    </Svg>
  );
}

interface EmptyStateProps {
  title: string;
  message: string;
  /** A reticle by default. */
  icon?: IconName;
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, and says what to do next. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      style={layout.fill}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {icon ? (
        <View style={styles.badge}>
          <Icon name={icon} size={40} color="textPrimary" />
        </View>
      ) : (
        <Reticle />
      )}
      <Text role="heading" variant={icon ? 'title' : 'display'} style={styles.title}>
        {title}
      </Text>
      <Text style={layout.centeredText}>{message}</Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...layout.centered,
    flexGrow: 1,
    padding: spacing.xxl,
    paddingVertical: spacing.lg,
    gap: spacing.md,
  },
  badge: {
    ...layout.centered,
    width: 80,
    height: 80,
    borderRadius: 40,
    backgroundColor: colors.surfaceRaised,
  },
  title: { maxWidth: 300, textAlign: 'center', marginTop: spacing.md },
});
