import { Contact, ContactField, requestPermissionsAsync, type ContactDetails } from 'expo-contacts';
import { Platform } from 'react-native';
import type { Contacts, DeviceContact } from '../core/device/importSources.types';

type ContactRecord = { id: string } & Partial<ContactDetails>;

const MOBILE_LABEL_PATTERN = /mobile|iphone|cell/i;

function listPhones({ phones = [] }: ContactRecord): string[] {
  const mobilePhones = phones.filter(phone => MOBILE_LABEL_PATTERN.test(phone.label ?? ''));
  const otherPhones = phones.filter(phone => !mobilePhones.includes(phone));
  return [...mobilePhones, ...otherPhones].flatMap(phone => phone.number || []);
}

function getBirthday(record: ContactRecord): DeviceContact['birthday'] {
  const date = record.birthday ?? record.dates?.find(({ label }) => label === 'birthday')?.date;
  return date ? { day: date.day, month: date.month, year: date.year ?? null } : null;
}

function convertContact(record: ContactRecord): DeviceContact {
  return {
    id: record.id,
    name: record.fullName ?? '',
    phones: listPhones(record),
    emails: (record.emails ?? []).flatMap(email => email.address || []),
    birthday: getBirthday(record),
  };
}

export const contacts: Contacts = {
  async listContacts() {
    const { granted } = await requestPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const records = await Contact.getAllDetails([
      ContactField.FULL_NAME,
      ContactField.PHONES,
      ContactField.EMAILS,
      // Android rejects the BIRTHDAY field and stores a birthday as a labelled date.
      Platform.OS === 'ios' ? ContactField.BIRTHDAY : ContactField.DATES,
    ]);
    return { status: 'granted', contacts: records.map(convertContact) };
  },
};
