import type { Database } from '../../src/services';
import { loadUserData, saveUserData } from '../../src/storage/userDataStorage';
import { createUserData, type UserDataSeed } from './records';

/** Migrates an empty database and writes `seed` to it. */
export async function seedDatabase(database: Database, seed: UserDataSeed): Promise<void> {
  const data = createUserData(seed);
  await saveUserData(database, await loadUserData(database, data.settings), data);
}
