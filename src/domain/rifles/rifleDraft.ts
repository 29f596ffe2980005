import type { ZeroConditions } from '../atmosphere/conditions';
import { createLoadRef, type Load, type LoadRef } from '../loads/load';
import { UNITS, type Unit, type UnitSystem } from '../units/units';
import { createNumberDraft, isDraftEdited, type NumberDraft } from '../validation/drafts';
import { MAX_NAME_LENGTH } from '../validation/limits';
import type { RangeGrid } from './rangeGrid';
import type { CorrectionMode, DialUnit, RifleValues } from './rifle';
import { getDefaultRifleValues, getLoadDependentDefaults } from './rifleDefaults';

export interface ZeroConditionsDraft {
  zeroTempF: NumberDraft;
  zeroAltitudeFt: NumberDraft;
  /** Supplies the pressure and humidity, which have no field. */
  zeroConditionsSource: ZeroConditions | null;
}

/** The state of the rifle form. */
export interface RifleDraft extends ZeroConditionsDraft {
  name: string;
  loadRef: LoadRef | null;
  measuredMvFps: NumberDraft;
  sightHeightIn: NumberDraft;
  dialUnit: DialUnit;
  clickValue: NumberDraft;
  correctionMode: CorrectionMode;
  zeroRangeYd: NumberDraft;
  zeroOffsetIn: NumberDraft;
  vitalZoneIn: NumberDraft;
  rangeStart: NumberDraft;
  rangeStep: RangeGrid['rangeStep'];
  rangeEnd: NumberDraft;
  minVelocityFps: NumberDraft;
  minEnergyFtLb: NumberDraft;
  twistIn: NumberDraft;
}

/** Grid values count in the display unit, so they are labelled with it but not converted. */
function getGridUnit(units: UnitSystem): Unit {
  return { ...units.distance, scale: 1, inputDecimals: 0 };
}

export function createZeroConditionsDraft(
  conditions: ZeroConditions | null,
  units: UnitSystem,
): ZeroConditionsDraft {
  return {
    zeroTempF: createNumberDraft(conditions?.tempF ?? null, units.temperature),
    zeroAltitudeFt: createNumberDraft(conditions?.altitudeFt ?? null, units.altitude),
    zeroConditionsSource: conditions,
  };
}

/** A draft of `rifle`, or of a new rifle where it is null. */
export function createRifleDraft(rifle: RifleValues | null, units: UnitSystem): RifleDraft {
  const values = rifle ?? getDefaultRifleValues(units);
  return {
    name: values.name,
    loadRef: rifle?.loadRef ?? null,
    measuredMvFps: createNumberDraft(values.measuredMvFps, units.velocity),
    sightHeightIn: createNumberDraft(values.sightHeightIn, units.length),
    dialUnit: values.dialUnit,
    clickValue: createNumberDraft(values.clickValue, UNITS[values.dialUnit]),
    correctionMode: values.correctionMode,
    zeroRangeYd: createNumberDraft(values.zeroRangeYd, units.distance),
    zeroOffsetIn: createNumberDraft(values.zeroOffsetIn || null, units.length),
    ...createZeroConditionsDraft(values.zeroConditions, units),
    vitalZoneIn: createNumberDraft(values.vitalZoneIn, units.length),
    rangeStart: createNumberDraft(values.rangeStart, getGridUnit(units)),
    rangeStep: values.rangeStep,
    rangeEnd: createNumberDraft(values.rangeEnd, getGridUnit(units)),
    minVelocityFps: createNumberDraft(values.minVelocityFps, units.velocity),
    minEnergyFtLb: createNumberDraft(values.minEnergyFtLb, units.energy),
    twistIn: createNumberDraft(values.twistIn, units.length),
  };
}

/** "<name> 2", or the next number that no name in `existingNames` uses. */
export function createCopyName(name: string, existingNames: readonly string[]): string {
  for (let number = 2; ; number++) {
    const suffix = ` ${number}`;
    // Drops the half of a surrogate pair that the cut can leave.
    const stem = name.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/[\uD800-\uDBFF]$/, '');
    const candidate = stem.trimEnd() + suffix;
    if (!existingNames.includes(candidate)) return candidate;
  }
}

interface LoadChange {
  load: Load;
  previousLoad: Load | null;
  /** The zero and card of a stored rifle, or of its copy, are never replaced by defaults. */
  isNewRifle: boolean;
  units: UnitSystem;
}

/** The draft fields that change when the user picks another load. */
export function getLoadChangeFields(draft: RifleDraft, change: LoadChange): Partial<RifleDraft> {
  const { load, previousLoad, isNewRifle, units } = change;
  const fields: Partial<RifleDraft> = {
    loadRef: createLoadRef(load),
    measuredMvFps: createNumberDraft(null, draft.measuredMvFps.unit),
  };
  if (!isNewRifle) return fields;

  const defaults = getLoadDependentDefaults(load, units);
  for (const key of ['zeroRangeYd', 'vitalZoneIn', 'rangeStart', 'rangeEnd'] as const) {
    if (!isDraftEdited(draft[key])) fields[key] = createNumberDraft(defaults[key], draft[key].unit);
  }
  if (draft.rangeStep === getLoadDependentDefaults(previousLoad, units).rangeStep) {
    fields.rangeStep = defaults.rangeStep;
  }
  return fields;
}
