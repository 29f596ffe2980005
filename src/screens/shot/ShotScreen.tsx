import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Card } from '../../domain/card/buildCard';
import { formatLoadName } from '../../domain/loads/formatLoad';
import { computeShot, solveShotTrajectory } from '../../domain/shot/shot';
import { joinDetails } from '../../domain/units/format';
import type { RootScreenProps } from '../../routes';
import { useSnapshot } from '../../state/hooks';
import { layout, useIsShortScreen } from '../../ui/layout';
import { StackScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useActiveCard } from '../shared/useActiveCard';
import { useKeepAwake } from '../shared/useKeepAwake';
import { FieldShortcuts } from './FieldShortcuts';
import { InputTiles } from './InputTiles';
import { Keypad } from './Keypad';
import { ShotAnswer } from './ShotAnswer';
import { useShotEntry } from './useShotEntry';

function ShotContext({ card }: { card: Card }): ReactElement {
  const conditionsLabel = useSnapshot((snapshot) => snapshot.conditionsLabel);
  const isLookupUnavailable = useSnapshot((snapshot) => snapshot.isLookupUnavailable);
  const lineProps = {
    variant: 'detail',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
    style: styles.contextLine,
  } as const;
  return (
    <View accessible style={styles.context}>
      <Text {...lineProps} color="textPrimary">
        {card.rifle.name}
      </Text>
      <Text {...lineProps}>{formatLoadName(card.load, card.units)}</Text>
      <Text {...lineProps} color={isLookupUnavailable ? 'error' : 'textMuted'}>
        {joinDetails(isLookupUnavailable && 'No lookup', conditionsLabel)}
      </Text>
    </View>
  );
}

export function ShotScreen({ route }: RootScreenProps<'Shot'>): ReactElement {
  const card = useActiveCard();
  const handleTouch = useKeepAwake();
  const gap = useIsShortScreen() ? 6 : spacing.sm;
  const entry = useShotEntry(route.params.range ?? 0);
  const trajectory = useMemo(
    () => solveShotTrajectory(card, entry.lookAngleDeg),
    [card, entry.lookAngleDeg],
  );

  return (
    <StackScreen
      title="Shot"
      headerAccessory={<ShotContext card={card} />}
      onTouchStart={handleTouch}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={layout.fill}
        contentContainerStyle={[styles.content, { gap }]}
      >
        <ShotAnswer card={card} shot={computeShot(card, trajectory, entry)} />
        <InputTiles entry={entry} />
        <FieldShortcuts entry={entry} />
        <Keypad onPressKey={entry.pressKey} gap={gap} />
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: spacing.sm },
  context: { flex: 1, marginLeft: spacing.md },
  contextLine: { fontSize: 13, lineHeight: 16, textAlign: 'right' },
});
