import { z } from 'zod';

import { computeStationPressureInHg } from '../../ballistics';
import { formatQuantity } from '../units/format';
import { UNITS, type UnitSystem } from '../units/units';
import {
  addFieldIssue,
  createFieldSchema,
  createNumberDraft,
  createOptionalFieldSchema,
  isDraftBlank,
  parseDraft,
  type NumberDraft,
} from '../validation/drafts';
import { formatLimits, formatLimitsError, isWithinLimits } from '../validation/limits';
import { ATMOSPHERE_LIMITS, type ManualConditions, type PressureKind } from './conditions';
import { formatPressure } from './formatConditions';

/** Largest relative difference between a station pressure and its altitude's standard pressure. */
const MAX_PRESSURE_DEVIATION = 0.08;

export interface ManualConditionsDraft {
  tempF: NumberDraft;
  altitudeFt: NumberDraft;
  humidityPct: NumberDraft;
  pressureInHg: NumberDraft;
  pressureKind: PressureKind;
}

export function createManualConditionsDraft(
  manual: ManualConditions | null,
  units: UnitSystem,
): ManualConditionsDraft {
  return {
    tempF: createNumberDraft(manual?.tempF ?? null, units.temperature),
    altitudeFt: createNumberDraft(manual?.altitudeFt ?? null, units.altitude),
    humidityPct: createNumberDraft(manual?.humidityPct || null, UNITS.percent),
    pressureInHg: createNumberDraft(manual?.pressureInHg ?? null, units.pressure),
    pressureKind: manual?.pressureKind ?? 'seaLevel',
  };
}

const fieldsSchema = z.object({
  tempF: createFieldSchema({ name: 'Temperature', limits: ATMOSPHERE_LIMITS.tempF }),
  altitudeFt: createOptionalFieldSchema({ name: 'Altitude', limits: ATMOSPHERE_LIMITS.altitudeFt }),
  humidityPct: createOptionalFieldSchema({
    name: 'Humidity',
    limits: ATMOSPHERE_LIMITS.humidityPct,
  }),
  pressureInHg: z.custom<NumberDraft>(),
  pressureKind: z.enum(['seaLevel', 'station']),
});

/** The reason why `pressureInHg` cannot be a station pressure at `altitudeFt`, if there is one. */
function findStationPressureError(
  pressureInHg: number,
  altitudeFt: number,
  units: UnitSystem,
): string | null {
  const standardInHg = computeStationPressureInHg(altitudeFt);
  if (Math.abs(pressureInHg / standardInHg - 1) <= MAX_PRESSURE_DEVIATION) return null;
  const altitudeText = formatQuantity(altitudeFt, units.altitude);
  const likelyCause = isWithinLimits(pressureInHg, ATMOSPHERE_LIMITS.seaLevelPressureInHg)
    ? 'Yours looks like a sea-level figure: choose “Weather report”.'
    : 'Check the altitude and its unit.';
  return `At ${altitudeText} a barometer reads about ${formatPressure(standardInHg, units)}. ${likelyCause}`;
}

export function createManualConditionsFormSchema(
  units: UnitSystem,
  getTimestamp: () => string,
): z.ZodType<ManualConditions, ManualConditionsDraft> {
  const {
    seaLevelPressureInHg,
    stationPressureInHg,
    altitudeFt: altitudeLimits,
  } = ATMOSPHERE_LIMITS;

  return fieldsSchema.transform((fields, context): ManualConditions => {
    const { tempF, altitudeFt, pressureInHg: pressureDraft } = fields;
    const common = { tempF, humidityPct: fields.humidityPct ?? 0, enteredAt: getTimestamp() };
    const hasPressure = !isDraftBlank(pressureDraft);
    const pressureInHg = parseDraft(pressureDraft, stationPressureInHg);

    if (hasPressure && fields.pressureKind === 'station') {
      if (pressureInHg === null || !isWithinLimits(pressureInHg, stationPressureInHg)) {
        const message = formatLimitsError('Pressure', stationPressureInHg, units.pressure);
        return addFieldIssue(context, 'pressureInHg', message);
      }
      const error =
        altitudeFt === null ? null : findStationPressureError(pressureInHg, altitudeFt, units);
      if (error) return addFieldIssue(context, 'pressureInHg', error);
      return { ...common, pressureKind: 'station', pressureInHg, altitudeFt };
    }

    if (
      hasPressure &&
      (pressureInHg === null || !isWithinLimits(pressureInHg, seaLevelPressureInHg))
    ) {
      const limitsText = formatLimits(seaLevelPressureInHg, units.pressure);
      const message = `A weather report gives ${limitsText}. If you read yours on the spot, choose “Barometer”.`;
      return addFieldIssue(context, 'pressureInHg', message);
    }
    if (altitudeFt === null || !isWithinLimits(altitudeFt, altitudeLimits)) {
      const message = formatLimitsError('Altitude', altitudeLimits, units.altitude);
      return addFieldIssue(context, 'altitudeFt', message);
    }
    return { ...common, pressureKind: 'seaLevel', pressureInHg, altitudeFt };
  });
}
