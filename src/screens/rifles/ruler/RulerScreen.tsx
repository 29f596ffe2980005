import { useNavigation } from '@react-navigation/native';
import { scaleLinear } from 'd3-scale';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RIFLE_LIMITS } from '../../../domain/rifles/rifle';
import type { Calibration } from '../../../domain/ruler/calibration';
import { appendSymbol, formatFixed } from '../../../domain/units/format';
import { convertToDisplay, convertToStored, UNITS } from '../../../domain/units/units';
import { createNumberDraft, parseDraft } from '../../../domain/validation/drafts';
import { formatLimits } from '../../../domain/validation/limits';
import { useServices, useUnits } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { Quantity } from '../../../ui/Figure';
import { layout } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { colors } from '../../../ui/tokens';
import { useGoBack } from '../../../ui/useGoBack';
import { useCalibration } from '../../shared/useCalibration';
import { useRifleEditor } from '../rifleEditorContext';
import { Calibrator } from './CalibrateScreen';
import { DraggableLine } from './DraggableLine';
import { FineStepButtons } from './FineStepButtons';
import { MeasuringLayout, useCanvasSize } from './MeasuringLayout';
import { RulerTicks, type RulerUnit } from './RulerTicks';
import { useRulerLines, type LineName } from './useRulerLines';

const FINE_STEPS_IN: Record<RulerUnit, number> = {
  inch: 0.01,
  millimetre: convertToStored(0.1, UNITS.millimetre),
};
const FALLBACK_GAP_IN = 1.5;
const UNIT_OPTIONS = (['inch', 'millimetre'] as const).map((value) => ({
  value,
  label: UNITS[value].symbol,
}));

function Ruler({ calibration }: { calibration: Calibration }): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { system } = useServices();
  const units = useUnits();
  const { form, setFields } = useRifleEditor();
  const { height } = useCanvasSize();
  // From inches to dp.
  const scale = useMemo(
    () => scaleLinear([0, convertToStored(1, UNITS.millimetre)], [0, calibration.dpPerMm]),
    [calibration],
  );
  const draftHeightIn = parseDraft(form.getValues('sightHeightIn'), RIFLE_LIMITS.sightHeightIn);
  const [positions, moveLine] = useRulerLines(scale, height, draftHeightIn ?? FALLBACK_GAP_IN);
  const [rulerUnit, setRulerUnit] = useState<RulerUnit>(units.id === 'yd' ? 'inch' : 'millimetre');
  const [wasRefused, setWasRefused] = useState(false);

  const unit = UNITS[rulerUnit];
  const readingText = formatFixed(
    convertToDisplay(positions.bolt - positions.scope, unit),
    unit.inputDecimals,
  );
  // The form receives the reading as displayed, checked as if it had been typed.
  const sightHeightIn = parseDraft(
    { text: readingText, unit, sourceValue: null },
    RIFLE_LIMITS.sightHeightIn,
  );

  const stepHandlers = useMemo(() => {
    const createHandler = (name: LineName) => (direction: 1 | -1) => {
      system.triggerHaptic();
      moveLine(name, (positionIn) => positionIn + direction * FINE_STEPS_IN[rulerUnit]);
    };
    return { scope: createHandler('scope'), bolt: createHandler('bolt') };
  }, [moveLine, rulerUnit, system]);

  function applyReading(): void {
    if (sightHeightIn === null) return setWasRefused(true);
    // Both decimals stay, so that the field shows the reading as the ruler did: "1.50".
    const text = formatFixed(
      convertToDisplay(sightHeightIn, units.length),
      units.length.inputDecimals,
    );
    setFields({ sightHeightIn: { ...createNumberDraft(sightHeightIn, units.length), text } });
    goBack();
  }

  const renderLine = (name: LineName, label: string): ReactElement => (
    <DraggableLine
      label={label}
      labelSide={name === 'scope' ? 'above' : 'below'}
      y={scale(positions[name])}
      valueText={`${readingText} ${unit.spokenName}`}
      onDrag={(y) => moveLine(name, () => scale.invert(y))}
      onStep={stepHandlers[name]}
    />
  );

  const canvas = (
    <>
      <View
        style={[
          styles.band,
          { top: scale(positions.scope), height: scale(positions.bolt - positions.scope) },
        ]}
      />
      <View style={StyleSheet.absoluteFill}>
        <RulerTicks scale={scale} unit={rulerUnit} height={height} />
      </View>
      {renderLine('scope', 'Scope centre')}
      {renderLine('bolt', 'Bolt centre')}
    </>
  );
  const footer = (
    <>
      <Button
        label="Recalibrate"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('Calibrate')}
      />
      <Button label="Use" variant="primary" onPress={applyReading} />
    </>
  );
  return (
    <MeasuringLayout title="Sight height" canvas={canvas} footer={footer}>
      <View accessible aria-label={`Reading: ${appendSymbol(readingText, unit)}`}>
        <Quantity
          size={readingText.length > 4 ? 44 : 56}
          unit={unit.symbol}
          color={sightHeightIn === null ? 'error' : 'textPrimary'}
        >
          {readingText}
        </Quantity>
      </View>
      <SegmentedControl
        label="Ruler unit"
        options={UNIT_OPTIONS}
        value={rulerUnit}
        onChange={setRulerUnit}
      />
      {wasRefused && sightHeightIn === null ? (
        <Notice
          message={`Sight height must be from ${formatLimits(RIFLE_LIMITS.sightHeightIn, unit)}.`}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          Unload the rifle. Hold the phone’s left edge to the action, then drag each line into
          place.
        </Text>
      )}
      <View style={layout.fill} />
      <FineStepButtons label="Scope line" onStep={stepHandlers.scope} />
      <FineStepButtons label="Bolt line" onStep={stepHandlers.bolt} />
    </MeasuringLayout>
  );
}

/** Shows the calibration until this screen has one, then the ruler. */
export function RulerScreen(): ReactElement {
  const { calibration } = useCalibration();
  // A new scale moves the ends of the ruler, so the lines start again.
  return calibration ? (
    <Ruler key={calibration.dpPerMm} calibration={calibration} />
  ) : (
    <Calibrator />
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.surfaceRaised },
});
