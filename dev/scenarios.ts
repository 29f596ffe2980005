import type { Settings } from '../src/domain/data/userData';
import type { LoadRef } from '../src/domain/loads/load';
import type { Rifle } from '../src/domain/rifles/rifle';
import { getDefaultRifleValues } from '../src/domain/rifles/rifleDefaults';
import { NOMINAL_DP_PER_MM } from '../src/domain/ruler/calibration';
import { MS_PER_DAY, MS_PER_HOUR } from '../src/domain/time';
import { UNIT_SYSTEMS } from '../src/domain/units/units';
import type { Services } from '../src/services';
import {
  createCustomLoad,
  createHandloadSeed,
  createLargeSeed,
  createManualConditions,
  createObservation,
  createRifle,
  type UserDataSeed,
} from '../test/fakes/records';
import type { FakeServices } from '../test/fakes/services';
import { createPendingPromise, WEATHER_BODY, type FakeWeather } from '../test/fakes/weather';

export interface Scenario {
  seed?: UserDataSeed;
  /** Runs after the seed is written. */
  setupSql?: string;
  configure?: (fakes: FakeServices, services: Services) => void;
}

const createFactoryRef = (id: string): LoadRef => ({ kind: 'factory', id });

const CALIBRATION = {
  dpPerMm: NOMINAL_DP_PER_MM,
  screen: { widthDp: 390, heightDp: 844, pixelRatio: 3 },
};
const TIKKA = createRifle({ sightHeightIn: 1.75, zeroRangeYd: 200, vitalZoneIn: 8, twistIn: 8 });
const LONG_RANGE = {
  name: 'Christensen Ridgeline FFT Titanium, left',
  rangeStart: 25,
  rangeStep: 25,
  rangeEnd: 1500,
} as const;
const RIMFIRE = createFactoryRef('federal-22-lr-40gr-gold-medal-lead-round-nose-1080fps');

const HUNTER = {
  customLoads: [
    createCustomLoad(),
    createCustomLoad({ id: 'load-2', label: 'Practice load', chronoMvFps: 2565 }),
  ],
  rifles: [
    TIKKA,
    createRifle({
      id: 'rifle-2',
      name: 'Elk rifle',
      isActive: false,
      loadRef: { kind: 'custom', id: 'load-1' },
      dialUnit: 'MRAD',
      clickValue: 0.1,
    }),
    createRifle({
      id: 'rifle-3',
      name: 'Lever gun',
      isActive: false,
      loadRef: createFactoryRef('winchester-30-30-win-150gr-ballistic-silvertip-polymer-tip'),
      correctionMode: 'holdover',
    }),
  ],
  settings: { calibration: CALIBRATION },
};

function createRifleScenario(changes: Partial<Rifle>, settings?: Partial<Settings>): Scenario {
  return { seed: { rifles: [createRifle(changes)], settings } };
}

function createHunterScenario(
  settings: Partial<Settings>,
  configure?: Scenario['configure'],
): Scenario {
  return { seed: { ...HUNTER, settings: { ...HUNTER.settings, ...settings } }, configure };
}

function createLookupScenario(
  response: FakeWeather['response'],
  settings?: Partial<Settings>,
): Scenario {
  return createHunterScenario(
    { isLookupEnabled: true, ...settings },
    (fakes) => (fakes.weather.response = response),
  );
}

function createLocationScenario(changes: Partial<FakeServices['location']>): Scenario {
  return createHunterScenario({ isLookupEnabled: true }, (fakes) =>
    Object.assign(fakes.location, changes),
  );
}

const createAgedObservation = (ageHours: number): Pick<Settings, 'observation'> => ({
  observation: createObservation(Date.now() - ageHours * MS_PER_HOUR),
});

const SCENARIOS: Record<string, Scenario> = {
  empty: {},
  hunter: { seed: HUNTER },
  'long-range': createRifleScenario({
    ...LONG_RANGE,
    loadRef: createFactoryRef(
      'remington-6mm-creedmoor-107gr-premier-match-sierra-matchking-boat-tail-hollow-point',
    ),
  }),
  metric: createRifleScenario(
    {
      ...getDefaultRifleValues(UNIT_SYSTEMS.m),
      name: 'Sako 90',
      loadRef: createFactoryRef('norma-308-win-180gr-plastic-point'),
      rangeEnd: 1500,
    },
    { distanceUnit: 'm', calibration: CALIBRATION },
  ),
  holdover: createRifleScenario({
    correctionMode: 'holdover',
    zeroOffsetIn: 2,
    minEnergyFtLb: 1700,
    rangeEnd: 1500,
  }),
  turret: createRifleScenario({ correctionMode: 'dial', clickValue: 0.125, rangeEnd: 1500 }),
  rimfire: createRifleScenario(
    { ...LONG_RANGE, name: 'Rimfire', loadRef: RIMFIRE, zeroRangeYd: 50, vitalZoneIn: 2 },
    { distanceUnit: 'm' },
  ),
  'above-zone': { seed: createHandloadSeed({ zeroRangeYd: 300, vitalZoneIn: 4 }) },
  'no-point-blank': { seed: createHandloadSeed({ zeroRangeYd: 600, vitalZoneIn: 2 }) },
  'out-of-reach': {
    seed: createHandloadSeed(
      { rangeStart: 500, rangeStep: 100, rangeEnd: 1000 },
      { bc: 0.05, dragModel: 'G1', mvFps: 800 },
    ),
  },
  'unreachable-zero': {
    seed: createHandloadSeed({ zeroRangeYd: 600 }, { bc: 0.05, dragModel: 'G1', mvFps: 800 }),
  },
  full: { seed: createLargeSeed() },
  android: createHunterScenario({}, (fakes) => (fakes.system.platform = 'android')),

  manual: createHunterScenario({
    manualConditions: createManualConditions(Date.now() - 3 * MS_PER_DAY),
  }),
  'weather-fresh': createHunterScenario({ isLookupEnabled: true }),
  'weather-cached': createLookupScenario('offline', createAgedObservation(2)),
  'weather-expired': createLookupScenario('offline', createAgedObservation(7)),
  'weather-offline': createLookupScenario('offline'),
  'weather-offline-manual': createLookupScenario('offline', {
    manualConditions: createManualConditions(Date.now()),
  }),
  'weather-timeout': createLookupScenario(createPendingPromise()),
  'weather-400': createLookupScenario({
    status: 400,
    body: '{"error":true,"reason":"Invalid latitude"}',
  }),
  'weather-429': createLookupScenario({ status: 429, body: '' }),
  'weather-503': createLookupScenario({ status: 503, body: '' }),
  'weather-not-json': createLookupScenario({
    status: 200,
    body: '<html>Sign in to this network</html>',
  }),
  'weather-null-values': createLookupScenario({
    status: 200,
    body: JSON.stringify({ current: { ...WEATHER_BODY.current, surface_pressure: null } }),
  }),
  'location-denied': createLocationScenario({ isGranted: false }),
  'location-off': createLocationScenario({ isEnabled: false }),
  'location-no-fix': createLocationScenario({ position: createPendingPromise() }),
  'barometer-denied': createHunterScenario({}, (fakes) => (fakes.barometer.isGranted = false)),
  'barometer-timeout': createHunterScenario({}, (fakes) => (fakes.barometer.reading = null)),

  uncalibrated: createHunterScenario({ calibration: null }),
  'screen-changed': createHunterScenario({
    calibration: { ...CALIBRATION, screen: { ...CALIBRATION.screen, widthDp: 320 } },
  }),

  'write-failure': { seed: HUNTER, setupSql: 'PRAGMA query_only = true' },
  'database-unreadable': { seed: HUNTER, setupSql: "UPDATE rifles SET record = '{}'" },
  'database-newer': { setupSql: 'PRAGMA user_version = 99' },
  'print-failure': createHunterScenario({}, (_fakes, services) => {
    services.printer = {
      ...services.printer,
      print: () => Promise.reject(new Error('Simulated print failure')),
    };
  }),
  'render-failure': createHunterScenario({}, (fakes) => {
    fakes.system.getScreenMetrics = () => {
      throw new Error('Simulated failure while rendering Settings');
    };
  }),
};

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario)
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  return scenario;
}
