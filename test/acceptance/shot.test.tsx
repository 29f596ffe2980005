import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../src/domain/time';
import { METRIC, WEAKEST_LOAD } from '../createCard';
import { createHandloadSeed } from '../fakes/records';
import {
  chooseOption,
  listRowSentences,
  pressControl,
  readStoredData,
  renderApp,
  runAndSettle,
} from '../renderApp';

const MRAD = { dialUnit: 'MRAD', clickValue: 0.1 };

async function openShot(rifle = {}, { load = {}, settings = {}, configure = undefined } = {}) {
  const services = await renderApp({ ...createHandloadSeed(rifle, load), settings }, configure);
  await pressControl('Shot');
  return services;
}

async function enterValue(fieldName, digits) {
  await chooseOption(new RegExp(`^${fieldName}`));
  for (const digit of digits) await pressControl(digit);
}

const queryAnswer = (axis) =>
  screen.queryByLabelText(new RegExp(`^${axis}: (dial|hold|no hold)`))?.props['aria-label'];

// Expected figures follow from reference case typical-01: at 400 yd (365.8 m) the path is −35.36 in
// and the drift 13.53 in per 10 mph.
test.each([
  ['yards, MOA', {}, {}, '400', 'Elevation: dial up 34 clicks, 8.50 MOA, or hold 35.4 inches high'],
  [
    'yards, MRAD',
    MRAD,
    {},
    '400',
    'Elevation: dial up 25 clicks, 2.5 MRAD, or hold 35.4 inches high',
  ],
  [
    'metres, MOA',
    {},
    METRIC,
    '366',
    'Elevation: dial up 34 clicks, 8.50 MOA, or hold 90.0 centimetres high',
  ],
  [
    'metres, MRAD',
    MRAD,
    METRIC,
    '366',
    'Elevation: dial up 25 clicks, 2.5 MRAD, or hold 90.0 centimetres high',
  ],
])(
  'the elevation follows the keys in %s',
  async (_units, rifle, settings, digits, expectedAnswer) => {
    await openShot(rifle, { settings });
    await enterValue('Range', digits);
    expect(queryAnswer('Elevation')).toBe(expectedAnswer);
  },
);

test('a card row opens at its range, and the first key replaces it', async () => {
  await renderApp(createHandloadSeed());
  await pressControl(/^300 yards/);
  expect(queryAnswer('Elevation')).toMatch(/up 20 clicks/);
  await pressControl('4');
  expect(screen.getByRole('radio', { name: 'Range: 4 yd' })).toBeChecked();
});

test('a step button adjusts the range', async () => {
  await openShot();
  await enterValue('Range', '347');
  await pressControl('−25');
  expect(screen.getByRole('radio', { name: 'Range: 322 yd' })).toBeOnTheScreen();
});

test('a holdover rifle leads with the hold', async () => {
  await openShot({ correctionMode: 'holdover' });
  await enterValue('Range', '400');
  expect(screen.getByText('HOLD HIGH')).toBeOnTheScreen();
});

test.each([
  ['an empty range', '', {}, 'Type the range'],
  ['a range over the limit', '1501', {}, 'Too far'],
  ['a metric range over the limit', '1372', { settings: METRIC }, 'Too far'],
  ['an unreachable range', '900', { load: WEAKEST_LOAD }, 'Out of reach'],
])('%s shows no figure', async (_case, digits, options, expectedText) => {
  await openShot({}, options);
  await enterValue('Range', digits);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(queryAnswer('Elevation')).toBeUndefined();
});

test.each([
  ['800', {}, false],
  ['801', {}, true],
  ['731', METRIC, false],
  ['732', METRIC, true],
])('range %s with settings %j is a reference figure: %s', async (digits, settings, isExpected) => {
  await openShot({}, { settings });
  await enterValue('Range', digits);
  expect(screen.queryByText('REFERENCE') !== null).toBe(isExpected);
});

describe('“Hold dead-on”', () => {
  test('appears inside the zone', async () => {
    await openShot();
    await enterValue('Range', '170');
    expect(screen.getByText('Hold dead-on')).toBeOnTheScreen();
  });

  test('goes when path and drift together leave the zone, although each is inside it', async () => {
    await openShot();
    await enterValue('Range', '170');
    await enterValue('Wind', '10');
    expect([queryAnswer('Elevation'), queryAnswer('Wind')]).toEqual([
      expect.stringMatching(/hold 2\.\d in/),
      expect.stringMatching(/hold 2\.\d in/),
    ]);
    expect(screen.queryByText('Hold dead-on')).toBeNull();
  });

  test('gives way to an unmet minimum', async () => {
    await openShot({ minEnergyFtLb: 2500 });
    await enterValue('Range', '100');
    expect(screen.getByText('Below your minimum energy')).toBeOnTheScreen();
    expect(screen.queryByText('Hold dead-on')).toBeNull();
  });
});

describe('wind', () => {
  test.each([
    ['From right', 'Wind: dial right 13 clicks, 3.25 MOA, or hold 13.5 inches right'],
    ['From left', 'Wind: dial left 13 clicks, 3.25 MOA, or hold 13.5 inches left'],
  ])('%s is corrected toward that side', async (side, expectedAnswer) => {
    await openShot();
    await enterValue('Range', '400');
    await enterValue('Wind', '10');
    await chooseOption(side);
    expect(queryAnswer('Wind')).toBe(expectedAnswer);
  });

  test('from 1 o’clock has half value, in m/s and MRAD', async () => {
    await openShot(MRAD, { settings: METRIC });
    await enterValue('Range', '366');
    await enterValue('Wind', '9');
    await pressControl('Clock');
    await chooseOption('1 o’clock');
    expect(queryAnswer('Wind')).toMatch(
      /^Wind: dial right 9 clicks, 0\.9 MRAD, or hold 34\.\d centimetres right$/,
    );
  });

  test('over the limit shows no figure', async () => {
    await openShot();
    await enterValue('Range', '400');
    await enterValue('Wind', '51');
    expect(screen.getByText('The wind can be up to 50 mph.')).toBeOnTheScreen();
  });
});

describe('an angle', () => {
  test('gives the inclined solution', async () => {
    await openShot({ sightHeightIn: 1.75 });
    await enterValue('Range', '400');
    await enterValue('Angle', '30');
    await chooseOption('Uphill');
    // Reference case inclined-03.
    expect(queryAnswer('Elevation')).toMatch(/hold 28\.0 inches high/);
  });

  test('is read from the sensor', async () => {
    await openShot({}, { configure: ({ inclinometer }) => (inclinometer.reading = -14.6) });
    await chooseOption(/^Angle/);
    await pressControl('Measure');
    await pressControl('Use angle');
    expect(screen.getByRole('radio', { name: 'Angle: 15° down' })).toBeOnTheScreen();
  });

  test('over 60° shows no figure', async () => {
    await openShot();
    await enterValue('Range', '400');
    await enterValue('Angle', '61');
    expect(screen.getByText('Too steep')).toBeOnTheScreen();
  });
});

describe('an angle and a wind', () => {
  async function setAngleAndWind() {
    await enterValue('Angle', '20');
    await enterValue('Wind', '8');
  }
  const listClearButtons = () =>
    screen
      .queryAllByRole('button', { name: /^Clear (angle|wind)/ })
      .map((button) => button.props.accessibilityLabel);

  test('each clear in one tap', async () => {
    await openShot();
    await setAngleAndWind();
    await pressControl('Clear angle');
    await pressControl('Clear wind');
    expect(listClearButtons()).toEqual([]);
  });

  test('reach neither the card nor the database', async () => {
    const services = await renderApp(createHandloadSeed());
    const expected = [listRowSentences(), await readStoredData(services)];
    await pressControl('Shot');
    await setAngleAndWind();
    await pressControl('Back');
    expect([listRowSentences(), await readStoredData(services)]).toEqual(expected);
  });

  test('leave only the wind after a glance at the card', async () => {
    await openShot();
    await setAngleAndWind();
    await pressControl('Back');
    await pressControl('Shot');
    expect(listClearButtons()).toEqual(['Clear wind']);
  });

  test('reset 30 minutes after they were set', async () => {
    const { clock } = await openShot();
    await setAngleAndWind();
    await runAndSettle(() => clock.advanceTime(29 * MS_PER_MINUTE));
    expect(listClearButtons()).toHaveLength(2);
    await runAndSettle(() => clock.advanceTime(MS_PER_MINUTE));
    expect(listClearButtons()).toEqual([]);
  });

  test('reset when the app returns after 30 minutes in the background', async () => {
    const { clock, system } = await openShot();
    await setAngleAndWind();
    clock.shiftTime(30 * MS_PER_MINUTE);
    await runAndSettle(system.emitForeground);
    expect(listClearButtons()).toEqual([]);
  });
});
