import { MAX_TEXT_LENGTH } from '@foilio/domain/entities/fields';
import fc from 'fast-check';
import { toCsv } from '../../documents/csv';
import { importFile } from './importFile';

async function importCell(columnName: string, text: string) {
  const { clients, clientRows } = await importFile(`Name,${columnName}\nMia Test,"${text}"`);
  return { ...clients[0], warnings: clientRows[0].warnings };
}

test.each([
  '\u202D(312) 555-0142\u202C',
  "'+13125550142",
  '3125550142.0',
  '3,125,550,142',
  '3.125550142E+09',
  '３１２５５５０１４２',
])('reads the phone %s', async text => {
  expect(await importCell('Phone', text)).toMatchObject({ phone: '+13125550142', notes: '' });
});

test.each([
  ['Phone', '555-01', 'phone'],
  ['Phone', '3.12556E+09', 'phone'],
  ['Email', 'mia at example', 'email'],
  ['Birthday', 'spring', 'birthday'],
])('moves the unreadable %s %s to the notes', async (columnName, text, warning) => {
  expect(await importCell(columnName, text)).toMatchObject({
    phone: null,
    email: null,
    birthDay: null,
    notes: `${columnName}: ${text}`,
    warnings: [warning],
  });
});

test('does not read a national number with an extra digit as a foreign one', async () => {
  const content = 'Name,Phone\nAnn,3125550141\nMia,31255501423\nZoe,3125550143';
  expect((await importFile(content)).clients[1].phone).toBeNull();
});

test('keeps an extension in the notes', async () => {
  expect(await importCell('Phone', '312-555-0142 x12')).toMatchObject({
    phone: '+13125550142',
    notes: 'Phone: 312-555-0142 x12',
  });
});

test.each(['Allergic to PPD', 'alergic to nuts', 'had a reaction to bleach', 'NO LATEX'])(
  'flags the note "%s" for an allergy review',
  async text => {
    expect((await importCell('Notes', text)).needsAllergyReview).toBe(true);
  },
);

test('stores an allergy column as the allergy text', async () => {
  expect((await importCell('Allergies', 'PPD')).allergyNotes).toBe('PPD');
});

test.each(['None', 'N/A', 'no', '---'])('stores no allergy for %s', async text => {
  expect((await importCell('Allergies', text)).allergyNotes).toBe('');
});

test('keeps the column name when the value alone is unclear', async () => {
  expect((await importCell('PPD allergy?', 'Yes')).allergyNotes).toBe('PPD allergy?: Yes');
});

test('flags an allergy that is cut off with notes above the length limit', async () => {
  expect(await importCell('Notes', `${'a'.repeat(MAX_TEXT_LENGTH)} allergy`)).toMatchObject({
    notes: 'a'.repeat(MAX_TEXT_LENGTH),
    needsAllergyReview: true,
    warnings: ['truncatedText'],
  });
});

test('keeps a surname that is also a word for an empty value', async () => {
  const { clients } = await importFile('First name,Last name\nYuna,Na');
  expect(clients).toMatchObject([{ name: 'Yuna Na' }]);
});

test('saves a client whatever text the other columns hold', async () => {
  const header = ['Name', 'Phone', 'Email', 'Allergy tags', 'Allergies', 'Notes', 'Referred by'];
  const cells = fc.array(fc.string({ unit: 'binary' }), { minLength: 6, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(cells, async values => {
      const { clients } = await importFile(toCsv([header, ['Mia Test', ...values]]));
      expect(clients).toMatchObject([{ name: 'Mia Test' }]);
    }),
    { seed: 1, numRuns: 50 },
  );
});
