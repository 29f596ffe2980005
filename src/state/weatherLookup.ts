import { createActor } from 'xstate';
import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '../domain/data/userData';
import type { Services } from '../services';
import { weatherMachine } from '../weather/weatherMachine';
import type { Commands } from './commands';
import type { LookupState, Snapshot } from './snapshot';

export interface WeatherLookup {
  requestRefresh(): void;
  notifyForeground(): void;
  stop(): void;
}

interface WeatherLookupOptions {
  services: Services;
  snapshots: StoreApi<Snapshot>;
  commands: Commands;
  /** Called on every transition, including the one at which an observation expires. */
  onChange: (lookup: LookupState) => void;
}

/** Runs the weather machine against the stored toggle and observation. */
export function startWeatherLookup({
  services,
  snapshots,
  commands,
  onChange,
}: WeatherLookupOptions): WeatherLookup {
  const { location, weather, clock } = services;
  const getSettings = (): Settings => snapshots.getState().data.settings;

  const actor = createActor(weatherMachine, {
    clock,
    input: {
      location,
      weather,
      clock,
      isEnabled: () => getSettings().isLookupEnabled,
      getObservation: () => getSettings().observation,
      saveObservation: async (observation) => (await commands.updateSettings({ observation })).ok,
      onPermissionDenied: () => void commands.updateSettings({ isLookupEnabled: false }),
    },
  });

  actor.subscribe(({ value, context }) =>
    onChange({
      isInProgress: value === 'requestingPermission' || value === 'fetching',
      isStale: value === 'stale',
      failure: context.failure,
    }),
  );
  snapshots.subscribe((next, previous) => {
    const { isLookupEnabled } = next.data.settings;
    if (isLookupEnabled !== previous.data.settings.isLookupEnabled) {
      actor.send({ type: isLookupEnabled ? 'ENABLE' : 'DISABLE' });
    }
  });
  actor.start();

  return {
    requestRefresh: () => actor.send({ type: 'REFRESH' }),
    notifyForeground: () => actor.send({ type: 'FOREGROUND' }),
    stop: () => actor.stop(),
  };
}
