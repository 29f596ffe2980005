import { useEffect, useState } from 'react';

import type { Services } from '../services';
import { NewerSchemaError } from '../storage/migrations';
import { openStore, type AppStore } from './store';

export type StartupFailure = 'newerVersion' | 'unreadable';

type StartupState =
  | { status: 'opening' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; failure: StartupFailure };

interface StoreStartup {
  state: StartupState;
  retryStartup: () => void;
  /** Archives the database file and opens an empty one. */
  resetDatabase: () => void;
}

export function useStoreStartup(services: Services): StoreStartup {
  const [state, setState] = useState<StartupState>({ status: 'opening' });
  const [attempt, setAttempt] = useState({ shouldArchive: false });

  useEffect(() => {
    async function openAttempt(): Promise<StartupState> {
      try {
        if (attempt.shouldArchive) await services.databaseFile.archive();
        return { status: 'ready', store: await openStore(services) };
      } catch (error) {
        services.system.logError('Opening the database failed', error);
        return {
          status: 'failed',
          failure: error instanceof NewerSchemaError ? 'newerVersion' : 'unreadable',
        };
      }
    }
    const pendingState = openAttempt();
    void pendingState.then(setState);
    return () =>
      void pendingState.then((result) => result.status === 'ready' && result.store.dispose());
  }, [services, attempt]);

  function startAttempt(shouldArchive: boolean): void {
    setState({ status: 'opening' });
    setAttempt({ shouldArchive });
  }

  return {
    state,
    retryStartup: () => startAttempt(false),
    resetDatabase: () => startAttempt(true),
  };
}
