import { seedDatabase } from './fakes/seedDatabase';
import { createFakeServices } from './fakes/services';
import { createSqlJsDatabaseFile } from './fakes/sqlJsDatabase';

/** Fake services around real SQLite. Without `seed`, the database is that of a fresh install. */
export async function createTestServices(seed = undefined) {
  const databaseFile = await createSqlJsDatabaseFile();
  if (seed) await seedDatabase(databaseFile.database, seed);
  return createFakeServices(databaseFile);
}

/** Resolves after every promise callback that is already queued, and those they queue. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function failAllWrites(services) {
  return services.databaseFile.database.execAsync('PRAGMA query_only = true');
}
