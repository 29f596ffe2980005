import { getTrajectoryPoint, solveTrajectory, type TrajectoryInput } from '../../ballistics';

const SEGMENT_COUNT = 48;

export interface ProfilePoint {
  rangeYd: number;
  pathIn: number;
}

/** Evenly spaced points of the path up to `maxRangeYd`, for drawing. Omits unreachable ranges. */
export function computePathProfile(input: TrajectoryInput, maxRangeYd: number): ProfilePoint[] {
  const trajectory = solveTrajectory(input, maxRangeYd);
  if (!trajectory) return [];
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    getTrajectoryPoint(trajectory, (maxRangeYd * index) / SEGMENT_COUNT),
  ).filter((point) => point !== null);
}
