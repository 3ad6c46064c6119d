/** The digits to match in phone numbers. Empty when the normalized `searchKey` has a letter. */
export function getSearchDigits(searchKey: string): string {
  return /[a-z]/.test(searchKey) ? '' : searchKey.replace(/\D/g, '');
}
