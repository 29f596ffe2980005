import { createHandloadCard } from '../../../test/createCard';
import { createManualConditions } from '../../../test/fakes/records';
import { computePathIn } from '../../ballistics';
import { convertInchesToDialUnits } from '../card/correction';
import { findShortestTruingRange, findTruedVelocity } from './truing';

/** The unrounded dial of `card`'s rifle if it really shot at `mvFps`. */
function simulateShot(card, mvFps, rangeYd) {
  const pathIn = computePathIn({ ...card.input, mvFps }, rangeYd);
  return { rangeYd, dialUnits: convertInchesToDialUnits(-pathIn, rangeYd, card.rifle.dialUnit) };
}

test.each([
  ['a slower rifle', {}, 2513, 600],
  ['a faster rifle in MRAD', { rifle: { dialUnit: 'MRAD', clickValue: 0.1 } }, 2741, 900],
  [
    'a zero offset on a mountain',
    { rifle: { zeroOffsetIn: 2 }, settings: { manualConditions: createManualConditions() } },
    2450,
    700,
  ],
])('recovers the velocity of %s within 1 fps', (_case, options, mvFps, rangeYd) => {
  const card = createHandloadCard(options);
  const { value } = findTruedVelocity(card, simulateShot(card, mvFps, rangeYd));
  expect(Math.abs(value.mvFps - mvFps)).toBeLessThanOrEqual(1);
});

test('the uncertainty is the velocity change that half a click makes', () => {
  const card = createHandloadCard();
  const shot = simulateShot(card, 2600, 600);
  const { uncertaintyFps } = findTruedVelocity(card, shot).value;
  expect(shot.dialUnits - simulateShot(card, 2600 + uncertaintyFps, 600).dialUnits).toBeCloseTo(
    0.125,
    2,
  );
});

test('the named shortest range is the first that is accepted', () => {
  const card = createHandloadCard();
  const shortestYd = findShortestTruingRange(card);
  const isAccepted = (rangeYd) => findTruedVelocity(card, simulateShot(card, 2600, rangeYd)).ok;
  expect([isAccepted(shortestYd - 1), isAccepted(shortestYd)]).toEqual([false, true]);
});

test('the 10% limit applies to the published velocity, not to an earlier measurement', () => {
  const card = createHandloadCard({ rifle: { measuredMvFps: 2400 } });
  expect(findTruedVelocity(card, simulateShot(card, 2300, 600)).message).toMatch(
    'published 2600 fps',
  );
});
