import { forEachItem } from '../../core/async/forEachBatch';
import { hasAllergy } from '../clients/allergies';
import {
  addToIndex,
  areConflicting,
  getNameKey,
  hasConflictingBirthday,
  listContactKeys,
  type ClientIdentity,
} from './clientIdentity';
import type { ClientRow, ImportedClient, ImportRows, SkippedRow } from './clientImport.types';

function isConsistent(left: ClientIdentity, right: ClientIdentity): boolean {
  return (
    !areConflicting(left.phone, right.phone) &&
    !areConflicting(left.email, right.email) &&
    !hasConflictingBirthday(left, right)
  );
}

/** An existing client is never changed, so the report points out an allergy that was not added. */
function createSkippedRow({ rowNumber, client }: ClientRow): SkippedRow {
  const hasAllergyText = client.needsAllergyReview || hasAllergy(client);
  return {
    rowNumber,
    label: client.name,
    reason: hasAllergyText ? 'existingWithAllergy' : 'existing',
  };
}

/** Moves the rows of clients who are already in the book to `skippedRows`. */
export async function excludeExistingClients(
  rows: ImportRows,
  existingClients: ClientIdentity[],
): Promise<ImportRows> {
  const existingByKey = new Map<string, ClientIdentity[]>();
  await forEachItem(existingClients, client => {
    addToIndex(existingByKey, [getNameKey(client.name), ...listContactKeys(client)], client);
  });
  const rowsByName = new Map<string, ClientRow[]>();
  await forEachItem(rows.clientRows, row =>
    addToIndex(rowsByName, [getNameKey(row.client.name)], row),
  );

  function isExisting(client: ImportedClient): boolean {
    const contactKeys = listContactKeys(client);
    const contactMatches = contactKeys.flatMap(key => existingByKey.get(key) ?? []);
    if (contactMatches.some(existing => !hasConflictingBirthday(existing, client))) return true;

    // Two Sarahs with their own phones cannot both be the existing Sarah who has none.
    const nameKey = getNameKey(client.name);
    if (contactKeys.length > 0 && rowsByName.get(nameKey)?.length !== 1) return false;
    return existingByKey.get(nameKey)?.some(existing => isConsistent(existing, client)) ?? false;
  }

  const clientRows: ClientRow[] = [];
  const skippedRows = [...rows.skippedRows];
  await forEachItem(rows.clientRows, row => {
    if (isExisting(row.client)) skippedRows.push(createSkippedRow(row));
    else clientRows.push(row);
  });
  skippedRows.sort((left, right) => left.rowNumber - right.rowNumber);
  return { clientRows, skippedRows };
}
