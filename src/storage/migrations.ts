import type { Database } from '../services';

/**
 * Migration `i` takes the schema from version `i` to `i + 1`. A released migration never changes.
 * Each `record` is JSON that the record's zod schema validates on every read and write.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE rifles (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
   CREATE TABLE custom_loads (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
   CREATE TABLE settings (id INTEGER PRIMARY KEY CHECK (id = 1), record TEXT NOT NULL);`,
];

export class NewerSchemaError extends Error {}

export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerSchemaError(
      `Schema version ${version} exceeds supported version ${migrations.length}`,
    );
  }
  if (version === migrations.length) return;

  await database.withTransactionAsync(async () => {
    for (const sql of migrations.slice(version)) await database.execAsync(sql);
    await database.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
