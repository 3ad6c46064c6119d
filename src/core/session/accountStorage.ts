export function getDatabaseFileName(stylistId: string): string {
  return `foilio-${stylistId}.sqlite`;
}

/** Holds every file of the account. Relative to the documents directory. */
export function getAccountDirectory(stylistId: string): string {
  return `accounts/${stylistId}`;
}
