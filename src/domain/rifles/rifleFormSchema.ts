import { z } from 'zod';

import { computeStationPressureInHg, solveTrajectory, type Atmosphere } from '../../ballistics';
import { ATMOSPHERE_LIMITS, type ZeroConditions } from '../atmosphere/conditions';
import { getCartridgeLabel } from '../loads/formatLoad';
import { findLoad } from '../loads/library';
import { LOAD_LIMITS, type CustomLoad, type LoadRef } from '../loads/load';
import type { UnitSystem } from '../units/units';
import {
  addFieldIssue,
  createFieldSchema,
  createOptionalFieldSchema,
  nameFieldSchema,
  type NumberDraft,
} from '../validation/drafts';
import { formatUnreachableZero } from './formatRifle';
import { countGridRows, getMaxDisplayRange, MAX_ROW_COUNT, type RangeGrid } from './rangeGrid';
import {
  CLICK_VALUE_LIMITS,
  correctionModeSchema,
  createTrajectoryInput,
  dialUnitSchema,
  rangeStepSchema,
  RIFLE_LIMITS,
  type RifleValues,
} from './rifle';
import type { RifleDraft } from './rifleDraft';

const NO_LOAD_MESSAGE = 'Choose a load for this rifle.';

interface RifleFormContext {
  units: UnitSystem;
  customLoads: readonly CustomLoad[];
  /** The card's atmosphere, in which the zero must be reachable. */
  atmosphere: Atmosphere;
}

function createGridFieldSchema(name: string, units: UnitSystem): z.ZodType<number, NumberDraft> {
  return createFieldSchema({ name, limits: { min: 0, max: getMaxDisplayRange(units) } }).pipe(
    z.number().int(`${name} must be a whole number.`),
  );
}

function findGridError(grid: RangeGrid): string | null {
  if (grid.rangeEnd <= grid.rangeStart) return 'The card must end farther out than it starts.';
  const rowCount = countGridRows(grid);
  return rowCount > MAX_ROW_COUNT
    ? `That makes ${rowCount} rows, and a card holds ${MAX_ROW_COUNT}. Use a larger step or a shorter card.`
    : null;
}

/** Keeps the pressure of `source` until the altitude is edited. */
function mergeZeroConditions(
  tempF: number,
  altitudeFt: number,
  source: ZeroConditions | null,
): ZeroConditions {
  const pressureInHg =
    source?.altitudeFt === altitudeFt
      ? source.pressureInHg
      : computeStationPressureInHg(altitudeFt);
  return { tempF, altitudeFt, pressureInHg, humidityPct: source?.humidityPct ?? 0 };
}

export function createRifleFormSchema({
  units,
  customLoads,
  atmosphere,
}: RifleFormContext): z.ZodType<RifleValues, RifleDraft> {
  const fieldsSchema = z.object({
    name: nameFieldSchema,
    loadRef: z.custom<LoadRef | null>((ref) => ref !== null, NO_LOAD_MESSAGE),
    measuredMvFps: createOptionalFieldSchema({
      name: 'Muzzle velocity',
      limits: LOAD_LIMITS.mvFps,
    }),
    sightHeightIn: createFieldSchema({ name: 'Sight height', limits: RIFLE_LIMITS.sightHeightIn }),
    dialUnit: dialUnitSchema,
    clickValue: createFieldSchema({
      name: 'Click value',
      limits: (unit) => CLICK_VALUE_LIMITS[dialUnitSchema.parse(unit.symbol)],
    }),
    correctionMode: correctionModeSchema,
    zeroRangeYd: createFieldSchema({ name: 'Zero range', limits: RIFLE_LIMITS.zeroRangeYd }),
    zeroOffsetIn: createOptionalFieldSchema({
      name: 'Zero offset',
      limits: RIFLE_LIMITS.zeroOffsetIn,
    }),
    zeroTempF: createOptionalFieldSchema({ name: 'Temperature', limits: ATMOSPHERE_LIMITS.tempF }),
    zeroAltitudeFt: createOptionalFieldSchema({
      name: 'Altitude',
      limits: ATMOSPHERE_LIMITS.altitudeFt,
    }),
    zeroConditionsSource: z.custom<ZeroConditions | null>(),
    vitalZoneIn: createFieldSchema({ name: 'Vital zone', limits: RIFLE_LIMITS.vitalZoneIn }),
    rangeStart: createGridFieldSchema('The start', units),
    rangeStep: rangeStepSchema,
    rangeEnd: createGridFieldSchema('The end', units),
    minVelocityFps: createOptionalFieldSchema({
      name: 'Minimum velocity',
      limits: RIFLE_LIMITS.minVelocityFps,
    }),
    minEnergyFtLb: createOptionalFieldSchema({
      name: 'Minimum energy',
      limits: RIFLE_LIMITS.minEnergyFtLb,
    }),
    twistIn: createOptionalFieldSchema({ name: 'Twist', limits: RIFLE_LIMITS.twistIn }),
  });

  return fieldsSchema.transform((parsedFields, context): RifleValues => {
    const { loadRef, zeroTempF, zeroAltitudeFt, zeroConditionsSource, ...fields } = parsedFields;
    const load = loadRef && findLoad(loadRef, customLoads);
    if (!loadRef || !load) return addFieldIssue(context, 'loadRef', NO_LOAD_MESSAGE);

    const gridError = findGridError(fields);
    if (gridError) return addFieldIssue(context, 'rangeEnd', gridError);

    if ((zeroTempF === null) !== (zeroAltitudeFt === null)) {
      const blankKey = zeroTempF === null ? 'zeroTempF' : 'zeroAltitudeFt';
      return addFieldIssue(context, blankKey, 'Enter both temperature and altitude, or neither.');
    }

    const values: RifleValues = {
      ...fields,
      loadRef,
      name: fields.name || getCartridgeLabel(load),
      zeroOffsetIn: fields.zeroOffsetIn ?? 0,
      zeroConditions:
        zeroTempF === null || zeroAltitudeFt === null
          ? null
          : mergeZeroConditions(zeroTempF, zeroAltitudeFt, zeroConditionsSource),
    };
    if (!solveTrajectory(createTrajectoryInput(values, load, atmosphere), 0)) {
      const message = `${formatUnreachableZero(values, units)}. Choose a shorter zero range.`;
      return addFieldIssue(context, 'zeroRangeYd', message);
    }
    return values;
  });
}
