import { indexContacts, searchContacts } from '../contactSearch';

const entries = indexContacts(
  [
    { name: 'Zoe Hart', phones: ['(312) 555-0142'] },
    { name: 'Élodie Marchand', phones: [] },
    { name: '', phones: ['911'] },
  ].map(contact => ({ ...contact, id: contact.name, emails: [], birthday: null })),
);

const searchNames = (text: string) => searchContacts(entries, text).map(contact => contact.name);

test('lists the contacts that have a name, in order of name', () => {
  expect(searchNames('')).toEqual(['Élodie Marchand', 'Zoe Hart']);
});

test('ignores case and accents', () => {
  expect(searchNames('ELO')).toEqual(['Élodie Marchand']);
});

test('ignores phone formatting', () => {
  expect(searchNames('312 555')).toEqual(['Zoe Hart']);
});
