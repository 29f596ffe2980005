import { screen } from '@testing-library/react-native';

import { MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/time';
import { BAROMETER_TIMEOUT_MS } from '../../src/weather/readBarometer';
import { METRIC } from '../createCard';
import { START_TIME_MS } from '../fakes/clock';
import { createManualConditions, createObservation, createRifle } from '../fakes/records';
import { createPendingPromise, WEATHER_BODY } from '../fakes/weather';
import {
  chooseOption,
  fillFields,
  listRowSentences,
  openSetting,
  openTab,
  pressControl,
  readStoredData,
  renderApp,
  restartApp,
  runAndSettle,
} from '../renderApp';

const createSeed = (settings = {}) => ({ rifles: [createRifle()], settings });
const disableNetwork = ({ weather }) => (weather.response = 'offline');

async function toggleLookup() {
  await openTab('Settings');
  await pressControl(/^Local conditions/, 'switch');
}

describe('the lookup', () => {
  test('shows its values, the assumed altitude and the credit', async () => {
    await renderApp(createSeed());
    await toggleLookup();
    for (const text of [
      'Local conditions, fetched 06:42',
      '29.15',
      '853',
      'Weather data by Open-Meteo.com',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('turns off when the permission is denied, with a way to the system settings', async () => {
    const openAppSettings = jest.fn();
    await renderApp(createSeed(), ({ location, system }) => {
      location.isGranted = false;
      system.openAppSettings = openAppSettings;
    });
    await toggleLookup();
    await pressControl('Open phone settings');

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/may not use your location/);
    expect(openAppSettings).toHaveBeenCalled();
  });

  const respondWith =
    (status, body = '') =>
    ({ weather }) =>
      (weather.response = { status, body });
  const replaceValues = (values) =>
    JSON.stringify({ current: { ...WEATHER_BODY.current, ...values } });

  test.each([
    [
      'location services off',
      ({ location }) => (location.isEnabled = false),
      /Location is switched off/,
    ],
    [
      'no position fix',
      ({ location }) => void (location.position = createPendingPromise()),
      /could not find your position/,
    ],
    ['no network', disableNetwork, /no connection/],
    [
      'a timeout',
      ({ weather }) => void (weather.response = createPendingPromise()),
      /did not answer in time/,
    ],
    ['HTTP 400', respondWith(400, '{"error":true,"reason":"Invalid"}'), /refused the request/],
    ['HTTP 429', respondWith(429), /too many requests/],
    ['HTTP 503', respondWith(503), /is down/],
    ['a body that is not JSON', respondWith(200, '<html>'), /cannot be used/],
    ['a null value', respondWith(200, replaceValues({ temperature_2m: null })), /cannot be used/],
    [
      'an impossible value',
      respondWith(200, replaceValues({ surface_pressure: 12 })),
      /cannot be used/,
    ],
  ])('explains %s and stays on', async (_cause, configure, expectedMessage) => {
    const { clock } = await renderApp(createSeed(), configure);
    await toggleLookup();
    await runAndSettle(() => clock.advanceTime(15_000));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('switch')).toBeChecked();
  });

  test('recovers on a refresh', async () => {
    const { weather } = await renderApp(createSeed({ isLookupEnabled: true }), disableNetwork);
    weather.response = { status: 200, body: JSON.stringify(WEATHER_BODY) };
    await openSetting('Refresh');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByText('Local conditions, fetched 06:42')).toBeOnTheScreen();
  });

  test('keeps its values across an offline restart', async () => {
    const services = await renderApp(createSeed({ isLookupEnabled: true }));
    disableNetwork(services);
    services.clock.shiftTime(5 * MS_PER_HOUR);
    await restartApp(services);
    expect(screen.getByText('Local conditions, fetched 06:42')).toBeOnTheScreen();
    expect(screen.queryByText(/Conditions unavailable/)).toBeNull();
  });

  test('offers to keep expired values as manual ones', async () => {
    const { clock } = await renderApp(
      createSeed({ isLookupEnabled: true, observation: createObservation(START_TIME_MS) }),
      disableNetwork,
    );
    const localRows = listRowSentences();
    await runAndSettle(() => clock.advanceTime(6 * MS_PER_HOUR));
    expect(listRowSentences()).not.toEqual(localRows);

    await pressControl('Keep the last values');
    await pressControl('Keep them');

    expect(listRowSentences()).toEqual(localRows);
    expect(screen.getByText('Conditions unavailable – your manual values')).toBeOnTheScreen();
  });
});

describe('manual conditions', () => {
  async function enterConditions(texts, pressureSource = 'Weather report') {
    await openSetting(/^Enter conditions myself/);
    await fillFields(texts);
    await chooseOption(pressureSource);
    await pressControl('Save conditions');
  }

  test('need only a temperature and an altitude', async () => {
    await renderApp(createSeed());
    await enterConditions({ Temperature: '30', Altitude: '8,000' });
    expect(screen.getByText('22.22')).toBeOnTheScreen();
    await openTab('Card');
    expect(screen.getByText('Manual: 8000 ft, 30 °F')).toBeOnTheScreen();
  });

  test.each([
    ['a barometer', { Pressure: '22.22' }, 'Barometer'],
    ['a barometer with an altitude', { Pressure: '22.22', Altitude: '8000' }, 'Barometer'],
    ['a weather report', { Pressure: '29.92', Altitude: '8000' }, 'Weather report'],
  ])('from %s give the card of 22.22 inHg', async (_source, texts, pressureSource) => {
    await renderApp(createSeed({ manualConditions: createManualConditions() }));
    const listDials = () => listRowSentences().map((sentence) => sentence.split('; wind')[0]);
    const expectedDials = listDials();
    await openSetting('Back to standard');

    await enterConditions({ Temperature: '30', ...texts }, pressureSource);
    await openTab('Card');

    expect(listDials()).toEqual(expectedDials);
  });

  test('take a temperature below zero through the sign button', async () => {
    const services = await renderApp(createSeed(METRIC));
    await openSetting(/^Enter conditions myself/);
    await fillFields({ Temperature: '20', Altitude: '1.500' });
    await pressControl('Change the sign of temperature');
    await pressControl('Save conditions');
    const { manualConditions } = (await readStoredData(services)).settings;
    expect(manualConditions).toMatchObject({
      tempF: expect.closeTo(-4),
      altitudeFt: expect.closeTo(4921.26),
    });
  });

  test('return to standard in one tap', async () => {
    await renderApp(createSeed({ manualConditions: createManualConditions() }));
    await openSetting('Back to standard');
    expect(screen.getByText('Standard atmosphere')).toBeOnTheScreen();
  });

  test('show their age after a day', async () => {
    const { clock, system } = await renderApp(
      createSeed({ manualConditions: createManualConditions() }),
    );
    clock.shiftTime(2 * MS_PER_DAY);
    await runAndSettle(system.emitForeground);
    expect(screen.getByText('Manual: 8000 ft, 30 °F, 2 days old')).toBeOnTheScreen();
  });
});

describe('the barometer', () => {
  async function readBarometer(behaviour) {
    const services = await renderApp(createSeed(), ({ barometer }) =>
      Object.assign(barometer, behaviour),
    );
    await openSetting(/^Enter conditions myself/);
    await pressControl(/Read this phone/);
    return services;
  }

  test('fills in a station pressure', async () => {
    await readBarometer({ reading: 752.5 });
    expect(screen.getByLabelText('Pressure')).toHaveDisplayValue('22.22');
    expect(screen.getByRole('radio', { name: 'Barometer' })).toBeChecked();
  });

  test('times out when it stays silent', async () => {
    const { clock } = await readBarometer({ reading: null });
    await runAndSettle(() => clock.advanceTime(BAROMETER_TIMEOUT_MS));
    expect(screen.getByRole('alert')).toHaveTextContent(/gave no reading/);
  });

  test('explains a denied permission', async () => {
    await readBarometer({ isGranted: false });
    expect(screen.getByRole('alert')).toHaveTextContent(/Motion & Fitness/);
  });

  test('has no button on a phone without one', async () => {
    await renderApp(createSeed(), ({ barometer }) => (barometer.isPresent = false));
    await openSetting(/^Enter conditions myself/);
    expect(screen.queryByRole('button', { name: /Read this phone/ })).toBeNull();
  });
});
