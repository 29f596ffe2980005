import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { buildCard, type Card } from '../../domain/card/buildCard';
import { formatCorrectionText, getCorrectionUnit } from '../../domain/card/formatCorrection';
import { formatRow } from '../../domain/card/formatRow';
import { formatInterval } from '../../domain/card/formatSummary';
import { formatMuzzleVelocity } from '../../domain/loads/formatLoad';
import type { TruedVelocity } from '../../domain/truing/truing';
import { formatQuantity, formatValue, NO_VALUE } from '../../domain/units/format';
import { useCommands } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Quantity } from '../../ui/Figure';
import { FormFooter } from '../../ui/form/FormFooter';
import { layout } from '../../ui/layout';
import { ScreenContent, StackScreen } from '../../ui/Screen';
import { Section, SectionTitle } from '../../ui/Section';
import { useSnackbar } from '../../ui/Snackbar';
import { Text } from '../../ui/Text';
import { ComparisonTable, type ComparisonRow } from '../shared/ComparisonTable';

function listComparisonRows(before: Card, after: Card): ComparisonRow[] {
  const { symbol } = before.units.distance;
  const formatPointBlank = ({ pointBlank }: Card): string =>
    pointBlank.interval ? formatInterval(pointBlank.interval) : NO_VALUE;
  const formatDials = (card: Card): string[] =>
    card.rows.map((row) =>
      formatCorrectionText(formatRow(row, card, 'compact').elevation, card.rifle.correctionMode),
    );
  const [dialsBefore, dialsAfter] = [formatDials(before), formatDials(after)];
  return [
    { label: `PBR, ${symbol}`, values: [formatPointBlank(before), formatPointBlank(after)] },
    ...before.rows.map(({ range }, index): ComparisonRow => ({
      label: `${range} ${symbol}, ${getCorrectionUnit(before.rifle.correctionMode, before)}`,
      values: [dialsBefore[index]!, dialsAfter[index]!],
    })),
  ];
}

interface TruingResultProps {
  /** The card that `velocity` was found for. */
  card: Card;
  velocity: TruedVelocity;
  onRevise: () => void;
  onSaved: () => void;
}

export function TruingResult({
  card,
  velocity,
  onRevise,
  onSaved,
}: TruingResultProps): ReactElement {
  const commands = useCommands();
  const showMessage = useSnackbar();
  const [saveError, setSaveError] = useState<string | null>(null);
  const { rifle, units } = card;
  const { mvFps, uncertaintyFps } = velocity;
  const truedCard = useMemo(
    () => buildCard({ ...card, rifle: { ...card.rifle, measuredMvFps: mvFps } }),
    [card, mvFps],
  );

  async function saveVelocity(): Promise<void> {
    const result = await commands.updateRifle(rifle.id, { measuredMvFps: mvFps });
    if (!result.ok) return setSaveError(result.message);
    showMessage(`${rifle.name} now uses ${formatQuantity(mvFps, units.velocity)}.`);
    onSaved();
  }

  return (
    <StackScreen
      title="True the velocity"
      footer={
        <FormFooter label="Save as measured velocity" error={saveError} onPress={saveVelocity} />
      }
    >
      <ScreenContent>
        <View accessible style={[layout.panel, layout.paddedPanel]}>
          <SectionTitle title="Your muzzle velocity" />
          <Quantity size={64} unit={units.velocity.symbol}>
            {formatValue(mvFps, units.velocity)}
          </Quantity>
          <Text>
            {`± ${formatQuantity(uncertaintyFps, units.velocity)} for half a click. Until you save it, the card uses ${formatMuzzleVelocity(card.muzzleVelocity, units)}.`}
          </Text>
        </View>
        <Button label="Change what I entered" isCompact onPress={onRevise} />
        <Section title="Your card">
          <ComparisonTable
            columns={[{ title: 'Before' }, { title: 'After' }]}
            rows={listComparisonRows(card, truedCard)}
            emphasizedIndex={1}
          />
        </Section>
      </ScreenContent>
    </StackScreen>
  );
}
