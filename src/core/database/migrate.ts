import type { Database } from './Database';
import { clientBookStatements } from './migrations/0001/clientBook';
import { moneyStatements } from './migrations/0001/money';
import { portfolioStatements } from './migrations/0001/portfolio';
import { schedulingStatements } from './migrations/0001/scheduling';
import { syncStatements } from './migrations/0001/sync';

/** Append only: a migration's position is its version, and a released one never changes. */
const MIGRATIONS: string[][] = [
  [
    ...syncStatements,
    ...portfolioStatements,
    ...schedulingStatements,
    ...moneyStatements,
    ...clientBookStatements,
  ],
];

export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const currentVersion = row?.user_version ?? 0;
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < currentVersion) continue;
    await database.runTransaction(async transaction => {
      for (const statement of statements) await transaction.query(statement);
      await transaction.query(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
