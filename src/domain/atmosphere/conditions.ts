import { z } from 'zod';

import {
  computePressureAltitudeFt,
  computeStationPressureInHg,
  STANDARD_ATMOSPHERE,
} from '../../ballistics';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time';
import { createBoundedSchema, timestampSchema } from '../validation/limits';

export const ATMOSPHERE_LIMITS = {
  tempF: { min: -60, max: 130 },
  altitudeFt: { min: -1500, max: 15_000 },
  humidityPct: { min: 0, max: 100 },
  stationPressureInHg: { min: 16, max: 32 },
  seaLevelPressureInHg: { min: 27.5, max: 32 },
};

/** Wider than the typed limits: these also hold a pressure or altitude derived from the other. */
const DERIVED_LIMITS = {
  pressureInHg: { min: 15, max: 34 },
  altitudeFt: { min: -2000, max: 17_000 },
};

export const OBSERVATION_REFRESH_AGE_MS = 30 * MS_PER_MINUTE;
export const OBSERVATION_EXPIRY_AGE_MS = 6 * MS_PER_HOUR;

const tempSchema = createBoundedSchema(ATMOSPHERE_LIMITS.tempF);
const humiditySchema = createBoundedSchema(ATMOSPHERE_LIMITS.humidityPct);
const altitudeSchema = createBoundedSchema(DERIVED_LIMITS.altitudeFt);
const stationPressureSchema = createBoundedSchema(ATMOSPHERE_LIMITS.stationPressureInHg);

/** The solver reads the station pressure; `altitudeFt` is only displayed. */
export const weatherValuesSchema = z.object({
  tempF: tempSchema,
  pressureInHg: stationPressureSchema,
  humidityPct: humiditySchema,
  altitudeFt: altitudeSchema.nullable(),
});
export type WeatherValues = z.infer<typeof weatherValuesSchema>;

/** The result of a weather lookup. It holds no coordinates. */
export const observationSchema = weatherValuesSchema.extend({ fetchedAt: timestampSchema });
export type Observation = z.infer<typeof observationSchema>;

export const zeroConditionsSchema = weatherValuesSchema.extend({
  pressureInHg: createBoundedSchema(DERIVED_LIMITS.pressureInHg),
  altitudeFt: altitudeSchema,
});
export type ZeroConditions = z.infer<typeof zeroConditionsSchema>;

const manualFields = { tempF: tempSchema, humidityPct: humiditySchema, enteredAt: timestampSchema };

export const manualConditionsSchema = z.discriminatedUnion(
  'pressureKind',
  [
    z.object({
      ...manualFields,
      pressureKind: z.literal('station'),
      pressureInHg: stationPressureSchema,
      altitudeFt: altitudeSchema.nullable(),
    }),
    z.object({
      ...manualFields,
      pressureKind: z.literal('seaLevel'),
      // Null stands for the standard sea-level pressure.
      pressureInHg: createBoundedSchema(ATMOSPHERE_LIMITS.seaLevelPressureInHg).nullable(),
      altitudeFt: createBoundedSchema(ATMOSPHERE_LIMITS.altitudeFt),
    }),
  ],
  { error: 'must be "station" or "seaLevel"' },
);
export type ManualConditions = z.infer<typeof manualConditionsSchema>;
export type PressureKind = ManualConditions['pressureKind'];

/** The atmosphere that a card is solved in, with its source. */
export type Conditions = WeatherValues &
  (
    | { source: 'standard' }
    | { source: 'manual'; enteredAt: string }
    | { source: 'local'; fetchedAt: string }
  );

export const STANDARD_CONDITIONS: Conditions = {
  ...STANDARD_ATMOSPHERE,
  altitudeFt: 0,
  source: 'standard',
};

/** A timestamp in the future has an infinite age, because the device clock has changed. */
export function getObservationAgeMs(
  { fetchedAt }: Pick<Observation, 'fetchedAt'>,
  nowMs: number,
): number {
  const ageMs = nowMs - Date.parse(fetchedAt);
  return ageMs < 0 ? Infinity : ageMs;
}

export function getExpiryTimeMs({ fetchedAt }: Pick<Observation, 'fetchedAt'>): number {
  return Date.parse(fetchedAt) + OBSERVATION_EXPIRY_AGE_MS;
}

/** The conditions that apply without a usable observation: manual, otherwise standard. */
export function resolveOfflineConditions(manual: ManualConditions | null): Conditions {
  if (!manual) return STANDARD_CONDITIONS;
  const { tempF, humidityPct, altitudeFt, enteredAt } = manual;
  const pressureInHg =
    manual.pressureKind === 'station'
      ? manual.pressureInHg
      : computeStationPressureInHg(manual.altitudeFt, manual.pressureInHg ?? undefined);
  return { source: 'manual', tempF, pressureInHg, humidityPct, altitudeFt, enteredAt };
}

interface ConditionSources {
  isLookupEnabled: boolean;
  observation: Observation | null;
  manualConditions: ManualConditions | null;
}

/** Precedence: an unexpired observation while the lookup is on, manual values, standard. */
export function resolveConditions(sources: ConditionSources, nowMs: number): Conditions {
  const { isLookupEnabled, observation, manualConditions } = sources;
  const isObservationUsable =
    isLookupEnabled &&
    observation !== null &&
    getObservationAgeMs(observation, nowMs) < OBSERVATION_EXPIRY_AGE_MS;
  return isObservationUsable
    ? { source: 'local', ...observation }
    : resolveOfflineConditions(manualConditions);
}

export function convertToZeroConditions(conditions: Conditions): ZeroConditions {
  const { tempF, pressureInHg, humidityPct } = conditions;
  const altitudeFt = conditions.altitudeFt ?? computePressureAltitudeFt(pressureInHg);
  return { tempF, pressureInHg, humidityPct, altitudeFt };
}

export function convertToManualConditions({ fetchedAt, ...values }: Observation): ManualConditions {
  return { ...values, pressureKind: 'station', enteredAt: fetchedAt };
}
