import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Card } from '../../domain/card/buildCard';
import { formatUnreachableZero } from '../../domain/rifles/formatRifle';
import { useSnapshot } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TabScreen } from '../../ui/Screen';
import { DenseTextArea } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAddRifle } from '../shared/useAddRifle';
import { useKeepAwake } from '../shared/useKeepAwake';
import { CardHeader } from './CardHeader';
import { ConditionsBanner } from './ConditionsBanner';
import { PointBlankSummary } from './pointBlank/PointBlankSummary';
import { PagedTable } from './table/PagedTable';

function EmptyCard(): ReactElement {
  const addRifle = useAddRifle();
  return (
    <TabScreen
      footer={<Button variant="primary" icon="plus" label="Add a rifle" onPress={addRifle} />}
    >
      <ConditionsBanner />
      <EmptyState
        title="Add a rifle to build your card"
        message="Pick your load, enter your zero, and read your holds. Works with no signal."
      />
    </TabScreen>
  );
}

function UnreachableZero({ card }: { card: Card }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="crosshairs-off"
      title="Out of reach"
      message={`${formatUnreachableZero(card.rifle, card.units)}. Choose a shorter zero range, or check the load.`}
    >
      <Button
        label="Edit rifle"
        onPress={() => navigation.navigate('RifleEditor', { rifleId: card.rifle.id })}
      />
    </EmptyState>
  );
}

function RifleCard({ card }: { card: Card }): ReactElement {
  const handleTouch = useKeepAwake();

  return (
    <TabScreen onTouchStart={handleTouch}>
      {/* The card is fixed. It scrolls only where large text leaves the table no room. */}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <CardHeader card={card} />
        <ConditionsBanner />
        {card.isZeroReachable ? (
          <>
            <PointBlankSummary card={card} />
            <PagedTable card={card} />
          </>
        ) : (
          <UnreachableZero card={card} />
        )}
      </ScrollView>
    </TabScreen>
  );
}

export function CardScreen(): ReactElement {
  const card = useSnapshot((snapshot) => snapshot.card);
  return card ? (
    <DenseTextArea>
      <RifleCard card={card} />
    </DenseTextArea>
  ) : (
    <EmptyCard />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: spacing.xs } });
