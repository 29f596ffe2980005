import { HPA_PER_INHG } from './constants';
import type { Atmosphere } from './types';

/** ICAO standard atmosphere at sea level. */
export const STANDARD_ATMOSPHERE: Atmosphere = { tempF: 59, pressureInHg: 29.92, humidityPct: 0 };

const RANKINE_OFFSET = 459.67;

const DRY_AIR_GAS_CONSTANT = 287.05; // J/(kg·K)
const WATER_VAPOR_GAS_CONSTANT = 461.5; // J/(kg·K)
const LB_PER_FT3_PER_KG_PER_M3 = 0.062428;

/** Density of moist air in lb/ft³, as the sum of two ideal gases. */
export function computeAirDensity({ tempF, pressureInHg, humidityPct }: Atmosphere): number {
  const tempC = (tempF - 32) / 1.8;
  const tempK = tempC + 273.15;
  // Tetens' equation.
  const saturationPressurePa = 610.78 * Math.exp((17.27 * tempC) / (tempC + 237.3));
  const vaporPressurePa = (saturationPressurePa * humidityPct) / 100;
  const dryPressurePa = pressureInHg * HPA_PER_INHG * 100 - vaporPressurePa;
  const densityKgPerM3 =
    dryPressurePa / (DRY_AIR_GAS_CONSTANT * tempK) +
    vaporPressurePa / (WATER_VAPOR_GAS_CONSTANT * tempK);
  return densityKgPerM3 * LB_PER_FT3_PER_KG_PER_M3;
}

/** Speed of sound in dry air, √(γRT). */
export function computeSpeedOfSoundFps(tempF: number): number {
  return 49.0223 * Math.sqrt(tempF + RANKINE_OFFSET);
}

// Coefficients of the ICAO barometric formula for the troposphere.
const TEMPERATURE_RATIO_LAPSE_PER_FT = 6.87559e-6;
const PRESSURE_EXPONENT = 5.25588;

/** The altitude at which the standard atmosphere has station pressure `pressureInHg`. */
export function computePressureAltitudeFt(pressureInHg: number): number {
  const pressureRatio = pressureInHg / STANDARD_ATMOSPHERE.pressureInHg;
  return (1 - pressureRatio ** (1 / PRESSURE_EXPONENT)) / TEMPERATURE_RATIO_LAPSE_PER_FT;
}
export function computeStationPressureInHg(
  altitudeFt: number,
  seaLevelPressureInHg: number = STANDARD_ATMOSPHERE.pressureInHg,
): number {
  return (
    seaLevelPressureInHg * (1 - TEMPERATURE_RATIO_LAPSE_PER_FT * altitudeFt) ** PRESSURE_EXPONENT
  );
}
