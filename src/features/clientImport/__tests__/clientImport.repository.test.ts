import fc from 'fast-check';
import {
  createImportFile,
  importClients,
  listClientsInOrder,
} from '../../../../test/support/importClients';
import { openOfflineSession } from '../../../../test/support/testSession';
import { saveImport } from '../clientImport.repository';
import { convertDeviceContact, createContactTable } from '../formats/contactTable';
import { readClientRows } from '../readClientRows';
import { importFile } from './importFile';

const HEADER = 'Name,Phone,Email,Birthday,Notes';
const SETTINGS = { country: 'US', currentYear: 2027, dateOrder: 'monthFirst' } as const;

async function importIntoBook(existingClients, lines: string[]) {
  const session = await openOfflineSession();
  const items = existingClients.map(input => ({ input }));
  const existing = await session.write(writer => writer.createMany('client', items));
  const report = await importClients(session, createImportFile(lines.join('\n')));
  return { ...report, existing, clients: await listClientsInOrder(session) };
}

describe('existing clients', () => {
  test('adds nobody when any file is imported twice', async () => {
    const line = fc
      .tuple(
        fc.constantFrom('Ann Lee', 'ANN LEE', 'Mia Test'),
        fc.constantFrom('', '3125550141', '3125550142', '555'),
        fc.constantFrom('', 'a@example.com', 'b@example.com'),
        fc.constantFrom('', '--05-09', '1988-05-09', '2010-05-09'),
        fc.constantFrom('', '6N'),
      )
      .map(cells => cells.join());
    await fc.assert(
      fc.asyncProperty(fc.array(line, { minLength: 1 }), async lines => {
        const session = await openOfflineSession();
        const file = createImportFile([HEADER, ...lines].join('\n'));
        await importClients(session, file);
        expect((await importClients(session, file)).clientRows).toEqual([]);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('leaves an existing client unchanged', async () => {
    const { existing, clients } = await importIntoBook(
      [{ name: 'Zoë Hart', phone: '+13125550142', notes: 'Mine' }],
      [HEADER, 'ZOE HART,3125550142,zoe@example.com,1988-05-09,Theirs'],
    );
    expect(clients).toEqual(existing);
  });

  test('reports an allergy in the row of an existing client', async () => {
    const { skippedRows } = await importIntoBook([{ name: 'Mia' }], [HEADER, 'Mia,,,,PPD allergy']);
    expect(skippedRows).toEqual([{ rowNumber: 2, label: 'Mia', reason: 'existingWithAllergy' }]);
  });

  test.each([
    ['a relative with the same phone', 'Lily Vega,3125550142'],
    ['a namesake with another phone', 'Rosa Vega,3125550199'],
    ['a child with the same name and phone', 'Rosa Vega,3125550142,,2012-05-09'],
  ])('adds %s', async (_description, line) => {
    const rosa = {
      name: 'Rosa Vega',
      phone: '+13125550142',
      birthDay: 9,
      birthMonth: 5,
      birthYear: 1988,
    };
    expect((await importIntoBook([rosa], [HEADER, line])).clients).toHaveLength(2);
  });

  test('adds two namesakes when the existing client has no phone to match', async () => {
    const lines = [HEADER, 'Sarah,3125550141', 'Sarah,3125550142'];
    expect((await importIntoBook([{ name: 'Sarah' }], lines)).clientRows).toHaveLength(2);
  });
});

describe('repeats in one file', () => {
  test('merges rows with the same name and phone, keeping the details of both', async () => {
    const lines = [
      HEADER,
      'Mia,3125550142,,,6N',
      'Mia,(312) 555-0142,mia@example.com,,PPD allergy',
    ];
    expect((await importFile(lines.join('\n'))).clients).toMatchObject([
      { email: 'mia@example.com', notes: '6N\nPPD allergy', needsAllergyReview: true },
    ]);
  });

  test('keeps namesakes without contact details separate when their rows differ', async () => {
    expect((await importFile('Name,Notes\nSarah,6N\nSarah,9A')).clients).toHaveLength(2);
  });
});

describe('referrers', () => {
  test('links a referrer in a later row', async () => {
    const { clients } = await importFile('Name,Referred by\nMia,zoe hart\nZoë Hart,');
    expect(clients[0].referredByClientId).toBe(clients[1].id);
  });

  test('links a referrer who is already in the book', async () => {
    const { clients } = await importIntoBook([{ name: 'Ann' }], ['Name,Referred by', 'Mia,Ann']);
    expect(clients[1].referredByClientId).toBe(clients[0].id);
  });

  test.each([
    ['is ambiguous', 'Ann'],
    ['is not a client', 'Instagram'],
    ['is the client', 'Mia'],
  ])('notes a referrer who %s', async (_description, name) => {
    const namesakes = [{ name: 'Ann' }, { name: 'Ann' }];
    const { clients } = await importIntoBook(namesakes, ['Name,Referred by', `Mia,${name}`]);
    expect(clients[2]).toMatchObject({ referredByClientId: null, notes: `Referred by: ${name}` });
  });
});

describe('saving', () => {
  const createContact = (name: string) => ({
    id: name,
    name,
    phones: [],
    emails: [],
    birthday: null,
  });

  function readContacts(contacts) {
    return readClientRows(createContactTable(contacts.map(convertDeviceContact)), SETTINGS);
  }

  test('saves a phone contact', async () => {
    const session = await openOfflineSession();
    const birthday = { day: 29, month: 2, year: null };
    const rows = await readContacts([
      { ...createContact('Chloé'), phones: ['312.555.0404'], birthday },
    ]);
    await session.write(writer => saveImport(writer, rows));
    expect(await listClientsInOrder(session)).toMatchObject([
      { name: 'Chloé', phone: '+13125550404', birthDay: 29, birthMonth: 2, birthYear: null },
    ]);
  });

  test('saves nobody when the import fails after its first batch', async () => {
    const session = await openOfflineSession();
    const contacts = Array.from({ length: 300 }, (_, index) => createContact(`Client ${index}`));
    const rows = await readContacts(contacts);
    const throwError = () => {
      throw new Error('database or disk is full');
    };
    await expect(session.write(writer => saveImport(writer, rows, throwError))).rejects.toThrow();
    expect(await listClientsInOrder(session)).toEqual([]);
  });
});
