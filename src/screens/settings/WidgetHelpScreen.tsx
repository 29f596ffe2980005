import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWidgetCard } from '../../domain/widget/payload';
import { useServices, useSnapshot } from '../../state/hooks';
import { layout } from '../../ui/layout';
import { ScreenContent, StackScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { WidgetPreview } from './WidgetPreview';

const INSTRUCTIONS = {
  ios: [
    {
      title: 'Home screen',
      steps: [
        'Touch and hold the home screen, then tap Edit or +.',
        'Add a widget, and choose Range Card.',
      ],
      note: 'The large size has the biggest figures.',
    },
    {
      title: 'Lock screen',
      steps: [
        'Touch and hold the lock screen, then tap Customize.',
        'Tap the widget area, and choose Range Card.',
      ],
      note: 'iOS draws it small and in one colour. If it stays blank while locked, allow Lock Screen Widgets under Face ID & Passcode.',
    },
  ],
  android: [
    {
      title: 'Home screen',
      steps: ['Touch and hold the home screen, then tap Widgets.', 'Drag Range Card into place.'],
      note: 'Stretch it taller for bigger figures.',
    },
    {
      title: 'Lock screen',
      steps: [
        'Look for lock-screen widgets in the phone’s display settings.',
        'If they are there, add Range Card.',
      ],
      note: 'Most Android phones have no lock-screen widgets. They arrived with a late update of Android 16, and not on every make. Without them, print a stock card.',
    },
  ],
};

export function WidgetHelpScreen(): ReactElement {
  const { system } = useServices();
  const card = useSnapshot((snapshot) => snapshot.card);
  return (
    <StackScreen title="Add the widget">
      <ScreenContent>
        <View style={layout.stack}>
          <WidgetPreview card={card && formatWidgetCard(card)} />
          <Text variant="caption">
            It shows the first six rows of the active rifle’s card, and follows every change.
          </Text>
        </View>
        {INSTRUCTIONS[system.platform].map(({ title, steps, note }) => (
          <Section key={title} title={title}>
            {steps.map((step, index) => (
              <View key={step} style={styles.step}>
                <View style={styles.stepNumber}>
                  <Text variant="label" color="textPrimary" allowFontScaling={false}>
                    {index + 1}
                  </Text>
                </View>
                <Text style={layout.fill}>{step}</Text>
              </View>
            ))}
            <Text variant="caption">{note}</Text>
          </Section>
        ))}
      </ScreenContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  stepNumber: {
    ...layout.centered,
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.surfaceSelected,
  },
});
