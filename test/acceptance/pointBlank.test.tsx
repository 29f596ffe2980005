import { screen } from '@testing-library/react-native';

import { METRIC } from '../createCard';
import { createHandloadSeed, createManualConditions } from '../fakes/records';
import {
  chooseOption,
  getPointBlankFarLimit,
  pressControl,
  readStoredRifle,
  renderApp,
} from '../renderApp';

const SEA_LEVEL = { tempF: 59, pressureInHg: 29.92, humidityPct: 0, altitudeFt: 0 };

async function openPointBlank(rifle = {}, settings = {}) {
  const services = await renderApp({
    ...createHandloadSeed({ vitalZoneIn: 8, ...rifle }),
    settings,
  });
  await pressControl(/^Point-blank range/);
  return services;
}

test('the actual and the recommended zero are compared in figures', async () => {
  await openPointBlank();
  // Reference case 308-zero-100-zone-8: 193.9 yd, and 290.1 yd before the margin.
  expect(
    screen.getByLabelText(/^Hold dead-on, yd: Yours 0–193, Max PBR 0–28\d$/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Highest point, in: Yours \+0\.2, Max PBR \+3\.6$/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^10 mph drift at limit, in: Yours 2\.9/)).toBeOnTheScreen();
});

test.each([
  ['yards and MOA', {}, {}, /dial up 12 clicks and confirm 3\.3 in high at 100 yd/],
  [
    'metres and MRAD',
    { dialUnit: 'MRAD', clickValue: 0.1 },
    METRIC,
    /dial up 9 clicks and confirm 8\.\d cm high at 100 m/,
  ],
])(
  'the way to the recommended zero is given in %s',
  async (_units, rifle, settings, expectedText) => {
    await openPointBlank(rifle, settings);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a quick zone size changes the card', async () => {
  await openPointBlank();
  await chooseOption('4 in');
  await pressControl('Back');
  expect(getPointBlankFarLimit()).toBeLessThan(193);
});

test('the rifle’s own zone size stays on offer', async () => {
  const services = await openPointBlank({ vitalZoneIn: 5 });
  await chooseOption('8 in');
  await chooseOption('5 in');
  expect((await readStoredRifle(services)).vitalZoneIn).toBe(5);
});

test('a cancelled confirmation records no zero', async () => {
  const services = await openPointBlank();
  await pressControl(/^I have re-zeroed/);
  await pressControl('Cancel');
  expect((await readStoredRifle(services)).zeroRangeYd).toBe(100);
});

test('recording the zero clears the offset and replaces the zero conditions', async () => {
  const services = await openPointBlank(
    { zeroOffsetIn: 1, zeroConditions: SEA_LEVEL },
    { manualConditions: createManualConditions() },
  );
  const expectedZeroYd = Number(
    /\d+/.exec(screen.getByRole('button', { name: /^I have re-zeroed/ }).props.accessibilityLabel),
  );

  await pressControl(/^I have re-zeroed/);
  await pressControl('Record zero');

  expect(await readStoredRifle(services)).toMatchObject({
    zeroRangeYd: expectedZeroYd,
    zeroOffsetIn: 0,
    zeroConditions: { altitudeFt: 8000 },
  });
  expect(screen.getByText(/already about the best/)).toBeOnTheScreen();
});
