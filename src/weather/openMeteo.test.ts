import { once } from 'node:events';
import { createServer } from 'node:http';

import { createFakeClock } from '../../test/fakes/clock';
import { createFakeLocation, WEATHER_BODY } from '../../test/fakes/weather';
import { lookUpWeather, REQUEST_TIMEOUT_MS } from './lookUpWeather';
import { createOpenMeteoSource } from './openMeteo';

let server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** Starts a lookup through the real HTTP adapter, and resolves when the loopback server has its request. */
async function startLookup() {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const clock = createFakeClock();
  const weather = createOpenMeteoSource(fetch, `http://127.0.0.1:${server.address().port}`);
  const pendingResult = lookUpWeather(
    { clock, weather, location: createFakeLocation() },
    new AbortController().signal,
  );
  const [request, response] = await once(server, 'request');
  return { clock, request, response, pendingResult };
}

test('requests the documented URL with rounded coordinates', async () => {
  const { request } = await startLookup();
  expect(request.url).toBe(
    '/v1/forecast?latitude=45&longitude=-93.21&current=temperature_2m,relative_humidity_2m,surface_pressure&temperature_unit=fahrenheit',
  );
});

test('a 200 response becomes an observation', async () => {
  const { response, pendingResult } = await startLookup();
  response.end(JSON.stringify(WEATHER_BODY));
  expect(await pendingResult).toMatchObject({ observation: { tempF: 34.5 } });
});

test.each([
  [400, 'requestRejected'],
  [429, 'rateLimited'],
  [503, 'serviceUnavailable'],
  [200, 'invalidResponse'],
])('HTTP %d with a text body fails as %s', async (status, failure) => {
  const { response, pendingResult } = await startLookup();
  response.writeHead(status).end('text');
  expect(await pendingResult).toEqual({ failure });
});

test('a dropped connection fails as noNetwork', async () => {
  const { request, pendingResult } = await startLookup();
  request.socket.destroy();
  expect(await pendingResult).toEqual({ failure: 'noNetwork' });
});

test('a stalled body times out and closes the connection', async () => {
  const { clock, response, pendingResult } = await startLookup();
  response.write('{');
  clock.advanceTime(REQUEST_TIMEOUT_MS);
  await once(response, 'close');
  expect(await pendingResult).toEqual({ failure: 'timeout' });
});
