import { RADIANS_PER_DEGREE } from '../../ballistics';

/** An accelerometer reading in g. In both platforms' device axes, y points to the top edge. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

/**
 * The elevation of the phone's top edge above the horizontal, in degrees. At rest iOS reports
 * gravity (y = −1 when upright), and Android the reaction to it (y = +1).
 */
export function computeInclinationDeg(
  { x, y, z }: Acceleration,
  platform: 'ios' | 'android',
): number {
  const upwardY = platform === 'ios' ? -y : y;
  return Math.atan2(upwardY, Math.hypot(x, z)) / RADIANS_PER_DEGREE;
}

/** Weight of a new reading. At 20 readings a second it damps hand tremor and the jolt of a tap. */
const SMOOTHING_FACTOR = 0.25;

/** An exponential moving average, which starts at the first reading. */
export function smoothInclination(previousDeg: number | null, readingDeg: number): number {
  return previousDeg === null
    ? readingDeg
    : previousDeg + SMOOTHING_FACTOR * (readingDeg - previousDeg);
}
