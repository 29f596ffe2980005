import makerTables from '../../test/fixtures/reference/maker-drop-tables.json';
import peerCases from '../../test/fixtures/reference/peer-trajectories.json';
import pointBlankCases from '../../test/fixtures/reference/point-blank-cases.json';
import publishedCases from '../../test/fixtures/reference/published-trajectories.json';
import factoryLoads from '../domain/loads/data/factory-loads.json';
import {
  findOptimalZero,
  findPointBlankRange,
  getTrajectoryPoint,
  solveTrajectory,
  STANDARD_ATMOSPHERE,
} from '.';

// Sources and tolerances: test/fixtures/reference/README.md.

const convertMoaToInches = (moa, rangeYd) => (moa * 1.047 * rangeYd) / 100;

/** Lists each value that differs from `rows` by more than `getTolerances(row)` allows. */
function findViolations({ input, rows }, getTolerances) {
  const trajectory = solveTrajectory(input, rows.at(-1).rangeYd);
  return rows.flatMap((row) => {
    const point = getTrajectoryPoint(trajectory, row.rangeYd);
    return Object.entries(getTolerances(row))
      .filter(([key]) => typeof row[key] === 'number')
      .filter(([key, tolerance]) => !(Math.abs(point[key] - row[key]) <= tolerance))
      .map(([key]) => `${key} at ${row.rangeYd} yd: expected ${row[key]}, received ${point[key]}`);
  });
}

const getWindTolerance = (row) => 0.1 + 0.01 * Math.abs(row.windIn);

function getPublishedTolerances(id, row) {
  if (id.startsWith('jbm-')) {
    const pathIn = 0.1 + convertMoaToInches(0.02, row.rangeYd);
    return { pathIn, velocityFps: 1, windIn: getWindTolerance(row) };
  }
  if (/^(berger|shooterscalculator)-/.test(id)) {
    return { pathIn: 0.15 + convertMoaToInches(0.15, row.rangeYd), velocityFps: 4 };
  }
  return { pathIn: 0.1 + convertMoaToInches(0.05, row.rangeYd), velocityFps: 4 };
}

test.each(publishedCases)('matches the published trajectory $id', (referenceCase) => {
  const getTolerances = (row) => getPublishedTolerances(referenceCase.id, row);
  expect(findViolations(referenceCase, getTolerances)).toEqual([]);
});

test.each(peerCases)('matches py-ballisticcalc on $id', (referenceCase) => {
  const getTolerances = (row) => ({
    pathIn: convertMoaToInches(0.05, row.rangeYd) + 0.005 * Math.abs(row.pathIn),
    velocityFps: 4,
    ...(referenceCase.input.lookAngleDeg === 0 && { windIn: getWindTolerance(row) }),
  });
  expect(findViolations(referenceCase, getTolerances)).toEqual([]);
});

test.each(makerTables)('matches the drop table of $loadId within 1 in to 500 yd', (table) => {
  const load = factoryLoads.find(({ id }) => id === table.loadId);
  const input = { ...load, ...table, atmosphere: STANDARD_ATMOSPHERE };
  const rows = table.rows.filter(({ rangeYd }) => rangeYd <= 500);
  expect(findViolations({ input, rows }, () => ({ pathIn: 1 }))).toEqual([]);
});

describe.each(pointBlankCases)('point-blank case $id', ({ input, vitalZoneIn, expected }) => {
  test.each(['nearYd', 'farYd', 'maxOrdinateRangeYd'])('%s is within 1 yd', (key) => {
    const range = findPointBlankRange(input, vitalZoneIn);
    expect(Math.abs(range[key] - expected[key])).toBeLessThan(1);
  });

  test('the re-entry is the start of the second interval', () => {
    const expectedYd = expected.inZoneIntervalsYd[1]?.[0];
    expect(findPointBlankRange(input, vitalZoneIn).reentryYd).toEqual(
      expectedYd === undefined ? null : expect.closeTo(expectedYd, 0),
    );
  });

  test.each(['zeroYd', 'nearZeroYd', 'nearYd', 'farYd'])('optimal %s is within 1 yd', (key) => {
    const optimal = findOptimalZero(input, vitalZoneIn);
    expect(Math.abs(optimal[key] - expected.optimal[key])).toBeLessThan(1);
  });
});
