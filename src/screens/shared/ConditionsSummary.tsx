import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPressureValue } from '../../domain/atmosphere/formatConditions';
import { formatValue } from '../../domain/units/format';
import { UNITS } from '../../domain/units/units';
import { useServices, useSnapshot, useUnits } from '../../state/hooks';
import { Quantity } from '../../ui/Figure';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const OPEN_METEO_URL = 'https://open-meteo.com/';

/** The values that the card is solved in, with their source. */
export function ConditionsSummary(): ReactElement {
  const { system } = useServices();
  const units = useUnits();
  const conditions = useSnapshot((snapshot) => snapshot.conditions);
  const label = useSnapshot((snapshot) => snapshot.conditionsLabel);
  const { tempF, pressureInHg, humidityPct, altitudeFt, source } = conditions;

  return (
    <View style={styles.summary}>
      <Text>{label}</Text>
      <View accessible style={styles.values}>
        <Quantity size={26} unit={units.temperature.symbol}>
          {formatValue(tempF, units.temperature)}
        </Quantity>
        <Quantity size={26} unit={units.pressure.symbol}>
          {formatPressureValue(pressureInHg, units)}
        </Quantity>
        <Quantity size={26} unit={UNITS.percent.symbol}>
          {formatValue(humidityPct, UNITS.percent)}
        </Quantity>
        {altitudeFt !== null && (
          <Quantity size={26} unit={units.altitude.symbol}>
            {formatValue(altitudeFt, units.altitude)}
          </Quantity>
        )}
      </View>
      {source === 'local' && (
        <>
          {altitudeFt !== null && (
            <Text variant="caption">
              The lookup assumed this altitude. If you are far above or below it, turn the lookup
              off and enter your own.
            </Text>
          )}
          <Touchable
            role="link"
            hitSlop={spacing.lg}
            onPress={() => system.openUrl(OPEN_METEO_URL)}
          >
            <Text variant="caption" color="textSecondary" style={styles.link}>
              Weather data by Open-Meteo.com
            </Text>
          </Touchable>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    backgroundColor: colors.surfaceRaised,
    padding: spacing.lg,
    paddingVertical: spacing.md,
    gap: 6,
  },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  link: { textDecorationLine: 'underline' },
});
