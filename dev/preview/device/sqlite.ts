import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqliteDriver, SqlRow } from '../../../src/core/device/storage.types';
import { openBlobStore } from './blobStore';

export async function createPreviewSqlite(): Promise<SqliteDriver> {
  const [{ Database }, store] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    openBlobStore('databases'),
  ]);
  return {
    async openDatabase(fileName) {
      const blob = await store.readBlob(fileName);
      const database = new Database(blob && new Uint8Array(await blob.arrayBuffer()));
      return {
        async execute(sql, parameters) {
          const statement = database.prepare(sql, [...parameters]);
          const rows: SqlRow[] = [];
          try {
            while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
          } finally {
            statement.free();
          }
          // export() ends an open transaction, so it runs only after a commit.
          if (sql === 'COMMIT')
            await store.writeBlob(
              fileName,
              new Blob([database.export() as Uint8Array<ArrayBuffer>]),
            );
          return rows;
        },
        close: async () => database.close(),
      };
    },
    async deleteDatabase(fileName) {
      await store.deleteBlob(fileName);
    },
  };
}
