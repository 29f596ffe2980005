import { fireEvent, screen } from '@testing-library/react-native';

import { METRIC } from '../createCard';
import { CALIBRATION, createRifle } from '../fakes/records';
import {
  dragLine,
  fillFields,
  openRifleForm,
  pressControl,
  readStoredData,
  renderApp,
} from '../renderApp';

const DP_PER_MM = CALIBRATION.dpPerMm;

async function openRuler(settings = {}) {
  const services = await renderApp({
    rifles: [createRifle()],
    settings: { calibration: CALIBRATION, ...settings },
  });
  await openRifleForm();
  await fillFields({ Name: 'Draft name' });
  await pressControl('Measure');
  return services;
}

const getReading = () =>
  screen.getByLabelText(/^Reading/).props['aria-label'].replace('Reading: ', '');

test('an uncalibrated ruler leads through the calibration to the ruler', async () => {
  const services = await openRuler({ calibration: null });
  await dragLine('Bottom of card', 85.6 * (DP_PER_MM - 160 / 25.4));
  await pressControl('Save');

  expect(getReading()).toBe('1.50 in');
  expect((await readStoredData(services)).settings.calibration).toEqual({
    ...CALIBRATION,
    dpPerMm: expect.closeTo(DP_PER_MM),
  });
});

test('an implausible calibration is refused', async () => {
  const services = await openRuler({ calibration: null });
  await dragLine('Bottom of card', -300);
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/standard bank card/);
  expect((await readStoredData(services)).settings.calibration).toBeNull();
});

test('a change of display size asks for a new calibration', async () => {
  await openRuler({
    calibration: { ...CALIBRATION, screen: { ...CALIBRATION.screen, pixelRatio: 2.5 } },
  });
  expect(screen.getByText(/display size changed/)).toBeOnTheScreen();
});

test('Use keeps the rest of the draft', async () => {
  await openRuler();
  await pressControl('Use');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Draft name');
});

test('a metric ruler reads millimetres and returns centimetres', async () => {
  await openRuler(METRIC);
  await dragLine('Scope centre', -6.9 * DP_PER_MM);
  expect(getReading()).toBe('45.0 mm');
  await pressControl('Use');
  expect(screen.getByLabelText('Sight height')).toHaveDisplayValue('4.50');
});

test('the lines cannot cross', async () => {
  await openRuler();
  await dragLine('Scope centre', 1000);
  expect(getReading()).toBe('0.31 in');
});

test('a fine step moves a line by 0.01 in', async () => {
  await openRuler();
  await pressControl('Move bolt line down');
  expect(getReading()).toBe('1.51 in');
});

test('a screen reader adjusts a line', async () => {
  await openRuler();
  await fireEvent(screen.getByRole('slider', { name: 'Scope centre' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(getReading()).toBe('1.51 in');
});

test.each([-170, 400])(
  'Use explains a reading outside the limits (drag of %d dp)',
  async (distanceDp) => {
    await openRuler();
    await dragLine('Bolt centre', distanceDp);
    await pressControl('Use');
    expect(screen.getByRole('alert')).toHaveTextContent('Sight height must be from 0.5 to 4 in.');
  },
);
