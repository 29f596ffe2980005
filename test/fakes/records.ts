import type { ManualConditions, Observation } from '../../src/domain/atmosphere/conditions';
import {
  createDefaultSettings,
  type Settings,
  type UserData,
} from '../../src/domain/data/userData';
import type { CustomLoad } from '../../src/domain/loads/load';
import type { Rifle } from '../../src/domain/rifles/rifle';
import { getDefaultRifleValues } from '../../src/domain/rifles/rifleDefaults';
import type { Calibration } from '../../src/domain/ruler/calibration';
import { UNIT_SYSTEMS } from '../../src/domain/units/units';
import { START_TIME_MS } from './clock';

const TIMESTAMP = new Date(START_TIME_MS).toISOString();

/** For the screen that the fake system reports. */
export const CALIBRATION: Calibration = {
  dpPerMm: 6,
  screen: { widthDp: 390, heightDp: 844, pixelRatio: 3 },
};

const ELD_X_ID = 'hornady-6-5-creedmoor-143gr-precision-hunter-eld-x';

/** A 6.5 Creedmoor with the defaults of a new rifle in yards. */
export function createRifle(changes: Partial<Rifle> = {}): Rifle {
  return {
    ...getDefaultRifleValues(UNIT_SYSTEMS.yd),
    id: 'rifle-1',
    name: 'Tikka T3x',
    loadRef: { kind: 'factory', id: ELD_X_ID },
    isActive: true,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...changes,
  };
}

/** The projectile of the .308 cases in test/fixtures/reference. */
export function createCustomLoad(changes: Partial<CustomLoad> = {}): CustomLoad {
  return {
    id: 'load-1',
    label: '.308 handload',
    bulletGr: 175,
    bc: 0.243,
    dragModel: 'G7',
    mvFps: 2600,
    chronoMvFps: null,
    createdAt: TIMESTAMP,
    ...changes,
  };
}

export function createObservation(fetchedAtMs: number): Observation {
  return {
    tempF: 20,
    pressureInHg: 24.9,
    humidityPct: 40,
    altitudeFt: 5000,
    fetchedAt: new Date(fetchedAtMs).toISOString(),
  };
}

/** 30 °F at 8000 ft. */
export function createManualConditions(enteredAtMs: number = START_TIME_MS): ManualConditions {
  return {
    tempF: 30,
    altitudeFt: 8000,
    humidityPct: 0,
    pressureKind: 'seaLevel',
    pressureInHg: null,
    enteredAt: new Date(enteredAtMs).toISOString(),
  };
}

export interface UserDataSeed {
  rifles?: readonly Rifle[];
  customLoads?: readonly CustomLoad[];
  settings?: Partial<Settings>;
}

export function createUserData({
  rifles = [],
  customLoads = [],
  settings,
}: UserDataSeed = {}): UserData {
  return { rifles, customLoads, settings: { ...createDefaultSettings('yd'), ...settings } };
}

/** One rifle that shoots `createCustomLoad`, so that its figures match the reference cases. */
export function createHandloadSeed(
  rifleChanges: Partial<Rifle> = {},
  loadChanges: Partial<CustomLoad> = {},
): Required<Pick<UserDataSeed, 'rifles' | 'customLoads'>> {
  const load = createCustomLoad(loadChanges);
  return {
    rifles: [createRifle({ loadRef: { kind: 'custom', id: load.id }, ...rifleChanges })],
    customLoads: [load],
  };
}

/** As many records as the app holds, or another count of each. */
export function createLargeSeed(
  rifleCount = 200,
  loadCount = 500,
): Required<Pick<UserDataSeed, 'rifles' | 'customLoads'>> {
  return {
    customLoads: Array.from({ length: loadCount }, (_, index) =>
      createCustomLoad({ id: `load-${index}`, label: `Handload ${index}`, mvFps: 2400 + index }),
    ),
    rifles: Array.from({ length: rifleCount }, (_, index) =>
      createRifle({
        id: `rifle-${index}`,
        name: `Rifle ${index}`,
        isActive: index === 0,
        loadRef: { kind: 'custom', id: `load-${index % loadCount}` },
      }),
    ),
  };
}
