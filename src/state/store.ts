import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDefaultSettings } from '../domain/data/userData';
import { createFailure } from '../domain/result';
import { SHOT_INPUT_LIFETIME_MS, type Wind } from '../domain/shot/shot';
import type { Services } from '../services';
import { loadUserData, saveUserData } from '../storage/userDataStorage';
import { readBarometer, type BarometerResult } from '../weather/readBarometer';
import { createCommands, type Commands, type CommitUpdate } from './commands';
import { createTaskQueue } from './createTaskQueue';
import { createExpiringValue, type ExpiringValue } from './expiringValue';
import { deriveSnapshot, IDLE_LOOKUP, type Snapshot } from './snapshot';
import { startWeatherLookup } from './weatherLookup';
import { startWidgetPublisher } from './widgetPublisher';

const WRITE_FAILURE_MESSAGE =
  'Could not save, and nothing was changed. Check that the phone has free storage, then try again.';

const CALM_WIND: Wind = { speedMph: 0, clockHour: 9 };

export interface AppStore {
  services: Services;
  snapshots: StoreApi<Snapshot>;
  commands: Commands;
  /** Inputs of the Shot screen. They are never stored, and never applied to the card. */
  lookAngleDeg: ExpiringValue<number>;
  wind: ExpiringValue<Wind>;
  refreshWeather(): void;
  readBarometer(): Promise<BarometerResult>;
  dispose(): void;
}

/** Reads the database and starts the lookup and the widget. Rejects if the data cannot be read. */
export async function openStore(services: Services): Promise<AppStore> {
  const { clock, system } = services;
  const database = await services.databaseFile.open();
  const initialData = await loadUserData(
    database,
    createDefaultSettings(system.getRegionDistanceUnit()),
  );
  const snapshots = createStore<Snapshot>(() =>
    deriveSnapshot({ data: initialData, lookup: IDLE_LOOKUP }, clock.now()),
  );

  function updateSnapshot(changes: Partial<Pick<Snapshot, 'data' | 'lookup'>>): void {
    snapshots.setState((previous) =>
      deriveSnapshot({ ...previous, ...changes }, clock.now(), previous),
    );
  }

  // A transaction is not exclusive, so commits run one at a time. The snapshot changes only after
  // the write succeeds.
  const enqueueTask = createTaskQueue();
  const commitUpdate: CommitUpdate = (update) =>
    enqueueTask(async () => {
      const { data } = snapshots.getState();
      const result = update(data);
      if (!result.ok) return result;
      try {
        await saveUserData(database, data, result.value);
      } catch (error) {
        system.logError('Writing the user data failed', error);
        return createFailure(WRITE_FAILURE_MESSAGE);
      }
      updateSnapshot({ data: result.value });
      return result;
    });

  const commands = createCommands(commitUpdate, clock);
  const lookAngleDeg = createExpiringValue(0, SHOT_INPUT_LIFETIME_MS, clock);
  const wind = createExpiringValue(CALM_WIND, SHOT_INPUT_LIFETIME_MS, clock);
  const publishWidget = startWidgetPublisher(snapshots, services);
  const weatherLookup = startWeatherLookup({
    services,
    snapshots,
    commands,
    onChange: (lookup) => updateSnapshot({ lookup }),
  });

  const unsubscribeFromForeground = system.subscribeToForeground(() => {
    updateSnapshot({});
    lookAngleDeg.resetIfExpired();
    wind.resetIfExpired();
    weatherLookup.notifyForeground();
    publishWidget();
  });

  return {
    services,
    snapshots,
    commands,
    lookAngleDeg,
    wind,
    refreshWeather: weatherLookup.requestRefresh,
    readBarometer: () => readBarometer(services),
    dispose() {
      unsubscribeFromForeground();
      weatherLookup.stop();
      lookAngleDeg.resetValue();
      wind.resetValue();
    },
  };
}
