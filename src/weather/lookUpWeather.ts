import type { Observation } from '../domain/atmosphere/conditions';
import type { Coordinates, Services } from '../services';
import { parseWeatherResponse } from './parseWeatherResponse';
import { runWithTimeout, TimeoutError } from './runWithTimeout';

const POSITION_TIMEOUT_MS = 15_000;
export const REQUEST_TIMEOUT_MS = 8000;

/** Two decimals are about 1 km. */
const COORDINATE_DECIMALS = 2;

export type LookupFailure =
  | 'permissionDenied'
  | 'locationServiceOff'
  | 'noPosition'
  | 'noNetwork'
  | 'timeout'
  | 'requestRejected'
  | 'rateLimited'
  | 'serviceUnavailable'
  | 'invalidResponse'
  | 'storageFailed';

export type LookupResult = { observation: Observation } | { failure: LookupFailure };

export type LookupServices = Pick<Services, 'location' | 'weather' | 'clock'>;

function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return {
    latitude: Number(latitude.toFixed(COORDINATE_DECIMALS)),
    longitude: Number(longitude.toFixed(COORDINATE_DECIMALS)),
  };
}

function classifyHttpStatus(status: number): LookupFailure {
  if (status === 429) return 'rateLimited';
  return status >= 500 ? 'serviceUnavailable' : 'requestRejected';
}

async function requestObservation(
  { weather, clock }: LookupServices,
  coordinates: Coordinates,
  signal: AbortSignal,
): Promise<LookupResult> {
  const request = new AbortController();
  signal.addEventListener('abort', () => request.abort());
  try {
    const pendingResponse = weather.fetchCurrent(coordinates, request.signal);
    const { status, body } = await runWithTimeout(pendingResponse, REQUEST_TIMEOUT_MS, clock);
    if (status !== 200) return { failure: classifyHttpStatus(status) };
    const values = parseWeatherResponse(body);
    if (!values) return { failure: 'invalidResponse' };
    // The response's own time has no zone, so the device clock dates the observation.
    return { observation: { ...values, fetchedAt: new Date(clock.now()).toISOString() } };
  } catch (error) {
    request.abort();
    return { failure: error instanceof TimeoutError ? 'timeout' : 'noNetwork' };
  }
}

/** Reads the position once and requests its weather. Sends nothing after `signal` aborts. */
export async function lookUpWeather(
  services: LookupServices,
  signal: AbortSignal,
): Promise<LookupResult> {
  const { location, clock } = services;
  const position = await runWithTimeout(location.getPosition(), POSITION_TIMEOUT_MS, clock).catch(
    () => null,
  );
  if (!position || signal.aborted) return { failure: 'noPosition' };
  return requestObservation(services, roundCoordinates(position), signal);
}
