import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseFile } from '../services';

const DATABASE_NAME = 'range-card.db';

/** expo-sqlite's default directory, inside the document directory on both platforms. */
const DATABASE_DIRECTORY_NAME = 'SQLite';

/** A journal left beside a new database would be applied to it. */
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

export function createDatabaseFile(): DatabaseFile {
  let connection: SQLiteDatabase | null = null;

  async function closeConnection(): Promise<void> {
    const openConnection = connection;
    connection = null;
    await openConnection?.closeAsync();
  }

  return {
    async open() {
      await closeConnection();
      connection = await openDatabaseAsync(DATABASE_NAME);
      return connection;
    },
    async archive() {
      await closeConnection();
      const archiveName = `range-card-archived-${Date.now()}.db`;
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(Paths.document, DATABASE_DIRECTORY_NAME, DATABASE_NAME + suffix);
        if (file.exists)
          await file.move(new File(Paths.document, DATABASE_DIRECTORY_NAME, archiveName + suffix));
      }
    },
  };
}
