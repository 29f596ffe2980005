import { FEET_PER_YARD } from './constants';
import { integrateFlight } from './integrate';
import { findFirstCrossing, interpolateSample } from './samples';
import type { Sample, TrajectoryInput } from './types';
import { createLevelLaunch, findBoreAngle } from './zero';

const INCHES_PER_SECOND_PER_MPH = 17.6;

export interface Trajectory {
  samples: readonly Sample[];
  /** The same shot fired level, which gives the lag time. Equal to `samples` at look angle 0. */
  levelSamples: readonly Sample[];
  /** Component of the muzzle velocity along the line of sight. */
  downrangeMvFps: number;
  windMph: number;
}

export interface TrajectoryPoint extends Sample {
  windIn: number;
}

/** Zeroes the rifle and integrates the shot to `maxRangeYd`. Returns null if the zero is unreachable. */
export function solveTrajectory(input: TrajectoryInput, maxRangeYd: number): Trajectory | null {
  const { lookAngleDeg = 0, windMph = 0 } = input;
  const boreAngleRad = findBoreAngle(input);
  if (boreAngleRad === null) return null;

  const levelLaunch = createLevelLaunch(input, boreAngleRad);
  const levelSamples = integrateFlight(levelLaunch, { maxRangeYd });
  const samples =
    lookAngleDeg === 0
      ? levelSamples
      : integrateFlight({ ...levelLaunch, lookAngleDeg }, { maxRangeYd });
  return { samples, levelSamples, downrangeMvFps: input.mvFps * Math.cos(boreAngleRad), windMph };
}

/** The state at `rangeYd`, or null if the trajectory ends before it. */
export function getTrajectoryPoint(
  trajectory: Trajectory,
  rangeYd: number,
): TrajectoryPoint | null {
  const { samples, levelSamples } = trajectory;
  const sample = interpolateSample(samples, rangeYd);
  const levelSample = samples === levelSamples ? sample : interpolateSample(levelSamples, rangeYd);
  if (!sample || !levelSample) return null;

  // Didion's lag rule. On a slope, gravity changes the flight time without adding drift, so the
  // lag time is that of level fire.
  const lagTimeS = levelSample.timeS - (rangeYd * FEET_PER_YARD) / trajectory.downrangeMvFps;
  return {
    rangeYd,
    pathIn: sample.pathIn,
    slopeInPerYd: sample.slopeInPerYd,
    velocityFps: sample.velocityFps,
    timeS: sample.timeS,
    windIn: lagTimeS * trajectory.windMph * INCHES_PER_SECOND_PER_MPH,
  };
}

/** The first range at which the bullet has slowed to `velocityFps`, or null if it never does. */
export function findRangeAtVelocity(trajectory: Trajectory, velocityFps: number): number | null {
  const crossing = findFirstCrossing(
    trajectory.samples,
    (sample) => sample.velocityFps - velocityFps,
  );
  return crossing && crossing.rangeYd;
}
