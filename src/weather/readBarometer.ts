import { convertToStored, UNITS } from '../domain/units/units';
import type { Services, Unsubscribe } from '../services';
import { runWithTimeout } from './runWithTimeout';

export const BAROMETER_TIMEOUT_MS = 5000;

export type BarometerResult =
  { pressureInHg: number } | { failure: 'permissionDenied' | 'timeout' };

/** Takes one station-pressure reading. */
export async function readBarometer({
  barometer,
  clock,
}: Pick<Services, 'barometer' | 'clock'>): Promise<BarometerResult> {
  if (!(await barometer.requestPermission().catch(() => false)))
    return { failure: 'permissionDenied' };

  let unsubscribe: Unsubscribe | undefined;
  const firstReading = new Promise<number>((resolve) => {
    unsubscribe = barometer.subscribe(resolve);
  });
  try {
    const pressureHPa = await runWithTimeout(firstReading, BAROMETER_TIMEOUT_MS, clock);
    return { pressureInHg: convertToStored(pressureHPa, UNITS.hectopascal) };
  } catch {
    return { failure: 'timeout' };
  } finally {
    unsubscribe?.();
  }
}
