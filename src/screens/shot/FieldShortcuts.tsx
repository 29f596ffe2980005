import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSigned } from '../../domain/units/format';
import { useServices } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { useIsSensorAvailable } from '../shared/useIsSensorAvailable';
import { InclinometerDialog } from './InclinometerDialog';
import type { ShotEntry } from './useShotEntry';
import { FULL_VALUE_HOURS, WindClockDialog } from './WindClockDialog';

const RANGE_DELTAS = [-25, -5, 5, 25];

const SLOPE_OPTIONS = [
  { value: true, label: 'Uphill' },
  { value: false, label: 'Downhill' },
];

const WIND_SIDE_OPTIONS = [
  { value: FULL_VALUE_HOURS.left, label: 'From left' },
  { value: FULL_VALUE_HOURS.right, label: 'From right' },
];

interface ShortcutProps {
  entry: ShotEntry;
}

function RangeShortcuts({ entry }: ShortcutProps): ReactElement[] {
  const { system } = useServices();
  function stepRange(delta: number): void {
    system.triggerHaptic();
    entry.stepRange(delta);
  }
  return RANGE_DELTAS.map((delta) => (
    <Button
      key={delta}
      label={formatSigned(delta, 0)}
      isCompact
      onPress={() => stepRange(delta)}
      style={layout.fill}
    />
  ));
}

function AngleShortcuts({ entry }: ShortcutProps): ReactElement {
  const hasInclinometer = useIsSensorAvailable(useServices().inclinometer);
  const [isMeasuring, setIsMeasuring] = useState(false);
  return (
    <>
      <SegmentedControl
        label="Slope"
        options={SLOPE_OPTIONS}
        value={entry.isUphill}
        onChange={entry.setIsUphill}
        style={layout.fill}
      />
      {hasInclinometer && (
        <Button icon="angle-acute" label="Measure" isCompact onPress={() => setIsMeasuring(true)} />
      )}
      {isMeasuring && (
        <InclinometerDialog onUse={entry.setLookAngle} onDismiss={() => setIsMeasuring(false)} />
      )}
    </>
  );
}

function WindShortcuts({ entry }: ShortcutProps): ReactElement {
  const [isClockOpen, setIsClockOpen] = useState(false);
  const { clockHour } = entry.wind;
  return (
    <>
      <SegmentedControl
        label="Wind direction"
        options={WIND_SIDE_OPTIONS}
        value={clockHour}
        onChange={entry.setWindClockHour}
        style={layout.fill}
      />
      <Button icon="clock-outline" label="Clock" isCompact onPress={() => setIsClockOpen(true)} />
      {isClockOpen && (
        <WindClockDialog
          clockHour={clockHour}
          onSelect={entry.setWindClockHour}
          onDismiss={() => setIsClockOpen(false)}
        />
      )}
    </>
  );
}

const SHORTCUTS = { range: RangeShortcuts, angle: AngleShortcuts, wind: WindShortcuts };

/** The row above the keypad, which follows the selected field. */
export function FieldShortcuts({ entry }: ShortcutProps): ReactElement {
  const Shortcuts = SHORTCUTS[entry.field];
  return (
    <View style={styles.row}>
      <Shortcuts entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, height: TOUCH_TARGET_SIZE + 2 },
});
