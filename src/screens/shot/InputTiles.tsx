import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatValue, NO_VALUE } from '../../domain/units/format';
import { useUnits } from '../../state/hooks';
import { Quantity } from '../../ui/Figure';
import { Icon } from '../../ui/Icon';
import { layout, useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { ShotEntry, ShotField } from './useShotEntry';
import { formatWindDirection } from './WindClockDialog';

interface InputTileProps {
  entry: ShotEntry;
  field: ShotField;
  label: string;
  value: string;
  unit: string;
  /** A non-zero angle or wind: filled, with a button that clears it. */
  isApplied?: boolean;
}

function InputTile({
  entry,
  field,
  label,
  value,
  unit,
  isApplied = false,
}: InputTileProps): ReactElement {
  const isSelected = entry.field === field;
  const isShort = useIsShortScreen();
  return (
    <View
      style={[
        styles.tile,
        styles[field],
        isApplied && styles.applied,
        isSelected && styles.selected,
      ]}
    >
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${label}: ${value} ${unit}`}
        onPress={() => entry.selectField(field)}
        style={[styles.content, !isShort && styles.tallContent]}
      >
        <Text
          variant="detail"
          color={isApplied ? 'textPrimary' : 'textMuted'}
          allowFontScaling={false}
          style={styles.label}
        >
          {label}
        </Text>
        <Quantity
          size={isShort || value.length > 3 ? 26 : 32}
          unit={unit}
          color={isApplied || isSelected ? 'textPrimary' : 'textSecondary'}
        >
          {value}
        </Quantity>
      </Touchable>
      {isApplied && (
        <Touchable
          aria-label={`Clear ${field}`}
          onPress={() => entry.clearField(field)}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={20} color="textPrimary" />
        </Touchable>
      )}
    </View>
  );
}

/** The three inputs. The selected one receives the keypad's keys. */
export function InputTiles({ entry }: { entry: ShotEntry }): ReactElement {
  const units = useUnits();
  const { range, lookAngleDeg, wind } = entry;
  const hasWind = wind.speedMph !== 0;
  const slopeWord = lookAngleDeg > 0 ? 'up' : 'down';
  return (
    <View role="radiogroup" aria-label="What the keypad enters" style={styles.tiles}>
      <InputTile
        entry={entry}
        field="range"
        label="Range"
        value={range > 0 ? String(range) : NO_VALUE}
        unit={units.distance.symbol}
      />
      <InputTile
        entry={entry}
        field="angle"
        label="Angle"
        value={`${Math.abs(lookAngleDeg)}°`}
        unit={lookAngleDeg === 0 ? 'level' : slopeWord}
        isApplied={lookAngleDeg !== 0}
      />
      <InputTile
        entry={entry}
        field="wind"
        label={hasWind ? `Wind ${formatWindDirection(wind.clockHour)}` : 'Wind'}
        value={formatValue(wind.speedMph, units.windSpeed, 1)}
        unit={units.windSpeed.symbol}
        isApplied={hasWind}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6 },
  tile: {
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  range: { flex: 3 },
  angle: { flex: 3.3 },
  wind: { flex: 4 },
  applied: { backgroundColor: colors.surfaceSelected, borderColor: colors.surfaceSelected },
  selected: { borderColor: colors.textPrimary },
  content: { height: 52, justifyContent: 'center', paddingLeft: spacing.sm },
  tallContent: { height: 68 },
  label: { fontSize: 13, lineHeight: 16 },
  clearButton: {
    ...layout.centered,
    position: 'absolute',
    top: -10,
    right: -8,
    width: 44,
    height: 44,
  },
});
