import { WEATHER_BODY } from '../../test/fakes/weather';
import { parseWeatherResponse } from './parseWeatherResponse';

const replaceValues = (values) => ({
  ...WEATHER_BODY,
  current: { ...WEATHER_BODY.current, ...values },
});

test('converts the station pressure and the elevation, with no altitude correction', () => {
  expect(parseWeatherResponse(JSON.stringify(WEATHER_BODY))).toEqual({
    tempF: 34.5,
    pressureInHg: expect.closeTo(29.155, 3),
    humidityPct: 81,
    altitudeFt: expect.closeTo(853, 0),
  });
});

test('accepts a response without an elevation', () => {
  expect(parseWeatherResponse({ current: WEATHER_BODY.current })).toMatchObject({
    altitudeFt: null,
  });
});

test.each([
  ['null', null],
  ['HTML', '<html>'],
  ['an error object', { error: true, reason: 'Invalid' }],
  ['a null pressure', replaceValues({ surface_pressure: null })],
  ['a temperature as text', replaceValues({ temperature_2m: '34' })],
  ['an impossible humidity', replaceValues({ relative_humidity_2m: 140 })],
  ['an impossible pressure', replaceValues({ surface_pressure: 0 })],
])('returns null for %s', (_case, body) => {
  expect(parseWeatherResponse(body)).toBeNull();
});
