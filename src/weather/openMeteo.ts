import type { WeatherSource } from '../services';

export const OPEN_METEO_BASE_URL = 'https://api.open-meteo.com';

const QUERY =
  'current=temperature_2m,relative_humidity_2m,surface_pressure&temperature_unit=fahrenheit';

export function createOpenMeteoSource(fetchUrl: typeof fetch, baseUrl: string): WeatherSource {
  return {
    async fetchCurrent({ latitude, longitude }, signal) {
      const url = `${baseUrl}/v1/forecast?latitude=${latitude}&longitude=${longitude}&${QUERY}`;
      // No cookie links one lookup to the next, and no HTTP cache keeps the coordinates.
      const response = await fetchUrl(url, {
        signal,
        credentials: 'omit',
        headers: { 'Cache-Control': 'no-store' },
      });
      return { status: response.status, body: await response.text() };
    },
  };
}
