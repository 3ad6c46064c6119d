import { readFileSync } from 'node:fs';
import path from 'node:path';
import { importFile } from './importFile';

function importSample(fileName: string) {
  const content = readFileSync(path.join(__dirname, '../../../../test/fixtures/import', fileName));
  return importFile(content, fileName);
}

function createBirthday(birthDay: number, birthMonth: number, birthYear: number | null) {
  return { birthDay, birthMonth, birthYear };
}

test('imports a Square export', async () => {
  expect((await importSample('square.csv')).clients).toMatchObject([
    {
      name: 'Rosa Vega',
      phone: '+13125550142',
      email: 'rosa@example.com',
      ...createBirthday(9, 5, 1988),
      notes: 'Roots 6N, 20 vol\nAllergic to PPD',
      needsAllergyReview: true,
    },
    {
      name: 'Lily Vega',
      phone: '+13125550142',
      ...createBirthday(29, 2, null),
      needsAllergyReview: false,
    },
    { name: "Zoë O'Neil", phone: null, notes: 'Phone: 555-01' },
  ]);
});

test('reports the row of a Square export whose name is a period', async () => {
  const { skippedRows } = await importSample('square.csv');
  expect(skippedRows).toMatchObject([{ rowNumber: 4, reason: 'noName' }]);
});

test('imports a Google Contacts export', async () => {
  expect((await importSample('google-contacts.csv')).clients).toMatchObject([
    {
      name: 'Noor Haddad',
      phone: '+13125550177',
      ...createBirthday(1, 7, null),
      notes: 'Other phone: +1 312-555-0178',
    },
    { name: 'Theo J Park', phone: '+17735550119', ...createBirthday(23, 11, 1994) },
  ]);
});

test('imports an older Google Contacts export, preferring the number labelled Mobile', async () => {
  expect((await importSample('google-contacts-older.csv')).clients).toMatchObject([
    {
      name: 'Sam Ito',
      phone: '+13125550111',
      email: 'sam@example.com',
      ...createBirthday(15, 6, null),
      notes: 'Other phone: 312-555-0110',
    },
  ]);
});

test('imports a day-first spreadsheet with a title and semicolons', async () => {
  expect((await importSample('spreadsheet-semicolons.csv')).clients).toMatchObject([
    {
      name: 'Élodie Marchand',
      phone: '+13125550163',
      ...createBirthday(25, 3, 1990),
      notes: '7/43 + 5,1',
    },
    { name: 'Ana Núñez', phone: '+13125550164', ...createBirthday(3, 4, 1985), notes: '' },
  ]);
});

test('imports a Fresha export, whose country codes have no plus sign', async () => {
  expect((await importSample('fresha.csv')).clients).toMatchObject([
    { name: 'Priya Nair', phone: '+13125550121', ...createBirthday(2, 10, 1990) },
    { name: 'Gemma Hart', phone: '+447700900123' },
  ]);
});

test('imports a Vagaro workbook without its title, total and payment details', async () => {
  const { clients, skippedRows } = await importSample('vagaro.xlsx');
  expect(clients).toMatchObject([
    {
      name: 'Imani Cole',
      phone: '+13125550130',
      ...createBirthday(4, 3, 1987),
      notes: 'Other phone: (312) 555-0131',
    },
    {
      name: 'Renée Cole',
      phone: '+13125550132',
      email: null,
      ...createBirthday(14, 8, null),
      referredByClientId: clients[0].id,
      notes: '',
    },
  ]);
  expect(skippedRows).toMatchObject([{ rowNumber: 7, reason: 'total' }]);
});

test('imports an iPhone vCard file', async () => {
  expect((await importSample('iphone.vcf')).clients).toMatchObject([
    {
      name: 'Ruth Okafor',
      phone: '+13125550151',
      ...createBirthday(9, 5, null),
      notes: 'Silk press, low heat.\nPrefers mornings\nOther phone: (312) 555-0100',
    },
    { name: 'Jordan Blake', email: 'jordan@example.com', ...createBirthday(31, 12, 1991) },
  ]);
});

test('imports an Android vCard 2.1 file', async () => {
  expect((await importSample('android.vcf')).clients).toMatchObject([
    {
      name: 'Lea Müller',
      phone: '+13125550191',
      ...createBirthday(17, 4, null),
      notes: '100% gray, 7N\nLatex allergy\nOther phone: 312-555-0190',
    },
  ]);
});
