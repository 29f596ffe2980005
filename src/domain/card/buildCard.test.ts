import { createCard, createHandloadCard, METRIC } from '../../../test/createCard';
import { createRifle } from '../../../test/fakes/records';
import { FACTORY_LOADS } from '../loads/library';
import { computeCorrection } from './correction';
import { formatRow } from './formatRow';

const listRanges = (card) => card.rows.map(({ range }) => range);

test('the end is the last row also off the step', () => {
  expect(listRanges(createHandloadCard({ rifle: { rangeEnd: 230 } }))).toEqual([
    100, 150, 200, 230,
  ]);
});

test('a metric grid that starts beyond the cap has the cap as its only row', () => {
  expect(
    listRanges(
      createHandloadCard({ rifle: { rangeStart: 1400, rangeEnd: 1500 }, settings: METRIC }),
    ),
  ).toEqual([1371]);
});

test('range 0 has the sight height as its path and no dial', () => {
  const card = createHandloadCard({ rifle: { rangeStart: 0 } });
  expect(formatRow(card.rows[0], card)).toMatchObject({
    path: '−1.5',
    elevation: { clicks: { text: '–' } },
    windDial: '–',
  });
});

test('the dial is the whole clicks times the click value', () => {
  expect(computeCorrection(-1.047 * 0.4, 100, { dialUnit: 'MOA', clickValue: 0.25 })).toMatchObject(
    { clicks: -2, dialUnits: -0.5 },
  );
});

test('the muzzle energy follows the industry formula', () => {
  const [row] = createHandloadCard({ rifle: { rangeStart: 0 } }).rows;
  expect(row.solution.impact.energyFtLb).toBeCloseTo((175 * 2600 ** 2) / 450_240);
});

test('a bullet that starts subsonic is never transonic', () => {
  const { rows } = createHandloadCard({ load: { mvFps: 1050 } });
  expect(rows.filter((row) => row.solution.impact.isTransonic)).toEqual([]);
});

test.each([
  [{ measuredMvFps: 2500 }, { chronoMvFps: 2550 }, 2500],
  [{}, { chronoMvFps: 2550 }, 2550],
  [{}, {}, 2600],
])('the velocity of rifle %j with load %j is %d', (rifle, load, expectedFps) => {
  expect(createHandloadCard({ rifle, load }).input.mvFps).toBe(expectedFps);
});

test('the point-blank limits round inward', () => {
  // Reference case 308-sight-4-zone-2: 58.11 to 178.73 yd.
  expect(
    createHandloadCard({ rifle: { sightHeightIn: 4, vitalZoneIn: 2 } }).pointBlank.interval,
  ).toEqual({ near: 59, far: 178 });
});

test('the earlier of two minimums is reported, also beyond the last row', () => {
  const card = createHandloadCard({ rifle: { minVelocityFps: 1400, minEnergyFtLb: 1200 } });
  // Reference case typical-01: 1758 fps, which is 1201 ft·lb, at 500 yd.
  expect(card.minimumLimit).toEqual({ quantity: 'energy', range: 500 });
});

describe('the recommended zero', () => {
  test('is no improvement for a rifle that already has it', () => {
    const { zeroRangeYd } = createHandloadCard().recommendedZero.input;
    expect(createHandloadCard({ rifle: { zeroRangeYd } }).recommendedZero.isImprovement).toBe(
      false,
    );
  });

  test('stays within the form’s limit', () => {
    const card = createHandloadCard({ rifle: { vitalZoneIn: 20 }, load: { bc: 1.2, mvFps: 4500 } });
    expect(card.recommendedZero.input.zeroRangeYd).toBe(600);
  });

  test('keeps the apex margin for every library load', () => {
    const violations = FACTORY_LOADS.filter(({ id }) => {
      const { recommendedZero } = createCard({
        rifles: [createRifle({ loadRef: { kind: 'factory', id } })],
      });
      const apexIn = recommendedZero.pointBlank.maxOrdinateIn;
      return !(apexIn > 2.5 && apexIn <= 2.7);
    });
    expect(violations).toEqual([]);
  });
});
