import {
  computePathIn,
  findMuzzleVelocity,
  getTrajectoryPoint,
  solveTrajectory,
} from '../../ballistics';
import type { Card } from '../card/buildCard';
import { convertDialUnitsToInches, convertInchesToDialUnits } from '../card/correction';
import { LOAD_LIMITS } from '../loads/load';
import { createFailure, createSuccess, type Result } from '../result';
import { getMaxDisplayRange, MAX_RANGE_YD } from '../rifles/rangeGrid';
import { formatQuantity, roundUp } from '../units/format';
import { convertToDisplay, convertToStored } from '../units/units';
import { formatLimits } from '../validation/limits';

/** One click must distinguish two muzzle velocities that differ by this much. */
const RESOLUTION_FPS = 50;

/** A larger deviation from the published velocity more likely has another cause. */
const MAX_RELATIVE_DEVIATION = 0.1;

const LIKELY_CAUSES =
  'Check the range, the dial and its unit, the zero, the load and the conditions.';

export interface TruingShot {
  rangeYd: number;
  /** The elevation that hit, in the rifle's dial unit, positive up. */
  dialUnits: number;
}

export interface TruedVelocity {
  mvFps: number;
  /** The change of velocity that moves the impact by half a click. */
  uncertaintyFps: number;
}

/** Returns a function of range: the clicks between two velocities `RESOLUTION_FPS` apart. */
function createClickSpreadFunction(
  { input, rifle }: Card,
  mvFps: number,
): (rangeYd: number) => number {
  const [slower, faster] = [-0.5, 0.5].map((fraction) =>
    solveTrajectory({ ...input, mvFps: mvFps + fraction * RESOLUTION_FPS }, MAX_RANGE_YD),
  );
  return (rangeYd) => {
    const slowerPoint = slower && getTrajectoryPoint(slower, rangeYd);
    const fasterPoint = faster && getTrajectoryPoint(faster, rangeYd);
    if (!slowerPoint || !fasterPoint) return 0;
    const spreadIn = fasterPoint.pathIn - slowerPoint.pathIn;
    return convertInchesToDialUnits(spreadIn, rangeYd, rifle.dialUnit) / rifle.clickValue;
  };
}

/** The shortest whole range beyond the zero, in the display unit, at which truing is possible. */
export function findShortestTruingRange(card: Card): number | null {
  const { rifle, units, muzzleVelocity } = card;
  const computeClickSpread = createClickSpreadFunction(card, muzzleVelocity.fps);
  const maxRange = getMaxDisplayRange(units);
  const zeroRange = roundUp(convertToDisplay(rifle.zeroRangeYd, units.distance));
  for (let range = zeroRange; range <= maxRange; range++) {
    if (computeClickSpread(convertToStored(range, units.distance)) >= 1) return range;
  }
  return null;
}

function findRangeError(card: Card, rangeYd: number): string | null {
  const { units } = card;
  if (computePathIn(card.input, rangeYd) === null) return 'This load does not reach that range.';
  const shortestRange = findShortestTruingRange(card);
  if (shortestRange !== null && rangeYd >= convertToStored(shortestRange, units.distance))
    return null;
  const cause = `At that range one click cannot tell velocities ${formatQuantity(RESOLUTION_FPS, units.velocity)} apart.`;
  return shortestRange === null
    ? `${cause} No range can with this click value: use a chronograph.`
    : `${cause} Shoot at ${shortestRange} ${units.distance.symbol} or farther.`;
}

/** The muzzle velocity that explains `shot` in the card's conditions, or the reason for refusing. */
export function findTruedVelocity(card: Card, shot: TruingShot): Result<TruedVelocity> {
  const { rifle, load, units } = card;
  const { rangeYd } = shot;
  const rangeError = findRangeError(card, rangeYd);
  if (rangeError) return createFailure(rangeError);

  const pathIn = -convertDialUnitsToInches(shot.dialUnits, rangeYd, rifle.dialUnit);
  const mvFps = findMuzzleVelocity(card.input, { rangeYd, pathIn }, LOAD_LIMITS.mvFps);
  if (mvFps === null) {
    const limitsText = formatLimits(LOAD_LIMITS.mvFps, units.velocity);
    return createFailure(`No velocity from ${limitsText} explains that dial. ${LIKELY_CAUSES}`);
  }
  if (Math.abs(mvFps / load.mvFps - 1) > MAX_RELATIVE_DEVIATION) {
    const [resultText, publishedText] = [mvFps, load.mvFps].map((fps) =>
      formatQuantity(fps, units.velocity),
    );
    return createFailure(
      `That dial would mean ${resultText}, more than ${MAX_RELATIVE_DEVIATION * 100}% from the published ${publishedText}. ${LIKELY_CAUSES}`,
    );
  }
  const clickSpread = createClickSpreadFunction(card, mvFps)(rangeYd);
  return createSuccess({
    mvFps: Math.round(mvFps),
    uncertaintyFps: RESOLUTION_FPS / clickSpread / 2,
  });
}
