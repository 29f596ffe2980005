import { HPA_PER_INHG } from '../../ballistics';

export type DistanceUnit = 'yd' | 'm';

/** A display unit. Stored values are imperial: display value = stored value × `scale` + `offset`. */
export interface Unit {
  symbol: string;
  /** Plural name, for screen readers. */
  spokenName: string;
  scale: number;
  offset: number;
  /** Most decimals that a form field or a limit shows. */
  inputDecimals: number;
}

function defineUnit(
  symbol: string,
  spokenName: string,
  { scale = 1, offset = 0, inputDecimals = 1 }: Partial<Unit> = {},
): Unit {
  return { symbol, spokenName, scale, offset, inputDecimals };
}

export const UNITS = {
  yard: defineUnit('yd', 'yards'),
  metre: defineUnit('m', 'metres', { scale: 0.9144 }),
  inch: defineUnit('in', 'inches', { inputDecimals: 2 }),
  centimetre: defineUnit('cm', 'centimetres', { scale: 2.54, inputDecimals: 2 }),
  millimetre: defineUnit('mm', 'millimetres', { scale: 25.4 }),
  feetPerSecond: defineUnit('fps', 'feet per second'),
  metresPerSecond: defineUnit('m/s', 'metres per second', { scale: 0.3048 }),
  footPound: defineUnit('ft·lb', 'foot-pounds', { inputDecimals: 0 }),
  joule: defineUnit('J', 'joules', { scale: 1.355818, inputDecimals: 0 }),
  fahrenheit: defineUnit('°F', 'degrees Fahrenheit'),
  celsius: defineUnit('°C', 'degrees Celsius', { scale: 5 / 9, offset: -160 / 9 }),
  inchOfMercury: defineUnit('inHg', 'inches of mercury', { inputDecimals: 2 }),
  hectopascal: defineUnit('hPa', 'hectopascals', { scale: HPA_PER_INHG }),
  altitudeFoot: defineUnit('ft', 'feet', { inputDecimals: 0 }),
  altitudeMetre: defineUnit('m', 'metres', { scale: 0.3048, inputDecimals: 0 }),
  milesPerHour: defineUnit('mph', 'miles per hour'),
  windMetresPerSecond: defineUnit('m/s', 'metres per second', { scale: 0.44704 }),
  grain: defineUnit('gr', 'grains'),
  gram: defineUnit('g', 'grams', { scale: 0.06479891 }),
  percent: defineUnit('%', 'percent', { inputDecimals: 0 }),
  MOA: defineUnit('MOA', 'MOA', { inputDecimals: 3 }),
  MRAD: defineUnit('MRAD', 'MRAD', { inputDecimals: 3 }),
  click: defineUnit('clicks', 'clicks'),
  coefficient: defineUnit('', '', { inputDecimals: 3 }),
};

export interface UnitSystem {
  id: DistanceUnit;
  distance: Unit;
  length: Unit;
  velocity: Unit;
  energy: Unit;
  temperature: Unit;
  pressure: Unit;
  altitude: Unit;
  windSpeed: Unit;
}

export const UNIT_SYSTEMS: Record<DistanceUnit, UnitSystem> = {
  yd: {
    id: 'yd',
    distance: UNITS.yard,
    length: UNITS.inch,
    velocity: UNITS.feetPerSecond,
    energy: UNITS.footPound,
    temperature: UNITS.fahrenheit,
    pressure: UNITS.inchOfMercury,
    altitude: UNITS.altitudeFoot,
    windSpeed: UNITS.milesPerHour,
  },
  m: {
    id: 'm',
    distance: UNITS.metre,
    length: UNITS.centimetre,
    velocity: UNITS.metresPerSecond,
    energy: UNITS.joule,
    temperature: UNITS.celsius,
    pressure: UNITS.hectopascal,
    altitude: UNITS.altitudeMetre,
    windSpeed: UNITS.windMetresPerSecond,
  },
};

export function convertToDisplay(storedValue: number, unit: Unit): number {
  return storedValue * unit.scale + unit.offset;
}

export function convertToStored(displayValue: number, unit: Unit): number {
  return (displayValue - unit.offset) / unit.scale;
}
