import { formatClockTime, MS_PER_DAY } from '../time';
import { appendSymbol, formatCount, formatFixed, formatQuantity } from '../units/format';
import { convertToDisplay, UNITS, type UnitSystem } from '../units/units';
import type { Conditions, WeatherValues } from './conditions';

export function formatPressureValue(pressureInHg: number, units: UnitSystem): string {
  return formatFixed(convertToDisplay(pressureInHg, units.pressure), units.id === 'yd' ? 2 : 0);
}

export function formatPressure(pressureInHg: number, units: UnitSystem): string {
  return appendSymbol(formatPressureValue(pressureInHg, units), units.pressure);
}

/** "8000 ft, 30 °F", with the pressure in place of an unknown altitude. */
export function formatAltitudeAndTemperature(values: WeatherValues, units: UnitSystem): string {
  const altitudeText =
    values.altitudeFt === null
      ? formatPressure(values.pressureInHg, units)
      : formatQuantity(values.altitudeFt, units.altitude);
  return `${altitudeText}, ${formatQuantity(values.tempF, units.temperature)}`;
}

/** "30 °F, 22.22 inHg, 0 % humidity". */
export function formatWeatherValues(values: WeatherValues, units: UnitSystem): string {
  return [
    formatQuantity(values.tempF, units.temperature),
    formatPressure(values.pressureInHg, units),
    `${formatQuantity(values.humidityPct, UNITS.percent)} humidity`,
  ].join(', ');
}

/**
 * Names the source of `conditions`. With `nowMs`, manual values older than a day state their age;
 * text that is not redrawn, such as a widget's, omits it.
 */
export function formatConditionsSource(
  conditions: Conditions,
  units: UnitSystem,
  nowMs?: number,
): string {
  switch (conditions.source) {
    case 'standard':
      return 'Standard atmosphere';
    case 'local':
      return `Local conditions, fetched ${formatClockTime(new Date(conditions.fetchedAt))}`;
    case 'manual': {
      const text = `Manual: ${formatAltitudeAndTemperature(conditions, units)}`;
      if (nowMs === undefined) return text;
      const ageDays = Math.floor((nowMs - Date.parse(conditions.enteredAt)) / MS_PER_DAY);
      return ageDays >= 1 ? `${text}, ${formatCount(ageDays, 'day')} old` : text;
    }
  }
}
