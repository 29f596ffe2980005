import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Card } from '../../domain/card/buildCard';
import { describeUnmetMinimums, listTags, OUT_OF_REACH_TEXT } from '../../domain/card/formatRow';
import { getMaxDisplayRange } from '../../domain/rifles/rangeGrid';
import {
  MAX_LOOK_ANGLE_DEG,
  WIND_LIMITS_MPH,
  type Shot,
  type ShotFailure,
  type ShotSolution,
} from '../../domain/shot/shot';
import { formatValue } from '../../domain/units/format';
import { convertLimits } from '../../domain/validation/limits';
import { Quantity } from '../../ui/Figure';
import { Icon } from '../../ui/Icon';
import { layout, useIsShortScreen } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { CorrectionPanel } from './CorrectionPanel';

function describeFailure(
  failure: ShotFailure,
  { units }: Card,
): { title: string; message: string } {
  const maxWindSpeed = convertLimits(WIND_LIMITS_MPH, units.windSpeed, 0).max;
  return {
    noRange: { title: 'Type the range', message: 'The answer follows each key.' },
    rangeOverLimit: {
      title: 'Too far',
      message: `The range can be up to ${getMaxDisplayRange(units)} ${units.distance.symbol}.`,
    },
    angleOverLimit: {
      title: 'Too steep',
      message: `The angle can be up to ${MAX_LOOK_ANGLE_DEG}°.`,
    },
    windOverLimit: {
      title: 'Too much wind',
      message: `The wind can be up to ${maxWindSpeed} ${units.windSpeed.symbol}.`,
    },
    outOfReach: { title: OUT_OF_REACH_TEXT, message: 'This load does not get there.' },
  }[failure];
}

function NoAnswer({ card, failure }: { card: Card; failure: ShotFailure }): ReactElement {
  const { title, message } = describeFailure(failure, card);
  const isPrompt = failure === 'noRange';
  return (
    <View accessible style={[layout.panel, layout.centered, layout.fill, layout.paddedPanel]}>
      <Icon
        name={isPrompt ? 'crosshairs-gps' : 'alert-circle-outline'}
        size={40}
        color={isPrompt ? 'textMuted' : 'error'}
      />
      <Text variant="title" color={isPrompt ? 'textPrimary' : 'error'}>
        {title}
      </Text>
      <Text maxFontSizeMultiplier={1.4} style={layout.centeredText}>
        {message}
      </Text>
    </View>
  );
}

function Verdict({ shot }: { shot: ShotSolution }): ReactElement {
  const unmetText = describeUnmetMinimums(shot.impact);
  if (unmetText) {
    return (
      <View style={[styles.verdict, styles.warning]}>
        <Icon name="alert-outline" size={18} color="error" />
        <Text variant="detail" color="error" allowFontScaling={false}>
          {unmetText.charAt(0).toUpperCase() + unmetText.slice(1)}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.verdict, shot.isDeadOn && styles.deadOn]}>
      {shot.isDeadOn && <Icon name="check-circle" size={18} color="background" />}
      <Text
        variant={shot.isDeadOn ? 'strong' : 'detail'}
        color={shot.isDeadOn ? 'background' : 'textMuted'}
        allowFontScaling={false}
      >
        {shot.isDeadOn ? 'Hold dead-on' : 'Outside the vital zone unless you correct'}
      </Text>
    </View>
  );
}

function Solution({ card, shot }: { card: Card; shot: ShotSolution }): ReactElement {
  const { units } = card;
  const { impact } = shot;
  return (
    <>
      <View style={styles.panels}>
        <CorrectionPanel card={card} axis="elevation" correction={shot.elevation} />
        <CorrectionPanel card={card} axis="windage" correction={shot.windage} />
      </View>
      <Verdict shot={shot} />
      <View accessible style={styles.impact}>
        <Quantity
          size={24}
          unit={units.velocity.symbol}
          color={impact.isBelowMinVelocity ? 'error' : 'textSecondary'}
        >
          {formatValue(impact.velocityFps, units.velocity)}
        </Quantity>
        <Quantity
          size={24}
          unit={units.energy.symbol}
          color={impact.isBelowMinEnergy ? 'error' : 'textSecondary'}
        >
          {formatValue(impact.energyFtLb, units.energy)}
        </Quantity>
        {listTags(shot.isReference, impact).map((tag) => (
          <Tag key={tag} label={tag} size={12} />
        ))}
      </View>
    </>
  );
}

/** Has the same height in every state, so that the keypad never moves under a finger. */
export function ShotAnswer({ card, shot }: { card: Card; shot: Shot }): ReactElement {
  const height = useIsShortScreen() ? 208 : 272;
  return (
    <View style={[styles.answer, { height }]}>
      {shot.status === 'solved' ? (
        <Solution card={card} shot={shot} />
      ) : (
        <NoAnswer card={card} failure={shot.status} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.xs },
  panels: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  verdict: {
    ...layout.row,
    justifyContent: 'center',
    height: 28,
    marginTop: 2,
    borderRadius: spacing.sm,
  },
  deadOn: { backgroundColor: colors.textPrimary },
  warning: { borderWidth: 1, borderColor: colors.error },
  impact: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
