import initSqlJs from 'sql.js';

const pendingSqlJs = initSqlJs();

/**
 * The app's `Database` on real SQLite. `onStatement` sees each statement first, and fails it by
 * throwing. The transaction method mirrors expo-sqlite's.
 */
export async function createSqlJsDatabase(bytes = undefined) {
  const { Database } = await pendingSqlJs;
  const connection = new Database(bytes);
  const database = {
    onStatement: (_sql) => {},
    async execAsync(sql) {
      database.onStatement(sql);
      connection.exec(sql);
    },
    async runAsync(sql, params) {
      database.onStatement(sql);
      connection.run(sql, params);
    },
    async getAllAsync(sql) {
      database.onStatement(sql);
      const [result] = connection.exec(sql);
      return (result?.values ?? []).map((row) =>
        Object.fromEntries(result.columns.map((name, index) => [name, row[index]])),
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

/** A `DatabaseFile` whose contents survive a restart of the app. */
export async function createSqlJsDatabaseFile() {
  const file = {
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
