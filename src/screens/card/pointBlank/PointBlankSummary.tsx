import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Card } from '../../../domain/card/buildCard';
import { listWarnings, NO_POINT_BLANK_TEXT } from '../../../domain/card/formatSummary';
import { formatVitalZone, formatZero } from '../../../domain/rifles/formatRifle';
import { formatValue, joinDetails } from '../../../domain/units/format';
import { Figure } from '../../../ui/Figure';
import { Icon } from '../../../ui/Icon';
import { layout, useIsShortScreen } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { PathThumbnail } from './PathChart';

const THUMBNAIL_WIDTH_RATIO = 0.32;

/** The parts of "Zero at 252 yd for max PBR of 301 yd". Odd indexes are figures. */
function listHintParts({ recommendedZero, units }: Card): string[] | null {
  if (!recommendedZero?.isImprovement) return null;
  const { symbol } = units.distance;
  const zeroText = formatValue(recommendedZero.input.zeroRangeYd, units.distance);
  return [
    'Zero at',
    zeroText,
    `${symbol} for max PBR of`,
    String(recommendedZero.pointBlank.interval?.far),
    symbol,
  ];
}

function Hint({ parts }: { parts: string[] }): ReactElement {
  return (
    <View style={styles.hint}>
      {parts.map((part, index) =>
        index % 2 === 1 ? <Figure key={index}>{part}</Figure> : <Text key={index}>{part}</Text>,
      )}
    </View>
  );
}

function Interval({ card, size }: { card: Card; size: number }): ReactElement {
  const { interval } = card.pointBlank;
  if (!interval) {
    return (
      <Text variant="title" style={layout.fill}>
        {NO_POINT_BLANK_TEXT}
      </Text>
    );
  }
  return (
    <View style={[layout.baselineRow, styles.interval]}>
      <Figure size={size * 0.4} color="textSecondary">{`${interval.near}–`}</Figure>
      <Figure size={size}>{String(interval.far)}</Figure>
      <Text variant="title" color="textSecondary" allowFontScaling={false}>
        {` ${card.units.distance.symbol}`}
      </Text>
    </View>
  );
}

/** The top of the card. A tap opens the point-blank screen. */
export function PointBlankSummary({ card }: { card: Card }): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const figureSize = useIsShortScreen() ? 56 : 80;
  const { rifle, units, pointBlank } = card;
  const setupText = joinDetails(formatVitalZone(rifle, units), formatZero(rifle, units));
  const warnings = listWarnings(card);
  const hintParts = listHintParts(card);
  const intervalSentence = pointBlank.interval
    ? `Point-blank range ${pointBlank.interval.near} to ${pointBlank.interval.far} ${units.distance.spokenName}`
    : NO_POINT_BLANK_TEXT;
  const sentences = [intervalSentence, setupText, ...warnings, hintParts?.join(' ')].filter(
    Boolean,
  );

  return (
    <Touchable
      aria-label={sentences.join('. ')}
      onPress={() => navigation.navigate('PointBlank')}
      style={styles.summary}
    >
      <View style={styles.labels}>
        <View style={styles.title}>
          <Text variant="label">POINT-BLANK RANGE</Text>
          <Icon name="chevron-right" size={18} color="textMuted" />
        </View>
        <Text variant="detail" style={styles.smallText}>
          {setupText}
        </Text>
      </View>
      <View style={layout.spreadRow}>
        <Interval card={card} size={figureSize} />
        <PathThumbnail
          card={card}
          width={width * THUMBNAIL_WIDTH_RATIO}
          height={figureSize - spacing.sm}
        />
      </View>
      {warnings.map((warning) => (
        <View key={warning} style={styles.warning}>
          <Icon name="alert-outline" size={16} color="error" />
          <Text variant="detail" color="error" style={[layout.fill, styles.smallText]}>
            {warning}
          </Text>
        </View>
      ))}
      {hintParts && <Hint parts={hintParts} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: 6 },
  labels: { ...layout.spreadRow, flexWrap: 'wrap', gap: 0 },
  title: { ...layout.row, gap: 0 },
  smallText: { fontSize: 14, lineHeight: 18 },
  // The figure's line box is taller than its digits.
  interval: { gap: 0, marginVertical: -spacing.xs },
  warning: { ...layout.row, gap: spacing.xs, paddingVertical: 1 },
  hint: { ...layout.baselineRow, flexWrap: 'wrap', rowGap: 0 },
});
