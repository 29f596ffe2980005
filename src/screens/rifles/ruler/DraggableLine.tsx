import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { colors, fontFamilies, spacing, TOUCH_TARGET_SIZE } from '../../../ui/tokens';

export const HANDLE_SIZE = TOUCH_TARGET_SIZE;

const LINE_WIDTH = 2;

interface DraggableLineProps {
  label: string;
  labelSide: 'above' | 'below';
  /** The line's centre, in dp from the top of the canvas. */
  y: number;
  /** What a screen reader announces as the value. */
  valueText: string;
  onDrag: (y: number) => void;
  /** One fine step; positive is down. */
  onStep: (direction: 1 | -1) => void;
}

/** A line from the screen's left edge, with its handle at the far end so that a finger hides nothing. */
export function DraggableLine({
  label,
  labelSide,
  y,
  valueText,
  onDrag,
  onStep,
}: DraggableLineProps): ReactElement {
  const grabOffsetRef = useRef(0);
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? -1 : 1)
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        grabOffsetRef.current = y - nativeEvent.pageY;
      }}
      onResponderMove={({ nativeEvent }) => onDrag(nativeEvent.pageY + grabOffsetRef.current)}
      style={[styles.target, { transform: [{ translateY: y - HANDLE_SIZE / 2 }] }]}
    >
      <View style={styles.line} />
      <Text
        variant="label"
        color="textPrimary"
        allowFontScaling={false}
        selectable={false}
        style={[styles.label, styles[labelSide]]}
      >
        {label.toUpperCase()}
      </Text>
      <View style={styles.handle}>
        <Icon name="unfold-more-horizontal" color="background" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: spacing.sm,
    height: HANDLE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  line: { flex: 1, height: LINE_WIDTH, backgroundColor: colors.textPrimary },
  label: {
    position: 'absolute',
    right: HANDLE_SIZE + spacing.sm,
    fontFamily: fontFamilies.figureStrong,
    letterSpacing: 0,
  },
  above: { top: spacing.xs },
  below: { bottom: spacing.xs },
  handle: {
    ...layout.centered,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    backgroundColor: colors.textPrimary,
  },
});
