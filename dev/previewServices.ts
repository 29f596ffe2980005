import { openDatabaseAsync } from 'expo-sqlite';

import type { Clock, DatabaseFile, Services } from '../src/services';
import { seedDatabase } from '../test/fakes/seedDatabase';
import { createFakeServices } from '../test/fakes/services';
import { browserFiles, browserPrinter } from './browserAdapters';
import type { Scenario } from './scenarios';

const browserClock: Clock = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => window.setTimeout(callback, delayMs),
  clearTimeout: (timerId) => window.clearTimeout(timerId as number),
};

/** Persistent without a scenario; in memory and seeded with one. */
function createDatabaseFile(scenario: Scenario | null): DatabaseFile {
  let isArchived = false;
  return {
    async open() {
      if (!scenario && !isArchived) return openDatabaseAsync('range-card.db');
      const database = await openDatabaseAsync(':memory:', { useNewConnection: true });
      if (isArchived) return database;
      await seedDatabase(database, scenario?.seed ?? {});
      if (scenario?.setupSql) await database.execAsync(scenario.setupSql);
      return database;
    },
    async archive() {
      isArchived = true;
    },
  };
}

/** Real SQLite, the browser's print dialog and files, and fakes for the rest. Nothing uses the network. */
export function createPreviewServices(scenario: Scenario | null): Services {
  const fakes = createFakeServices(createDatabaseFile(scenario));
  const services: Services = {
    ...fakes,
    clock: browserClock,
    printer: browserPrinter,
    files: browserFiles,
    system: Object.assign(fakes.system, {
      createId: () => crypto.randomUUID(),
      openUrl: (url: string) => void window.open(url),
      logError: console.warn,
    }),
  };
  scenario?.configure?.(fakes, services);
  return services;
}
