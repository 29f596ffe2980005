import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { smoothInclination } from '../../domain/shot/inclination';
import { MAX_LOOK_ANGLE_DEG } from '../../domain/shot/shot';
import { NO_VALUE, roundHalfAwayFromZero } from '../../domain/units/format';
import { useServices } from '../../state/hooks';
import { Dialog } from '../../ui/Dialog';
import { Figure } from '../../ui/Figure';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** Null until the first reading. */
function useInclinationDeg(): number | null {
  const { inclinometer } = useServices();
  const [smoothedDeg, setSmoothedDeg] = useState<number | null>(null);
  useEffect(
    () =>
      inclinometer.subscribe((readingDeg) =>
        setSmoothedDeg((previousDeg) => smoothInclination(previousDeg, readingDeg)),
      ),
    [inclinometer],
  );
  return smoothedDeg === null ? null : roundHalfAwayFromZero(smoothedDeg);
}

function describeAngle(angleDeg: number | null): string {
  if (angleDeg === null) return 'Waiting for the sensor';
  if (Math.abs(angleDeg) > MAX_LOOK_ANGLE_DEG) return `Steeper than ${MAX_LOOK_ANGLE_DEG}°`;
  if (angleDeg === 0) return 'level';
  return angleDeg > 0 ? 'uphill' : 'downhill';
}

interface InclinometerDialogProps {
  onUse: (lookAngleDeg: number) => void;
  onDismiss: () => void;
}

export function InclinometerDialog({ onUse, onDismiss }: InclinometerDialogProps): ReactElement {
  const { system } = useServices();
  const angleDeg = useInclinationDeg();
  const isUsable = angleDeg !== null && Math.abs(angleDeg) <= MAX_LOOK_ANGLE_DEG;

  function applyAngle(): void {
    if (!isUsable) return;
    system.triggerHaptic();
    onUse(angleDeg);
    onDismiss();
  }

  return (
    <Dialog
      title="Measure the angle"
      message="Sight along the phone’s long edge, with its top toward the target. Then tap the reading."
      onDismiss={onDismiss}
      action={{ label: 'Use angle', disabled: !isUsable, onPress: applyAngle }}
    >
      {/* A large target, because the user cannot see the screen while sighting. */}
      <Touchable disabled={!isUsable} onPress={applyAngle} style={styles.reading}>
        <Figure size={88}>{angleDeg === null ? NO_VALUE : `${Math.abs(angleDeg)}°`}</Figure>
        <Text variant="title" color="textSecondary">
          {describeAngle(angleDeg)}
        </Text>
      </Touchable>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  reading: {
    ...layout.centered,
    paddingVertical: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
});
