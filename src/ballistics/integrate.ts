import { computeAirDensity, computeSpeedOfSoundFps } from './atmosphere';
import {
  FEET_PER_YARD,
  GRAVITY_FPS2,
  INCHES_PER_FOOT,
  INCHES_PER_YARD,
  RADIANS_PER_DEGREE,
} from './constants';
import { DRAG_COEFFICIENTS, MACH_STEP } from './drag';
import type { Atmosphere, Projectile, Sample } from './types';

export const TIME_STEP_S = 0.0005;
const SAMPLE_INTERVAL_S = 0.005;
const MAX_FLIGHT_TIME_S = 10;

export interface Launch {
  projectile: Projectile;
  atmosphere: Atmosphere;
  sightHeightIn: number;
  /** Angle of the bore above the line of sight. */
  boreAngleRad: number;
  lookAngleDeg: number;
}

export interface IntegrationOptions {
  /** Stops at the first sample at or beyond this range. */
  maxRangeYd?: number;
  /** Stops at the first descending sample below this path. `Infinity` stops after the apex. */
  minPathIn?: number;
  timeStepS?: number;
}

/**
 * Integrates the point-mass equation, a = g − (π ρ Cd / (8 · 144 · BC)) |v| v, with x along the line
 * of sight, so that inclined fire only rotates gravity.
 *
 * Velocity advances by the two-step Adams–Bashforth method and position by the trapezoidal rule:
 * second order, with one drag lookup per step. The loop keeps its state in local numbers and calls
 * no helper, because Hermes neither inlines calls nor eliminates allocations.
 */
export function integrateFlight(launch: Launch, options: IntegrationOptions): Sample[] {
  const { projectile, atmosphere, boreAngleRad } = launch;
  const { maxRangeYd = Infinity, minPathIn = -Infinity, timeStepS = TIME_STEP_S } = options;
  const { floor, sqrt } = Math;

  const dragCoefficients = DRAG_COEFFICIENTS[projectile.dragModel];
  const dragScale = (Math.PI * computeAirDensity(atmosphere)) / (8 * 144 * projectile.bc);
  const tableIndexPerFps = 1 / (computeSpeedOfSoundFps(atmosphere.tempF) * MACH_STEP);
  const gravityX = -GRAVITY_FPS2 * Math.sin(launch.lookAngleDeg * RADIANS_PER_DEGREE);
  const gravityY = -GRAVITY_FPS2 * Math.cos(launch.lookAngleDeg * RADIANS_PER_DEGREE);
  const stepsPerSample = Math.round(SAMPLE_INTERVAL_S / timeStepS);
  const halfStepS = timeStepS / 2;

  let x = 0;
  let y = -launch.sightHeightIn / INCHES_PER_FOOT;
  let velocityX = projectile.mvFps * Math.cos(boreAngleRad);
  let velocityY = projectile.mvFps * Math.sin(boreAngleRad);
  let speed = projectile.mvFps;
  let previousAccelerationX = 0;
  let previousAccelerationY = 0;
  // The first step has no previous acceleration; these weights make it an Euler step.
  let currentWeightS = timeStepS;
  let previousWeightS = 0;

  const samples: Sample[] = [];
  // On a steep uphill shot `velocityX` can reach 0, after which the range no longer increases.
  for (let timeS = 0; timeS <= MAX_FLIGHT_TIME_S && velocityX > 0; timeS += SAMPLE_INTERVAL_S) {
    const rangeYd = x / FEET_PER_YARD;
    const pathIn = y * INCHES_PER_FOOT;
    const slopeInPerYd = (velocityY / velocityX) * INCHES_PER_YARD;
    samples.push({ rangeYd, pathIn, slopeInPerYd, velocityFps: speed, timeS });
    const isPastLimit = rangeYd >= maxRangeYd || (velocityY < 0 && pathIn < minPathIn);
    // Interpolation needs two samples.
    if (isPastLimit && timeS > 0) break;

    for (let step = 0; step < stepsPerSample; step++) {
      const tablePosition = speed * tableIndexPerFps;
      const index = floor(tablePosition);
      const lowerCd = dragCoefficients[index]!;
      const cd = lowerCd + (dragCoefficients[index + 1]! - lowerCd) * (tablePosition - index);
      const dragPerFps = dragScale * cd * speed;
      const accelerationX = gravityX - dragPerFps * velocityX;
      const accelerationY = gravityY - dragPerFps * velocityY;

      const nextVelocityX =
        velocityX + currentWeightS * accelerationX - previousWeightS * previousAccelerationX;
      const nextVelocityY =
        velocityY + currentWeightS * accelerationY - previousWeightS * previousAccelerationY;
      x += (velocityX + nextVelocityX) * halfStepS;
      y += (velocityY + nextVelocityY) * halfStepS;

      velocityX = nextVelocityX;
      velocityY = nextVelocityY;
      speed = sqrt(velocityX * velocityX + velocityY * velocityY);
      previousAccelerationX = accelerationX;
      previousAccelerationY = accelerationY;
      currentWeightS = 3 * halfStepS;
      previousWeightS = halfStepS;
    }
  }
  return samples;
}
