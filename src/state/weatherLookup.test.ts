import { createTestServices, flushPromises } from '../../test/createTestServices';
import { START_TIME_MS } from '../../test/fakes/clock';
import { createObservation, createRifle } from '../../test/fakes/records';
import { createPendingPromise, WEATHER_RESPONSE } from '../../test/fakes/weather';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../domain/time';
import { openStore } from './store';

async function startStore(settings, configure = undefined) {
  const services = await createTestServices({ rifles: [createRifle()], settings });
  configure?.(services);
  const store = await openStore(services);
  await flushPromises();
  return { ...services, store, getSnapshot: store.snapshots.getState };
}

const createCachedSettings = (ageMs) => ({
  isLookupEnabled: true,
  observation: createObservation(START_TIME_MS - ageMs),
});
const disableNetwork = ({ weather }) => (weather.response = 'offline');

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

test('with the lookup off, nothing asks for the location or the network', async () => {
  const { store, system, clock, location, weather } = await startStore({});
  system.emitForeground();
  store.refreshWeather();
  await store.commands.updateRifle('rifle-1', { zeroRangeYd: 200 });
  clock.advanceTime(24 * MS_PER_HOUR);
  await flushPromises();
  expect([location.callCount, weather.requests.length]).toEqual([0, 0]);
});

test('coordinates are never stored', async () => {
  const { databaseFile, getSnapshot } = await startStore({ isLookupEnabled: true });
  const [{ record }] = await databaseFile.database.getAllAsync('SELECT record FROM settings');
  expect(getSnapshot().conditions.source).toBe('local');
  expect(record).not.toMatch(/latitude|longitude|93\.2/);
});

test.each([
  [29, 0],
  [31, 1],
])('a start with values %d minutes old makes %d requests', async (ageMinutes, expectedCount) => {
  const { weather } = await startStore(createCachedSettings(ageMinutes * MS_PER_MINUTE));
  expect(weather.requests).toHaveLength(expectedCount);
});

test.each([
  [29, 0],
  [31, 1],
])(
  'a foreground with values %d minutes old makes %d requests',
  async (ageMinutes, expectedCount) => {
    const { weather, clock, system } = await startStore(createCachedSettings(0));
    clock.shiftTime(ageMinutes * MS_PER_MINUTE);
    system.emitForeground();
    await flushPromises();
    expect(weather.requests).toHaveLength(expectedCount);
  },
);

test.each([
  [5.9, 'local', false],
  [6.1, 'standard', true],
])('offline, values %d h old give %s conditions', async (ageHours, source, isLookupUnavailable) => {
  const { getSnapshot } = await startStore(
    createCachedSettings(ageHours * MS_PER_HOUR),
    disableNetwork,
  );
  expect(getSnapshot()).toMatchObject({ conditions: { source }, isLookupUnavailable });
});

test('values expire while the app stays open, without a new request', async () => {
  const { clock, weather, getSnapshot } = await startStore(createCachedSettings(0));
  clock.advanceTime(6 * MS_PER_HOUR);
  expect([getSnapshot().card.conditions.source, weather.requests.length]).toEqual(['standard', 0]);
});

test('the card does not wait for a lookup', async () => {
  const { getSnapshot } = await startStore(
    { isLookupEnabled: true },
    ({ weather }) => (weather.response = createPendingPromise()),
  );
  expect(getSnapshot()).toMatchObject({
    lookup: { isInProgress: true },
    isLookupUnavailable: false,
    card: { isZeroReachable: true },
  });
});

test('turning the lookup off aborts the request and drops its response', async () => {
  const response = createDeferred();
  const { store, weather, getSnapshot } = await startStore(
    { isLookupEnabled: true },
    (services) => (services.weather.response = response.promise),
  );

  await store.commands.updateSettings({ isLookupEnabled: false });
  response.resolve(WEATHER_RESPONSE);
  await flushPromises();

  expect(weather.requests[0].signal.aborted).toBe(true);
  expect(getSnapshot().data.settings.observation).toBeNull();
});

test('turning the lookup off before the position arrives sends nothing', async () => {
  const position = createDeferred();
  const { store, weather } = await startStore(
    { isLookupEnabled: true },
    ({ location }) => (location.position = position.promise),
  );

  await store.commands.updateSettings({ isLookupEnabled: false });
  position.resolve({ latitude: 45, longitude: -93 });
  await flushPromises();

  expect(weather.requests).toEqual([]);
});

test('a permission that was revoked turns the stored toggle off', async () => {
  const { getSnapshot } = await startStore(
    { isLookupEnabled: true },
    ({ location }) => (location.isGranted = false),
  );
  expect(getSnapshot()).toMatchObject({
    data: { settings: { isLookupEnabled: false } },
    lookup: { failure: 'permissionDenied' },
  });
});
