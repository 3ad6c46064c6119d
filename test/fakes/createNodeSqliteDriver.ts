import { rm } from 'node:fs/promises';
import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import type { SqliteDriver, SqlRow } from '../../src/core/device/storage.types';

/** Without `directory`, each database is in memory. Like op-sqlite, it prepares on every call. */
export function createNodeSqliteDriver(directory?: string): SqliteDriver {
  return {
    async openDatabase(fileName) {
      const database = new BetterSqlite(directory ? path.join(directory, fileName) : ':memory:');
      database.pragma('journal_mode = WAL');
      database.pragma('synchronous = FULL');
      return {
        async execute(sql, parameters) {
          const statement = database.prepare(sql);
          if (statement.reader) return statement.all(parameters) as SqlRow[];
          statement.run(parameters);
          return [];
        },
        async close() {
          database.close();
        },
      };
    },

    async deleteDatabase(fileName) {
      if (directory) await rm(path.join(directory, fileName), { force: true });
    },
  };
}
