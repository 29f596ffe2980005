import type {
  Coordinates,
  LocationSource,
  WeatherResponse,
  WeatherSource,
} from '../../src/services';

/** An Open-Meteo response for 260 m of elevation. */
export const WEATHER_BODY = {
  latitude: 45.0,
  longitude: -93.2,
  elevation: 260.0,
  current: {
    time: '2024-11-09T06:00',
    temperature_2m: 34.5,
    relative_humidity_2m: 81,
    surface_pressure: 987.3,
  },
};

export const WEATHER_RESPONSE: WeatherResponse = {
  status: 200,
  body: JSON.stringify(WEATHER_BODY),
};

export const createPendingPromise = <Value>(): Promise<Value> => new Promise(() => {});

export interface FakeWeather extends WeatherSource {
  /** 'offline' rejects. A promise lets the caller decide when the response arrives. */
  response: WeatherResponse | Promise<WeatherResponse> | 'offline';
  requests: { coordinates: Coordinates; signal: AbortSignal }[];
}

export function createFakeWeather(): FakeWeather {
  const fake: FakeWeather = {
    response: WEATHER_RESPONSE,
    requests: [],
    async fetchCurrent(coordinates, signal) {
      fake.requests.push({ coordinates, signal });
      if (fake.response === 'offline') throw new TypeError('Network request failed');
      return fake.response;
    },
  };
  return fake;
}

export interface FakeLocation extends LocationSource {
  isEnabled: boolean;
  isGranted: boolean;
  position: Coordinates | Promise<Coordinates>;
  callCount: number;
}

export function createFakeLocation(): FakeLocation {
  async function recordCall<Value>(result: Value | Promise<Value>): Promise<Value> {
    fake.callCount++;
    return result;
  }
  const fake: FakeLocation = {
    isEnabled: true,
    isGranted: true,
    position: { latitude: 45.00437, longitude: -93.20611 },
    callCount: 0,
    isServiceEnabled: () => recordCall(fake.isEnabled),
    requestPermission: () => recordCall(fake.isGranted),
    getPosition: () => recordCall(fake.position),
  };
  return fake;
}
