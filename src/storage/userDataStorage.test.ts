import { readFileSync } from 'node:fs';

import { createHandloadSeed, createRifle, createUserData } from '../../test/fakes/records';
import { seedDatabase } from '../../test/fakes/seedDatabase';
import { createSqlJsDatabase } from '../../test/fakes/sqlJsDatabase';
import { createDefaultSettings } from '../domain/data/userData';
import { migrateDatabase, MIGRATIONS, NewerSchemaError } from './migrations';
import { loadUserData, saveUserData } from './userDataStorage';

const readData = (database) => loadUserData(database, createDefaultSettings('yd'));

async function createSeededDatabase(seed) {
  const database = await createSqlJsDatabase();
  await seedDatabase(database, seed);
  return database;
}

test('text with SQL, quotes and emoji is stored as typed', async () => {
  const seed = createHandloadSeed({ id: `'"; --`, name: `'); DROP TABLE rifles; -- "\\ 🦌` });
  expect(await readData(await createSeededDatabase(seed))).toEqual(createUserData(seed));
});

test('an edit keeps the order of the rifles', async () => {
  const database = await createSeededDatabase({
    rifles: [createRifle({ id: 'z' }), createRifle({ id: 'a', isActive: false })],
  });
  const data = await readData(database);
  await saveUserData(database, data, {
    ...data,
    rifles: [{ ...data.rifles[0], name: 'Edited' }, data.rifles[1]],
  });
  expect((await readData(database)).rifles.map(({ id }) => id)).toEqual(['z', 'a']);
});

test('the first unit stays when the region later changes', async () => {
  const database = await createSqlJsDatabase();
  await loadUserData(database, createDefaultSettings('m'));
  expect((await readData(database)).settings.distanceUnit).toBe('m');
});

test('an invalid record is not written', async () => {
  await expect(
    createSeededDatabase({ rifles: [createRifle({ sightHeightIn: NaN })] }),
  ).rejects.toThrow('sightHeightIn');
});

test('a stored rifle whose load is missing fails the read', async () => {
  const database = await createSeededDatabase(createHandloadSeed());
  await database.execAsync('DELETE FROM custom_loads');
  await expect(readData(database)).rejects.toThrow('missing load');
});

test('a version 1 database opens whole', async () => {
  const database = await createSqlJsDatabase();
  await database.execAsync(readFileSync('test/fixtures/database-v1.sql', 'utf8'));
  const { rifles, customLoads, distanceUnit, manualConditions } = JSON.parse(
    readFileSync('test/fixtures/backup-v1.json', 'utf8'),
  );
  expect(await readData(database)).toMatchObject({
    rifles,
    customLoads,
    settings: { distanceUnit, manualConditions },
  });
});

describe('migrateDatabase', () => {
  const readVersion = async (database) =>
    (await database.getAllAsync('PRAGMA user_version'))[0].user_version;

  test('refuses a newer schema without writing', async () => {
    const database = await createSqlJsDatabase();
    await database.execAsync('PRAGMA user_version = 99; PRAGMA query_only = true');
    await expect(migrateDatabase(database)).rejects.toThrow(NewerSchemaError);
  });

  test('runs only the pending migrations', async () => {
    const database = await createSeededDatabase({});
    await migrateDatabase(database, [...MIGRATIONS, 'CREATE TABLE added (id)']);
    expect(await readVersion(database)).toBe(MIGRATIONS.length + 1);
  });

  test('rolls back a chain that fails', async () => {
    const database = await createSqlJsDatabase();
    await expect(migrateDatabase(database, [...MIGRATIONS, 'INVALID'])).rejects.toThrow(
      'syntax error',
    );
    expect([
      await readVersion(database),
      await database.getAllAsync('SELECT name FROM sqlite_master'),
    ]).toEqual([0, []]);
  });
});
