import { assign, fromPromise, setup } from 'xstate';

import {
  getObservationAgeMs,
  OBSERVATION_EXPIRY_AGE_MS,
  OBSERVATION_REFRESH_AGE_MS,
  type Observation,
} from '../domain/atmosphere/conditions';
import { lookUpWeather, type LookupFailure, type LookupServices } from './lookUpWeather';

/** The stored settings own the toggle and the observation; the machine decides when to look up. */
export interface WeatherDependencies extends LookupServices {
  isEnabled: () => boolean;
  getObservation: () => Observation | null;
  /** Resolves to whether the write succeeded. */
  saveObservation: (observation: Observation) => Promise<boolean>;
  onPermissionDenied: () => void;
}

interface WeatherContext {
  dependencies: WeatherDependencies;
  /** Cause of the latest lookup's failure. Kept during a retry, so that the banner does not flicker. */
  failure: LookupFailure | null;
}

function getAgeMs({ dependencies }: WeatherContext): number {
  const observation = dependencies.getObservation();
  return observation ? getObservationAgeMs(observation, dependencies.clock.now()) : Infinity;
}

const requestAccess = fromPromise<LookupFailure | null, WeatherDependencies>(
  async ({ input: { location }, signal }) => {
    // With location services off, iOS reports the permission as denied, so this check comes first.
    if (!(await location.isServiceEnabled()) || signal.aborted) return 'locationServiceOff';
    return (await location.requestPermission()) ? null : 'permissionDenied';
  },
);

const fetchObservation = fromPromise<LookupFailure | null, WeatherDependencies>(
  async ({ input: dependencies, signal }) => {
    const result = await lookUpWeather(dependencies, signal);
    if ('failure' in result) return result.failure;
    // A response that arrives after the toggle went off is dropped.
    if (signal.aborted) return null;
    return (await dependencies.saveObservation(result.observation)) ? null : 'storageFailed';
  },
);

const IDLE_TRANSITIONS = {
  REFRESH: 'requestingPermission',
  FOREGROUND: { guard: 'needsRefresh', target: 'requestingPermission' },
} as const;

export const weatherMachine = setup({
  types: {
    context: {} as WeatherContext,
    input: {} as WeatherDependencies,
    events: {} as { type: 'ENABLE' | 'DISABLE' | 'REFRESH' | 'FOREGROUND' },
  },
  actors: { requestAccess, fetchObservation },
  actions: {
    setFailure: assign((_, failure: LookupFailure | null) => ({ failure })),
    reportPermissionDenied: ({ context }) => context.dependencies.onPermissionDenied(),
  },
  guards: {
    isDisabled: ({ context }) => !context.dependencies.isEnabled(),
    needsRefresh: ({ context }) => getAgeMs(context) >= OBSERVATION_REFRESH_AGE_MS,
    isExpired: ({ context }) => getAgeMs(context) >= OBSERVATION_EXPIRY_AGE_MS,
    hasFailure: ({ context }) => context.failure !== null,
  },
  delays: {
    untilStale: ({ context }) => OBSERVATION_REFRESH_AGE_MS - getAgeMs(context),
    untilExpired: ({ context }) => OBSERVATION_EXPIRY_AGE_MS - getAgeMs(context),
  },
}).createMachine({
  id: 'weather',
  context: ({ input }) => ({ dependencies: input, failure: null }),
  initial: 'starting',
  on: { DISABLE: { target: '.off', actions: { type: 'setFailure', params: null } } },
  states: {
    starting: {
      always: [
        { guard: 'isDisabled', target: 'off' },
        { guard: 'needsRefresh', target: 'requestingPermission' },
        'fresh',
      ],
    },
    off: {
      on: {
        ENABLE: { target: 'requestingPermission', actions: { type: 'setFailure', params: null } },
        // Overrides the root handler, so that the reason for a denial stays visible.
        DISABLE: {},
      },
    },
    requestingPermission: {
      invoke: {
        src: 'requestAccess',
        input: ({ context }) => context.dependencies,
        onDone: [
          { guard: ({ event }) => event.output === null, target: 'fetching' },
          {
            guard: ({ event }) => event.output === 'permissionDenied',
            target: 'off',
            actions: [{ type: 'setFailure', params: 'permissionDenied' }, 'reportPermissionDenied'],
          },
          {
            target: 'evaluating',
            actions: { type: 'setFailure', params: ({ event }) => event.output },
          },
        ],
        onError: { target: 'evaluating', actions: { type: 'setFailure', params: 'noPosition' } },
      },
    },
    fetching: {
      invoke: {
        src: 'fetchObservation',
        input: ({ context }) => context.dependencies,
        onDone: {
          target: 'evaluating',
          actions: { type: 'setFailure', params: ({ event }) => event.output },
        },
        onError: { target: 'evaluating', actions: { type: 'setFailure', params: 'noPosition' } },
      },
    },
    evaluating: {
      always: [
        { guard: 'isExpired', target: 'failed' },
        { guard: 'needsRefresh', target: 'stale' },
        { guard: 'hasFailure', target: 'stale' },
        'fresh',
      ],
    },
    fresh: { after: { untilStale: 'evaluating' }, on: IDLE_TRANSITIONS },
    /** The observation is in use, but it is old or its refresh failed. */
    stale: { after: { untilExpired: 'evaluating' }, on: IDLE_TRANSITIONS },
    /** There is no usable observation. */
    failed: { on: IDLE_TRANSITIONS },
  },
});
