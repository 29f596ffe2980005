import { screen } from '@testing-library/react-native';

import { METRIC } from '../createCard';
import { createHandloadSeed } from '../fakes/records';
import {
  chooseOption,
  fillFields,
  openTab,
  pressControl,
  readStoredRifle,
  renderApp,
} from '../renderApp';

// The box claims 2700 fps. The dials are those of reference case typical-01, at 2600 fps: 104.7 in,
// 16.67 MOA or 4.85 MRAD at 600 yd (548.6 m).
async function openTruing(rifle = {}, settings = {}) {
  const services = await renderApp({ ...createHandloadSeed(rifle, { mvFps: 2700 }), settings });
  await openTab('Rifles');
  await pressControl(/^True the velocity/);
  return services;
}

async function submitShot(range, dial) {
  await fillFields({ Range: range, 'Dialled up': dial });
  await pressControl('I shot in these conditions', 'checkbox');
  await pressControl('Find the velocity');
}

test.each([
  ['yards and clicks', {}, {}, 'clicks', '600', '66.7'],
  ['yards and MOA', {}, {}, 'MOA', '600', '16.67'],
  ['metres and MRAD', { dialUnit: 'MRAD', clickValue: 0.1 }, METRIC, 'MRAD', '548,6', '4,85'],
])(
  'a dial in %s recovers and saves the velocity',
  async (_units, rifle, settings, dialUnit, range, dial) => {
    const services = await openTruing(rifle, settings);
    await chooseOption(dialUnit);
    await submitShot(range, dial);
    await pressControl('Save as measured velocity');
    expect(Math.abs((await readStoredRifle(services)).measuredMvFps - 2600)).toBeLessThan(5);
  },
);

test('the result shows its uncertainty and the card before and after, and is not saved yet', async () => {
  const services = await openTruing();
  await submitShot('600', '67');
  expect(screen.getByText(/^± \d+ fps for half a click/)).toBeOnTheScreen();
  expect(screen.getByLabelText('400 yd, clicks: Before ▲31, After ▲34')).toBeOnTheScreen();
  expect((await readStoredRifle(services)).measuredMvFps).toBeNull();
});

test('the conditions must be confirmed', async () => {
  await openTruing();
  await fillFields({ Range: '600', 'Dialled up': '67' });
  await pressControl('Find the velocity');
  expect(screen.getByRole('alert')).toHaveTextContent(/Confirm the conditions/);
});

test('a change of conditions withdraws the confirmation', async () => {
  await openTruing();
  await pressControl('I shot in these conditions', 'checkbox');
  await pressControl('Change conditions');
  await fillFields({ Temperature: '30', Altitude: '5000' });
  await pressControl('Save conditions');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test.each([
  ['a short range', '200', '8', /cannot tell velocities 50 fps apart\. Shoot at \d+ yd or farther/],
  ['a result over 10% from the box', '600', '90', /more than 10% from the published 2700 fps/],
  ['a dial that no velocity explains', '600', '1', /No velocity from 800 to 4500 fps/],
])('%s is refused with its cause', async (_case, range, dial, expectedMessage) => {
  await openTruing();
  await submitShot(range, dial);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});
