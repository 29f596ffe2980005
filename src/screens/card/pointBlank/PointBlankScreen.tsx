import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Card } from '../../../domain/card/buildCard';
import { formatLength, formatPath } from '../../../domain/card/formatCorrection';
import { formatCardWind } from '../../../domain/card/formatRow';
import { formatAboveZone, formatInterval } from '../../../domain/card/formatSummary';
import { APEX_FRACTION } from '../../../domain/card/pointBlank';
import {
  compareZeros,
  SIGHT_IN_DISTANCE,
  type ZeroComparison,
  type ZeroSummary,
} from '../../../domain/card/zeroComparison';
import { formatQuantity, formatValue, NO_VALUE } from '../../../domain/units/format';
import { convertToStored } from '../../../domain/units/units';
import { useCommands } from '../../../state/hooks';
import { useIsShortScreen } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { ScreenContent, StackScreen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { colors, spacing } from '../../../ui/tokens';
import { ComparisonTable, type ComparisonRow } from '../../shared/ComparisonTable';
import { useActiveCard } from '../../shared/useActiveCard';
import { useCommandRunner } from '../../shared/useCommandRunner';
import { PathChart } from './PathChart';
import { RezeroButton, RezeroInstructions } from './Rezero';

/** In the display unit. */
const QUICK_ZONE_SIZES = { yd: [4, 6, 8, 10], m: [10, 15, 20, 25] };

/** The quick sizes, and the size that the rifle had when the screen opened. */
function ZoneSelector({ card: { rifle, units } }: { card: Card }): ReactElement {
  const commands = useCommands();
  const runCommand = useCommandRunner();
  const [initialZoneIn] = useState(rifle.vitalZoneIn);
  const formatZone = (zoneIn: number): string => formatQuantity(zoneIn, units.length, 1);
  const quickZonesIn = QUICK_ZONE_SIZES[units.id]
    .map((size) => convertToStored(size, units.length))
    .filter((zoneIn) => formatZone(zoneIn) !== formatZone(initialZoneIn));
  const zonesIn = [...quickZonesIn, initialZoneIn].sort((first, second) => first - second);
  return (
    <SegmentedControl
      label="Vital zone"
      options={zonesIn.map((value) => ({ value, label: formatZone(value) }))}
      value={rifle.vitalZoneIn}
      onChange={(vitalZoneIn) => runCommand(commands.updateRifle(rifle.id, { vitalZoneIn }))}
    />
  );
}

function listComparisonRows(
  { actual, recommended }: ZeroComparison,
  { units }: Card,
): ComparisonRow[] {
  const distance = units.distance.symbol;
  const length = units.length.symbol;
  const createRow = (
    label: string,
    formatZero: (zero: ZeroSummary) => string | null,
  ): ComparisonRow => ({
    label,
    values: [formatZero(actual) ?? NO_VALUE, (recommended && formatZero(recommended)) ?? NO_VALUE],
  });
  const formatHeight = (pathIn: number | null): string | null =>
    pathIn === null ? null : formatPath(pathIn, units);
  return [
    createRow(`Zero, ${distance}`, ({ input }) =>
      formatValue(input.zeroRangeYd, units.distance, 1),
    ),
    createRow(
      `Hold dead-on, ${distance}`,
      ({ pointBlank }) => pointBlank.interval && formatInterval(pointBlank.interval),
    ),
    createRow(`Highest point, ${length}`, ({ pointBlank }) =>
      formatHeight(pointBlank.maxOrdinateIn),
    ),
    createRow(`Impact at ${SIGHT_IN_DISTANCE} ${distance}, ${length}`, (zero) =>
      formatHeight(zero.sightInPathIn),
    ),
    createRow(`${formatCardWind(units)} drift at limit, ${length}`, ({ farLimitDriftIn }) =>
      farLimitDriftIn === null ? null : formatLength(farLimitDriftIn, units),
    ),
  ];
}

export function PointBlankScreen(): ReactElement {
  const card = useActiveCard();
  const { width } = useWindowDimensions();
  const chartHeight = useIsShortScreen() ? 160 : 200;
  const comparison = useMemo(() => compareZeros(card), [card]);
  const aboveZoneText = formatAboveZone(card);
  const improvedZero = card.recommendedZero?.isImprovement ? card.recommendedZero : null;

  return (
    <StackScreen
      title="Point-blank range"
      footer={improvedZero && <RezeroButton card={card} zero={improvedZero} />}
    >
      <ScreenContent contentContainerStyle={styles.content}>
        <ZoneSelector card={card} />
        <PathChart card={card} width={width - 2 * spacing.lg} height={chartHeight} />
        {aboveZoneText && <Notice icon="alert-outline" message={`${aboveZoneText}.`} />}
        <ComparisonTable
          columns={[
            { title: 'Yours', marker: <View style={styles.solidMarker} /> },
            { title: 'Max PBR', marker: <View style={styles.dashedMarker} /> },
          ]}
          rows={listComparisonRows(comparison, card)}
          emphasizedIndex={0}
        />
        <RezeroInstructions card={card} comparison={comparison} />
        <Text variant="caption">
          {`Max PBR peaks at ${APEX_FRACTION * 100}% of the way to the top of the zone, so that a cold morning or one click does not lift it out.`}
        </Text>
      </ScreenContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
  solidMarker: { width: 14, height: 3, backgroundColor: colors.textPrimary },
  dashedMarker: {
    width: 14,
    height: 2,
    borderLeftWidth: 5,
    borderRightWidth: 5,
    borderColor: colors.textMuted,
  },
});
