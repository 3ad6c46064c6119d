import {
  createImportFile,
  importClients,
  listClientsInOrder,
} from '../../../../test/support/importClients';
import { openOfflineSession } from '../../../../test/support/testSession';

/** Imports one file into an empty account. */
export async function importFile(content: string | Uint8Array, fileName?: string) {
  const session = await openOfflineSession();
  const report = await importClients(session, createImportFile(content, fileName));
  return { ...report, clients: await listClientsInOrder(session) };
}
