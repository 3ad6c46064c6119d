import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createXlsx } from '../../../../test/support/createXlsx';
import { createImportFile } from '../../../../test/support/importClients';
import { toCsv } from '../../documents/csv';
import { parseCsv } from '../formats/parseCsv';
import { MAX_CLIENT_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT } from '../importLimits';
import { readImportFile } from '../readImportFile';
import { importFile } from './importFile';

// Hermes has no workers.
jest.mock('worker_threads', () => ({}));

const MIA = { name: 'Mia Test', phone: '+13125550142', notes: '6N, 20 vol' };

describe('CSV layouts', () => {
  test.each([
    ['semicolons', 'Name;Phone;Notes\nMia Test;3125550142;6N, 20 vol'],
    ['tabs', 'Name\tPhone\tNotes\nMia Test\t3125550142\t6N, 20 vol'],
    ['carriage returns', 'Name,Phone,Notes\rMia Test,3125550142,"6N, 20 vol"\r\n'],
    ['a space after each comma', 'Name, Phone, Notes\nMia Test, 3125550142, "6N, 20 vol"'],
    ['a space after the last quote', 'Name,Phone,Notes\nMia Test,3125550142,"6N, 20 vol" '],
    ['a sep= line', 'sep=;\nName;Phone;Notes\nMia Test;3125550142;6N, 20 vol'],
    ['a title', 'Clients, by name, 2027\n\nName;Phone;Notes\nMia Test;3125550142;6N, 20 vol'],
    ['blank rows', 'Name,Phone,Notes\n,,\n  \nMia Test,3125550142,"6N, 20 vol"\n\n'],
    ['other column names', 'CLIENT NAME ,Cell #,Stylist notes\nMia Test,3125550142,"6N, 20 vol"'],
    ['Name beside Surname', 'Surname,Name,Tel,Memo\nTest,Mia,3125550142,"6N, 20 vol"'],
    ['a repeated header', 'Name,Phone,Notes\nMia Test,3125550142,"6N, 20 vol"\nName,Phone,Notes'],
    ['an unquoted comma in the last column', 'Name,Phone,Notes\nMia Test,3125550142,6N, 20 vol'],
    ['no header', 'Mia Test,(312) 555-0142,"6N, 20 vol"'],
  ])('reads a file with %s', async (_layout, content) => {
    expect((await importFile(content)).clients).toMatchObject([MIA]);
  });

  test('keeps the first row of a file without a header whose notes resemble a column name', async () => {
    const { clients } = await importFile('Ann Lee,,latex allergy\nMia Test,3125550142,6N');
    expect(clients.map(client => client.name)).toEqual(['Ann Lee', 'Mia Test']);
  });

  test.each([
    'Name\nMia',
    'My list\nName\nMia',
    'Clients\nName\nMia',
    'Name,A,B\nMia,latex allergy,see notes',
  ])('finds a header with one known column in %j', async content => {
    expect((await importFile(content)).clients).toMatchObject([{ name: 'Mia' }]);
  });

  test('returns the cells that a CSV writer wrote', async () => {
    const cell = fc.string({ unit: fc.constantFrom('a', 'é', ' ', ',', ';', '"', '\n') });
    const rows = fc.array(
      fc.tuple(
        cell.map(text => `a${text}`),
        cell,
      ),
    );
    await fc.assert(
      fc.asyncProperty(rows, async dataRows => {
        const table = [['Name', 'Notes'], ...dataRows];
        const parsedRows = await parseCsv(toCsv(table).slice(1).replaceAll('\r\n', '\n'));
        expect(parsedRows.map(row => row.cells)).toEqual(table);
      }),
      { seed: 1 },
    );
  });

  test('reads every row of a file that takes several tasks', async () => {
    const lines = Array.from({ length: 3000 }, (_, index) => `Client ${index},"line 1\nline 2"`);
    const rows = await parseCsv(lines.join('\n'));
    expect(rows).toEqual(
      lines.map((_, index) => ({
        rowNumber: index + 1,
        cells: [`Client ${index}`, 'line 1\nline 2'],
      })),
    );
  });

  test('omits payment columns, so they cannot be mapped', async () => {
    const [table] = await readImportFile(createImportFile('Name,Credit Card,Bank\nMia,4242,99'));
    expect(table.columns.map(column => column.name)).toEqual(['Name']);
  });
});

describe('workbooks', () => {
  test('lists the sheet with the most client columns first', async () => {
    const workbook = createXlsx({
      Prices: [
        ['Name', 'Price'],
        ['Cut', 60],
      ],
      Empty: [],
      Book: [
        ['Name', 'Phone'],
        ['Mia Test', 3125550142],
      ],
    });
    const tables = await readImportFile(createImportFile(workbook, 'book.xlsx'));
    expect(tables.map(table => table.sheetName)).toEqual(['Book', 'Prices']);
  });

  test('reads a sheet above 512 KB without a worker', async () => {
    const rows = Array.from({ length: 6000 }, (_, index) => [`Client ${index}`, 3125550142]);
    const workbook = createXlsx({ Book: [['Name', 'Phone'], ...rows] });
    const [table] = await readImportFile(createImportFile(workbook));
    expect(table.rows).toHaveLength(6000);
  });
});

describe('vCards', () => {
  test('reads version 4.0', async () => {
    const lines = [
      'BEGIN:VCARD',
      'VERSION:4.0',
      'FN:Mia Test',
      'TEL;VALUE=uri;TYPE="voice,cell":tel:+1-312-555-0142',
      'BDAY:--0509',
      'NOTE:6N, 20 vol',
      'END:VCARD',
    ];
    const { clients } = await importFile(lines.join('\r\n'));
    expect(clients).toMatchObject([{ ...MIA, birthDay: 9, birthMonth: 5 }]);
  });

  test('names the card at which a truncated file ends', async () => {
    const content = 'BEGIN:VCARD\nFN:Mia\nEND:VCARD\nBEGIN:VCARD\nFN:An';
    await expect(importFile(content)).rejects.toThrow('Contact 2');
  });
});

describe('unreadable files', () => {
  const workbook = createXlsx({ Book: [['Name'], ['Mia']] });

  test.each([
    ['Windows-1252 text', Buffer.from('Name\nZoë Núñez', 'latin1'), 'a.csv', 'notUtf8'],
    ['UTF-16 text', Buffer.from('\uFEFFName\nZoë', 'utf16le'), 'a.csv', 'notUtf8'],
    [
      'a Latin-1 vCard value',
      'BEGIN:VCARD\nFN;QUOTED-PRINTABLE:Zo=EB\nEND:VCARD',
      'a.vcf',
      'notUtf8',
    ],
    [
      'UTF-16 text without a byte order mark',
      Buffer.from('Name\nДана', 'utf16le'),
      'a.csv',
      'notUtf8',
    ],
    ['a photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'a.jpg', 'unsupportedFormat'],
    ['another kind of ZIP', zipSync({ 'a.txt': strToU8('a') }), 'a.numbers', 'unsupportedFormat'],
    ['an .xls file', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0), 'a.xls', 'legacyWorkbook'],
    ['a truncated workbook', workbook.slice(0, 200), 'a.xlsx', 'damagedWorkbook'],
    ['an empty file', '', 'a.csv', 'noRows'],
    ['a header without rows', 'Name,Phone\n', 'a.csv', 'noRows'],
    ['a table without names', 'Item,Price\nGloves,12', 'a.csv', 'noNameColumn'],
    ['too many rows', `Name\n${'a\n'.repeat(MAX_ROW_COUNT)}`, 'a.csv', 'tooManyClients'],
  ])('rejects %s', async (_description, content, fileName, code) => {
    await expect(importFile(content, fileName)).rejects.toMatchObject({ code });
  });

  test('names the row with an unclosed quote', async () => {
    await expect(importFile('Name,Notes\nAnn,ok\nMia,"6N\nZoe,7N')).rejects.toThrow('Row 3');
  });

  test('rejects one client more than the limit', async () => {
    const names = Array.from({ length: MAX_CLIENT_COUNT + 1 }, (_, index) => `Client ${index}`);
    await expect(importFile(['Name', ...names].join('\n'))).rejects.toThrow('20,000 clients');
  });

  test('rejects a file above the size limit without reading it', async () => {
    const file = { name: 'a.csv', sizeBytes: MAX_FILE_BYTES + 1, readBytes: jest.fn() };
    await expect(readImportFile(file)).rejects.toThrow('20 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
