import { z } from 'zod';

import { weatherValuesSchema, type WeatherValues } from '../domain/atmosphere/conditions';
import { parseJson } from '../domain/parseJson';
import { convertToStored, UNITS } from '../domain/units/units';

const responseSchema = z.object({
  /** Metres. */
  elevation: z.number().nullish(),
  current: z.object({
    /** °F, as requested. */
    temperature_2m: z.number(),
    relative_humidity_2m: z.number(),
    /** Station pressure at `elevation`, in hPa. It needs no altitude correction. */
    surface_pressure: z.number(),
  }),
});

/**
 * Reads an Open-Meteo forecast body, as JSON text or its parsed value. Returns null if a value is
 * missing or physically implausible.
 */
export function parseWeatherResponse(body: unknown): WeatherValues | null {
  const response = responseSchema.safeParse(typeof body === 'string' ? parseJson(body) : body);
  if (!response.success) return null;
  const { elevation = null, current } = response.data;
  const values = weatherValuesSchema.safeParse({
    tempF: current.temperature_2m,
    pressureInHg: convertToStored(current.surface_pressure, UNITS.hectopascal),
    humidityPct: current.relative_humidity_2m,
    altitudeFt: elevation === null ? null : convertToStored(elevation, UNITS.altitudeMetre),
  });
  return values.data ?? null;
}
