import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { contacts } from '../contacts';
import { setPlatform } from './setPlatform';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { BIRTHDAY: 'birthday', DATES: 'dates' },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

async function readContact(details) {
  Contact.getAllDetails.mockResolvedValue([{ id: '1', ...details }]);
  return (await contacts.listContacts()).contacts[0];
}

beforeEach(() => jest.clearAllMocks());

test('reports a denied permission without reading contacts', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await contacts.listContacts()).toEqual({ status: 'denied' });
  expect(Contact.getAllDetails).not.toHaveBeenCalled();
});

test('reads the name and the email addresses', async () => {
  const emails = [{ address: 'zoe@example.com' }, { label: 'work' }];
  expect(await readContact({ fullName: 'Zoë Park', emails })).toEqual({
    id: '1',
    name: 'Zoë Park',
    phones: [],
    emails: ['zoe@example.com'],
    birthday: null,
  });
});

test('lists mobile numbers first', async () => {
  const phones = [
    { label: 'home', number: '555-0100' },
    { label: 'iPhone', number: '555-0101' },
  ];
  expect((await readContact({ phones })).phones).toEqual(['555-0101', '555-0100']);
});

test('reads an iOS birthday without a year', async () => {
  const contact = await readContact({ birthday: { day: 29, month: 2 } });
  expect(contact.birthday).toEqual({ day: 29, month: 2, year: null });
});

test('reads an Android birthday from the labelled dates', async () => {
  setPlatform('android');
  const dates = [
    { label: 'anniversary', date: { day: 1, month: 6, year: 2020 } },
    { label: 'birthday', date: { day: 9, month: 12, year: 1990 } },
  ];
  expect((await readContact({ dates })).birthday).toEqual({ day: 9, month: 12, year: 1990 });
});

test('does not request the iOS-only birthday field on Android', async () => {
  setPlatform('android');
  await readContact({});
  expect(Contact.getAllDetails).toHaveBeenCalledWith(expect.not.arrayContaining(['birthday']));
});
