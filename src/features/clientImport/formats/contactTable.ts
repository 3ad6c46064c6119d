import type { DeviceContact } from '../../../core/device/importSources.types';
import type { ClientTable } from '../clientImport.types';

const CONTACT_FIELDS = ['fullName', 'phone', 'email', 'birthday', 'notes'] as const;

export interface ContactText {
  name: string;
  /** The preferred number is first. */
  phones: string[];
  emails: string[];
  birthday: string;
  notes: string;
}

export function convertDeviceContact({ birthday, ...contact }: DeviceContact): ContactText {
  const year = String(birthday?.year ?? 0).padStart(4, '0');
  return {
    ...contact,
    birthday: birthday ? `${year}-${birthday.month}-${birthday.day}` : '',
    notes: '',
  };
}

export function createContactTable(contacts: ContactText[]): ClientTable {
  return {
    source: 'contacts',
    sheetName: '',
    columns: CONTACT_FIELDS.map((field, index) => ({ index, name: '', field })),
    columnCount: CONTACT_FIELDS.length,
    rows: contacts.map(({ name, phones, emails, birthday, notes }, index) => ({
      rowNumber: index + 1,
      cells: [name, phones.join('\n'), emails.join('\n'), birthday, notes],
    })),
  };
}
