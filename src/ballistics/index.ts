export {
  computePressureAltitudeFt,
  computeSpeedOfSoundFps,
  computeStationPressureInHg,
  STANDARD_ATMOSPHERE,
} from './atmosphere';
export { HPA_PER_INHG, RADIANS_PER_DEGREE } from './constants';
export { computePathIn, findBallisticCoefficient, findMuzzleVelocity } from './inverse';
export { findOptimalZero, findPointBlankRange } from './pointBlank';
export {
  findRangeAtVelocity,
  getTrajectoryPoint,
  solveTrajectory,
  type Trajectory,
  type TrajectoryPoint,
} from './trajectory';
export type { Atmosphere, DragModel, TrajectoryInput } from './types';
