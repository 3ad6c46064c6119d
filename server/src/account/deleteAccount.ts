import type { ServerDependencies } from '../dependencies';
import { runAccountTransaction } from '../sync/accountTransaction';

export async function deleteAccount(
  { pool, mediaStore }: ServerDependencies,
  stylistId: string,
): Promise<void> {
  await runAccountTransaction(pool, stylistId, async ({ client }) => {
    await client.query('DELETE FROM records WHERE stylist_id = $1', [stylistId]);
    await client.query(
      'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM accounts WHERE stylist_id = $1)',
      [stylistId],
    );
    await client.query('DELETE FROM accounts WHERE stylist_id = $1', [stylistId]);
  });
  await mediaStore.deleteDirectory(stylistId);
}
