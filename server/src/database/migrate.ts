import type { Pool } from 'pg';
import { accountsAndRecordsMigration } from './migrations/0001-accounts-and-records';
import { publicPageMigration } from './migrations/0002-public-page';
import { identitiesAndSubscriptionsMigration } from './migrations/0003-identities-and-subscriptions';
import { syncCommitsMigration } from './migrations/0004-sync-commits';
import { emailDeliveryMigration } from './migrations/0005-email-delivery';
import { runTransaction } from './pool';

/** Append only: a migration's position is its version, and a released one never changes. */
const MIGRATIONS = [
  accountsAndRecordsMigration,
  publicPageMigration,
  identitiesAndSubscriptionsMigration,
  syncCommitsMigration,
  emailDeliveryMigration,
];

export async function migrateDatabase(pool: Pool): Promise<void> {
  await runTransaction(pool, async transaction => {
    // Serializes instances that start together.
    await transaction.query("SELECT pg_advisory_xact_lock(hashtext('foilio:migrations'))");
    await transaction.query('CREATE TABLE IF NOT EXISTS migrations (version integer PRIMARY KEY)');
    const { rows: appliedVersions } = await transaction.query('SELECT version FROM migrations');
    for (const [index, sql] of MIGRATIONS.entries()) {
      if (index < appliedVersions.length) continue;
      await transaction.query(sql);
      await transaction.query('INSERT INTO migrations VALUES ($1)', [index + 1]);
    }
  });
}
