import { open } from '@op-engineering/op-sqlite';
import type { SqliteDriver, SqlRow } from '../core/device/storage.types';
import { deleteIfExists } from './localFiles';

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // A commit survives power loss. On iOS only F_FULLFSYNC flushes the storage's own cache.
  'PRAGMA synchronous = FULL',
  'PRAGMA fullfsync = ON',
  // Android has no system temporary directory for large sorts and statement journals.
  'PRAGMA temp_store = MEMORY',
  // In KiB. The index pages that one synced page changes overflow the default of 2,000.
  'PRAGMA cache_size = -16000',
];

export const sqlite: SqliteDriver = {
  async openDatabase(fileName) {
    const database = open({ name: fileName });
    for (const pragma of CONNECTION_PRAGMAS) await database.execute(pragma);
    return {
      async execute(sql, parameters) {
        const { rows } = await database.execute(sql, [...parameters]);
        // The schema has no BLOB column, so no value is an ArrayBuffer.
        return rows as SqlRow[];
      },
      close: async () => database.close(),
    };
  },

  // op-sqlite's own `delete` leaves the write-ahead log, which holds records, on disk.
  async deleteDatabase(fileName) {
    const database = open({ name: fileName });
    const databasePath = database.getDbPath();
    database.close();
    for (const suffix of ['-wal', '-shm', '']) await deleteIfExists(`${databasePath}${suffix}`);
  },
};
