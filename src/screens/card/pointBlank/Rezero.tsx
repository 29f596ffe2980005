import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Card } from '../../../domain/card/buildCard';
import { formatCorrection, formatLength } from '../../../domain/card/formatCorrection';
import type { RecommendedZero } from '../../../domain/card/pointBlank';
import {
  getRezeroChanges,
  SIGHT_IN_DISTANCE,
  type ZeroComparison,
} from '../../../domain/card/zeroComparison';
import { formatCount, formatQuantity, preventLineBreaks } from '../../../domain/units/format';
import { useCommands } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { layout } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { useSnackbar } from '../../../ui/Snackbar';
import { Text } from '../../../ui/Text';
import { useCommandRunner } from '../../shared/useCommandRunner';

/** How to reach the recommended zero at an ordinary range. */
export function RezeroInstructions({
  card,
  comparison,
}: {
  card: Card;
  comparison: ZeroComparison;
}): ReactElement | null {
  const { units, recommendedZero } = card;
  const { adjustment } = comparison;
  const pathIn = comparison.recommended?.sightInPathIn ?? null;
  if (!recommendedZero || !adjustment || pathIn === null) return null;
  if (!recommendedZero.isImprovement) {
    return (
      <Notice
        tone="info"
        icon="check-circle-outline"
        isBoxed
        message="Your zero is already about the best for this zone."
      />
    );
  }

  const { clicks } = formatCorrection(adjustment, 'elevation', card);
  const heightText = `${formatLength(pathIn, units)} ${units.length.symbol} ${pathIn < 0 ? 'low' : 'high'}`;
  return (
    <View style={[layout.panel, layout.paddedPanel]}>
      <Text>
        {'For max PBR, '}
        <Text variant="strong">
          {clicks.direction
            ? `dial ${clicks.direction} ${formatCount(Number(clicks.text), 'click')}`
            : 'leave the turret'}
        </Text>
        {' and confirm '}
        <Text variant="strong">{preventLineBreaks(heightText)}</Text>
        {` at ${SIGHT_IN_DISTANCE} ${units.distance.symbol} on paper.`}
      </Text>
    </View>
  );
}

/** Records `zero` as the rifle's zero, after a confirmation. */
export function RezeroButton({ card, zero }: { card: Card; zero: RecommendedZero }): ReactElement {
  const commands = useCommands();
  const runCommand = useCommandRunner();
  const showMessage = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const { rifle, units } = card;
  const zeroText = formatQuantity(zero.input.zeroRangeYd, units.distance);
  const sentences = [
    'Do this only once you have dialled the scope and confirmed it on paper. Every figure on the card will change.',
    rifle.zeroOffsetIn !== 0 && 'The zero offset is cleared.',
    rifle.zeroConditions && 'The current conditions replace the zero conditions.',
  ];

  async function recordZero(): Promise<void> {
    setIsConfirming(false);
    const isSaved = await runCommand(commands.updateRifle(rifle.id, getRezeroChanges(card, zero)));
    if (isSaved) showMessage(`${rifle.name} is now zeroed at ${zeroText}.`);
  }

  return (
    <>
      <Button label={`I have re-zeroed at ${zeroText}`} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title={`Record a ${zeroText} zero?`}
          message={sentences.filter(Boolean).join(' ')}
          onDismiss={() => setIsConfirming(false)}
          action={{ label: 'Record zero', onPress: recordZero }}
        />
      )}
    </>
  );
}
