import { normalizeForSearch } from '@foilio/domain/text';
import type { DeviceContact } from '../../core/device/importSources.types';
import { getSearchDigits } from '../clients/getSearchDigits';

export interface ContactEntry {
  contact: DeviceContact;
  searchName: string;
  phoneDigits: string;
}

/** Returns the contacts that have a name, in order of name. */
export function indexContacts(contacts: DeviceContact[]): ContactEntry[] {
  return contacts
    .map(contact => ({
      contact,
      searchName: normalizeForSearch(contact.name),
      phoneDigits: contact.phones.map(phone => phone.replace(/\D/g, '')).join(),
    }))
    .filter(({ searchName }) => searchName !== '')
    .sort((left, right) => (left.searchName < right.searchName ? -1 : 1));
}

/** Ignores case, accents and phone formatting. */
export function searchContacts(entries: ContactEntry[], searchText: string): DeviceContact[] {
  const searchKey = normalizeForSearch(searchText);
  const digits = getSearchDigits(searchKey);
  return entries
    .filter(
      ({ searchName, phoneDigits }) =>
        searchName.includes(searchKey) || (digits !== '' && phoneDigits.includes(digits)),
    )
    .map(entry => entry.contact);
}
