import type { z } from 'zod';

import {
  assertInvariants,
  settingsSchema,
  type Settings,
  type UserData,
} from '../domain/data/userData';
import { customLoadSchema } from '../domain/loads/load';
import { rifleSchema } from '../domain/rifles/rifle';
import type { Database } from '../services';
import { migrateDatabase } from './migrations';

interface Table<Item> {
  name: 'rifles' | 'custom_loads' | 'settings';
  schema: z.ZodType<Item>;
}

const RIFLES = { name: 'rifles', schema: rifleSchema } as const;
const CUSTOM_LOADS = { name: 'custom_loads', schema: customLoadSchema } as const;
const SETTINGS = { name: 'settings', schema: settingsSchema } as const;

async function readRecords<Item>(
  database: Database,
  { name, schema }: Table<Item>,
): Promise<Item[]> {
  const rows = await database.getAllAsync<{ record: string }>(
    `SELECT record FROM ${name} ORDER BY rowid`,
  );
  return rows.map(({ record }) => schema.parse(JSON.parse(record)));
}

/** Uses at most two statements, because each one is a round trip to the native module. */
async function writeChangedRecords<Item extends { id: string }>(
  database: Database,
  { name, schema }: Table<Item>,
  previous: readonly Item[],
  next: readonly Item[],
): Promise<void> {
  if (previous === next) return;

  const nextIds = new Set(next.map(({ id }) => id));
  const deletedIds = previous.map(({ id }) => id).filter((id) => !nextIds.has(id));
  if (deletedIds.length > 0) {
    await database.runAsync(`DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(deletedIds),
    ]);
  }

  const unchanged = new Set(previous);
  const changed = next.filter((item) => !unchanged.has(item)).map((item) => schema.parse(item));
  if (changed.length > 0) {
    // SQLite needs the WHERE clause to parse an upsert that has a SELECT.
    await database.runAsync(
      `INSERT INTO ${name} (id, record) SELECT value ->> 'id', value FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE SET record = excluded.record`,
      [JSON.stringify(changed)],
    );
  }
}

async function writeSettings(database: Database, settings: Settings): Promise<void> {
  await database.runAsync('INSERT OR REPLACE INTO settings (id, record) VALUES (1, ?)', [
    JSON.stringify(settingsSchema.parse(settings)),
  ]);
}

/**
 * Migrates the database and reads all of it. A new database receives `initialSettings`. Rejects,
 * without replacing anything, if a stored record is invalid.
 */
export async function loadUserData(
  database: Database,
  initialSettings: Settings,
): Promise<UserData> {
  await migrateDatabase(database);
  const [rifles, customLoads, [storedSettings]] = await Promise.all([
    readRecords(database, RIFLES),
    readRecords(database, CUSTOM_LOADS),
    readRecords(database, SETTINGS),
  ]);
  const data = { rifles, customLoads, settings: storedSettings ?? initialSettings };
  assertInvariants(data);
  if (!storedSettings) await writeSettings(database, initialSettings);
  return data;
}

/** Writes the difference between `previous`, which the database holds, and `next` in one transaction. */
export async function saveUserData(
  database: Database,
  previous: UserData,
  next: UserData,
): Promise<void> {
  assertInvariants(next);
  await database.withTransactionAsync(async () => {
    await writeChangedRecords(database, CUSTOM_LOADS, previous.customLoads, next.customLoads);
    await writeChangedRecords(database, RIFLES, previous.rifles, next.rifles);
    if (next.settings !== previous.settings) await writeSettings(database, next.settings);
  });
}
