import initSqlJs from 'sql.js';

import type { Database, DatabaseFile } from '../../src/services';

const pendingSqlJs = initSqlJs();

export interface SqlJsDatabase extends Database {
  /** Sees each statement first, and fails it by throwing. */
  onStatement: (sql: string) => void;
}

/** The app's `Database` on real SQLite. The transaction method mirrors expo-sqlite's. */
export async function createSqlJsDatabase(): Promise<SqlJsDatabase> {
  const connection = new (await pendingSqlJs).Database();
  const database: SqlJsDatabase = {
    onStatement() {},
    async execAsync(sql) {
      database.onStatement(sql);
      connection.exec(sql);
    },
    async runAsync(sql, params) {
      database.onStatement(sql);
      connection.run(sql, params);
    },
    async getAllAsync<Row>(sql: string) {
      database.onStatement(sql);
      const { columns = [], values = [] } = connection.exec(sql)[0] ?? {};
      return values.map(
        (row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])) as Row,
      );
    },
    async withTransactionAsync(task) {
      try {
        await database.execAsync('BEGIN');
        await task();
        await database.execAsync('COMMIT');
      } catch (error) {
        await database.execAsync('ROLLBACK');
        throw error;
      }
    },
  };
  return database;
}

interface SqlJsDatabaseFile extends DatabaseFile {
  database: SqlJsDatabase;
  archived: SqlJsDatabase[];
}

/** A `DatabaseFile` whose contents survive a restart of the app. */
export async function createSqlJsDatabaseFile(): Promise<SqlJsDatabaseFile> {
  const file: SqlJsDatabaseFile = {
    database: await createSqlJsDatabase(),
    archived: [],
    open: async () => file.database,
    async archive() {
      file.archived.push(file.database);
      file.database = await createSqlJsDatabase();
    },
  };
  return file;
}
