import { isCustomLoad, type Load } from '../loads/load';
import { convertToStored, type UnitSystem } from '../units/units';
import { RIFLE_LIMITS, type DialUnit, type RifleValues } from './rifle';

export const DEFAULT_CLICK_VALUES: Record<DialUnit, number> = { MOA: 0.25, MRAD: 0.1 };

export const COMMON_CLICK_VALUES: Record<DialUnit, number[]> = {
  MOA: [0.125, 0.25, 0.5, 1],
  MRAD: [0.05, 0.1, 0.2],
};

export type LoadDependentDefaults = Pick<
  RifleValues,
  'zeroRangeYd' | 'vitalZoneIn' | 'rangeStart' | 'rangeStep' | 'rangeEnd'
>;

/** A .22 LR gets a short zero, zone and card; every other load gets the centrefire defaults. */
export function getLoadDependentDefaults(
  load: Load | null,
  units: UnitSystem,
): LoadDependentDefaults {
  if (load && !isCustomLoad(load) && load.cartridgeId === '22-lr') {
    return {
      zeroRangeYd: convertToStored(50, units.distance),
      vitalZoneIn: RIFLE_LIMITS.vitalZoneIn.min,
      rangeStart: 25,
      rangeStep: 25,
      rangeEnd: 150,
    };
  }
  return {
    zeroRangeYd: convertToStored(100, units.distance),
    vitalZoneIn: convertToStored(units.id === 'yd' ? 6 : 15, units.length),
    rangeStart: 100,
    rangeStep: 50,
    rangeEnd: 400,
  };
}

export function getDefaultRifleValues(units: UnitSystem): Omit<RifleValues, 'loadRef'> {
  const dialUnit = units.id === 'yd' ? 'MOA' : 'MRAD';
  return {
    ...getLoadDependentDefaults(null, units),
    name: '',
    measuredMvFps: null,
    sightHeightIn: convertToStored(units.id === 'yd' ? 1.5 : 4.5, units.length),
    dialUnit,
    clickValue: DEFAULT_CLICK_VALUES[dialUnit],
    correctionMode: 'clicks',
    zeroOffsetIn: 0,
    zeroConditions: null,
    minVelocityFps: null,
    minEnergyFtLb: null,
    twistIn: null,
  };
}
