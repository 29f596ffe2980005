import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BANK_CARD_MM,
  createCalibration,
  NOMINAL_DP_PER_MM,
} from '../../../domain/ruler/calibration';
import { clampToLimits } from '../../../domain/validation/limits';
import { useCommands, useServices } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { colors, fontFamilies, spacing } from '../../../ui/tokens';
import { useGoBack } from '../../../ui/useGoBack';
import { useCalibration } from '../../shared/useCalibration';
import { DraggableLine, HANDLE_SIZE } from './DraggableLine';
import { FineStepButtons } from './FineStepButtons';
import { MeasuringLayout, useCanvasSize } from './MeasuringLayout';

const CARD_TOP = spacing.xs;
const MIN_CARD_LENGTH_DP = 200;
const FINE_STEP_DP = 0.5;

const IMPLAUSIBLE_MESSAGE =
  'No phone’s screen matches that. Use the long edge of a standard bank card.';

/** The card at the size being tried. It overhangs the left edge and leaves the handle free. */
function CardOutline({ lengthDp }: { lengthDp: number }): ReactElement {
  const dpPerMm = lengthDp / BANK_CARD_MM.length;
  const size = {
    width: BANK_CARD_MM.width * dpPerMm,
    height: lengthDp,
    borderRadius: BANK_CARD_MM.cornerRadius * dpPerMm,
  };
  return (
    <View aria-hidden style={[styles.card, size]}>
      <Text variant="label" allowFontScaling={false} style={styles.topLabel}>
        TOP OF CARD
      </Text>
      <View style={styles.stripe} />
    </View>
  );
}

export function Calibrator({ onSaved }: { onSaved?: () => void }): ReactElement {
  const { system } = useServices();
  const commands = useCommands();
  const { calibration, hasScreenChanged } = useCalibration();
  const maxLengthDp = useCanvasSize().height - CARD_TOP - HANDLE_SIZE / 4;
  const [lengthDp, setLengthDp] = useState(() =>
    Math.min(maxLengthDp, (calibration?.dpPerMm ?? NOMINAL_DP_PER_MM) * BANK_CARD_MM.length),
  );
  const [error, setError] = useState<string | null>(null);

  const resizeCard = useCallback(
    (getLengthDp: (currentDp: number) => number) => {
      setError(null);
      setLengthDp((currentDp) =>
        clampToLimits(getLengthDp(currentDp), { min: MIN_CARD_LENGTH_DP, max: maxLengthDp }),
      );
    },
    [maxLengthDp],
  );
  const stepCard = useCallback(
    (direction: 1 | -1) => {
      system.triggerHaptic();
      resizeCard((currentDp) => currentDp + direction * FINE_STEP_DP);
    },
    [resizeCard, system],
  );

  async function saveCalibration(): Promise<void> {
    const newCalibration = createCalibration(lengthDp, system.getScreenMetrics());
    if (!newCalibration) return setError(IMPLAUSIBLE_MESSAGE);
    const result = await commands.updateSettings({ calibration: newCalibration });
    if (result.ok) onSaved?.();
    else setError(result.message);
  }

  const canvas = (
    <>
      <CardOutline lengthDp={lengthDp} />
      <DraggableLine
        label="Bottom of card"
        labelSide="above"
        y={CARD_TOP + lengthDp}
        valueText={`${lengthDp.toFixed(1)} points long`}
        onDrag={(y) => resizeCard(() => y - CARD_TOP)}
        onStep={stepCard}
      />
    </>
  );
  return (
    <MeasuringLayout
      title="Calibrate"
      canvas={canvas}
      footer={<Button label="Save" variant="primary" onPress={saveCalibration} />}
    >
      {hasScreenChanged && (
        <Notice tone="info" message="Your display size changed, so the ruler needs this again." />
      )}
      <Text>
        Lay a bank card on the outline, long edge upright and top edges together. It hangs over the
        left side.
      </Text>
      <Text>Drag the bar to its bottom edge.</Text>
      <View style={layout.fill} />
      {error && <Notice message={error} />}
      <FineStepButtons label="Bar" onStep={stepCard} />
    </MeasuringLayout>
  );
}

export function CalibrateScreen(): ReactElement {
  const goBack = useGoBack();
  return <Calibrator onSaved={goBack} />;
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: CARD_TOP,
    right: HANDLE_SIZE + spacing.sm,
    alignItems: 'flex-end',
    borderWidth: 2,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceRaised,
  },
  topLabel: {
    marginTop: spacing.xs,
    marginRight: 6,
    fontFamily: fontFamilies.figureStrong,
    letterSpacing: 0,
  },
  stripe: {
    flex: 1,
    width: 56,
    marginTop: spacing.lg,
    marginBottom: 48,
    marginRight: spacing.xl,
    borderRadius: 4,
    backgroundColor: colors.outline,
  },
});
