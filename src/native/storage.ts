import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DocumentStorage } from '../adapters/storage';
import { createOperationQueue } from '../state/operationQueue';

const DATABASE_NAME = 'user-data.db';

// `secure_delete` overwrites the pages of a replaced document, so that deleted records leave the file.
const SETUP_SQL = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS document (id INTEGER PRIMARY KEY, text TEXT NOT NULL);
`;

export function createStorage(): DocumentStorage {
  // `deleteDatabaseAsync` leaves the journal behind, so the database has a directory that `erase` deletes.
  const directory = new Directory(Paths.document, 'database');
  // Operations run in order, so that `erase` never deletes an open database.
  const enqueueOperation = createOperationQueue();

  function runQuery<Result>(query: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    return enqueueOperation(async () => {
      const database = await openDatabaseAsync(DATABASE_NAME, {}, directory.uri);
      try {
        await database.execAsync(SETUP_SQL);
        return await query(database);
      } finally {
        await database.closeAsync();
      }
    });
  }

  return {
    async read() {
      const row = await runQuery((database) =>
        database.getFirstAsync<{ text: string }>('SELECT text FROM document WHERE id = 1'),
      );
      return row?.text ?? null;
    },
    async write(text) {
      await runQuery((database) =>
        database.runAsync('INSERT OR REPLACE INTO document (id, text) VALUES (1, ?)', text),
      );
    },
    erase: () =>
      enqueueOperation(async () => {
        if (directory.exists) directory.delete();
      }),
  };
}
