import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '../../ui/Dialog';
import { Figure } from '../../ui/Figure';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export const FULL_VALUE_HOURS = { right: 3, left: 9 };

const CLOCK_HOURS = Array.from({ length: 12 }, (_, index) => index + 1);
const CLOCK_RADIUS = 106;
const CLOCK_SIZE = 2 * CLOCK_RADIUS + TOUCH_TARGET_SIZE;

/** "from left", "2 o’clock". */
export function formatWindDirection(clockHour: number): string {
  if (clockHour === FULL_VALUE_HOURS.left) return 'from left';
  return clockHour === FULL_VALUE_HOURS.right ? 'from right' : `${clockHour} o’clock`;
}

interface WindClockDialogProps {
  clockHour: number;
  onSelect: (clockHour: number) => void;
  onDismiss: () => void;
}

export function WindClockDialog({
  clockHour,
  onSelect,
  onDismiss,
}: WindClockDialogProps): ReactElement {
  function selectHour(hour: number): void {
    onSelect(hour);
    onDismiss();
  }
  return (
    <Dialog title="Where is the wind from?" onDismiss={onDismiss}>
      <View role="radiogroup" aria-label="Clock direction" style={styles.clock}>
        <Text variant="label" allowFontScaling={false}>
          TARGET
        </Text>
        <Icon name="arrow-up" size={44} color="textMuted" />
        <Text variant="label" allowFontScaling={false}>
          YOU
        </Text>
        {CLOCK_HOURS.map((hour) => {
          const angleRad = (hour / CLOCK_HOURS.length) * 2 * Math.PI;
          const position = {
            left: CLOCK_RADIUS * (1 + Math.sin(angleRad)),
            top: CLOCK_RADIUS * (1 - Math.cos(angleRad)),
          };
          const isSelected = hour === clockHour;
          return (
            <Touchable
              key={hour}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${hour} o’clock`}
              onPress={() => selectHour(hour)}
              style={[styles.hour, position, isSelected && styles.selected]}
            >
              <Figure color={isSelected ? 'background' : 'textPrimary'}>{String(hour)}</Figure>
            </Touchable>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  clock: { ...layout.centered, alignSelf: 'center', width: CLOCK_SIZE, height: CLOCK_SIZE },
  hour: {
    ...layout.centered,
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.textPrimary },
});
