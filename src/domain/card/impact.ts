import {
  computeSpeedOfSoundFps,
  type TrajectoryInput,
  type TrajectoryPoint,
} from '../../ballistics';
import type { RifleValues } from '../rifles/rifle';

/** Beyond this range the effects that the solver omits matter. */
export const REFERENCE_THRESHOLD_YD = 800;

/** 2 × 7000 gr/lb × 32.16 ft/s², the divisor of the ammunition industry's energy formula. */
const ENERGY_DIVISOR = 450_240;

/** The state of the bullet at a range, judged against the hunter's minimums. */
export interface Impact {
  velocityFps: number;
  energyFtLb: number;
  /** The bullet left the muzzle supersonic and is now below Mach 1. */
  isTransonic: boolean;
  isBelowMinVelocity: boolean;
  isBelowMinEnergy: boolean;
}

interface ImpactContext {
  rifle: RifleValues;
  load: { bulletGr: number };
  input: TrajectoryInput;
}

export function computeVelocityAtEnergy(energyFtLb: number, bulletGr: number): number {
  return Math.sqrt((energyFtLb * ENERGY_DIVISOR) / bulletGr);
}

export function computeImpact(
  { velocityFps }: TrajectoryPoint,
  { rifle, load, input }: ImpactContext,
): Impact {
  const energyFtLb = (load.bulletGr * velocityFps ** 2) / ENERGY_DIVISOR;
  const speedOfSoundFps = computeSpeedOfSoundFps(input.atmosphere.tempF);
  return {
    velocityFps,
    energyFtLb,
    isTransonic: input.mvFps > speedOfSoundFps && velocityFps < speedOfSoundFps,
    isBelowMinVelocity: velocityFps < (rifle.minVelocityFps ?? 0),
    isBelowMinEnergy: energyFtLb < (rifle.minEnergyFtLb ?? 0),
  };
}
