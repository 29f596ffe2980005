import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Card } from '../../../domain/card/buildCard';
import { getCorrectionUnit } from '../../../domain/card/formatCorrection';
import { formatCardWind } from '../../../domain/card/formatRow';
import { Icon, type IconName } from '../../../ui/Icon';
import { colors, fontFamilies, spacing } from '../../../ui/tokens';
import { HEADING_HEIGHT, SECONDARY_MODES, type TableLayout } from './tableLayout';

interface HeadingProps {
  lines: [string, string];
  icon?: IconName;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

function Heading({
  lines: [title, subtitle],
  icon,
  color = colors.textMuted,
  style,
}: HeadingProps): ReactElement {
  return (
    <View style={[styles.heading, style]}>
      <View style={styles.title}>
        {icon && <Icon name={icon} size={13} color="textMuted" />}
        <Text allowFontScaling={false} style={[styles.line, styles.firstLine, { color }]}>
          {title}
        </Text>
      </View>
      <Text allowFontScaling={false} style={[styles.line, { color }]}>
        {subtitle}
      </Text>
    </View>
  );
}

/** Hidden from screen readers, because each row speaks its own units. */
export function TableHeadings({
  card,
  tableLayout,
}: {
  card: Card;
  tableLayout: TableLayout;
}): ReactElement {
  const { rifle, units } = card;
  const { widths, correctionPadding } = tableLayout;
  const mode = rifle.correctionMode;
  const unit = getCorrectionUnit(mode, card);
  const correctionTitle = mode === 'holdover' ? `HOLD ${unit}` : unit.toUpperCase();
  return (
    <View aria-hidden style={styles.headings}>
      <View
        style={[
          styles.rangeAndPath,
          { width: widths.rangeAndPath, paddingRight: correctionPadding },
        ]}
      >
        <Heading lines={['RANGE', units.distance.symbol]} style={styles.leading} />
        <Heading lines={['PATH', units.length.symbol]} />
      </View>
      <Heading
        lines={[correctionTitle, getCorrectionUnit(SECONDARY_MODES[mode], card)]}
        color={colors.textPrimary}
        style={{ width: widths.correction, paddingRight: correctionPadding }}
      />
      <Heading
        lines={[
          formatCardWind(units).replace('mph', 'MPH'),
          `${units.length.symbol} · ${rifle.dialUnit}`,
        ]}
        icon="weather-windy"
        style={{ width: widths.wind }}
      />
      <Heading
        lines={[units.velocity.symbol.replace('fps', 'FPS'), units.energy.symbol]}
        style={{ width: widths.velocity }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADING_HEIGHT,
    paddingHorizontal: spacing.lg,
  },
  rangeAndPath: { flexDirection: 'row', justifyContent: 'space-between' },
  heading: { alignItems: 'flex-end' },
  leading: { alignItems: 'flex-start' },
  line: { fontFamily: fontFamilies.figure, fontSize: 13, lineHeight: 16 },
  firstLine: { fontFamily: fontFamilies.figureStrong },
  title: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});
